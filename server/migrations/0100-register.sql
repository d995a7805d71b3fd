create extension if not exists fuzzystrmatch;

create type register_source as enum ('journal', 'csv');
create type register_import_state as enum ('running', 'done', 'failed');

-- One uploaded file. An issue of the Journal comes in several.
create table register_imports (
  id uuid primary key default gen_random_uuid(),
  source register_source not null,
  journal_no integer check (journal_no > 0),
  published_on date,
  state register_import_state not null default 'running',
  entries_added integer not null default 0,
  started_at timestamptz not null,
  finished_at timestamptz
);
create index on register_imports (started_at, id);

-- An application as one issue advertised it, or, with no journal number, as the register lists it.
create table register_entries (
  id uuid primary key default gen_random_uuid(),
  import_id uuid not null references register_imports,
  application_no text collate "C" not null,
  -- Empty for a logo with no readable words.
  mark text not null,
  read_from_picture boolean not null,
  classes smallint[] not null check (1 <= all (classes) and 45 >= all (classes)),
  filed_on date,
  proprietor text not null,
  goods text not null,
  status text,
  journal_no integer check (journal_no > 0),
  journal_page integer,
  published_on date,
  picture_id uuid references files,
  -- When this was true: the Journal's date, or when the register's row was last imported.
  as_of timestamptz not null
);
create unique index register_entries_once on register_entries (application_no, coalesce(journal_no, 0));
create index on register_entries (import_id);
create index on register_entries (published_on, id) where published_on is not null;
create index on register_entries (picture_id) where picture_id is not null;
call hold_files('register_entries', 'picture_id');

-- The Journal's correction to an earlier advertisement, which may be imported later or never.
create table register_corrigenda (
  import_id uuid not null references register_imports,
  application_no text collate "C" not null,
  journal_no integer not null,
  words text not null,
  -- Null unless the words plainly give a new one.
  mark text,
  nice_class smallint check (nice_class between 1 and 45)
);
create unique index register_corrigenda_once on register_corrigenda (application_no, journal_no, md5(words));
create index on register_corrigenda (import_id);

-- Keys that sort similar marks near each other. A search reads only the two indexes.
create table register_keys (
  -- 0 when the entry names no class.
  class smallint not null,
  -- How much of the mark lies outside the key, in tenths of a distinctive word.
  rest smallint not null,
  key text collate "C" not null,
  application_no text collate "C" not null
) with (autovacuum_vacuum_insert_scale_factor = 0.005);
create unique index register_keys_by_class on register_keys (class, key, rest, application_no);
create index register_keys_in_order on register_keys (key, rest, application_no);
