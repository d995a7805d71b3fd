import type { Selectable } from 'kysely';
import { announce, type Hook } from '../platform/hooks';
import { broadcast, markStale } from '../platform/realtime';
import type { Memberships } from '../platform/tables';
import type { Work } from '../platform/work';

export type Membership = Pick<Selectable<Memberships>, 'holderId' | 'personId' | 'role'>;

export const memberJoined: Hook<Membership> = { name: 'member.joined' };
export const memberLeft: Hook<Membership> = { name: 'member.left' };

/** The person's devices learn what they act for now, and read everything again. */
export async function readmit(work: Work, personId: string): Promise<void> {
  await markStale(work, [{ personId }], 'me');
  await broadcast(work, [{ reconnect: personId }]);
}

/** Voids the signed links that the person holds, and what their devices have cached. */
export async function voidAccess(work: Work, personId: string): Promise<void> {
  await work.db
    .updateTable('users')
    .set((row) => ({ accessVersion: row('accessVersion', '+', 1) }))
    .where('id', '=', personId)
    .execute();
  await readmit(work, personId);
}

/** Answers whether it is new. */
export async function addMembership(work: Work, membership: Membership): Promise<boolean> {
  const added = await work.db
    .insertInto('memberships')
    .values({ ...membership, joinedAt: work.now })
    .onConflict((already) => already.doNothing())
    .returning('role')
    .executeTakeFirst();
  if (!added) return false;
  await announce(work, memberJoined, membership);
  await markStale(work, [membership.holderId], 'team', 'people', 'tasks');
  await readmit(work, membership.personId);
  return true;
}

/** Ends it at once, with all that it let the person keep. Answers whether there was one. */
export async function endMembership(work: Work, membership: Membership): Promise<boolean> {
  const { db } = work;
  const { holderId, personId, role } = membership;
  const ended = await db
    .deleteFrom('memberships')
    .where((where) => where.and({ holderId, personId, role }))
    .returning('role')
    .executeTakeFirst();
  if (!ended) return false;
  await markStale(work, [holderId], 'team', 'people', 'tasks');
  // A paralegal who was covering a desk may have joined its team since.
  const otherSeat = db
    .selectFrom('memberships')
    .select('role')
    .where((where) => where.and({ holderId, personId }));
  if (await otherSeat.executeTakeFirst()) return true;

  await db
    .deleteFrom('notifications')
    .where((where) => where.and({ holderId, userId: personId }))
    .execute();
  await announce(work, memberLeft, membership);
  await voidAccess(work, personId);
  return true;
}

/** Ends those that a user has, and those that others have of the user's account or desk. */
export async function endMembershipsAround(work: Work, userId: string): Promise<void> {
  const memberships = await work.db
    .selectFrom('memberships')
    .select(['holderId', 'personId', 'role'])
    .where((where) => where.or({ holderId: userId, personId: userId }))
    .execute();
  for (const membership of memberships) await endMembership(work, membership);
}
