import { notFound } from '@mohar/domain/contract/refusal';
import type { Nullable, Selectable, SelectQueryBuilder } from 'kysely';
import type { FileStore } from '../files/file-store';
import { visibleTo } from '../platform/access/visible-to';
import type { DB, InboxPapers, InboxProposals } from '../platform/tables';
import type { Work } from '../platform/work';
import type { PaperFile } from './reader/paper-file';

export type ProposalRow = Selectable<InboxProposals>;
export type PaperRow = Selectable<InboxPapers>;

type Joined = Omit<DB, 'matters' | 'inboxPapers'> & {
  matters: Nullable<DB['matters']>;
  inboxPapers: Nullable<InboxPapers>;
};
type ProposalQuery = SelectQueryBuilder<Joined, 'inboxProposals' | 'matters' | 'inboxPapers', object>;

/** A proposal lies on its matter's desk, and until it has a matter, on the desk where its paper was dropped. */
export function proposalsFor({ db }: Work, personId: string): ProposalQuery {
  return db
    .selectFrom('inboxProposals')
    .leftJoin('matters', 'matters.id', 'inboxProposals.matterId')
    .leftJoin('inboxPapers', 'inboxPapers.id', 'inboxProposals.paperId')
    .where((where) =>
      where.or([
        visibleTo(personId, 'matters', { side: 'firm' }),
        where.and([where('inboxProposals.matterId', 'is', null), visibleTo(personId, 'inboxPapers')]),
      ]),
    );
}

export function findProposalFor(work: Work, personId: string, proposalId: string): Promise<ProposalRow> {
  return proposalsFor(work, personId)
    .selectAll('inboxProposals')
    .where('inboxProposals.id', '=', proposalId)
    .$if(work.db.isTransaction, (query) => query.forUpdate('inboxProposals'))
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
