create extension if not exists btree_gist;

-- An expert with no row here keeps the usual hours.
create table expert_hours (
  expert_id uuid primary key references experts,
  hours jsonb not null,
  notice_minutes integer not null
);

create table days_off (
  id uuid primary key default gen_random_uuid(),
  expert_id uuid not null references experts,
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  unique (expert_id, last_day, first_day)
);

create type consultation_status as enum ('booked', 'live', 'done', 'cancelled', 'missed');
create type consultation_setback as enum (
  'client_cancelled', 'expert_cancelled', 'expert_changed', 'matter_closed', 'refunded',
  'client_absent', 'expert_absent', 'nobody_came', 'never_connected'
);

create table consultations (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expert_id uuid not null references experts,
  matter_id uuid references matters on delete cascade,
  thread_id uuid not null references threads on delete cascade,
  topic text,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  status consultation_status not null,
  setback consultation_setback check ((setback is not null) = (status in ('cancelled', 'missed'))),
  room_name uuid not null unique default gen_random_uuid(),
  -- Moves as people come and go. Once it passes, nobody can join and the call is concluded.
  room_closes_at timestamptz not null,
  client_joined_at timestamptz,
  expert_joined_at timestamptz,
  connected_at timestamptz,
  reminded_at timestamptz,
  booked_at timestamptz not null,
  constraint expert_is_free exclude using gist (expert_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled'),
  constraint client_is_free exclude using gist (user_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled')
);
create unique index one_booking_per_matter on consultations (matter_id) where status = 'booked';
create index on consultations (user_id, starts_at, id);
create index on consultations (expert_id, starts_at, id);
create index on consultations (starts_at, id);
create index on consultations (starts_at, id) where status in ('booked', 'live');
create index on consultations (user_id, starts_at, id) where status in ('booked', 'live');
create index on consultations (expert_id, starts_at, id) where status in ('booked', 'live');
create index on consultations (matter_id);
create index on consultations (thread_id);
create index on consultations (room_closes_at) where status in ('booked', 'live');
create index on consultations (starts_at) where status = 'booked' and reminded_at is null;

-- One call that an order bought. It is unused while it has no consultation.
create table call_credits (
  order_id uuid primary key references orders on delete cascade,
  user_id uuid not null references users on delete cascade,
  consultation_id uuid unique references consultations on delete set null,
  -- Kept when the call is given back, so that booking again keeps the papers already shared.
  thread_id uuid unique references threads on delete set null,
  bought_at timestamptz not null
);
create index on call_credits (user_id);

create table room_seats (
  consultation_id uuid not null references consultations on delete cascade,
  user_id uuid not null references users on delete cascade,
  seat_id uuid not null,
  connection_id uuid not null,
  primary key (consultation_id, user_id)
);
create index on room_seats (connection_id);

-- A session description is too long for a NOTIFY, so it waits here for the other person's server.
create table room_signals (
  id uuid primary key default gen_random_uuid(),
  consultation_id uuid not null references consultations on delete cascade,
  body text not null,
  sent_at timestamptz not null
);
