import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, type Refusal } from '@mohar/domain/contract/refusal';
import type { inboxApi } from '@mohar/domain/inbox/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { Matter } from '../matters/find-matter';
import { readHolders } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { findProposalFor, type ProposalRow } from './find-proposals';
import { subjectOf } from './make-proposals';
import { readMatches } from './match-matters';

function changedMeanwhile(): Refusal {
  return conflict('proposal_changed', say('inbox.changed'));
}

/** Saves a locked proposal on the first of these matters, and a copy on each of the others. */
export async function placeProposal(
  { db }: Work,
  { id, position, ...proposal }: ProposalRow,
  [first, ...others]: Matter[],
): Promise<void> {
  await db
    .updateTable('inboxProposals')
    .set({ ...proposal, matterId: first?.id ?? null, revision: proposal.revision + 1 })
    .where('id', '=', id)
    .execute();
  for (const matter of others)
    await db
      .insertInto('inboxProposals')
      .values({ ...proposal, matterId: matter.id })
      .execute();
}

export function correctProposal(
  work: Work,
  actor: Actor,
  { params, body }: InputOf<typeof inboxApi.correct>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const before = await findProposalFor(work, actor.id, params.proposalId);
    if (before.outcome || before.revision !== body.revision) throw changedMeanwhile();
    const { action, happenedOn = null, fixedFor = null, registrationNo = null } = body;
    // The Journal's numbers are typed, so they are never misread.
    const subject = { action, applicationNo: before.paperId ? body.applicationNo : before.applicationNo };
    const asRead =
      subject.applicationNo === before.finding.applicationNo && before.matterId
        ? { ...subjectOf(before.finding), action }
        : subject;
    const desks = await readHolders(work, actor.id);
    const mattersOf = await readMatches(work, [asRead]);
    const matters = mattersOf({ ...asRead, droppedAt: desks }).filter(({ expertId }) => desks.has(expertId));
    if (matters.length === 0) throw invalidFields({ applicationNo: say('inbox.notYours') });
    const own = matters.filter(({ id }) => id === before.matterId);
    await placeProposal(
      work,
      { ...before, ...subject, happenedOn, fixedFor, registrationNo, isChecked: true, fault: null },
      own.length > 0 ? own : matters,
    );
    await markStale(work, actor.deskIds, 'inbox');
  });
}

/** `outcome` is null to bring it back. */
export function setAside(
  work: Work,
  actor: Actor,
  proposalId: string,
  outcome: 'dismissed' | null,
): Promise<void> {
  return inTransaction(work, async (work) => {
    if ((await findProposalFor(work, actor.id, proposalId)).outcome === 'docketed') throw changedMeanwhile();
    await work.db
      .updateTable('inboxProposals')
      .set({ outcome, settledAt: outcome && work.now })
      .where('id', '=', proposalId)
      .execute();
    await markStale(work, actor.deskIds, 'inbox');
  });
}
