-- What the offices and parties did, as it now stands. The timeline keeps each correction.
create table docket_steps (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  matter_id uuid not null references matters on delete cascade,
  step text not null,
  happened_on date not null,
  -- The day that the notice sets for a hearing or an answer.
  fixed_for date check (fixed_for >= happened_on),
  -- The key of the deadline that the expert said it meets.
  meets text,
  moved_to matter_status,
  -- Null while only a status move stands for it.
  entry_id uuid unique references timeline_events on delete cascade,
  is_assumed boolean not null generated always as (entry_id is null) stored,
  unique (matter_id, moved_to)
);

create type deadline_party as enum ('expert', 'owner', 'other_side', 'public');

create table deadlines (
  id uuid primary key default gen_random_uuid(),
  matter_id uuid not null references matters on delete cascade,
  -- The matter's owner, who never changes.
  owner_id uuid not null,
  -- Both null for one that the expert added.
  rule text,
  key text check ((key is null) = (rule is null)),
  step_id uuid references docket_steps on delete cascade,
  title text not null,
  party deadline_party not null,
  basis text,
  if_missed text,
  lapses boolean not null default false,
  is_minor boolean not null default false,
  is_estimate boolean not null default false,
  is_covered boolean,
  counted_on date not null,
  override_on date,
  override_reason text check ((override_reason is null) = (override_on is null)),
  due_on date not null generated always as (coalesce(override_on, counted_on)) stored,
  closed_at timestamptz,
  outcome text check ((outcome is null) = (closed_at is null)),
  closed_by_hand boolean not null default false,
  -- When the next reminder is owed. It moves on in the transaction that records one.
  remind_on date check (remind_on is null or closed_at is null),
  unique (matter_id, key)
);
create index on deadlines (matter_id, due_on) where closed_at is null;
create index on deadlines (owner_id, due_on, id) where closed_at is null;
create index on deadlines (due_on, id) where closed_at is null and not lapses;
create index on deadlines (remind_on) where remind_on is not null;
create index on deadlines (step_id) where step_id is not null;

-- An offer goes when it is bought, declined or withdrawn.
create table add_on_offers (
  id uuid primary key default gen_random_uuid(),
  matter_id uuid not null references matters on delete cascade,
  package_id uuid not null references packages,
  note text,
  offered_at timestamptz not null,
  unique (matter_id, package_id)
);

create table calendar_feeds (
  user_id uuid primary key references users on delete cascade,
  token_hash text not null unique,
  created_at timestamptz not null
);
