import { notFound } from '@mohar/domain/contract/refusal';
import type { ShownPage } from '@mohar/domain/inbox/contract';
import type { FileStore } from '../files/file-store';
import type { Work } from '../platform/work';
import { findPaper, openPaper, type ProposalRow } from './find-proposals';
import { isDrawable } from './reader/paper-file';
import { textOfRow } from './reader/paper-text';
import { drawPaperPage, readTypedPages } from './reader/read-paper';

const MOST_PAGES = 10;
const MOST_LINES = 150;

/** Only the proposal's own pages or row, since the rest of a file may be about a colleague's clients. */
export async function showPages(
  work: Work,
  files: FileStore,
  { paperId, finding }: ProposalRow,
  linkTo: (page: number) => string,
): Promise<ShownPage[]> {
  const paper = await findPaper(work, paperId);
  if (!paper || finding.pages.length === 0) return [];
  const [typed] = isDrawable(paper.format) ? [] : await readTypedPages(await openPaper(work, files, paper));
  return finding.pages.flatMap((number, at) => {
    const highlights = finding.highlights.filter(({ page }) => page === number);
    const lines = (typed?.rows ?? [])
      .map((cells, row) => ({ row, text: textOfRow(cells) }))
      .filter(
        ({ row }) =>
          (row < MOST_LINES && !finding.isListed) || highlights.some((marked) => marked.row === row),
      );
    return at < MOST_PAGES || highlights.length > 0
      ? { number, url: typed ? null : linkTo(number), lines, highlights }
      : [];
  });
}

export async function drawPage(
  work: Work,
  files: FileStore,
  { proposalId, page }: { proposalId: string; page: number },
): Promise<Buffer> {
  const paper = await work.db
    .selectFrom('inboxPapers')
    .innerJoin('inboxProposals', 'paperId', 'inboxPapers.id')
    .selectAll('inboxPapers')
    .where('inboxProposals.id', '=', proposalId)
    .executeTakeFirstOrThrow(() => notFound('paper'));
  return drawPaperPage(await openPaper(work, files, paper), page, paper.slants?.[page - 1]);
}
