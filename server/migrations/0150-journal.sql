create type journal_import_stage as enum ('entries', 'logos', 'finished');
create type journal_remark_kind as enum ('continued', 'corrigenda', 'other', 'unread', 'doubtful');

-- How far the reading of one file has come. Each step moves this in the transaction that stores its results.
create table journal_imports (
  id uuid primary key references register_imports,
  file_name text not null,
  sha256 text not null,
  -- Let go once its entries have been read.
  file_id uuid references files,
  stage journal_import_stage not null default 'entries',
  read_to integer not null default 0,
  total integer,
  entries integer not null default 0,
  logos integer not null default 0,
  logos_tried integer not null default 0,
  logos_with_words integer not null default 0,
  last_logo_id uuid,
  crashes integer not null default 0,
  failure text
);
create unique index journal_imports_running_once on journal_imports (sha256) where stage <> 'finished';
create index on journal_imports (file_id) where file_id is not null;
call hold_files('journal_imports', 'file_id');

create table journal_remarks (
  import_id uuid not null references journal_imports on delete cascade,
  position integer not null,
  kind journal_remark_kind not null,
  reason text not null,
  primary key (import_id, position)
);

create table logo_reviews (
  expert_id uuid not null references experts on delete cascade,
  entry_id uuid not null references register_entries on delete cascade,
  reviewed_at timestamptz not null,
  primary key (entry_id, expert_id)
);
create index register_logos on register_entries (published_on, id) where picture_id is not null;
