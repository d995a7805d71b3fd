import type { RemarkKind } from '@mohar/domain/journal/contract';
import { MAX_JOURNAL_PAGES } from '@mohar/domain/journal/limits';
import { type Batch, unreadableFile } from './batch';
import { cutPicture } from './cut-picture';
import type { Pages, PictureCheck, Section } from './layout';
import { PdfFile } from './pdf-file';
import { plainLayout } from './plain-layout';
import { type Findings, judgeStrayPage, readApplication } from './read-application';
import { backPagesSection, readBackPages } from './read-back-pages';
import { corrigendaSection, readCorrigenda } from './read-corrigenda';
import { tableLayout } from './table-layout';

/** A section's pages, one page that belongs to none, or, with no `pages`, a damaged one. */
interface Group {
  lastPage: number;
  pages?: Pages;
  section?: Section;
}

const LAYOUTS = [tableLayout, plainLayout];
const SECTIONS = [...LAYOUTS, corrigendaSection, backPagesSection];
const BATCH_PAGES = 100;

async function* groupsAfter(file: PdfFile, readTo: number): AsyncGenerator<Group> {
  const hasPicture: PictureCheck = (area) => cutPicture(file, area).then(Boolean, () => false);
  let open: Group | undefined;
  for (let number = readTo + 1; number <= file.pageCount; number++) {
    await file.release();
    const page = await file.text(number).catch(() => undefined);
    const section = page && SECTIONS.find(({ starts }) => starts(page));
    const changesSection = section && section !== open?.section;
    if (
      page &&
      open?.pages &&
      !changesSection &&
      (await open.section?.continues(open.pages, page, hasPicture))
    ) {
      open.pages.push(page);
      open.lastPage = number;
    } else {
      if (open) yield open;
      open = { lastPage: number, pages: page && [page], section };
    }
  }
  if (open) yield open;
}

async function readGroup(file: PdfFile, { lastPage, pages, section }: Group): Promise<Findings> {
  const remarked = (kind: RemarkKind, reason: string): Findings => ({
    entries: [],
    remarks: (pages ?? [{ number: lastPage }]).map(({ number }) => ({
      position: number,
      kind,
      reason,
    })),
  });
  if (!pages) return remarked('unread', 'It is damaged');
  try {
    const layout = LAYOUTS.find((known) => known === section);
    if (layout) return await readApplication(file, layout, pages);
    const corrigenda = section === corrigendaSection ? readCorrigenda(pages) : [];
    if (!corrigenda) return remarked('unread', 'It holds corrigenda in a form that could not be read');
    if (corrigenda.length === 0)
      return { entries: [], remarks: await Promise.all(pages.map((page) => judgeStrayPage(file, page))) };
    const numbers = corrigenda.map(({ applicationNo }) => applicationNo).join(', ');
    return { ...remarked('corrigenda', `Corrigenda to ${numbers}`), corrigenda };
  } catch (error) {
    return remarked('unread', `It could not be read (${(error as Error).message})`);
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
    let found: Required<Findings> = { entries: [], corrigenda: [], listed: [], remarks: [] };
    for await (const group of groupsAfter(file, readTo)) {
      const { entries, corrigenda = [], remarks } = await readGroup(file, group);
      found.entries.push(...entries);
      found.corrigenda.push(...corrigenda);
      if (group.pages && entries.length === 0) found.listed = found.listed.concat(readBackPages(group.pages));
      found.remarks.push(...remarks);
      if (group.lastPage - readTo < BATCH_PAGES && group.lastPage < total) continue;
      readTo = group.lastPage;
      yield { ...found, readTo, total };
      found = { entries: [], corrigenda: [], listed: [], remarks: [] };
    }
  } finally {
    await file.close();
  }
}
