import { type CountedDeadline, countDeadlines } from '@mohar/domain/docket/count-deadlines';
import { allotCover } from '@mohar/domain/docket/cover';
import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { RULES } from '@mohar/domain/docket/rules';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { type Insertable, sql } from 'kysely';
import { markMatterStale } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import type { Deadlines } from '../platform/tables';
import { takeLock, type Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';
import { type Telling, tellOfChange } from './notices';
import { readCredits, readSteps, recordFacts } from './read-facts';

type Recounted = CountedDeadline & { stored?: DeadlineRow; closedAt: Date | null; isCovered: boolean | null };

/** One lock for a matter, its parent and their children. */
export function lockDocket(work: Work, { id, parentId }: Pick<Matter, 'id' | 'parentId'>): Promise<void> {
  return takeLock(work, `docket:${parentId ?? id}`);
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
  const rootId = changed.parentId ?? changed.id;
  await lockDocket(work, changed);
  const family = await work.db
    .selectFrom('matters')
    .selectAll()
    .where((where) => where.or({ id: rootId, parentId: rootId }))
    .execute();
  const linked = family.filter(
    ({ id, parentId, isProvisional }) => id === changed.id || parentId === changed.id || isProvisional,
  );
  for (const matter of linked) {
    const fresh = await recountMatter(work, matter, family);
    await markMatterStale(work, matter);
    await tellOfChange(work, matter, { actorId, news: matter.id === changed.id ? news : undefined }, fresh);
  }
}

/** Returns the deadlines that have started, reopened or moved. */
async function recountMatter(work: Work, matter: Matter, family: Matter[]): Promise<DeadlineRow[]> {
  const stored = await work.db
    .selectFrom('deadlines')
    .selectAll()
    .where('matterId', '=', matter.id)
    .where('key', 'is not', null)
    .forNoKeyUpdate()
    .$castTo<DeadlineRow & { key: string }>()
    .execute();
  const counted = countDeadlines({
    ...recordFacts(matter, family),
    steps: await readSteps(work, matter.id),
    closedByHand: Object.fromEntries(
      stored.filter(({ closedByHand }) => closedByHand).map(({ key, outcome }) => [key, outcome]),
    ),
  }).map((deadline) => {
    const before = stored.find(({ key }) => key === deadline.key);
    return {
      ...deadline,
      stored: before,
      closedAt: deadline.outcome ? (before?.closedAt ?? work.now) : null,
    };
  });

  const baseless = stored.filter((row) => !counted.some(({ key }) => key === row.key)).map(({ id }) => id);
  if (baseless.length > 0) await work.db.deleteFrom('deadlines').where('id', 'in', baseless).execute();
  if (counted.length === 0) return [];

  const rows = allotCover(counted, await readCredits(work, matter.id)).map((deadline) =>
    rowOf(matter, deadline, dayInIndia(work.now)),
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
  return saved.filter((row) => !row.closedAt && !wasKnown(row) && !(row.rule && RULES[row.rule].isSilent));
}

function rowOf(
  { id: matterId, userId: ownerId }: Matter,
  { stored, wasPutOff, ...counted }: Recounted,
  today: Day,
): Insertable<Deadlines> {
  const { title, party, ifMissed, lapses = false, isMinor = false } = RULES[counted.rule];
  // An override was reasoned from the old count. Kept after a correction, it could hide an earlier date.
  const kept = stored?.countedOn === counted.countedOn ? stored : undefined;
  const dueOn = kept?.dueOn ?? counted.countedOn;
  // A reminder that is owed stays owed.
  const remindOn =
    kept && !kept.closedAt ? kept.remindOn : nextReminderDay({ dueOn, party, rule: counted.rule }, today);
  return {
    ...counted,
    matterId,
    ownerId,
    title,
    party,
    ifMissed,
    lapses,
    isMinor,
    overrideOn: kept?.overrideOn ?? null,
    overrideReason: kept?.overrideReason ?? null,
    remindOn: counted.closedAt ? null : remindOn,
  };
}
