import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { notificationsApi } from '@mohar/domain/notifications/contract';
import { type Actor, inTransaction, takeLock, type Work } from '../platform/work';

export function registerDevice(
  work: Work,
  actor: Actor,
  { platform, token }: InputOf<typeof notificationsApi.registerDevice>['body'],
): Promise<void> {
  const holder = { sessionId: actor.sessionId, userId: actor.id, platform };
  return inTransaction(work, async (work) => {
    await takeLock(work, `device ${actor.sessionId}`);
    await unregisterDevice(work, actor);
    // A phone that changes hands keeps its token, and must stop getting the last account's pushes.
    await work.db
      .insertInto('deviceTokens')
      .values({ ...holder, token })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
      .execute();
  });
}

export async function unregisterDevice({ db }: Work, { sessionId }: Actor): Promise<void> {
  await db.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
}
