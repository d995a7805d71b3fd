import { MAX_MARK_LENGTH } from '@mohar/domain/journal/limits';
import type { Corrigendum } from '../../register/corrigenda';
import { anyOf, isNiceClass, JOURNAL_TITLE, type Pages, type Section } from './layout';
import { findLine, type Line, linesAfter, linesBefore, startsParagraph, textOf } from './page-text';
import { tidyText } from './tidy-text';

// After the advertisements come the Registry's corrections to earlier ones, each in free words.

interface Notice {
  applicationNos: string[];
  lines: Line[];
}

const TITLE = new RegExp(`^[^a-z]*${anyOf('Corrigenda', 'Corrigendum')}\\W*$`, 'i');
const TITLE_WITHIN_LINES = 6;
const JOURNAL_NO = new RegExp(String.raw`^${JOURNAL_TITLE.source} ?: ?(\d{1,5})\b`, 'i');
const NEXT_SECTION =
  /^[^a-z\d]*(following trade ?marks? .*(registered|renewed)|registered trade ?mark applications|renewal\W*$)/i;
const CORRECTS = /\b(read as|treated as|instead of|cancel|correct|amend|withdraw|delet|inadvertent|wrong)/i;

const NUMBERS = String.raw`(\d{7}\b(?:(?:,|,? and| &) ?\d{7}\b)*)`;
const LEADING_NUMBERS = new RegExp(String.raw`^(?:\d{1,3}[.)]? )?${NUMBERS}`);
const LABELLED_NUMBERS = new RegExp(
  String.raw`(?<!\bwith\b.{0,30})\b(?:application|mark|TM) ?(?:no|number)s?\W*${NUMBERS}`,
  'i',
);
const RUNS_ON = /(\bwith\b[^.]{0,30}(\bnos?\.)?|\b(and|as|of)|,)$/i;

// "The proprietor of the mark should be read as" corrects the proprietor.
const IS_SUBJECT = String.raw`(?<!(?<!name |spelling )\b(?:of|for|in|under|against) (?:(?:the|this|said|above|trade|word|device|label) ?)*)`;
// Unquoted, "read as" may be followed by "a device" or "a whole".
const CORRECTED_MARK = new RegExp(
  String.raw`${IS_SUBJECT}\b(?:trade|word)?mark (?:should|shall|may|is to|to) be read as\W*?["“]([^"“”]{1,${MAX_MARK_LENGTH}})["”]`,
  'i',
);
const KIND_OF_MARK = /^(word|device|label|logo)( ?mark)?$/i;
const CORRECTED_CLASS = new RegExp(
  String.raw`${IS_SUBJECT}\bclass (?:should|shall|may|is to|to) be read as\W*(?:class\W*)?(\d{1,2})\b`,
  'i',
);

function linesUnderTitle(pages: Pages): Line[] {
  const lines = pages.flatMap((page) =>
    page.lines.filter(({ text }, at) => at > 0 || !JOURNAL_NO.test(text)),
  );
  return linesAfter(lines, findLine(lines, TITLE));
}

export const corrigendaSection: Section = {
  starts: ({ lines }) => findLine(lines.slice(0, TITLE_WITHIN_LINES), TITLE) !== undefined,
  continues: (earlier, { lines }) =>
    !findLine(linesUnderTitle(earlier), NEXT_SECTION) &&
    CORRECTS.test(textOf(linesBefore(lines, findLine(lines, NEXT_SECTION)))),
};

function numbersOpening({ text }: Line, above: Line | undefined): string[] {
  if (above && RUNS_ON.test(above.text)) return [];
  const [, numbers = ''] = LEADING_NUMBERS.exec(text) ?? LABELLED_NUMBERS.exec(text) ?? [];
  return numbers.match(/\d+/g) ?? [];
}

/** A notice begins with the paragraph that names its application, which in a table can be lines above the number. */
function noticesIn(lines: Line[]): Notice[] {
  const starts: { applicationNos: string[]; at: number }[] = [];
  let paragraphAt: number | undefined;
  for (const [at, line] of lines.entries()) {
    const above = lines[at - 1];
    if (above && startsParagraph(line, above)) paragraphAt = at;
    const applicationNos = numbersOpening(line, paragraphAt === at ? undefined : above);
    if (applicationNos.every((number) => starts.at(-1)?.applicationNos.includes(number))) continue;
    starts.push({ applicationNos, at: paragraphAt ?? at });
    paragraphAt = undefined;
  }
  return starts.map(({ applicationNos, at }, index) => ({
    applicationNos,
    lines: lines.slice(at, starts[index + 1]?.at),
  }));
}

function correctionsIn(words: string): Pick<Corrigendum, 'mark' | 'niceClass'> {
  const mark = CORRECTED_MARK.exec(words)?.[1]?.trim();
  const niceClass = Number(CORRECTED_CLASS.exec(words)?.[1]);
  return {
    mark: mark && !KIND_OF_MARK.test(mark) ? mark : null,
    niceClass: isNiceClass(niceClass) ? niceClass : null,
  };
}

/** Null when the pages correct something, but the application or the Journal's number cannot be found. */
export function readCorrigenda(pages: Pages): Corrigendum[] | null {
  const section = linesUnderTitle(pages);
  const lines = linesBefore(section, findLine(section, NEXT_SECTION));
  const notices = noticesIn(lines);
  if (notices.length === 0) return CORRECTS.test(textOf(lines)) ? null : [];
  const journalNo = Number(JOURNAL_NO.exec(findLine(pages[0].lines, JOURNAL_NO)?.text ?? '')?.[1]);
  if (!journalNo) return null;
  return notices.flatMap((notice) => {
    const words = tidyText(textOf(notice.lines));
    return notice.applicationNos.map((applicationNo) => ({
      applicationNo,
      journalNo,
      words,
      ...correctionsIn(words),
    }));
  });
}
