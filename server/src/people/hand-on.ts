import { conflict, notFound } from '@mohar/domain/contract/refusal';
import type { Member } from '@mohar/domain/people/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { voidAccess } from '../accounts/memberships';
import { changeUser, describeUser, lockUser, type Profile, requireStaying } from '../accounts/users';
import { lockOrdersOf } from '../orders/find-orders';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { EXPORTED } from '../privacy/personal-tables';
import { lockMembers, tellAccount } from './members';

type Place = [table: string, column: string];

const RECORDS = Object.entries(EXPORTED)
  .filter(([, { through, isPersonal }]) => !through && !isPersonal)
  .map(([table, { owner }]): Place => [table, owner]);

/** An account bears its owner's id, so handing it on rewrites every column that names it. */
const ACCOUNT_COLUMNS: Place[] = [
  ...RECORDS,
  ['deadlines', 'ownerId'],
  ['addOnOffers', 'ownerId'],
  ['documents', 'pickedFor'],
  ['chases', 'userId'],
  ['conflictReviews', 'userId'],
];

/** A name check or an unpaid order does not make an account used. A paid one has an invoice. */
const LEFT_BY_LOOKING_AROUND = ['nameReports', 'orders'];

/** Otherwise the account's people would see the successor's own affairs, and the successor's people these. */
async function requireUnusedAccount({ db }: Work, { id, name }: Member): Promise<void> {
  const holdings = RECORDS.filter(([table]) => !LEFT_BY_LOOKING_AROUND.includes(table)).map(
    ([table, column]) => sql`exists (select from ${sql.table(table)} where ${sql.ref(column)} = ${id})`,
  );
  const { rows } = await sql`select where ${sql.join(holdings, sql` or `)}`.execute(db);
  if (rows.length > 0) throw conflict('has_own_account', phrase('people.handOn.hasOwn', { name }));
}

async function moveRecords({ db }: Work, formerId: string, successorId: string): Promise<void> {
  for (const [table, column] of ACCOUNT_COLUMNS)
    await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${successorId} where ${sql.ref(column)} = ${formerId}`.execute(
      db,
    );
  // The firm has acted for both of them now.
  await sql`insert into engagements (client_id, expert_id)
    select ${successorId}, expert_id from engagements where client_id = ${formerId} on conflict do nothing`.execute(
    db,
  );
  await db.deleteFrom('calendarFeeds').where('accountId', '=', successorId).execute();
  await db
    .updateTable('calendarFeeds')
    .set({ accountId: successorId })
    .where('accountId', '=', formerId)
    .execute();
  await db
    .updateTable('notifications')
    .set({ holderId: sql`nullif(${successorId}, user_id)` })
    .where(
      sql<boolean>`holder_id = ${formerId} or user_id = ${formerId} and holder_id is null and topic <> 'news'`,
    )
    .execute();
}

export function handAccountOn(work: Work, formerId: string, successorId: string): Promise<Profile> {
  return inTransaction(work, async (work) => {
    const { db } = work;
    const { members } = await lockMembers(work, formerId, formerId);
    const successor = members.find(({ id }) => id === successorId);
    if (!successor) throw notFound('person');
    if (successor.role !== 'partner') throw conflict('not_a_partner', phrase('people.handOn.notPartner'));
    await lockMembers(work, successorId, successorId);
    for (const id of [formerId, successorId]) await lockOrdersOf(work, id);
    const { name, businessName } = await lockUser(work, formerId);
    await requireStaying(work, formerId);
    await requireUnusedAccount(work, successor);

    await db
      .updateTable('memberships')
      .set({ holderId: successorId, personId: formerId, isCurrent: true })
      .where((where) => where.and({ holderId: formerId, personId: successorId }))
      .execute();
    await moveRecords(work, formerId, successorId);
    if (businessName) {
      await changeUser(work, successorId, { businessName });
      await changeUser(work, formerId, { businessName: null });
    }

    for (const { id } of members) await voidAccess(work, id);
    const desks = await db
      .selectFrom('threads')
      .select('expertId')
      .distinct()
      .where('clientId', '=', successorId)
      .execute();
    await markStale(
      work,
      desks.map(({ expertId }) => expertId),
      'matters',
      'threads',
      'console',
      'watches',
      'consultations',
    );
    const title = phrase('people.handedOn.title', { name: successor.name });
    await tellAccount(work, successorId, null, title, phrase('people.handedOn.body', { former: name }));
    return describeUser(work, formerId);
  });
}
