import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { CallCredits, DB } from '../platform/tables';
import type { Work } from '../platform/work';

export type Credit = Selectable<CallCredits>;

function unusedCredits({ db }: Work, userId: string): SelectQueryBuilder<DB, 'callCredits', object> {
  return db.selectFrom('callCredits').where('userId', '=', userId).where('consultationId', 'is', null);
}

export async function countCredits(work: Work, userId: string): Promise<number> {
  const { count } = await unusedCredits(work, userId)
    .select(work.db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** A call that was given back keeps its thread, which booking again changes. */
export async function lockThreadsOfCredits(work: Work, userId: string): Promise<void> {
  await work.db
    .selectFrom('threads')
    .select('id')
    .where('id', 'in', unusedCredits(work, userId).select('threadId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function oldestCredit(work: Work, userId: string): Promise<Credit | undefined> {
  return unusedCredits(work, userId).selectAll().orderBy('boughtAt').limit(1).executeTakeFirst();
}

export async function spendCredit(
  { db }: Work,
  { orderId }: Credit,
  call: { id: string; threadId: string },
): Promise<void> {
  await db
    .updateTable('callCredits')
    .set({ consultationId: call.id, threadId: call.threadId })
    .where('orderId', '=', orderId)
    .execute();
}

export async function returnCredit({ db }: Work, consultationId: string): Promise<void> {
  await db
    .updateTable('callCredits')
    .set({ consultationId: null })
    .where('consultationId', '=', consultationId)
    .execute();
}
