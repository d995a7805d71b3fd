import { conflict, notFound, type Refusal } from '@mohar/domain/contract/refusal';
import type { DatedStep } from '@mohar/domain/docket/count-deadlines';
import { lastDependant } from '@mohar/domain/docket/dependants';
import { findRepeats } from '@mohar/domain/docket/possible-history';
import { stepTitle } from '@mohar/domain/docket/steps';
import { typed } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor } from '../matters/find-matter';
import { takeBackMove } from '../matters/take-back-move';
import { inTransaction, type Work } from '../platform/work';
import { readSteps, type StepRow } from './read-facts';
import { recountDocket } from './recount-docket';

function takenBack({ step }: StepRow): Phrase {
  return phrase('docket.stepTakenBack', { step: stepTitle(step) });
}

export function standsInTheWay({ step, happenedOn }: DatedStep): Refusal {
  return conflict('has_dependant', phrase('docket.dependant', { step: stepTitle(step), day: happenedOn }));
}

function requireNoDependant(steps: StepRow[], step: StepRow): void {
  const repeats = findRepeats(steps.filter((other) => other !== step));
  const unanswered = repeats.length > findRepeats(steps).length ? repeats[0]?.repeat : undefined;
  const dependant = lastDependant(steps, [step]) ?? unanswered;
  if (dependant) throw standsInTheWay(dependant);
}

/** Its entry stays on the timeline, struck through. */
export async function strikeStep(
  work: Work,
  steps: StepRow[],
  step: StepRow,
  actorId: string | null,
  reason: Phrase,
): Promise<void> {
  requireNoDependant(steps, step);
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
    if (step.movedTo) {
      requireNoDependant(steps, step);
      // Taking back the move strikes the step too.
      return void (await takeBackMove(work, actorId, matterId, { status: step.movedTo, reason }));
    }
    await strikeStep(work, steps, step, actorId, typed(reason));
    await recountDocket(work, matter, { actorId, news: { headline: takenBack(step), body: typed(reason) } });
  });
}
