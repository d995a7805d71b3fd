import { PAPERS_KEPT_DAYS } from '@mohar/domain/inbox/limits';
import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import type { Work } from '../platform/work';

/** Forgets what was settled long ago. A paper goes with its last proposal, as when its client is purged. */
export async function forgetSettled({ db, now }: Work): Promise<void> {
  await db
    .deleteFrom('inboxProposals')
    .where('settledAt', '<', addMilliseconds(now, -PAPERS_KEPT_DAYS * DAY_MS))
    .execute();
  await db
    .deleteFrom('inboxPapers')
    .where('slants', 'is not', null)
    .where(sql<boolean>`not exists (select from inbox_proposals where paper_id = inbox_papers.id)`)
    .execute();
}
