import { classLabel } from '@mohar/domain/classes/nice-classes';
import type { GroundWarning } from '@mohar/domain/grounds/warning';
import { dayInIndia } from '@mohar/domain/india/dates';
import {
  describeApplication,
  factsOfMark,
  OFFICIAL_SEARCH_URL,
  whyNotSearched,
} from '@mohar/domain/name-check/wording';
import { describeCoverage } from '@mohar/domain/register/describe-coverage';
import { type Block, type PdfContent } from '../pdf/blocks';
import { renderPdf } from '../pdf/render-pdf';
import type { Report } from './check-name';
import type { FoundMark } from './find-similar-marks';
import { phrase, say, word } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import { sentences } from '@mohar/domain/wording/compose';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';

type PictureReader = (fileId: string) => Promise<Buffer | undefined>;

function paragraph(text: string, style?: 'strong' | 'note'): Block {
  return { kind: 'paragraph', text, style };
}

function section(text: string, blocks: Block[], whenEmpty?: string): Block[] {
  const body = blocks.length === 0 && whenEmpty ? [paragraph(whenEmpty)] : blocks;
  return body.length > 0 ? [{ kind: 'heading', text }, ...body] : [];
}

function warningBlocks({ title, explanation, provision, suggestion }: GroundWarning): Block[] {
  const facts = [
    { label: say('names.report.why'), value: explanation },
    { label: say('names.report.provision'), value: provision },
    { label: say('names.report.remedy'), value: suggestion },
  ];
  return [paragraph(title, 'strong'), { kind: 'facts', facts }];
}

function markBlocks(similar: FoundMark, picture: Buffer | undefined): Block[] {
  const facts = [
    { label: say('names.report.application'), value: describeApplication(similar) },
    ...factsOfMark(similar),
    {
      label: say('names.report.why'),
      value: similar.reasons.map((clause) => say('names.sentence', { clause })).join(' '),
    },
    {
      label: say('names.report.note'),
      value: similar.readFromPicture ? say('names.report.readFromPicture') : null,
    },
  ];
  const title = `${similar.mark} · ${say(`names.closeness.${similar.closeness}`)}`;
  return [
    picture ? { kind: 'picture', title, picture } : paragraph(title, 'strong'),
    { kind: 'facts', facts },
  ];
}

function layOut(report: Report, pictures: (Buffer | undefined)[]): PdfContent {
  const { markText, checkedAt, risk, warnings, similarMarks, forgottenClasses, coverage } = worded(report);
  const searched = describeCoverage(coverage, dayInIndia(checkedAt));
  const marks = similarMarks?.map((mark, at) => markBlocks(mark, pictures[at]));
  const subject = [
    { label: say('names.report.name'), value: markText },
    { label: say('common.class'), value: classLabel(report.niceClass) },
    { label: say('names.mark.goods'), value: report.description },
  ];
  return {
    title: say('names.report.title'),
    subtitle: say('names.report.checkedAt', { at: checkedAt }),
    footer: say('names.report.footer', { markText }),
    createdAt: new Date(checkedAt),
    blocks: [
      { kind: 'facts', facts: subject },
      ...section(risk.title, [{ kind: 'clauses', items: risk.reasons }]),
      ...section(
        say('names.report.groundsTitle'),
        warnings.flatMap(warningBlocks),
        say('names.report.noGrounds'),
      ),
      ...section(
        say('names.report.marksTitle'),
        marks?.flat() ?? [paragraph(word(whyNotSearched(coverage.entries)))],
        say('names.report.noMarks'),
      ),
      ...section(
        say('names.report.forgottenTitle'),
        forgottenClasses.map(({ reason }) => paragraph(reason)),
      ),
      ...section(say('names.report.coverageTitle'), [
        paragraph(word(sentences(phrase('names.sentence', { clause: searched.title }), searched.message))),
        paragraph(say('names.report.searchToo', { url: OFFICIAL_SEARCH_URL })),
        paragraph(say('names.report.caveat'), 'note'),
      ]),
    ],
  };
}

export async function printReport(
  report: Report,
  language: Language,
  readPicture: PictureReader,
): Promise<Buffer> {
  const pictures = await Promise.all(
    (report.similarMarks ?? []).map(async ({ pictureId }) =>
      pictureId ? readPicture(pictureId) : undefined,
    ),
  );
  return renderPdf({ ...inLanguage(language, () => layOut(report, pictures)), language });
}
