import { MAX_JOURNAL_PAGES } from '@mohar/domain/journal/limits';
import { type Batch, unreadableFile } from './batch';
import { cutPicture } from './cut-picture';
import type { Layout, Pages, PictureCheck } from './layout';
import { PdfFile } from './pdf-file';
import { plainLayout } from './plain-layout';
import { type Findings, judgeStrayPage, readApplication } from './read-application';
import { tableLayout } from './table-layout';

/** One application's pages, one page that belongs to none, or, with no `pages`, a damaged one. */
interface Group {
  lastPage: number;
  pages?: Pages;
  layout?: Layout;
}

const LAYOUTS = [tableLayout, plainLayout];
const BATCH_PAGES = 100;

async function* groupsAfter(file: PdfFile, readTo: number): AsyncGenerator<Group> {
  const hasPicture: PictureCheck = (area) => cutPicture(file, area).then(Boolean, () => false);
  let open: Group | undefined;
  for (let number = readTo + 1; number <= file.pageCount; number++) {
    await file.release();
    const page = await file.text(number).catch(() => undefined);
    const layout = page && LAYOUTS.find(({ starts }) => starts(page));
    const changesLayout = layout && layout !== open?.layout;
    if (
      page &&
      open?.pages &&
      !changesLayout &&
      (await open.layout?.continues(open.pages, page, hasPicture))
    ) {
      open.pages.push(page);
      open.lastPage = number;
    } else {
      if (open) yield open;
      open = { lastPage: number, pages: page && [page], layout };
    }
  }
  if (open) yield open;
}

async function readGroup(file: PdfFile, { lastPage, pages, layout }: Group): Promise<Findings> {
  const unread = (reason: string): Findings => ({
    entries: [],
    remarks: (pages ?? [{ number: lastPage }]).map(({ number }) => ({
      position: number,
      kind: 'unread',
      reason,
    })),
  });
  if (!pages) return unread('It is damaged');
  try {
    if (layout) return await readApplication(file, layout, pages);
    return { entries: [], remarks: [await judgeStrayPage(file, pages[0])] };
  } catch (error) {
    return unread(`It could not be read (${(error as Error).message})`);
  }
}

/** A batch ends only where an application does. */
export async function* readJournal(descriptor: number, readTo: number): AsyncGenerator<Batch, undefined> {
  const file = await PdfFile.open(descriptor);
  try {
    const total = file.pageCount;
    if (total > MAX_JOURNAL_PAGES)
      throw unreadableFile(
        `Max ${MAX_JOURNAL_PAGES.toLocaleString('en-IN')} pages. Import the issue in its parts.`,
      );
    let found: Findings = { entries: [], remarks: [] };
    for await (const group of groupsAfter(file, readTo)) {
      const { entries, remarks } = await readGroup(file, group);
      found.entries.push(...entries);
      found.remarks.push(...remarks);
      if (group.lastPage - readTo < BATCH_PAGES && group.lastPage < total) continue;
      readTo = group.lastPage;
      yield { ...found, readTo, total };
      found = { entries: [], remarks: [] };
    }
  } finally {
    await file.close();
  }
}
