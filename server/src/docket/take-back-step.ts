import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { lastDependant } from '@mohar/domain/docket/dependants';
import { STEPS } from '@mohar/domain/docket/steps';
import { formatDay } from '@mohar/domain/india/dates';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor } from '../matters/find-matter';
import { takeBackMove } from '../matters/take-back-move';
import { inTransaction, type Work } from '../platform/work';
import { readSteps, type StepRow } from './read-facts';
import { recountDocket } from './recount-docket';

function takenBack({ step }: StepRow): string {
  return `“${STEPS[step].title}” taken back`;
}

export function requireNoDependantStep(steps: StepRow[], removed: StepRow[]): void {
  const dependant = lastDependant(steps, removed);
  if (!dependant) return;
  const name = `“${STEPS[dependant.step].title}” of ${formatDay(dependant.happenedOn)}`;
  throw conflict('has_dependant', `${name} builds on this. Take that step back first.`);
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
    const steps = await readSteps(work, matterId);
    const step = steps.find(({ id }) => id === stepId);
    if (!step) throw notFound('step');
    // Taking back the move strikes the step too.
    if (step.movedTo)
      return void (await takeBackMove(work, actorId, matterId, { status: step.movedTo, reason }));
    requireNoDependantStep(steps, [step]);
    await strikeStep(work, step, actorId, reason);
    await recountDocket(work, matter, { actorId, news: { headline: takenBack(step), body: reason } });
  });
}
