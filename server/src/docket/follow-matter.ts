import { requirePossibleHistory } from '@mohar/domain/docket/possible-history';
import { needsFiling, stepBehind, STEPS } from '@mohar/domain/docket/steps';
import { dayInIndia } from '@mohar/domain/india/dates';
import { recordOf } from '@mohar/domain/matters/record';
import { statusPhrase } from '@mohar/domain/matters/wording';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Matter } from '../matters/find-matter';
import type { MatterMove } from '../matters/move-matter';
import type { Work } from '../platform/work';
import { standsAlone } from './find-deadlines';
import { readSteps } from './read-facts';
import { recountDocket } from './recount-docket';
import { standsInTheWay, strikeStep } from './take-back-step';
import { awaitsFiling, isNotice } from '@mohar/domain/matters/status';

export async function followMatter(work: Work, { before, matter, how, actorId }: MatterMove): Promise<void> {
  const steps = await readSteps(work, matter.id);
  const [lastToMove] = steps.filter(({ movedTo }) => movedTo).sort((a, b) => b.position - a.position);
  requirePossibleHistory({ ...recordOf(before), steps }, { ...recordOf(matter), steps });

  const step = how === 'move' && !matter.isClosed && stepBehind(matter, matter.status);
  if (step && lastToMove?.movedTo !== matter.status) {
    // A move that came without its step still starts the clock, from today and marked as an estimate.
    await work.db
      .insertInto('docketSteps')
      .values({ matterId: matter.id, step, happenedOn: dayInIndia(work.now), movedTo: matter.status })
      .execute();
  }
  if (how === 'take_back') {
    const hasGoneOut = isNotice(matter.kind) ? !awaitsFiling(matter.status) : matter.filedAt;
    const stranded = steps.find((recorded) =>
      hasGoneOut ? STEPS[recorded.step].when === 'after_grant' : needsFiling(recorded.step),
    );
    if (stranded) throw standsInTheWay(stranded);
    const reason = phrase('docket.moveTakenBack', { status: statusPhrase(before) });
    if (lastToMove?.movedTo === before.status) await strikeStep(work, steps, lastToMove, actorId, reason);
  }
  if (matter.isClosed !== before.isClosed) await followClosing(work, matter);
  await recountDocket(work, matter, { actorId });
}

/** Deadlines that the expert added outlast a decision, but not the engagement. Quoted work is owed until it is done or refunded. */
async function followClosing({ db, now }: Work, matter: Matter): Promise<void> {
  await db
    .updateTable('deadlines')
    .set(
      matter.isClosed
        ? { closedAt: now, outcome: statusPhrase(matter), remindOn: null }
        : { closedAt: null, outcome: null, remindOn: dayInIndia(now) },
    )
    .where((where) => where.and({ matterId: matter.id, closedByHand: false }))
    .where(standsAlone)
    .execute();
}
