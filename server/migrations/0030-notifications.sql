create type notification_topic as enum ('matters', 'messages', 'calls', 'reminders', 'alerts', 'payments', 'news');
create type device_platform as enum ('ios', 'android', 'web');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  topic notification_topic not null,
  title text not null,
  body text not null,
  link text not null,
  once_key text,
  sms jsonb,
  -- True until the SMS is queued, or an opened push has made it needless.
  sms_owed boolean not null default false,
  created_at timestamptz not null,
  read_at timestamptz,
  unique (user_id, once_key)
);
create index on notifications (user_id, position);
create index on notifications (user_id, topic) where read_at is null;
create index on notifications (user_id, link) where read_at is null;
create index on notifications (created_at) where sms_owed;

create table notification_settings (
  user_id uuid not null references users on delete cascade,
  topic notification_topic not null,
  push boolean not null,
  mail boolean not null,
  primary key (user_id, topic)
);

create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  platform device_platform not null,
  token text not null unique
);
create index on device_tokens (user_id);
