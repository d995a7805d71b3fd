import { claimsPriority } from '@mohar/domain/abroad/standing';
import { type CountedDeadline, countDeadlines } from '@mohar/domain/docket/count-deadlines';
import { allotCover } from '@mohar/domain/docket/cover';
import { docketStageOf } from '@mohar/domain/docket/docket-stage';
import { isNear } from '@mohar/domain/docket/long-clocks';
import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { RULES } from '@mohar/domain/docket/rules';
import { describeDue } from '@mohar/domain/docket/wording';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { type Insertable, sql } from 'kysely';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { markMatterStale } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import type { Deadlines } from '../platform/tables';
import { takeLock, type Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';
import { type DeadlineChanges, type Telling, tellOfChange } from './notices';
import { creditsOf, findPaidOrders } from './paid-orders';
import { docketPaidPriority } from './paid-priority';
import { readSteps, recordFacts } from './read-facts';
import { keepSummaries } from '../matters/keep-summaries';

type Recounted = CountedDeadline & { stored?: DeadlineRow; closedAt: Date | null; isCovered: boolean | null };

/** One lock for a matter, its parent and their children. */
export function lockDocket(work: Work, { id, parentId }: Pick<Matter, 'id' | 'parentId'>): Promise<void> {
  return takeLock(work, `docket:${parentId ?? id}`);
}

function readFamily({ db }: Work, { id, parentId }: Pick<Matter, 'id' | 'parentId'>): Promise<Matter[]> {
  const rootId = parentId ?? id;
  return db
    .selectFrom('matters')
    .selectAll()
    .where((where) => where.or({ id: rootId, parentId: rootId }))
    .execute();
}

/**
 * The one way that counted deadlines change: they are all counted again from the facts, for the matter and for
 * its parent or children, whose clocks are linked. Call it in the transaction that changed a fact.
 */
export async function recountDocket(
  work: Work,
  changed: Pick<Matter, 'id' | 'parentId'>,
  { actorId, news }: Telling,
): Promise<void> {
  await lockDocket(work, changed);
  const family = await readFamily(work, changed);
  const linked = family.filter(
    ({ id, parentId, isProvisional }) => id === changed.id || parentId === changed.id || isProvisional,
  );
  for (const matter of linked) {
    const changes = await recountMatter(work, matter, family);
    await keepSummaries(work, [matter.id]);
    await markMatterStale(work, matter);
    await tellOfChange(work, matter, { actorId, news: matter.id === changed.id ? news : undefined }, changes);
  }
}

/** For a change of rules, which has its own announcement. The caller locks the docket. */
export async function recountQuietly(work: Work, matter: Matter): Promise<void> {
  await recountMatter(work, matter, await readFamily(work, matter));
  await keepSummaries(work, [matter.id]);
}

async function recountMatter(work: Work, matter: Matter, family: Matter[]): Promise<DeadlineChanges> {
  const stored = await work.db
    .selectFrom('deadlines')
    .selectAll()
    .where('matterId', '=', matter.id)
    .where('key', 'is not', null)
    .forNoKeyUpdate()
    .$castTo<DeadlineRow & { key: string }>()
    .execute();
  const steps = await readSteps(work, matter.id);
  const docketStage = docketStageOf(matter, steps);
  if (docketStage !== matter.docketStage)
    await work.db.updateTable('matters').set({ docketStage }).where('id', '=', matter.id).execute();
  const isListed = (deadline: CountedDeadline): boolean =>
    isNear(deadline, dayInIndia(work.now)) ||
    stored.some(({ key, countedOn }) => key === deadline.key && countedOn === deadline.countedOn);
  const all = countDeadlines({
    ...recordFacts(matter, family),
    steps,
    closedByHand: Object.fromEntries(
      stored.filter(({ closedByHand }) => closedByHand).map(({ key, outcome }) => [key, outcome]),
    ),
  });
  const option = claimsPriority(steps) ? undefined : all.find(({ rule }) => RULES[rule].isOption);
  const paid = await findPaidOrders(work, matter.id);
  const paidFilings = paid.filter(({ isAbroad }) => isAbroad);
  const abroad = await docketPaidPriority(work, matter, paidFilings, option);
  const counted = all.filter(isListed).map((deadline) => {
    const before = stored.find(({ key }) => key === deadline.key);
    const isTakenUp = deadline === option && paidFilings.length > 0;
    const outcome = deadline.outcome ?? (isTakenUp ? phrase('abroad.option.takenUp') : null);
    return {
      ...deadline,
      outcome,
      stored: before,
      closedAt: outcome ? (before?.closedAt ?? work.now) : null,
    };
  });

  const baseless = stored.filter((row) => !counted.some(({ key }) => key === row.key));
  const gone = [...(await removeBaseless(work, matter, baseless)), ...abroad.gone];
  if (counted.length === 0) return { fresh: abroad.fresh, gone };

  const rows = allotCover(counted, paid.flatMap(creditsOf)).map((deadline) =>
    deadlineRowOf(matter, deadline, dayInIndia(work.now)),
  );
  const replacements = Object.keys(rows[0] ?? {}).map((column) => [column, sql.ref(`excluded.${column}`)]);
  const saved = await work.db
    .insertInto('deadlines')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['matterId', 'key']).doUpdateSet(Object.fromEntries(replacements)),
    )
    .returningAll()
    .$castTo<DeadlineRow>()
    .execute();
  const wasKnown = (row: DeadlineRow): boolean =>
    stored.some(({ id, dueOn, closedAt }) => id === row.id && dueOn === row.dueOn && !closedAt);
  const fresh = saved.filter(
    (row) => !row.closedAt && !row.isOption && !wasKnown(row) && !(row.rule && RULES[row.rule].isSilent),
  );
  return { fresh: [...fresh, ...abroad.fresh], gone };
}

