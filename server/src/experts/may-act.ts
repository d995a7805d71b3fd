import type { Bar } from '@mohar/domain/conflicts/contract';
import { RIGHT_NAMES } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { expressionBuilder, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { fewRows } from '../platform/database';
import type { DB } from '../platform/tables';
import { takeLock, type Work } from '../platform/work';
import { CREDENTIALS } from '@mohar/domain/experts/credentials';
import { type ClientIds, disputesOf } from './disputes';

// The one rule for which desk may hold which work. Nobody at a desk acts against someone for whom they have acted, nor
// any expert there before an office where they may not appear.
// Every piece of work has a thread, so the rule speaks of threads.

/** Each right with each credential that may not appear for it. */
const unfitPairs = RIGHT_NAMES.flatMap((right) =>
  CREDENTIALS.filter((credential) => !RIGHTS[right].representatives.includes(credential)).map(
    (credential) => sql`(${sql.lit(right)}, ${sql.lit(credential)}::expert_credential)`,
  ),
);

/** Everyone at each desk: its expert, its paralegals, and its cover, running or to come. */
const seats = sql`(
  select user_id as desk_id, user_id as person_id from experts
  union all select holder_id, person_id from memberships where role = 'paralegal'
  union all select expert_id, person_id from covers)`;

const unfitSeats = fewRows(
  sql`select "right", desk_id, person_id from (values ${sql.join(unfitPairs)}) as unfit ("right", credential)
    join experts using (credential) join ${seats} as seat on experts.user_id = person_id`,
  sql`"right" text, desk_id uuid, person_id uuid`,
);

/** Each thread with each person who has acted, or sits at a desk that acts, on the other side of it. */
const conflictsOf = (clients: ClientIds | 'everyone'): RawBuilder<unknown> => sql`(
  with disputes as ${disputesOf(clients)}
  select thread_id, coalesce(seat.person_id, engagements.expert_id) as person_id
  from disputes join engagements on engagements.client_id = against_id
  left join ${seats} as seat on seat.desk_id = engagements.expert_id
  union
  select theirs.id, seat.person_id
  from disputes join threads as adverse on adverse.id = thread_id join threads as theirs on theirs.client_id = against_id
  join ${seats} as seat on seat.desk_id = adverse.expert_id)`;

interface Barred {
  threadId: string;
  /** Who holds the thread now. */
  deskId: string | null;
  expertId: string;
  /** The one at that expert's desk because of whom it is barred. */
  personId: string;
  reason: Bar;
}

type Bars = SelectQueryBuilder<DB & { bars: Barred }, 'bars', object>;

/** Each thread with each expert who may not hold it. It is whole only for these clients' threads. */
export function barsAmong(clients: ClientIds | 'everyone'): Bars {
  return expressionBuilder<DB>().selectFrom(
    sql<Barred>`(
    select thread_id, threads.expert_id as desk_id, seat.desk_id as expert_id, person_id, 'conflict' as reason
    from ${conflictsOf(clients)} as conflicts join threads on threads.id = thread_id join ${seats} as seat using (person_id)
    union all
    select thread_id, expert_id, seat.desk_id, person_id, 'credential'
    from ${unfitSeats} as seat join matters using ("right")
  )`.as('bars'),
  );
}

export function barsOnThreads(threadIds: string[]): Bars {
  const clients = sql<
    string[]
  >`array(select distinct client_id from threads where id = any (${threadIds}::uuid[]))`;
  return barsAmong(clients).where('threadId', 'in', threadIds);
}

export function barsAtDesk(deskId: string): Bars {
  const clients = sql<string[]>`array(select distinct client_id from threads where expert_id = ${deskId})`;
  return barsAmong(clients).where('deskId', '=', deskId);
}

export async function findBar({ db }: Work, expertId: string, threadIds: string[]): Promise<Bar | null> {
  const bar = barsOnThreads(threadIds).select('reason').where('expertId', '=', expertId).limit(1);
  return (await db.selectNoFrom(bar.as('reason')).executeTakeFirstOrThrow()).reason;
}

/** Why this person, who has just been given a seat at the desk, may not have it. */
export async function findBarToSeat({ db }: Work, deskId: string, personId: string): Promise<Bar | null> {
  const bar = barsAtDesk(deskId)
    .select('reason')
    .where((where) => where.and({ expertId: deskId, personId }))
    .limit(1);
  return (await db.selectNoFrom(bar.as('reason')).executeTakeFirstOrThrow()).reason;
}

const adverseDesks = (clientIds: string[]): RawBuilder<{ deskId: string; againstId: string }> => sql`
  select shared.desk_id, against_id from ${disputesOf(clientIds)} as disputes join threads on threads.id = thread_id
  join ${seats} as adverse on adverse.desk_id = threads.expert_id join ${seats} as shared using (person_id)`;

/** For work that has no thread yet: the desks where someone works against this client. */
export function desksAgainst(clientId: string): RawBuilder<string> {
  return sql`(select desk_id from (${adverseDesks([clientId])}) as desks where against_id = ${clientId})`;
}

/** The same for any number of clients. */
export async function readAdversity(
  { db }: Work,
  clientIds: string[],
): Promise<(deskId: string, clientId: string) => boolean> {
  const { rows } = await adverseDesks(clientIds).execute(db);
  const pairs = new Set(rows.map(({ deskId, againstId }) => deskId + againstId));
  return (deskId, clientId) => pairs.has(deskId + clientId);
}

/** The desks where someone has acted for any of these clients. */
export function desksEngagedBy(clientIds: string[]): RawBuilder<string> {
  return sql`(select desk_id from engagements join ${seats} as seat on person_id = expert_id
    where client_id = any (${clientIds}::uuid[]))`;
}

/** Makes the two sides of a dispute be assigned one after the other. Other work does not wait. */
export async function lockDisputes(work: Work, clientIds: string[]): Promise<void> {
  const { rows } = await sql`
    select from ${disputesOf(clientIds)} as disputes where against_id = any (${clientIds}::uuid[]) limit 1`.execute(
    work.db,
  );
  if (rows.length > 0) await takeLock(work, 'disputes');
}
