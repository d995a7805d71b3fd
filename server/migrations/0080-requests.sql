create type request_status as enum ('open', 'fulfilled', 'cancelled');

create table document_requests (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  matter_id uuid not null references matters on delete cascade,
  label text not null,
  note text,
  -- Which of a filing's standard papers this asks for.
  paper text,
  status request_status not null,
  document_id uuid references documents on delete set null,
  further_page_ids uuid[] not null default '{}',
  -- Why the last answer was sent back.
  rejection text,
  raised_at timestamptz not null,
  answered_at timestamptz
);
create index on document_requests (matter_id, position);
create index on document_requests (document_id);
create unique index on document_requests (matter_id, lower(label)) where status = 'open';
create unique index on document_requests (matter_id, paper) where status = 'open';
