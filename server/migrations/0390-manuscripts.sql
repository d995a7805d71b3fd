create type approval_status as enum ('pending', 'approved', 'change_asked', 'replaced', 'withdrawn');

-- Only the firm sees a version until it has a row in manuscript_approvals.
create table manuscript_versions (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  matter_id uuid not null references matters on delete cascade,
  manuscript text not null,
  number integer not null,
  document_id uuid references documents on delete set null,
  -- A Word file's words, for reading on a phone.
  paragraphs text[] not null,
  gaps text[] not null,
  added_at timestamptz not null,
  unique (matter_id, manuscript, number)
);
create index on manuscript_versions (document_id);

create table manuscript_approvals (
  version_id uuid primary key references manuscript_versions on delete cascade,
  matter_id uuid not null references matters on delete cascade,
  status approval_status not null,
  -- Copied, so that the record outlives a renamed or deleted file and a person who leaves.
  file_name text not null,
  sha256 text not null,
  answered_by text,
  answered_at timestamptz,
  asked_change text,
  summary text not null,
  sent_at timestamptz not null,
  entry_id uuid not null,
  -- No answer is awaited once one of these steps is recorded after that position, or the matter itself is filed.
  filed_as text[] not null,
  after_step bigint not null,
  precedes_filing boolean not null,
  check ((status = 'change_asked') = (asked_change is not null)),
  check ((status in ('approved', 'change_asked')) = (answered_at is not null))
);
create index on manuscript_approvals (matter_id);

-- The firm's changes to the built-in wording.
create table firm_clauses (
  name text primary key,
  text text not null
);

create table firm_authorities (
  id uuid primary key default gen_random_uuid(),
  argument text not null,
  citation text not null,
  proposition text not null,
  unique (argument, citation)
);

create table patent_disclosures (
  matter_id uuid primary key references matters on delete cascade,
  answers jsonb not null,
  sent_at timestamptz not null
);
