import type { Remark } from '@mohar/domain/journal/contract';
import { MAX_MARK_LENGTH } from '@mohar/domain/journal/limits';
import type { Batch, ReadEntry } from './batch';
import { cutPicture } from './cut-picture';
import type { Advertisement, Layout, Pages } from './layout';
import { type PageText, textOf } from './page-text';
import type { PdfFile } from './pdf-file';
import { isGarbled, tidyText } from './tidy-text';

export type Findings = Pick<Batch, 'entries' | 'corrigenda' | 'listed' | 'remarks'>;

const APPLICATION_WORDING =
  /Proposed to be Used|Used Since|Address for service in India\/|Proprietor\/Applicant|Advertised Trade Mark/;

export async function judgeStrayPage(file: PdfFile, { number, lines }: PageText): Promise<Remark> {
  const text = textOf(lines);
  const unread = (reason: string): Remark => ({ position: number, kind: 'unread', reason });
  if (APPLICATION_WORDING.test(text))
    return unread('It looks like an application, but its heading or number was not found');
  if (!/\p{L}{2}/u.test(text)) {
    if (text.length > 40) return unread('Its text does not extract as words');
    if (await cutPicture(file, { from: { page: number, y: -Infinity }, to: { page: number, y: Infinity } }))
      return unread('It is a picture with no text, such as a scan');
  }
  return {
    position: number,
    kind: 'other',
    reason: text ? `It begins “${tidyText(text.slice(0, 80))}”` : 'It is blank',
  };
}

function doubtsAbout(entry: ReadEntry, printed: Advertisement): string[] {
  return [
    !entry.mark &&
      !entry.picture &&
      'neither words nor a picture were found for its mark, whose picture may be damaged or too large',
    isGarbled(printed.mark) && 'its mark did not extract cleanly',
    printed.mark.length > MAX_MARK_LENGTH && `its mark was cut to ${MAX_MARK_LENGTH} characters`,
    entry.classes.length === 0 && 'its classes were not found',
    !entry.filedOn && 'its filing date was not found',
    !entry.proprietor && 'its proprietor was not found',
    !entry.goods && 'its goods were not found',
    printed.holdsAnother && 'a second application on its pages was not read',
  ].filter((doubt) => doubt !== false);
}

/** Accounts for each of these pages: as an entry's first page, or in a remark. */
export async function readApplication(file: PdfFile, layout: Layout, pages: Pages): Promise<Findings> {
  const printed = layout.read(pages);
  if (!printed)
    return { entries: [], remarks: await Promise.all(pages.map((page) => judgeStrayPage(file, page))) };
  const { markArea, holdsAnother, ...particulars } = printed;
  const remarksOn = (some: PageText[], kind: Remark['kind'], what: string): Remark[] =>
    some.map(({ number }) => ({
      position: number,
      kind,
      reason: `Application ${printed.applicationNo}: ${what}`,
    }));
  if (!printed.journalNo || !printed.publishedOn)
    return { entries: [], remarks: remarksOn(pages, 'unread', 'the Journal’s number or date was not found') };

  const [first, ...later] = pages;
  const mark = tidyText(printed.mark.slice(0, MAX_MARK_LENGTH));
  const hasWords = /[\p{L}\p{N}]/u.test(mark);
  const picture = hasWords ? undefined : await cutPicture(file, markArea).catch(() => undefined);
  const entry = {
    ...particulars,
    mark: picture ? '' : mark,
    proprietor: tidyText(printed.proprietor),
    goods: tidyText(printed.goods),
    journalPage: first.printedNumber ?? first.number,
    picture,
  };
  const doubts = doubtsAbout(entry, printed).join('; ');
  return {
    entries: [entry],
    remarks: [
      ...remarksOn(doubts ? [first] : [], 'doubtful', doubts),
      ...remarksOn(later, 'continued', 'a later page'),
    ],
  };
}
