import { conflict, notFound } from '@mohar/domain/contract/refusal';
import type { Account, Member } from '@mohar/domain/people/contract';
import { type Phrase, phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { endMembership, readmit } from '../accounts/memberships';
import { describeUser, lockUser, type Profile } from '../accounts/users';
import { notify } from '../notifications/notify';
import { inTransaction, takeLock, type Work } from '../platform/work';

/** The owner first. */
export async function listMembers({ db }: Work, accountId: string): Promise<Member[]> {
  const { rows } = await sql<Member>`
    select id, name, phone, seat.role from users join (
      select ${accountId}::uuid as id, 'applicant' as role, null as joined_at
      union all select person_id, role::text, joined_at from memberships where holder_id = ${accountId}
    ) as seat using (id) order by joined_at nulls first, id`.execute(db);
  return rows;
}

/** The person's own first. */
export async function listAccounts({ db }: Work, personId: string): Promise<Account[]> {
  const { rows } = await sql<Account>`
    select id, coalesce(business_name, name) as name, seat.role from users join (
      select ${personId}::uuid as id, 'applicant' as role
      union all select holder_id, role::text from memberships where person_id = ${personId}
    ) as seat using (id) order by id <> ${personId}, 2`.execute(db);
  return rows;
}

/** An account's people change one at a time, and only at the word of someone who is still among them. */
export async function lockMembers(
  work: Work,
  accountId: string,
  actorId: string,
): Promise<{ members: Member[]; actor: Member }> {
  await takeLock(work, `people:${accountId}`);
  const members = await listMembers(work, accountId);
  const actor = members.find(({ id }) => id === actorId);
  if (!actor) throw notFound('account');
  return { members, actor };
}

export function tellAccount(
  work: Work,
  accountId: string,
  exceptId: string | null,
  title: Phrase,
  body: Phrase,
): Promise<void> {
  return notify(work, {
    userId: accountId,
    exceptId,
    topic: 'matters',
    title,
    body,
    link: '/more/people',
    mail: true,
  });
}

export function switchAccount(work: Work, personId: string, accountId: string): Promise<Profile> {
  return inTransaction(work, async (work) => {
    await lockUser(work, personId);
    const theirs = work.db.updateTable('memberships').where('personId', '=', personId);
    await theirs.set({ isCurrent: false }).where('isCurrent', '=', true).execute();
    if (accountId !== personId)
      await theirs
        .set({ isCurrent: true })
        .where('holderId', '=', accountId)
        .returning('role')
        .executeTakeFirstOrThrow(() => notFound('account'));
    await readmit(work, personId);
    return describeUser(work, personId);
  });
}

export function removeMember(
  work: Work,
  actorId: string,
  accountId: string,
  personId: string,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const { members, actor } = await lockMembers(work, accountId, actorId);
    const leaver = members.find(({ id }) => id === personId);
    if (!leaver) throw notFound('person');
    if (leaver.role === 'applicant') throw conflict('owner_stays', phrase('people.ownerStays'));
    await endMembership(work, { holderId: accountId, personId, role: leaver.role });

    const isByThemselves = actorId === personId;
    const how = phrase('people.left.body', { isByThemselves: String(isByThemselves), remover: actor.name });
    await tellAccount(work, accountId, actorId, phrase('people.left.title', { name: leaver.name }), how);
    if (isByThemselves) return;
    await notify(work, {
      userId: personId,
      isPersonal: true,
      topic: 'matters',
      title: phrase('people.removed.title'),
      body: phrase('people.removed.body'),
      link: '/more/accounts',
      mail: true,
    });
  });
}
