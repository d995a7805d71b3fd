import type { Bar } from '@mohar/domain/conflicts/contract';
import { type Right, RIGHT_NAMES } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { type Expression, expressionBuilder, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { DB } from '../platform/tables';
import { takeLock, type Work } from '../platform/work';
import { CREDENTIALS } from '@mohar/domain/experts/credentials';

// The one rule for which desk may hold which work. Nobody at a desk acts against someone for whom they have acted, nor
// any expert there before an office where they may not appear.
// Every piece of work has a thread, so the rule speaks of threads.

type Text = Expression<string | null>;

/** The clients whose application this is, by its number (with its thread until it is registered) or by its proprietor's name. */
export function clientsBehind(
  applicationNo: Text,
  proprietor: Text,
  right: Right = 'trademark',
): RawBuilder<{ clientId: string; threadId: string | null }> {
  const names = sql`array(
    select party_key(part) from regexp_split_to_table(${proprietor}, 'trading as|t/a|(sole )?proprietor of|[,;]', 'i') as part)`;
  return sql`(
    select user_id as client_id, case when status <> 'registered' then thread_id end as thread_id from matters
    where type = ${sql.lit(right)} and kind = 'application' and ${applicationNo} in (application_no, registration_no)
    union
    select user_id, null from matters where party_key(intake ->> 'ownerName') = any (${names})
    union
    select id, null from users
    where (party_key(name) = any (${names}) or party_key(business_name) = any (${names}))
      and exists (select from threads where client_id = users.id))`;
}

/** For a row of `conflictReviews as review`: it is about this application or, where there is none, this seller. */
export function isReviewOf(applicationNo: Text, proprietor: Text): RawBuilder<boolean> {
  return sql`(review.application_no is not distinct from ${applicationNo}
    and (review.application_no is not null or party_key(review.proprietor) = party_key(${proprietor})))`;
}

/** Oppositions, notices to copiers, and watches whose owner has asked about an application. */
const challenges = sql`(
  select thread_id, user_id, intake ->> 'applicationNo' as opposed_no, intake ->> 'proprietor' as proprietor
  from matters where kind = 'opposition'
  union all
  select thread_id, user_id, null, intake ->> 'seller' from matters
  where kind in ('takedown', 'legal_notice') and intake ->> 'reportId' is not null
  union all
  select thread_id, user_id, alerts.application_no, proprietor
  from alerts join watches on watches.id = watch_id left join register_entries on register_entries.id = entry_id
  where was_escalated)`;

const proprietorUnlessNamesake = sql<
  string | null
>`case when review.decision is distinct from 'namesake' then challenge.proprietor end`;

/** Each thread that is a side of a dispute, with the client on the other side. */
const disputes = sql`
  select side.* from ${challenges} as challenge
  left join conflict_reviews as review on review.user_id = challenge.user_id
    and ${isReviewOf(sql.ref('challenge.opposedNo'), sql.ref('challenge.proprietor'))}
  cross join lateral ${clientsBehind(sql.ref('challenge.opposedNo'), proprietorUnlessNamesake)} as other
  cross join lateral (values (challenge.thread_id, other.client_id), (other.thread_id, challenge.user_id))
    as side (thread_id, against_id)
  where other.client_id <> challenge.user_id`;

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

/** Each thread with each person who has acted, or sits at a desk that acts, on the other side of it. */
const conflicts = sql`(
  with disputes as (${disputes})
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

/** Each thread with each expert who may not hold it. Narrow it with `where`. */
export const bars: SelectQueryBuilder<DB & { bars: Barred }, 'bars', object> =
  expressionBuilder<DB>().selectFrom(
    sql<Barred>`(
    select thread_id, threads.expert_id as desk_id, seat.desk_id as expert_id, person_id, 'conflict' as reason
    from ${conflicts} as conflicts join threads on threads.id = thread_id join ${seats} as seat using (person_id)
    union all
    select thread_id, expert_id, seat.desk_id, person_id, 'credential'
    from (values ${sql.join(unfitPairs)}) as unfit ("right", credential)
    join experts using (credential) join ${seats} as seat on experts.user_id = person_id join matters using ("right")
  )`.as('bars'),
  );

export async function findBar({ db }: Work, expertId: string, threadIds: string[]): Promise<Bar | null> {
  const bar = bars
    .select('reason')
    .where('expertId', '=', expertId)
    .where('threadId', 'in', threadIds)
    .limit(1);
  return (await db.selectNoFrom(bar.as('reason')).executeTakeFirstOrThrow()).reason;
}

/** Why this person, who has just been given a seat at the desk, may not have it. */
export async function findBarToSeat({ db }: Work, deskId: string, personId: string): Promise<Bar | null> {
  const bar = bars
    .select('reason')
    .where((where) => where.and({ deskId, expertId: deskId, personId }))
    .limit(1);
  return (await db.selectNoFrom(bar.as('reason')).executeTakeFirstOrThrow()).reason;
}

const adverseDesks = sql<{ deskId: string; againstId: string }>`
  select shared.desk_id, against_id from (${disputes}) as disputes join threads on threads.id = thread_id
  join ${seats} as adverse on adverse.desk_id = threads.expert_id join ${seats} as shared using (person_id)`;

/** For work that has no thread yet: the desks where someone works against this client. */
export function desksAgainst(clientId: string | null): RawBuilder<string> {
  return sql`(select desk_id from (${adverseDesks}) as desks where against_id = ${clientId})`;
}

/** The same for any number of clients. */
export async function readAdversity({ db }: Work): Promise<(deskId: string, clientId: string) => boolean> {
  const { rows } = await adverseDesks.execute(db);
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
  const { rows } = await sql`${disputes} and against_id = any (${clientIds}::uuid[]) limit 1`.execute(
    work.db,
  );
  if (rows.length > 0) await takeLock(work, 'disputes');
}
