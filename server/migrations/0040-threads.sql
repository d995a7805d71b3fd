create type thread_kind as enum ('matter', 'watch', 'consultation');

create table threads (
  id uuid primary key default gen_random_uuid(),
  kind thread_kind not null,
  client_id uuid not null references users on delete cascade,
  expert_id uuid references experts,
  title text not null,
  -- The app path of what the thread is about.
  link text not null,
  active_at timestamptz not null
);
create index on threads (client_id, active_at, id);
create index on threads (expert_id, active_at, id);
