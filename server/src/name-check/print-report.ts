import { classLabel } from '@mohar/domain/classes/nice-classes';
import type { GroundWarning } from '@mohar/domain/grounds/warning';
import { dayInIndia, formatInstant } from '@mohar/domain/india/dates';
import {
  CLOSENESS_LABELS,
  describeApplication,
  factsOfMark,
  OFFICIAL_SEARCH_URL,
  REPORT_WORDS,
  whyNotSearched,
} from '@mohar/domain/name-check/wording';
import { describeCoverage } from '@mohar/domain/register/describe-coverage';
import type { Block } from '../pdf/blocks';
import { renderPdf } from '../pdf/render-pdf';
import type { Report } from './check-name';
import type { FoundMark } from './find-similar-marks';

type PictureReader = (fileId: string) => Promise<Buffer>;

function paragraph(text: string, style?: 'strong' | 'note'): Block {
  return { kind: 'paragraph', text, style };
}

function section(text: string, blocks: Block[], whenEmpty?: string): Block[] {
  const body = blocks.length === 0 && whenEmpty ? [paragraph(whenEmpty)] : blocks;
  return body.length > 0 ? [{ kind: 'heading', text }, ...body] : [];
}

function warningBlocks({ title, explanation, provision, suggestion }: GroundWarning): Block[] {
  const facts = [
    { label: 'Why', value: explanation },
    { label: 'Provision', value: provision },
    { label: 'What to do', value: suggestion },
  ];
  return [paragraph(title, 'strong'), { kind: 'facts', facts }];
}

async function markBlocks(similar: FoundMark, readPicture: PictureReader): Promise<Block[]> {
  const facts = [
    { label: 'Application', value: describeApplication(similar) },
    ...factsOfMark(similar),
    { label: 'Why', value: similar.reasons.map((reason) => `${reason}.`).join(' ') },
    { label: 'Note', value: similar.readFromPicture ? REPORT_WORDS.readFromPicture : null },
  ];
  const title = `${similar.mark} (${CLOSENESS_LABELS[similar.closeness].toLowerCase()})`;
  const picture = similar.pictureId && (await readPicture(similar.pictureId));
  return [
    picture ? { kind: 'picture', title, picture } : paragraph(title, 'strong'),
    { kind: 'facts', facts },
  ];
}

export async function printReport(report: Report, readPicture: PictureReader): Promise<Buffer> {
  const { markText, checkedAt, risk, similarMarks, coverage } = report;
  const searched = describeCoverage(coverage, dayInIndia(checkedAt));
  const marks =
    similarMarks && (await Promise.all(similarMarks.map((mark) => markBlocks(mark, readPicture))));
  const subject = [
    { label: 'Name', value: markText },
    { label: 'Class', value: classLabel(report.niceClass) },
    { label: 'Goods or services', value: report.description },
  ];
  return renderPdf({
    title: 'Name check',
    subtitle: `Checked on ${formatInstant(checkedAt)}`,
    footer: `Name check: ${markText}`,
    createdAt: new Date(checkedAt),
    blocks: [
      { kind: 'facts', facts: subject },
      ...section(risk.title, [{ kind: 'clauses', items: risk.reasons }]),
      ...section(REPORT_WORDS.groundsTitle, report.warnings.flatMap(warningBlocks), REPORT_WORDS.noGrounds),
      ...section(
        REPORT_WORDS.marksTitle,
        marks?.flat() ?? [paragraph(whyNotSearched(coverage.entries))],
        REPORT_WORDS.noMarks,
      ),
      ...section(
        REPORT_WORDS.forgottenTitle,
        report.forgottenClasses.map(({ reason }) => paragraph(reason)),
      ),
      ...section(REPORT_WORDS.coverageTitle, [
        paragraph(`${searched.title}. ${searched.message}`),
        paragraph(`Search IP India’s own register too: ${OFFICIAL_SEARCH_URL}`),
        paragraph(REPORT_WORDS.caveat, 'note'),
      ]),
    ],
  });
}
