import { randomInt } from 'node:crypto';
import type { GuestRole } from '@mohar/domain/accounts/roles';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@mohar/domain/india/dates';
import {
  type Invitation,
  INVITATION_DAYS,
  MAX_ACCOUNTS_JOINED,
  MAX_PEOPLE,
  type peopleApi,
  type SentInvitation,
} from '@mohar/domain/people/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { type SelectQueryBuilder, sql } from 'kysely';
import { addMembership, type Membership } from '../accounts/memberships';
import { describeUser, findUserBy, type Profile, requireStaying } from '../accounts/users';
import { notify } from '../notifications/notify';
import { nameOf } from '../platform/access/visible-to';
import { limitTries } from '../platform/rate-limits';
import { markStale } from '../platform/realtime';
import type { DB } from '../platform/tables';
import { type Actor, inTransaction, takeLock, type Work } from '../platform/work';
import { listAccounts, lockMembers, switchAccount, tellAccount } from './members';

const INVITATIONS_A_DAY = 40;
const CODE_TRIES_AN_HOUR = 5;

type Sent = Omit<SentInvitation, 'expiresAt'> & { expiresAt: Date };
type Invitations = SelectQueryBuilder<DB, 'invitations', Invitation>;

function selectOpen({ db, now }: Work): Invitations {
  return db
    .selectFrom('invitations')
    .select(['id', 'role', nameOf('invitedBy').$notNull().as('invitedBy')])
    .$narrowType<{ role: GuestRole }>()
    .where('expiresAt', '>', now)
    .where(sql<boolean>`(select deletion_requested_at is null from users where id = account_id)`)
    .orderBy('expiresAt');
}

export function selectReceived(work: Work, personId: string): Invitations {
  return selectOpen(work)
    .where('phone', '=', work.db.selectFrom('users').select('phone').where('id', '=', personId))
    .where('accountId', '<>', personId);
}

export function selectSent(work: Work, accountId: string): SelectQueryBuilder<DB, 'invitations', Sent> {
  return selectOpen(work).select(['name', 'phone', 'code', 'expiresAt']).where('accountId', '=', accountId);
}

/** The reply is the same whether or not the number has an account. */
export function invite(
  work: Work,
  { id: invitedBy, accountId }: Pick<Actor, 'id' | 'accountId'>,
  guest: InputOf<typeof peopleApi.invite>['body'],
): Promise<Sent> {
  return inTransaction(work, async (work) => {
    const { members } = await lockMembers(work, accountId, invitedBy);
    await requireStaying(work, accountId);
    const present = members.find(({ phone }) => phone === guest.phone);
    if (present) throw invalidFields({ phone: phrase('people.alreadyIn', { name: present.name }) });
    const others = await selectSent(work, accountId).where('phone', '<>', guest.phone).execute();
    if (members.length + others.length > MAX_PEOPLE)
      throw conflict('too_many_people', phrase('people.tooMany', { count: MAX_PEOPLE }));
    await limitTries(work, `invitations of ${accountId}`, INVITATIONS_A_DAY, DAY_MS);

    const terms = { ...guest, invitedBy, expiresAt: addMilliseconds(work.now, INVITATION_DAYS * DAY_MS) };
    const { id } = await work.db
      .insertInto('invitations')
      .values({ ...terms, accountId, code: String(randomInt(1e5, 1e6)) })
      .onConflict((earlier) => earlier.columns(['accountId', 'phone']).doUpdateSet(terms))
      .returning('id')
      .executeTakeFirstOrThrow();
    await markStale(work, [accountId], 'people');
    await tellInvited(work, guest.phone, id);
    return selectSent(work, accountId).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

async function tellInvited(work: Work, phone: string, invitationId: string): Promise<void> {
  const invited = await findUserBy(work, 'phone', phone);
  if (invited?.role !== 'applicant') return;
  await markStale(work, [{ personId: invited.id }], 'me');
  await notify(work, {
    userId: invited.id,
    isPersonal: true,
    topic: 'matters',
    title: phrase('people.invited.title'),
    body: phrase('people.invited.body'),
    link: '/more/accounts',
    onceKey: `invitation:${invitationId}`,
  });
}

/** Withdraws or declines one of these. */
export async function dropInvitation(work: Work, among: Invitations, id: string): Promise<void> {
  const { accountId } = await work.db
    .deleteFrom('invitations')
    .where('id', '=', among.clearSelect().select('id').where('id', '=', id))
    .returning('accountId')
    .executeTakeFirstOrThrow(() => notFound('invitation'));
  await markStale(work, [accountId], 'people');
}

export async function acceptInvitation(
  work: Work,
  personId: string,
  id: string,
  typedCode: string,
): Promise<Profile> {
  const find = (work: Work): Promise<Invitation & { accountId: string; code: string }> =>
    selectReceived(work, personId)
      .select(['accountId', 'code'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('invitation'));
  const { accountId, code, invitedBy } = await find(work);
  // Outside the transaction, or a wrong try would not be counted.
  await limitTries(work, `invitation ${id}`, CODE_TRIES_AN_HOUR, HOUR_MS);
  if (typedCode !== code) throw invalidFields({ code: phrase('people.wrongCode', { name: invitedBy }) });

  return inTransaction(work, async (work) => {
    await takeLock(work, `people:${accountId}`);
    const { accountId: holderId, role } = await find(work);
    await requireStaying(work, personId);
    const joined = await listAccounts(work, personId);
    if (joined.length > MAX_ACCOUNTS_JOINED)
      throw conflict('too_many_accounts', phrase('people.tooManyAccounts', { count: MAX_ACCOUNTS_JOINED }));
    await dropInvitation(work, selectOpen(work), id);
    // A member may have changed to the invited number since.
    if (!joined.some((account) => account.id === holderId)) {
      await addMembership(work, { holderId, personId, role });
      const { name } = await describeUser(work, personId);
      const body = phrase('people.joined.body', { inviter: invitedBy, role });
      await tellAccount(work, holderId, personId, phrase('people.joined.title', { name }), body);
    }
    return switchAccount(work, personId, holderId);
  });
}

/** Or someone who is removed could return through a number that they had invited. */
export async function dropInvitationsBy({ db }: Work, { holderId, personId }: Membership): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where((where) => where.and({ accountId: holderId, invitedBy: personId }))
    .execute();
}

export async function dropExpiredInvitations({ db, now }: Work): Promise<void> {
  await db.deleteFrom('invitations').where('expiresAt', '<=', now).execute();
}
