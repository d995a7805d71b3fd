create type watch_kind as enum ('trademark', 'copyright');
create type alert_status as enum ('new', 'escalated', 'dismissed');

-- Its expert is its thread's.
create table watches (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  thread_id uuid not null unique references threads on delete cascade,
  matter_id uuid references matters on delete set null,
  kind watch_kind not null,
  subject text not null,
  -- Empty when every class counts alike.
  classes smallint[] not null check (1 <= all (classes) and 45 >= all (classes)),
  -- Applications in this name are the owner's own.
  owner_name text,
  -- The last day that is paid for.
  ends_on date not null,
  remind_on date,
  -- The run of the matcher that compares it with all that can still be opposed. Null while it waits for one.
  caught_up_by uuid,
  created_at timestamptz not null,
  -- When it was added or last had an alert.
  active_at timestamptz not null
);
create unique index watches_once on watches (user_id, kind, lower(subject));
create index on watches (user_id, active_at, id);
create index on watches (active_at, id);
create index on watches (matter_id) where matter_id is not null;
create index on watches (caught_up_by);
create index on watches (remind_on) where remind_on is not null;
create index on threads (expert_id) where kind = 'watch';
create index on threads (active_at) where kind = 'watch' and expert_id is null;

-- Twelve paid months. They start to count once they are spent on a watch.
create table watch_terms (
  order_id uuid primary key references orders on delete cascade,
  user_id uuid not null references users on delete cascade,
  bought_at timestamptz not null,
  watch_id uuid references watches on delete cascade,
  spent_on date,
  check ((watch_id is null) = (spent_on is null))
);
create index on watch_terms (user_id, bought_at);
create index on watch_terms (watch_id);

create table alerts (
  id uuid primary key default gen_random_uuid(),
  watch_id uuid not null references watches on delete cascade,
  entry_id uuid references register_entries on delete set null,
  -- The run of the matcher that found it. Null when an expert did.
  run_id uuid,
  logged_by uuid references experts,
  conflicting_name text not null,
  source text not null,
  similarity double precision not null check (similarity between 0 and 1),
  reasons text[] not null,
  note text,
  application_no text,
  classes smallint[] not null,
  advertised_on date,
  oppose_by date,
  remind_on date,
  status alert_status not null default 'new',
  was_escalated boolean not null default false,
  is_unread boolean not null default true,
  found_at timestamptz not null,
  unique (watch_id, application_no, advertised_on),
  check ((advertised_on is null) = (oppose_by is null))
);
create index on alerts (watch_id, status, found_at, similarity, id);
create index on alerts (watch_id) where is_unread;
create index on alerts (entry_id, watch_id);
create index on alerts (run_id) where run_id is not null;
create index on alerts (remind_on) where remind_on is not null;
create index on matters (user_id, (intake ->> 'applicationNo')) where kind = 'opposition';

-- These tell an owner's own filings among the matches.
create index on matters (application_no) where type = 'trademark' and kind = 'application';
create index on matters (registration_no) where type = 'trademark' and kind = 'application';
