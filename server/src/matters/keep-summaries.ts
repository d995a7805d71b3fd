import { queuePlacesOf } from '@mohar/domain/console/queue-places';
import { type NotNull, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { inTurns } from '../platform/in-turns';
import { insertRows } from '../platform/insert-rows';
import { beforeCommit, takeLock, type Work } from '../platform/work';
import { matterIsUnderWay } from './find-matter';

/** Gives the experts who had these matters, or have them now. */
async function placeInQueues(work: Work, matterIds: string[]): Promise<string[]> {
  const { db } = work;
  const ids = sql<string>`any(${matterIds})`;
  const former = await db
    .deleteFrom('queuePlaces')
    .where('matterId', '=', ids)
    .returning('expertId')
    .execute();
  const matters = await db
    .selectFrom('matters')
    .select(['id as matterId', 'expertId', 'createdAt as openedAt', 'status', 'isContinued'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('deadlines')
          .select(['deadlines.id', 'dueOn', 'party', 'lapses', 'isMinor', 'isCovered'])
          .whereRef('matterId', '=', 'matters.id')
          .where('closedAt', 'is', null)
          .where('isOption', '=', false),
      ).as('deadlines'),
    )
    .where('id', '=', ids)
    .where('expertId', 'is not', null)
    .$narrowType<{ expertId: NotNull }>()
    .execute();
  const places = matters.flatMap(({ status, isContinued, deadlines, ...matter }) =>
    queuePlacesOf({ status, isContinued }, deadlines).map((place) => ({ ...matter, ...place })),
  );
  await insertRows(work, 'queuePlaces', places);
  return [...former, ...places].map(({ expertId }) => expertId);
}

const touchedIn = new WeakMap<Work['db'], { matters: string[]; experts: string[] }>();

/** Brings queues and experts' loads up to date. Call it after writing a matter's status, expert or deadlines. */
export function keepSummaries(work: Work, matterIds: string[], otherExpertIds: string[] = []): Promise<void> {
  // However often a transaction asks, each matter is placed and each load counted once.
  const touched = touchedIn.get(work.db) ?? { matters: [], experts: [] };
  if (work.db.isTransaction) touchedIn.set(work.db, touched);
  touched.matters = touched.matters.concat(matterIds);
  touched.experts = touched.experts.concat(otherExpertIds);
  return beforeCommit(work, async (work) => {
    const [matters, experts] = [touched.matters.splice(0), touched.experts.splice(0)];
    if (matters.length + experts.length === 0) return;
    // Taken last, so it is held only briefly.
    await takeLock(work, 'summaries');
    const expertIds = new Set(experts);
    for await (const some of inTurns([...new Set(matters)], 1000))
      for (const expertId of await placeInQueues(work, some)) expertIds.add(expertId);
    const load = sql<number>`(select count(*) from matters where expert_id = experts.user_id and ${matterIsUnderWay})`;
    await work.db
      .updateTable('experts')
      .set({ activeMatters: load })
      .where('userId', '=', sql<string>`any(${[...expertIds]})`)
      .where('activeMatters', '<>', load)
      .execute();
  });
}
