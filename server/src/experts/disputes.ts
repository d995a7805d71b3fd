import type { Right } from '@mohar/domain/rights/names';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { fewRows } from '../platform/database';

type Text = Expression<string | null>;
export type ClientIds = string[] | Expression<string[]>;

const hasJointOwners = sql`intake -> 'jointOwners' -> 0 ->> 'ownerName' is not null`;

/** The clients whose application this is, by its number (with its thread until it is registered) or by its proprietor's name. */
export function clientsBehind(
  applicationNo: Text,
  proprietor: Text,
  right: Right = 'trademark',
): RawBuilder<{ clientId: string; threadId: string | null }> {
  const names = sql`(select keys from party)::text[]`;
  return sql`(
    with party as (select party_keys(${proprietor}) as keys)
    select user_id as client_id, case when status <> 'registered' then thread_id end as thread_id from matters
    where type = ${sql.lit(right)} and kind = 'application' and ${applicationNo} in (application_no, registration_no)
    union
    select user_id, null from matters where party_key(intake ->> 'ownerName') = any (${names})
    union
    select user_id, null from matters where ${hasJointOwners} and joint_party_keys(intake) && ${names}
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
  from alerts join watches on watches.id = watch_id
  left join register_entries on register_entries.id = entry_id and is_challenged
  where was_escalated)`;

/** These clients, and all who challenge a number or name of theirs: `clientsBehind` in reverse. */
function withChallengers(clients: ClientIds): RawBuilder<string[]> {
  return sql`array(
    with client as (select id, name, business_name from users where id = any (${clients}::uuid[])),
    own as (
      select application_no, registration_no, intake ->> 'ownerName' as name, intake -> 'jointOwners' as joint
      from matters
      where user_id = any (array(select id from client)))
    select id from client
    union
    select user_id from ${challenges} as challenge
    where opposed_no = any (array(select application_no from own union select registration_no from own))
    union
    select unnest(array(select user_id from ${challenges} as challenge where party_keys(proprietor) && array[party_key(party.name)]))
    from (
      select name from own union select jsonb_path_query(joint, '$[*].ownerName') #>> '{}' from own
      union select name from client union select business_name from client) as party)`;
}

const proprietorUnlessNamesake = sql<
  string | null
>`case when review.decision is distinct from 'namesake' then challenge.proprietor end`;

/** Each thread that is a side of a dispute, with the client on the other side: everyone's, or at least these clients'. */
export function disputesOf(
  clients: ClientIds | 'everyone',
): RawBuilder<{ threadId: string; againstId: string }> {
  const sides = sql`
    select side.* from ${challenges} as challenge
    left join conflict_reviews as review on review.user_id = challenge.user_id
      and ${isReviewOf(sql.ref('challenge.opposedNo'), sql.ref('challenge.proprietor'))}
    cross join lateral ${clientsBehind(sql.ref('challenge.opposedNo'), proprietorUnlessNamesake)} as other
    cross join lateral (values (challenge.thread_id, other.client_id), (other.thread_id, challenge.user_id))
      as side (thread_id, against_id)
    where other.client_id <> challenge.user_id
      and ${clients === 'everyone' ? sql`true` : sql`challenge.user_id = any (${withChallengers(clients)})`}`;
  return fewRows(sides, sql`thread_id uuid, against_id uuid`);
}
