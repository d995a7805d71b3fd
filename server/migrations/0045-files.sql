-- One row for each object in storage, written before the object is.
create table files (
  id uuid primary key,
  storage_key uuid not null,
  size_bytes bigint not null,
  -- Which of the server's keys encrypted it.
  key_id text not null,
  -- How many rows point at it. A file with none is swept away once it is no longer reserved.
  holders integer not null default 0,
  reserved_until timestamptz
);
create index on files (reserved_until) where holders = 0;

create function count_file_holders() returns trigger language plpgsql as $$
begin
  update files set holders = holders + 1, reserved_until = null where id = (to_jsonb(new) ->> tg_argv[0])::uuid;
  update files set holders = holders - 1 where id = (to_jsonb(old) ->> tg_argv[0])::uuid;
  return null;
end $$;

-- Call this for every column that references files. A trigger also sees the rows that a cascade deletes.
create procedure hold_files(holder regclass, file_column text) language plpgsql as $$
begin
  execute format(
    'create trigger %I after insert or delete or update of %I on %s for each row execute function count_file_holders(%L)',
    'holds_' || file_column, file_column, holder, file_column
  );
end $$;
