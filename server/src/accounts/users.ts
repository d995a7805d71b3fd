import type { User } from '@mohar/domain/accounts/fields';
import { invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { deletionPending } from '@mohar/domain/privacy/deletion';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { violates } from '../platform/database';
import type { Sendable } from '../platform/sendable';
import type { DB, Users } from '../platform/tables';
import type { Work } from '../platform/work';

export type UserRow = Selectable<Users>;

export const EMAIL_TAKEN = 'This e-mail address already has an account';

function explainClash(error: unknown): never {
  if (violates(error, 'users_phone_key'))
    throw invalidFields({ phone: 'This number already has an account' });
  if (violates(error, 'users_email_key')) throw invalidFields({ email: EMAIL_TAKEN });
  throw error;
}

export function addUser(
  { db, now }: Work,
  user: Omit<Insertable<Users>, 'createdAt' | 'lastActiveAt'>,
): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ ...user, createdAt: now, lastActiveAt: now })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(explainClash);
}

export function changeUser({ db }: Work, userId: string, changes: Updateable<Users>): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('account'))
    .catch(explainClash);
}

export function findUserBy(
  { db }: Work,
  key: 'id' | 'phone' | 'email',
  value: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(key, '=', value)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
}

export function selectUsers({ db }: Work): SelectQueryBuilder<DB, 'users', Sendable<User>> {
  return db
    .selectFrom('users')
    .select([
      'id',
      'role',
      'name',
      'phone',
      'email',
      'state',
      'businessName',
      'createdAt',
      'deletionRequestedAt',
    ])
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'))
    .where('removedAt', 'is', null);
}

export function describeUser(work: Work, userId: string): Promise<Sendable<User>> {
  return selectUsers(work)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('account'));
}

/** Someone who has asked to be deleted can start nothing new. */
export async function requireStaying(work: Work, userId: string): Promise<void> {
  if ((await findUserBy(work, 'id', userId))?.deletionRequestedAt) throw deletionPending();
}
