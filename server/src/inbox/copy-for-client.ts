import { hash } from 'node:crypto';
import { documentName } from '@mohar/domain/documents/names';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { actionTitle } from '@mohar/domain/inbox/actions';
import { say } from '@mohar/domain/wording/phrase';
import type { FileStore } from '../files/file-store';
import { renderPdf } from '../pdf/render-pdf';
import type { Work } from '../platform/work';
import { findPaper, openPaper, type PaperRow, type ProposalRow } from './find-proposals';
import { isDrawable, type PaperFile } from './reader/paper-file';
import { textOfRow } from './reader/paper-text';
import { cutPages, readTypedPages } from './reader/read-paper';

export interface ClientsCopy {
  fileId: string;
  name: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
}

async function asPdf(
  file: PaperFile,
  { slants, addedAt }: PaperRow,
  pages: number[],
  title: string,
): Promise<Uint8Array> {
  if (file.format === 'pdf' && pages.length === slants?.length) return file.bytes;
  if (isDrawable(file.format)) return cutPages(file, pages, slants ?? []);
  const rows = (await readTypedPages(file)).flatMap((page) => page.rows);
  return renderPdf({
    title,
    head: 'plain',
    createdAt: addedAt,
    blocks: rows.map((row) => ({ kind: 'paragraph', text: textOfRow(row) })),
  });
}

/** A stored PDF of the proposal's own pages, under a name that tells of no one else. A list of many matters has none. */
export async function copyForClient(
  work: Work,
  files: FileStore,
  proposal: ProposalRow,
): Promise<ClientsCopy | undefined> {
  const { action, finding, applicationNo } = proposal;
  const paper = await findPaper(work, proposal.paperId);
  if (!paper || !action || finding.isListed || finding.pages.length === 0) return undefined;
  const title = say('inbox.fileName', {
    action: finding.kind === 'status_page' ? finding.kind : action,
    step: actionTitle(action),
    number: applicationNo ?? '',
  });
  const bytes = Buffer.from(await asPdf(await openPaper(work, files, paper), paper, finding.pages, title));
  return {
    fileId: await files.save(work, bytes),
    name: documentName(title, 'pdf'),
    mime: MIME_TYPES.pdf,
    sizeBytes: bytes.length,
    sha256: hash('sha256', bytes),
  };
}
