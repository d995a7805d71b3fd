import type { Finding, PaperKind } from '@mohar/domain/inbox/finding';
import { type PaperPage, PaperText } from './paper-text';
import { readCauseList } from './read-cause-list';
import { readLetter } from './read-letter';

const SEARCH_REPORT = /search ?report *$|(conflicting|cited|earlier) ?mark|goods ?\/ ?service/im;
const NUMBER_LABEL = /(application|trade ?mark) ?(no|number)/i;
/** Their later pages name other people's applications. */
const QUOTE_NUMBERS: PaperKind[] = ['opposition', 'counter_statement', 'first_examination_report'];

/** A scanner's feeder makes one file of a whole day's post. */
function startsAnother(open: Finding, page: Finding, text: string): boolean {
  const isWholeLetter = page.kind !== 'unknown' && page.datedOn !== null;
  if (open.kind === 'examination_report' && SEARCH_REPORT.test(text) && !/examined|objection/i.test(text))
    return false;
  // A page that could be another client's stays apart even when little of it can be read.
  const namesAnother =
    page.applicationNo && open.applicationNo && NUMBER_LABEL.test(text) && !QUOTE_NUMBERS.includes(open.kind);
  if (page.applicationNo !== open.applicationNo) return isWholeLetter || Boolean(namesAnother);
  return isWholeLetter && page.kind !== open.kind && open.kind !== 'opposition';
}

/** All that these pages say: a finding for each letter among them, or for each row of a cause list. */
export default function readFindings(pages: PaperPage[]): Finding[] {
  const whole = new PaperText(pages);
  const listed = readCauseList(whole);
  const [only] = listed;
  if (listed.length > 1) return listed;
  // A notice can set out its one hearing as a table.
  if (only) return [{ ...only, datedOn: /cause ?list/i.test(whole.text) ? null : readLetter(whole).datedOn }];

  const letters: { first: Finding; pages: PaperPage[] }[] = [];
  for (const page of pages) {
    const paper = new PaperText([page]);
    const first = readLetter(paper);
    const open = letters.at(-1);
    if (open && !startsAnother(open.first, first, paper.text)) open.pages.push(page);
    else letters.push({ first, pages: [page] });
  }
  return letters.map(({ first, pages }) => (pages.length > 1 ? readLetter(new PaperText(pages)) : first));
}
