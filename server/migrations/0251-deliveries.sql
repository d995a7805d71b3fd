alter table notifications add needs jsonb;

create type message_channel as enum ('mail', 'sms');
create type delivery_state as enum ('owed', 'unconfirmed', 'expired');

-- A notification's mail or SMS that waits its turn or has failed. The row goes once it is sent.
create table deliveries (
  notification_id uuid not null references notifications on delete cascade,
  channel message_channel not null,
  state delivery_state not null default 'owed',
  -- The morning that it waits for. Null while a job carries it.
  held_until date,
  failing_since timestamptz,
  error text,
  primary key (notification_id, channel)
);
create index on deliveries (held_until) where held_until is not null;

-- Which notification's job sends a person's one message of the day for a kind of need.
create table daily_turns (
  user_id uuid not null references users on delete cascade,
  channel message_channel not null,
  kind text not null,
  taken_on date not null,
  -- Null once the message has gone.
  taken_by uuid,
  primary key (user_id, channel, kind)
);

create table chases (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  key uuid not null,
  chased_at timestamptz not null,
  next_on date,
  primary key (user_id, kind, key)
);
