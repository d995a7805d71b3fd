-- Every client for whom a desk has acted. A row outlasts the work.
create table engagements (
  client_id uuid not null references users on delete cascade,
  expert_id uuid not null references experts,
  primary key (client_id, expert_id)
);

insert into engagements
select client_id, person_id from (
  select client_id, expert_id as person_id from threads
  union select user_id, expert_id from consultations
  union select client_id, sender_id from messages join threads on threads.id = thread_id
  union select user_id, actor_id from timeline_events join matters on matters.id = matter_id
  union select user_id, author_id from private_notes join matters on matters.id = matter_id
  union select client_id, user_id from threads join notifications using (link)
) as dealings
where person_id in (select user_id from experts);

-- "M/s. Rao Foods Pvt. Ltd." and "RAO FOODS PRIVATE LIMITED" are one party.
create function party_key(name text) returns text language sql immutable parallel safe as $$
  select nullif(regexp_replace(lower(name),
    '\m(m/s|messrs|mr|mrs|ms|shri|smt|dr|the|and|pvt|private|ltd|limited|llp|co|company)\M|[[:space:][:punct:]]', '', 'g'), '')
$$;
create index on users (party_key(name));
create index on users (party_key(business_name));
create index on matters (party_key(intake ->> 'ownerName'));
create index on alerts (watch_id) where was_escalated;

create type conflict_decision as enum ('accepted', 'namesake', 'declined');

-- An opposition to another client's application, which waits for the admin before it can be ordered.
create table conflict_reviews (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  alert_id uuid not null references alerts on delete cascade,
  application_no text not null,
  asked_at timestamptz not null,
  decision conflict_decision,
  unique (user_id, application_no)
);
create index on conflict_reviews (alert_id);
