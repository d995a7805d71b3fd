import { STEPS, stepBehind } from '@mohar/domain/docket/steps';
import { dayInIndia } from '@mohar/domain/india/dates';
import { isActive } from '@mohar/domain/matters/status';
import { statusName } from '@mohar/domain/matters/wording';
import type { Matter } from '../matters/find-matter';
import type { matterMoved } from '../matters/move-matter';
import type { Work } from '../platform/work';
import { readSteps, type StepRow } from './read-facts';
import { recountDocket } from './recount-docket';
import { requireNoDependantStep, strikeStep } from './take-back-step';

/** Whether a step can stand only while the move that is being taken back does. */
function restsOn({ status }: Matter, { step, movedTo }: StepRow): boolean {
  const { when } = STEPS[step];
  return (
    movedTo === status || (status === 'filed' && !when) || (status === 'refused' && when === 'after_refusal')
  );
}

export async function followMatter(
  work: Work,
  { before, matter, how, actorId }: NonNullable<typeof matterMoved.payload>,
): Promise<void> {
  const step = how === 'move' && stepBehind(matter, matter.status);
  if (step) {
    // A move that came without its step still starts the clock, from today and marked as an estimate.
    await work.db
      .insertInto('docketSteps')
      .values({ matterId: matter.id, step, happenedOn: dayInIndia(work.now), movedTo: matter.status })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (how === 'take_back') {
    const reason = `The move to “${statusName(before)}” was taken back`;
    const steps = await readSteps(work, matter.id);
    const removed = steps.filter((recorded) => restsOn(before, recorded));
    requireNoDependantStep(steps, removed);
    for (const recorded of removed) await strikeStep(work, recorded, actorId, reason);
  }
  if (!isActive(matter.status))
    await work.db.deleteFrom('addOnOffers').where('matterId', '=', matter.id).execute();
  await recountDocket(work, matter, { actorId });
  if ((before.status === 'abandoned') !== (matter.status === 'abandoned'))
    await followAbandonment(work, matter);
}

/** Deadlines that the expert added outlast a decision, but not the engagement. */
async function followAbandonment({ db, now }: Work, matter: Matter): Promise<void> {
  await db
    .updateTable('deadlines')
    .set(
      matter.status === 'abandoned'
        ? { closedAt: now, outcome: statusName(matter), remindOn: null }
        : { closedAt: null, outcome: null, remindOn: dayInIndia(now) },
    )
    .where((where) => where.and({ matterId: matter.id, closedByHand: false }))
    .where('key', 'is', null)
    .execute();
}
