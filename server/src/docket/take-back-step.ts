import { notFound } from '@mohar/domain/contract/refusal';
import { STEPS } from '@mohar/domain/docket/steps';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor } from '../matters/find-matter';
import { takeBackMove } from '../matters/take-back-move';
import { inTransaction, type Work } from '../platform/work';
import { readSteps, type StepRow } from './read-facts';
import { recountDocket } from './recount-docket';

function takenBack({ step }: StepRow): string {
  return `“${STEPS[step].title}” taken back`;
}

/** Its entry stays on the timeline, struck through. */
export async function strikeStep(
  work: Work,
  step: StepRow,
  actorId: string | null,
  reason: string,
): Promise<void> {
  await work.db.deleteFrom('docketSteps').where('id', '=', step.id).execute();
  if (!step.entryId) return;
  await addTimelineEntry(
    work,
    { id: step.matterId },
    { kind: 'correction', title: takenBack(step), note: reason, actorId, undoesId: step.entryId },
  );
}

export function takeBackStep(
  work: Work,
  actorId: string,
  { matterId, stepId }: { matterId: string; stepId: string },
  reason: string,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, matterId);
    const step = (await readSteps(work, matterId)).find(({ id }) => id === stepId);
    if (!step) throw notFound('step');
    // Taking back the move strikes the step too.
    if (step.movedTo)
      return void (await takeBackMove(work, actorId, matterId, { status: step.movedTo, reason }));
    await strikeStep(work, step, actorId, reason);
    await recountDocket(work, matter, { actorId, news: { headline: takenBack(step), body: reason } });
  });
}
