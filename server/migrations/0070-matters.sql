create type matter_type as enum ('trademark', 'copyright', 'patent', 'renewal');
create type matter_kind as enum ('application', 'opposition', 'renewal', 'maintenance');
create type matter_status as enum (
  'draft', 'submitted', 'in_review', 'info_needed', 'filed', 'objected', 'hearing', 'registered', 'refused', 'abandoned'
);

create table matters (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expert_id uuid references experts,
  thread_id uuid not null unique references threads on delete cascade,
  -- Null for a registration obtained elsewhere.
  order_id uuid unique references orders on delete cascade,
  -- The registration that this renews or changes, or the provisional that it completes.
  parent_id uuid references matters on delete cascade,
  type matter_type not null,
  kind matter_kind not null,
  is_provisional boolean not null default false,
  -- A provisional whose complete specification has been filed. It stays `filed`, but is no longer active.
  is_continued boolean not null default false,
  title text not null,
  nice_class integer check (nice_class between 1 and 45),
  intake jsonb not null,
  status matter_status not null,
  application_no text,
  filed_at timestamptz,
  registration_no text,
  registered_on date,
  expires_on date,
  -- Patents only: the day to which yearly fees are paid.
  paid_until date,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on matters (user_id, updated_at, id);
create index on matters (user_id, status, type, kind) include (is_continued);
create index on matters (user_id, (status = 'info_needed'), updated_at) where status between 'submitted' and 'hearing';
create index on matters (expert_id, updated_at, id);
create index on matters (expert_id, created_at, id);
create index on matters (expert_id, status, type) include (is_continued);
create index on matters (parent_id) where parent_id is not null;
create index on matters (created_at, id);
create index on matters (type, created_at) where status = 'submitted';
create index matters_search on matters
  using gin ((title || ' ' || coalesce(application_no, '') || ' ' || coalesce(registration_no, '')) gin_trgm_ops);

create function is_active(matter matters) returns boolean language sql immutable as $$
  select matter.status between 'submitted' and 'hearing' and not matter.is_continued
$$;

-- Summaries are written as a transaction commits, under this lock. It is the last one taken, so it adds no deadlock.
create function lock_summaries() returns void language sql as $$
  select pg_advisory_xact_lock(hashtextextended('summaries', 0))
$$;

alter table experts add active_matters integer not null default 0;
create index on experts (active_matters) where takes_new_work;

create function count_active_matters() returns trigger language plpgsql as $$
declare
  relieved uuid := case when is_active(old) then old.expert_id end;
  burdened uuid := case when is_active(new) then new.expert_id end;
begin
  if relieved is distinct from burdened then
    perform lock_summaries();
    update experts set active_matters = active_matters + case user_id when burdened then 1 else -1 end
    where user_id in (relieved, burdened);
  end if;
  return null;
end $$;

create constraint trigger counts_for_expert after insert or delete or update of expert_id, status, is_continued on matters
  initially deferred for each row execute function count_active_matters();

create type timeline_event_kind as enum ('move', 'take_back', 'correction', 'entry');
create type move_cause as enum ('payment', 'assignment', 'requests', 'expert', 'withdrawal', 'refund');

create table timeline_events (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  matter_id uuid not null references matters on delete cascade,
  kind timeline_event_kind not null,
  from_status matter_status,
  to_status matter_status,
  cause move_cause,
  -- The earlier event that this one takes back.
  undoes_id uuid unique references timeline_events on delete cascade,
  title text not null,
  note text,
  happened_on date,
  document_id uuid references documents on delete set null,
  -- Null when the system acted.
  actor_id uuid references users on delete set null,
  at timestamptz not null,
  check ((kind in ('move', 'take_back')) = (from_status is not null and to_status is not null))
);
create index on timeline_events (matter_id, position);
create index on timeline_events (document_id) where document_id is not null;
create index on timeline_events (actor_id) where actor_id is not null;

create function refuse_timeline_edit() returns trigger language plpgsql as $$
begin
  raise exception 'The timeline is append-only';
end $$;

-- Foreign keys act from inside triggers of their own, so deleting an account or a document still gets through.
create trigger append_only before update or delete on timeline_events
  for each row when (pg_trigger_depth() = 0) execute function refuse_timeline_edit();

create table matter_documents (
  matter_id uuid not null references matters on delete cascade,
  document_id uuid not null references documents on delete cascade,
  -- It went into the filing, so it cannot be deleted while the matter is active.
  in_filing boolean not null,
  attached_at timestamptz not null,
  primary key (matter_id, document_id)
);
create index on matter_documents (document_id);
