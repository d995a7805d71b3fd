import { convert } from 'html-to-text';
import type { PaperPage } from './paper-text';

const CELL = /\S+(?: {1,2}\S+)*/g;

export function textOfHtml(html: string): string {
  return convert(html, {
    wordwrap: false,
    limits: { maxDepth: 200 },
    selectors: [
      {
        selector: 'table',
        format: 'dataTable',
        options: { uppercaseHeaderCells: false, maxColumnWidth: 600 },
      },
      { selector: 'a', options: { linkBrackets: false, hideLinkHrefIfSameAsText: true, ignoreHref: true } },
      { selector: 'a[href^="https:"]', format: 'anchor', options: { hideLinkHrefIfSameAsText: true } },
      { selector: 'img', format: 'skip' },
    ],
  });
}

/** Tabs and runs of spaces part its columns. Its cells are placed in characters. */
export function pageOfText(text: string): PaperPage {
  const rows = text.split(/[\r\n]+/).map((line, top) =>
    [
      ...line
        .replace(/^[> ]*>/, '')
        .replaceAll('\u00a0', ' ')
        .matchAll(CELL),
    ].map(({ 0: words, index }) => ({ text: words, left: index, width: words.length, top, height: 1 })),
  );
  return { number: 1, rows: rows.filter(({ length }) => length > 0) };
}
