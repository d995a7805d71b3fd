import { type CitedMark, SEVERAL_CLASSES } from '../../docket/step-details';
import { type Objection, OBJECTIONS } from '../../docket/objections';
import type { Argument } from '../argument-names';
import { groundOf } from '../arguments';
import type { CaseFile } from '../case-file';
import { compareCitation } from '../compare-citation';
import { fillIn } from '../facts';
import { gap } from '../gaps';
import type { Clause } from '../clauses';
import {
  accountOfUse,
  agentSignature,
  type Brief,
  heading,
  letterOpening,
  numbered,
  paragraphs,
  type Passage,
} from './parts';

const NO_LONGER_STANDS = /^\s*(abandoned|withdrawn|refused|removed|cancelled)\b/i;

function likenessRows({ mark }: CaseFile, cited: CitedMark): string[][] {
  const { looksSame, soundsSame, meansSame } = compareCitation(mark, cited);
  const [ours, theirs] = [`“${mark.text}”`, `“${cited.mark}”`];
  const row = (aspect: string, isSame: boolean, difference: string): string[] => {
    const about = `${aspect} of No. ${cited.number}`;
    if (!cited.mark) return [aspect, gap(`${about}: how it differs`)];
    return [
      aspect,
      isSame ? gap(`${about}: the marks agree in this, so say why buyers would not be confused`) : difference,
    ];
  };
  return [
    row('Look', looksSame, `Seen whole, ${ours} is written differently from ${theirs}.`),
    row('Sound', soundsSame, `Spoken whole, ${ours} is pronounced differently from ${theirs}.`),
    row(
      'Meaning',
      looksSame || soundsSame || meansSame,
      'The Applicant submits that the marks, as wholes, do not convey the same idea.',
    ),
  ];
}

function withReading({ text, transliteration, translation }: CaseFile['mark']): string {
  return [text, transliteration && `read as “${transliteration}”`, translation && `meaning “${translation}”`]
    .filter(Boolean)
    .join(', ');
}

function comparison(file: CaseFile, cited: CitedMark): Passage[] {
  const known = (value: string | number | null | undefined, wanted: string): string =>
    String(value || gap(`${wanted} of No. ${cited.number}`));
  const lapsed = NO_LONGER_STANDS.test(cited.status ?? '')
    ? ' Its status shows that it no longer stands, and the citation should be waived.'
    : '';
  return [
    numbered(`Cited mark No. ${cited.number} compares with the Mark as follows.${lapsed}`),
    {
      kind: 'table',
      shares: [1, 2, 2],
      rows: [
        ['Point', 'The Mark', `Cited mark No. ${cited.number}`],
        ['Mark', withReading(file.mark), known(cited.mark, 'The words')],
        ['Proprietor', fillIn('{client}', file), known(cited.proprietor, 'The proprietor')],
        [
          'Class',
          fillIn('{class}', file),
          cited.niceClass === SEVERAL_CLASSES ? 'Several' : known(cited.niceClass, 'The class'),
        ],
        ['Goods or services', fillIn('{goods}', file), known(cited.goods, 'The goods or services')],
        ['Status', 'Under examination', known(cited.status, 'The status')],
        ...likenessRows(file, cited),
      ],
    },
  ];
}

function plead(brief: Brief, argument: Argument): Passage[] {
  const coexisting = (brief.file.report?.coexisting ?? []).map(({ part, mark, number, proprietor }) => [
    part,
    mark,
    number,
    proprietor,
  ]);
  const table: Passage = {
    kind: 'table',
    shares: [2, 3, 2, 4],
    rows: [['Shared part', 'Mark', 'Number', 'Proprietor'], ...coexisting],
  };
  return [
    ...paragraphs(brief, `argument.${argument}`),
    ...(argument === 'common_part' ? [table] : []),
    ...brief.authorities
      .filter((each) => each.argument === argument)
      .map(({ citation, proposition }) => numbered(`${proposition} See ${citation}.`)),
  ];
}

function answer(brief: Brief, ground: Objection): Passage[] {
  const { file, pleaded } = brief;
  const compared = (file.report?.cited ?? []).flatMap((cited) => comparison(file, cited));
  const citations = compared.length > 0 ? compared : [numbered(gap('Each cited mark, and how it differs'))];
  return [
    heading(
      `The objection under ${OBJECTIONS[ground].provision.replace('s.', 'section ').replace('r.', 'rule ')}`,
    ),
    ...paragraphs(brief, `ground.${ground}` as Clause),
    ...(ground === 'similar_mark' ? citations : []),
    ...pleaded
      .filter((argument) => groundOf(argument, file) === ground)
      .flatMap((argument) => plead(brief, argument)),
  ];
}

export function examinationReply(brief: Brief): Passage[] {
  const { file } = brief;
  const answers = (file.report?.grounds ?? []).flatMap((ground) => answer(brief, ground));
  return [
    ...letterOpening(file, 'Reply to the examination report of {reportOn}'),
    ...paragraphs(brief, 'reply.opening'),
    ...(answers.length > 0 ? answers : [numbered(gap('Each objection in the report, and its answer'))]),
    heading('Use of the Mark'),
    ...accountOfUse(brief),
    heading('Prayer'),
    ...paragraphs(brief, 'reply.prayer'),
    agentSignature(file),
  ];
}
