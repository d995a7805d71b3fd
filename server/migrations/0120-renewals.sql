create unique index registrations_added_once on matters (user_id, type, registration_no, coalesce(nice_class, 0))
  where order_id is null;

-- One row for each registration, worked out again from its dates whenever they change.
create table renewal_schedules (
  matter_id uuid primary key references matters on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- These three are null when there is nothing to renew.
  opens_on date,
  due_on date,
  restorable_until date,
  -- The owner has paid for every renewal that is open.
  is_ordered boolean not null,
  is_muted boolean not null default false,
  remind_on date
);
create index on renewal_schedules (user_id, is_ordered, due_on);
create index on renewal_schedules (user_id, opens_on) where not is_ordered and not is_muted;
create index on renewal_schedules (remind_on) where remind_on is not null;

-- Reminders that have gone out. The key keeps each from going twice.
create table renewal_reminders (
  matter_id uuid not null references matters on delete cascade,
  due_on date not null,
  offset_days integer not null,
  sent_at timestamptz not null,
  primary key (matter_id, due_on, offset_days)
);

-- What a completed renewal or change of record overwrote, for when its expert takes the completion back.
create table registration_updates (
  matter_id uuid not null references matters on delete cascade,
  registration_id uuid not null references matters on delete cascade,
  position bigint generated always as identity,
  former jsonb not null,
  event_id uuid not null unique references timeline_events on delete cascade,
  primary key (matter_id, registration_id)
);
create index on registration_updates (registration_id, position);
