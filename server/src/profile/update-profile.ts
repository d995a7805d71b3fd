import type { User } from '@mohar/domain/accounts/fields';
import { notFound } from '@mohar/domain/contract/refusal';
import type { Updateable } from 'kysely';
import { changeUser, describeUser, type UserRow } from '../accounts/users';
import { markStale } from '../platform/realtime';
import type { Sendable } from '../platform/sendable';
import type { Users } from '../platform/tables';
import type { Work } from '../platform/work';

export function lockUser({ db }: Work, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));
}

/** Also refreshes the user's other devices. */
export async function updateProfile(
  work: Work,
  userId: string,
  changes: Updateable<Users>,
): Promise<Sendable<User>> {
  await changeUser(work, userId, changes);
  await markStale(work, [userId], 'me');
  return describeUser(work, userId);
}
