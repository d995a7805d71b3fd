create table name_reports (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Null for a free check that was shared, which is kept only until its link has lapsed.
  order_id uuid unique references orders on delete cascade,
  -- What Matter detail shows, apart from the bulk that it does not.
  summary jsonb not null,
  findings jsonb not null,
  created_at timestamptz not null
);
create index on name_reports (user_id);
create index on name_reports (created_at) where order_id is null;
