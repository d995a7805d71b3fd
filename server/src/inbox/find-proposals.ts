import { notFound } from '@mohar/domain/contract/refusal';
import { type Expression, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { FileStore } from '../files/file-store';
import { visibleTo } from '../platform/access/visible-to';
import type { DB, InboxPapers, InboxProposals } from '../platform/tables';
import type { Work } from '../platform/work';
import type { PaperFile } from './reader/paper-file';

export type ProposalRow = Selectable<InboxProposals>;
export type PaperRow = Selectable<InboxPapers>;

/** A proposal lies on its matter's desk, and until it has a matter, on the desk where its paper was dropped. */
export function proposalsFor(
  { db }: Work,
  personId: string,
  wanted: Expression<boolean>,
): SelectQueryBuilder<DB, 'inboxProposals', object> {
  const proposals = db.selectFrom('inboxProposals');
  const ids = proposals.select('inboxProposals.id').where(wanted);
  const matched = ids
    .innerJoin('matters', 'matters.id', 'matterId')
    .where(visibleTo(personId, 'matters', { side: 'firm' }));
  const unmatched = ids
    .innerJoin('inboxPapers', 'inboxPapers.id', 'paperId')
    .where('matterId', 'is', null)
    .where(visibleTo(personId, 'inboxPapers'));
  return proposals.where(sql<boolean>`inbox_proposals.id = any (array${matched.unionAll(unmatched)})`);
}

export function findProposalFor(work: Work, personId: string, proposalId: string): Promise<ProposalRow> {
  return proposalsFor(work, personId, sql`inbox_proposals.id = ${proposalId}`)
    .selectAll()
    .$if(work.db.isTransaction, (query) => query.forUpdate())
    .executeTakeFirstOrThrow(() => notFound('paper'));
}

export function findPaper({ db }: Work, paperId: string | null): Promise<PaperRow | undefined> {
  return db.selectFrom('inboxPapers').selectAll().where('id', '=', paperId).executeTakeFirst();
}

export async function openPaper(
  work: Work,
  files: FileStore,
  { name, format, fileId }: PaperRow,
): Promise<PaperFile> {
  return { name, format, bytes: await files.read(work, fileId) };
}
