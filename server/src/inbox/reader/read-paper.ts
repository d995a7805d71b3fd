import type { Finding } from '@mohar/domain/inbox/finding';
import { MAX_SCANNED_PAGES } from '@mohar/domain/inbox/limits';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { isolated } from '../../platform/isolated';
import type cutPagesTask from './cut-pages.task';
import type drawPageTask from './draw-paper-page.task';
import { isDrawable, type PaperFile, tooMuchPaper } from './paper-file';
import type readFindingsTask from './read-findings.task';
import type readScannedPageTask from './read-scanned-page.task';
import type readTypedPagesTask from './read-typed-pages.task';
import type unpackPapersTask from './unpack-papers.task';

export const unpackPapers = isolated<typeof unpackPapersTask>(import.meta.url, 'unpack-papers');
export const readTypedPages = isolated<typeof readTypedPagesTask>(import.meta.url, 'read-typed-pages');
export const drawPaperPage = isolated<typeof drawPageTask>(import.meta.url, 'draw-paper-page');
export const cutPages = isolated<typeof cutPagesTask>(import.meta.url, 'cut-pages');
const readScannedPage = isolated<typeof readScannedPageTask>(
  import.meta.url,
  'read-scanned-page',
  3 * MINUTE_MS,
);
const readFindings = isolated<typeof readFindingsTask>(import.meta.url, 'read-findings');

export interface Reading {
  findings: Finding[];
  /** For each page, how far it was turned to be read, in degrees. */
  slants: number[];
}

const MOST_SECOND_LOOKS = 3;

function blanksIn({ kind, applicationNo, datedOn, isListed }: Finding): number {
  return isListed ? 0 : [kind !== 'unknown', applicationNo, datedOn].filter((value) => !value).length;
}

/** `firstScanOnly` is for a caller who is waiting, since each scanned page takes seconds. */
export async function readPaper(
  file: PaperFile,
  { firstScanOnly, stopping }: { firstScanOnly?: boolean; stopping?: AbortSignal } = {},
): Promise<Reading> {
  const pages = await readTypedPages(file);
  const slants = pages.map(() => 0);

  async function readWithScansOf(numbers: number[]): Promise<Finding[]> {
    for (const number of numbers.filter((page) => page === 1 || !firstScanOnly)) {
      stopping?.throwIfAborted();
      const { rows, slant } = await readScannedPage(file, number);
      pages[number - 1] = { number, rows };
      slants[number - 1] = slant;
    }
    return readFindings(pages);
  }

  if (!isDrawable(file.format)) return { findings: await readFindings(pages), slants };
  const scans = pages.filter(({ rows }) => rows.length === 0).map(({ number }) => number);
  if (scans.length > MAX_SCANNED_PAGES)
    throw tooMuchPaper(phrase('inbox.tooManyScans', { most: MAX_SCANNED_PAGES }));
  const findings = await readWithScansOf(scans);

  // A form can be a picture with only its values typed on, and some fonts extract as nonsense.
  const doubtful = findings
    .filter(blanksIn)
    .flatMap(({ pages: [first = 1] }) => (scans.includes(first) ? [] : first));
  if (doubtful.length === 0) return { findings, slants };
  const again = await readWithScansOf(doubtful.slice(0, MOST_SECOND_LOOKS));
  const [before = 0, after = 0] = [findings, again].map((all) =>
    all.map(blanksIn).reduce((sum, blanks) => sum + blanks, 0),
  );
  return { findings: after < before ? again : findings, slants };
}
