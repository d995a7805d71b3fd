import type { User } from '@mohar/domain/accounts/fields';
import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import { invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { deletionPending } from '@mohar/domain/privacy/deletion';
import {
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';
import { presentAccess, presentRole } from '../platform/access/members';
import { logChange } from '../platform/admin-log';
import { holds, violates } from '../platform/database';
import { markStale } from '../platform/realtime';
import type { DB, Users } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Language } from '@mohar/domain/wording/languages';

export type UserRow = Selectable<Users>;
export type Profile = Omit<User, 'createdAt' | 'deletionRequestedAt'> &
  Pick<UserRow, 'createdAt' | 'deletionRequestedAt'>;

function explainClash(error: unknown): never {
  if (violates(error, 'users_phone_key')) throw invalidFields({ phone: phrase('signIn.refused.phoneTaken') });
  if (violates(error, 'users_email_key')) throw invalidFields({ email: phrase('signIn.refused.emailTaken') });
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

export function selectUsers({ db }: Work): SelectQueryBuilder<DB, 'users', Profile> {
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
      'language',
      'createdAt',
      'deletionRequestedAt',
    ])
    .select(presentAccess.as('access'))
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'))
    .select(
      sql<string | null>`case when terms_version < ${TERMS_VERSION} then ${TERMS_VERSION} end`.as(
        'termsToAccept',
      ),
    )
    .where('removedAt', 'is', null);
}

/** The user as they see themselves, with the role that they have in the account where they are working. */
export async function describeUser(work: Work, userId: string): Promise<Profile> {
  const { actingAs, ...user } = await selectUsers(work)
    .select(presentRole.as('actingAs'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('account'));
  return { ...user, role: actingAs };
}

export function lockUser(work: Work, userId: string): Promise<Profile> {
  return selectUsers(work)
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));
}

/** For a change that the user would see: it refreshes their devices too. */
export function changeProfile(work: Work, userId: string, changes: Updateable<Users>): Promise<Profile> {
  return inTransaction(work, async (work) => {
    const before = await lockUser(work, userId);
    if (Object.keys(changes).length > 0) await changeUser(work, userId, changes);
    const after = await lockUser(work, userId);
    await markStale(work, [{ personId: userId }], 'me');
    await logChange(work, before, after, { about: userId });
    return describeUser(work, userId);
  });
}

/** Someone who has asked to be deleted can start nothing new. */
export async function requireStaying(work: Work, userId: string): Promise<void> {
  if ((await findUserBy(work, 'id', userId))?.deletionRequestedAt) throw deletionPending();
}

/** Part of a person's or business's name, as the index `users_search` has them. */
export function isNamed(search: string): RawBuilder<boolean> {
  return holds(sql`name || ' ' || coalesce(business_name, '')`, search);
}

const MOST_LOOKED_UP = 300;

/** A condition on a row's `user_id`. A few clients' rows are looked up; for a common name, reading in order fills a page sooner. */
export async function clientIsNamed(db: Work['db'], search: string): Promise<RawBuilder<boolean>> {
  const named = await db
    .selectFrom('users')
    .select('id')
    .where(isNamed(search))
    .limit(MOST_LOOKED_UP)
    .execute();
  return named.length < MOST_LOOKED_UP
    ? sql`user_id = any (array(select unnest(${named.map(({ id }) => id)}::uuid[])))`
    : sql`(select ${isNamed(search)} from users where users.id = user_id)`;
}

export async function chosenLanguage(work: Work, userId: string): Promise<Language | null> {
  return (await findUserBy(work, 'id', userId))?.language ?? null;
}
