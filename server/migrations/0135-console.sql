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
