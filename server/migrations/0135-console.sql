create table private_notes (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  matter_id uuid not null references matters on delete cascade,
  author_id uuid not null references experts,
  body text not null,
  written_at timestamptz not null
);
create index on private_notes (matter_id, position);

-- The last day for which each expert's digest was queued.
create table digests (
  expert_id uuid primary key references experts,
  queued_for date not null
);
create index on digests (queued_for);

create function start_digests() returns trigger language plpgsql as $$
begin
  insert into digests values (new.user_id, '-infinity');
  return null;
end $$;

create trigger starts_digests after insert on experts for each row execute function start_digests();

create type queue_band as enum ('overdue', 'soon', 'to_file', 'later', 'no_date', 'closed');

-- Where each assigned matter sorts in its expert's queue. Its next deadline changes when one lapses, so it has
-- a row for each stretch of days, and exactly one of them holds on any day. Only the triggers below write here.
create table queue_places (
  matter_id uuid not null references matters on delete cascade,
  expert_id uuid not null,
  opened_at timestamptz not null,
  holds_after date not null,
  holds_until date not null,
  -- Infinity when no deadline is running.
  due_on date not null,
  -- Its band while nothing is overdue or due soon.
  resting_band queue_band not null,
  -- The last day on which some deadline waits for the client to act or pay.
  client_owes_until date not null,
  deadline_id uuid,
  primary key (matter_id, holds_until)
);
create index on queue_places (expert_id, due_on, opened_at, matter_id, holds_until) where due_on < 'infinity';
create index on queue_places (expert_id, resting_band, due_on, opened_at, matter_id);

create function queue_places_of(matter matters) returns setof queue_places language sql stable as $$
  select matter.id, matter.expert_id, matter.created_at, holds_after, runs_until, due_on,
    case
      when matter.status between 'submitted' and 'info_needed' then 'to_file'::queue_band
      when id is not null then 'later'
      when is_active(matter) then 'no_date'
      else 'closed'
    end,
    client_owes_until, id
  from (
    -- A wait that ends sooner must not hide work that is due.
    select id, due_on, runs_until,
      coalesce(max(runs_until) over (
        order by is_wait, due_on, is_minor, id rows between unbounded preceding and 1 preceding
      ), '-infinity') as holds_after,
      coalesce(max(runs_until) filter (where is_owed) over (), '-infinity') as client_owes_until
    from (
      select id, due_on, is_minor, party in ('other_side', 'public') as is_wait,
        party = 'owner' or not is_covered as is_owed, case when lapses then due_on else 'infinity' end as runs_until
      from deadlines where matter_id = matter.id and closed_at is null
      union all
      select null, 'infinity', true, true, false, 'infinity'
    ) as candidates
  ) as ranked
  where holds_after < runs_until and matter.expert_id is not null
$$;

create function place_in_queue() returns trigger language plpgsql as $$
declare
  changed uuid;
begin
  if tg_table_name = 'matters' then changed := new.id;
  else changed := coalesce(new.matter_id, old.matter_id);
  end if;
  perform lock_summaries();
  delete from queue_places where matter_id = changed;
  insert into queue_places select place.* from matters, queue_places_of(matters) as place where matters.id = changed;
  return null;
end $$;

create constraint trigger joins_queue after insert on matters
  initially deferred for each row when (new.expert_id is not null) execute function place_in_queue();
create constraint trigger moves_in_queue after update of expert_id, status, is_continued, created_at on matters
  initially deferred for each row execute function place_in_queue();
create constraint trigger moves_in_queue
  after insert or delete or update of counted_on, override_on, closed_at, party, lapses, is_minor, is_covered on deadlines
  initially deferred for each row execute function place_in_queue();
