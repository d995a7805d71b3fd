import { type Expression, sql, type SqlBool } from 'kysely';
import type { Membership } from '../accounts/memberships';
import type { MatterMove } from '../matters/move-matter';
import { readAccess, readHolders } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { placeProposal } from './change-proposal';
import { findPaper } from './find-proposals';
import { subjectOf } from './make-proposals';
import { readMatches } from './match-matters';

function matchAgain(work: Work, which: Expression<SqlBool>): Promise<void> {
  return inTransaction(work, async (work) => {
    const waiting = await work.db
      .selectFrom('inboxProposals')
      .selectAll()
      .where('settledAt', 'is', null)
      .where(which)
      // Whoever is docketing one holds it, and may be waiting for its matter.
      .forUpdate()
      .skipLocked()
      .execute();
    if (waiting.length === 0) return;
    const subjects = new Map(
      waiting.map((row) => [
        row,
        { ...subjectOf(row.finding), applicationNo: row.applicationNo, action: row.action },
      ]),
    );
    const mattersOf = await readMatches(work, [...subjects.values()]);
    for (const [proposal, subject] of subjects) {
      const mayMove = !proposal.finding.isListed && mattersOf(subject).length > 0;
      const paper = mayMove ? await findPaper(work, proposal.paperId) : undefined;
      const matters = mattersOf({ ...subject, droppedAt: paper && (await readHolders(work, paper.deskId)) });
      if (matters.length === 0 && !proposal.matterId) continue;
      await placeProposal(work, proposal, matters);
      await markStale(
        work,
        matters.map(({ expertId }) => expertId),
        'inbox',
      );
    }
  });
}

/** A paper can come before its matter is marked as filed, and a matter's number can be corrected under it. */
export async function followNumber(work: Work, { before, matter }: MatterMove): Promise<void> {
  if (before.applicationNo === matter.applicationNo) return;
  await matchAgain(
    work,
    sql`(matter_id = ${matter.id} or (matter_id = ${matter.parentId} and action = 'renewed')
      or (matter_id is null and application_no = ${matter.applicationNo}))`,
  );
}

/** For matters that reach a desk with their number already, as imported ones do. */
export function matchUnmatched(work: Work): Promise<void> {
  return matchAgain(work, sql`matter_id is null and application_no is not null`);
}

/** What someone kept to themselves while serving several desks stays at the last one that they leave. */
export async function leavePapers(work: Work, { holderId, personId }: Membership): Promise<void> {
  if ((await readAccess(work, personId))?.deskIds.length) return;
  const { numUpdatedRows } = await work.db
    .updateTable('inboxPapers')
    .set({ deskId: holderId })
    .where('deskId', '=', personId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) await markStale(work, [holderId], 'inbox');
}
