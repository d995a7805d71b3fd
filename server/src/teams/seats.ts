import { conflict } from '@mohar/domain/contract/refusal';
import type { NamedPerson } from '@mohar/domain/teams/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { addMembership, type Membership } from '../accounts/memberships';
import { findBarToSeat } from '../experts/may-act';
import { takeLock, type Work } from '../platform/work';

/** A column for any query: the id and name of this user. */
export function personNamed(id: string | Expression<string | null>): RawBuilder<NamedPerson> {
  return sql`(select json_build_object('id', named.id, 'name', named.name) from users as named
    where named.id = ${typeof id === 'string' ? sql.ref(id) : id})`;
}

/** Seats change one at a time, and never while someone is being removed or a dispute assigned. */
export async function lockSeats(work: Work): Promise<void> {
  await takeLock(work, 'staff');
  await takeLock(work, 'disputes');
}

export async function requireUnbarred(work: Work, deskId: string, { id, name }: NamedPerson): Promise<void> {
  const bar = await findBarToSeat(work, deskId, id);
  if (bar) throw conflict(`barred_by_${bar}`, say(`teams.barred.${bar}`, { name }));
}

/** From now on the person has acted for the desk's clients, whether or not they open a file. */
export async function takeSeat(work: Work, seat: Membership): Promise<boolean> {
  await sql`
    insert into engagements (client_id, expert_id)
    select distinct client_id, ${seat.personId}::uuid from threads where expert_id = ${seat.holderId} order by 1
    on conflict do nothing`.execute(work.db);
  return addMembership(work, seat);
}
