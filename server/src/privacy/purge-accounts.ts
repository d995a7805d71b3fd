import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { DAYS_TO_CANCEL } from '@mohar/domain/privacy/deletion';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { UserRow } from '../accounts/users';
import { lockOrdersOf } from '../orders/find-orders';
import { markStale } from '../platform/realtime';
import type { DB } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { eraseMentions } from './erase-mentions';
import { keepSummaries } from '../matters/keep-summaries';

function selectDue({ db, now }: Work): SelectQueryBuilder<DB, 'users', UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('deletionRequestedAt', '<=', addMilliseconds(now, -DAYS_TO_CANCEL * DAY_MS));
}

/** A person's records cascade from their row. That leaves their files unheld, for the file sweep to remove. */
async function purgeAccount(work: Work, userId: string): Promise<void> {
  await lockOrdersOf(work, userId);
  const user = await selectDue(work).where('id', '=', userId).forUpdate().executeTakeFirst();
  if (!user) return;
  const experts = await work.db
    .selectFrom('threads')
    .select('expertId')
    .distinct()
    .where('clientId', '=', userId)
    .where('expertId', 'is not', null)
    .$narrowType<{ expertId: NotNull }>()
    .execute();
  await eraseMentions(work, user);
  await work.db.deleteFrom('users').where('id', '=', userId).execute();
  const expertIds = experts.map(({ expertId }) => expertId);
  await keepSummaries(work, [], expertIds);
  await markStale(
    work,
    expertIds,
    'threads',
    'matters',
    'console',
    'consultations',
    'watches',
    'notifications',
  );
}

export async function purgeDueAccounts(work: Work): Promise<void> {
  const failures: unknown[] = [];
  // One account that cannot be purged must not hold back the rest.
  for (const { id } of await selectDue(work).execute())
    await inTransaction(work, (work) => purgeAccount(work, id)).catch((error: unknown) =>
      failures.push(error),
    );
  if (failures.length > 0) throw failures[0];
}
