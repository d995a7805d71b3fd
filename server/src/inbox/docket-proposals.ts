import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { Refusal } from '@mohar/domain/contract/refusal';
import { docketApi } from '@mohar/domain/docket/contract';
import { isStep, type PaperAction } from '@mohar/domain/inbox/actions';
import type { inboxApi } from '@mohar/domain/inbox/contract';
import type { IssuedPaper } from '@mohar/domain/requests/rules';
import { phrase } from '@mohar/domain/wording/phrase';
import { recordStep } from '../docket/record-step';
import { recordDocument } from '../documents/add-document';
import type { FileStore } from '../files/file-store';
import { advanceMatter } from '../matters/advance-matter';
import { lockMatterFor } from '../matters/find-matter';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { attachToMatter } from '../requests/attach-to-matter';
import { type ClientsCopy, copyForClient } from './copy-for-client';
import { findProposalFor, type ProposalRow } from './find-proposals';
import { type Circumstances, describeRefusal, judgeProposal } from './judge-proposal';
import { readCircumstances } from './list-inbox';

type Seen = InputOf<typeof inboxApi.docket>['body']['proposals'][number];
type Tally = ReplyOf<typeof inboxApi.docket>;

const ISSUED_AS: Partial<Record<PaperAction, IssuedPaper>> = {
  registered: 'certificate',
  renewed: 'certificate',
  receipt: 'receipt',
};

async function addToVault(
  work: Work,
  actor: Actor,
  userId: string,
  { fileId, ...copy }: ClientsCopy,
): Promise<string> {
  const { document } = await recordDocument(
    work,
    { ...copy, userId, uploadedBy: actor.id, folder: 'applications' },
    fileId,
  );
  return String(document.id);
}

/** Does what the person would have done by hand on the matter. */
async function carryOut(
  work: Work,
  actor: Actor,
  proposal: ProposalRow,
  { matter, steps }: Circumstances,
  documentId?: string,
): Promise<void> {
  const { action, happenedOn, fixedFor, registrationNo, applicationNo, finding } = proposal;
  const { details, isListed, reports } = finding;
  if (isStep(action)) {
    const opposition = steps.find(
      (step) => details.oppositionNo && step.details.oppositionNo === details.oppositionNo,
    );
    const source = isListed ? phrase('inbox.fromCauseList') : undefined;
    const recording = {
      step: action,
      happenedOn,
      fixedFor,
      details,
      documentId,
      oppositionId: opposition?.id,
    };
    return recordStep(work, actor.id, matter.id, {
      ...parseInput(docketApi.recordStep.body, recording, work),
      source,
    });
  }
  const issued = action && ISSUED_AS[action];
  if (issued === 'certificate' && matter.status !== 'registered')
    await advanceMatter(work, actor.id, matter.id, {
      to: 'registered',
      registrationNo: registrationNo ?? applicationNo,
      registeredOn: happenedOn,
    });
  if (documentId)
    await attachToMatter(work, actor, matter.id, { documentId, issued: reports ? null : issued });
}

/** Null when someone else has settled it meanwhile. */
async function docketOne(
  work: Work,
  files: FileStore,
  actor: Actor,
  seen: ProposalRow,
): Promise<keyof Tally | null> {
  // A copy that no document comes to hold is swept away.
  const copy = await copyForClient(work, files, seen);
  return inTransaction(work, async (work) => {
    const proposal = await findProposalFor(work, actor.id, seen.id);
    if (proposal.outcome) return null;
    if (proposal.revision !== seen.revision || !proposal.matterId) return 'left';
    await lockMatterFor(work, actor.id, proposal.matterId);
    const circumstances = (await readCircumstances(work, actor, [proposal])).get(
      proposal.matterId,
    ) as Circumstances;
    const { state, action = proposal.action } = judgeProposal(proposal, circumstances);
    if (state !== 'ready' && state !== 'repeat') return 'left';
    if (state === 'ready') {
      const documentId = copy && (await addToVault(work, actor, circumstances.matter.userId, copy));
      await carryOut(work, actor, { ...proposal, action }, circumstances, documentId);
    }
    await work.db
      .updateTable('inboxProposals')
      .set({
        ...(state === 'ready' ? { outcome: 'docketed', action } : { outcome: 'repeat' }),
        settledAt: work.now,
      })
      .where('id', '=', seen.id)
      .execute();
    return state === 'ready' ? 'docketed' : 'repeats';
  });
}

/** Each has a transaction of its own, so that one refusal holds up none of the others. */
export async function docketProposals(
  work: Work,
  files: FileStore,
  actor: Actor,
  seen: Seen[],
): Promise<Tally> {
  const tally = { docketed: 0, repeats: 0, left: 0 };
  const proposals: ProposalRow[] = [];
  for (const { id, revision } of seen)
    proposals.push({ ...(await findProposalFor(work, actor.id, id)), revision });
  for (const proposal of proposals.filter(({ outcome }) => !outcome)) {
    try {
      const result = await docketOne(work, files, actor, proposal);
      if (result) tally[result]++;
    } catch (error) {
      if (!(error instanceof Refusal) || error.status >= 429) throw error;
      await work.db
        .updateTable('inboxProposals')
        .set({ fault: describeRefusal(error) })
        .where('id', '=', proposal.id)
        .execute();
      tally.left++;
    }
  }
  await markStale(work, actor.deskIds, 'inbox');
  return tally;
}
