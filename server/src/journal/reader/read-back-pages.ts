import type { Listed } from './batch';
import { JOURNAL_TITLE, type Pages, type Section } from './layout';
import { findLine, type Line, type PageText, textOf } from './page-text';

// After the corrigenda the Registry lists, by number, the marks that it has registered and renewed.

const REGISTERED = /following trade ?marks? .*been registered|^\W*registered trade ?mark applications/i;
const RENEWED = /following trade ?marks? (?!.*\bnot\b).*renewed/i;
const ANOTHER_SECTION =
  /^\W*(PR section|post.registration|corrigend|public notice|notices?\b)|\bRG ?-? ?3\b|^\D*(removed|due for renewal|following trade)/i;
const JOURNAL_NO = new RegExp(String.raw`${JOURNAL_TITLE.source} ?: ?(\d{1,5})\b`, 'i');
const NUMBER = /(?<![\d/-])\d{5,7}(?![\d/-])/g;
const TITLE_WITHIN_LINES = 6;

function listAfter({ text }: Line, list: Listed['kind'] | undefined): Listed['kind'] | undefined {
  if (REGISTERED.test(text)) return 'certificate';
  if (RENEWED.test(text)) return 'renewal';
  return ANOTHER_SECTION.test(text) ? undefined : list;
}

function endsInList({ lines }: PageText): boolean {
  return (
    lines.reduce<Listed['kind'] | undefined>((list, line) => listAfter(line, list), 'renewal') !== undefined
  );
}

export const backPagesSection: Section = {
  starts({ lines }) {
    const title = lines.slice(0, TITLE_WITHIN_LINES).findIndex((line) => listAfter(line, undefined));
    // A number above the title belongs to the section before, such as the last of the corrigenda.
    return title >= 0 && textOf(lines.slice(0, title)).search(NUMBER) < 0;
  },
  continues: (earlier, { lines }) =>
    endsInList(earlier.at(-1) ?? earlier[0]) && textOf(lines).search(NUMBER) >= 0,
};

export function readBackPages(pages: Pages): Listed[] {
  const lines = pages.flatMap((page) => page.lines);
  const journalNo = Number(JOURNAL_NO.exec(findLine(lines, JOURNAL_NO)?.text ?? '')?.at(-1)) || null;
  const listed: Listed[] = [];
  let kind: Listed['kind'] | undefined;
  for (const line of lines) {
    kind = listAfter(line, kind);
    if (!kind) continue;
    // A row with words or dates in it is about one mark, and may also give a certificate's number.
    const numbers = (line.text.match(NUMBER) ?? []).slice(0, /[a-z/]/i.test(line.text) ? 1 : undefined);
    for (const applicationNo of numbers) listed.push({ kind, applicationNo, journalNo });
  }
  return listed;
}
