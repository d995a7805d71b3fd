create type inbox_paper_format as enum ('pdf', 'picture', 'page', 'text', 'table');
create type inbox_outcome as enum ('docketed', 'repeat', 'dismissed');

-- One file that staff dropped in, or that a ZIP or an e-mail held.
create table inbox_papers (
  id uuid primary key default gen_random_uuid(),
  desk_id uuid not null references users on delete cascade,
  file_id uuid not null references files,
  name text not null,
  format inbox_paper_format not null,
  sha256 text not null,
  -- How far each page was turned to be read, in degrees. Null until it has been read.
  slants real[],
  added_at timestamptz not null
);
create index on inbox_papers (desk_id, sha256);
create index on inbox_papers (file_id);
call hold_files('inbox_papers', 'file_id');

-- A step that a paper, or with no paper the Journal, proposes.
create table inbox_proposals (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  paper_id uuid references inbox_papers on delete cascade,
  matter_id uuid references matters on delete cascade,
  finding jsonb not null,
  application_no text,
  registration_no text,
  action text,
  happened_on date,
  fixed_for date,
  -- A person has compared its values with the paper.
  is_checked boolean not null default false,
  -- Why it could not be read or docketed.
  fault text,
  revision integer not null default 0,
  outcome inbox_outcome,
  created_at timestamptz not null,
  settled_at timestamptz,
  check ((outcome is null) = (settled_at is null))
);
create index on inbox_proposals (paper_id);
create index on inbox_proposals (matter_id);
create index on inbox_proposals (settled_at);
create unique index journal_proposes_once on inbox_proposals (matter_id, (finding ->> 'kind'), (finding #>> '{details,journalNo}'))
  where paper_id is null;