/** Returns those that were open. One that the expert moved or closed is kept while its step is, for a take-back to restore. */
async function removeBaseless(work: Work, matter: Matter, baseless: DeadlineRow[]): Promise<DeadlineRow[]> {
  const title = phrase('docket.deadlineRemoved');
  for (const { id, stepId, overrideOn, closedByHand, closedAt } of baseless) {
    const closing = { closedAt: work.now, outcome: title, remindOn: null };
    if (!stepId || !(overrideOn || closedByHand))
      await work.db.deleteFrom('deadlines').where('id', '=', id).execute();
    else if (!closedAt) await work.db.updateTable('deadlines').set(closing).where('id', '=', id).execute();
  }
  const gone = baseless.filter(({ closedAt, isOption }) => !closedAt && !isOption);
  if (gone.length > 0)
    await addTimelineEntry(work, matter, {
      title,
      note: lines(...gone.map(describeDue)),
      actorId: null,
    });
  return gone;
}

export function deadlineRowOf(
  { id: matterId, userId: ownerId, isTracked, isBilledOutside }: Matter,
  { stored, wasPutOff, isCovered, ...counted }: Recounted,
  today: Day,
): Insertable<Deadlines> {
  const { party: usualParty, lapses = false, isMinor = false, isOption = false } = RULES[counted.rule];
  const party = isTracked && usualParty === 'expert' ? 'owner' : usualParty;
  // An override was reasoned from the old starting day. Kept after a correction, it could hide an earlier date.
  const kept = stored?.countedFrom === counted.countedFrom ? stored : undefined;
  const dueOn = kept?.overrideOn ?? counted.countedOn;
  // A reminder that is owed stays owed.
  const remindOn =
    kept?.dueOn === dueOn && !kept.closedAt
      ? kept.remindOn
      : nextReminderDay({ dueOn, party, rule: counted.rule }, today);
  return {
    ...counted,
    matterId,
    ownerId,
    party,
    isCovered: isTracked || isBilledOutside ? null : isCovered,
    ifMissed: phrase(`deadlines.${counted.rule}.ifMissed`),
    lapses,
    isMinor,
    isOption,
    overrideOn: kept?.overrideOn ?? null,
    overrideReason: kept?.overrideReason ?? null,
    remindOn: counted.closedAt ? null : remindOn,
  };
}
