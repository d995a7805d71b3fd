import { datedKey, recordIdsIn } from '@mohar/domain/notifications/needs';
import { sql } from 'kysely';
import { followNeeds } from '../notifications/open-needs';
import type { Hooks } from '../platform/hooks';
import type { Work } from '../platform/work';
import { alertColumns } from './alert-columns';
import { type AlertRow, selectAlerts } from './find-alerts';

async function findUndecided(work: Work, keys: string[]): Promise<Pick<AlertRow, 'id' | 'opposeBy'>[]> {
  const alerts = await selectAlerts(work)
    .select(alertColumns(work))
    .where(sql<boolean>`alerts.id = any (${recordIdsIn(keys)})`)
    .execute();
  return alerts.filter(({ status, isOpposed }) => status !== 'dismissed' && !isOpposed);
}

export function followWatchNeeds(hooks: Hooks): void {
  followNeeds(hooks, 'alert', async (work, keys) => (await findUndecided(work, keys)).map(({ id }) => id));
  followNeeds(hooks, 'opposition', async (work, keys) =>
    (await findUndecided(work, keys)).flatMap(({ id, opposeBy }) => (opposeBy ? datedKey(id, opposeBy) : [])),
  );
  followNeeds(hooks, 'watch_term', async ({ db }, keys) => {
    const watches = await db
      .selectFrom('watches')
      .select(['id', 'endsOn'])
      .where(sql<boolean>`id = any (${recordIdsIn(keys)})`)
      .execute();
    return watches.map(({ id, endsOn }) => datedKey(id, endsOn));
  });
}
