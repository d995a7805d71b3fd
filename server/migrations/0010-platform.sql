create extension if not exists pg_trgm;

create table worker_heartbeats (
  worker_id text primary key,
  seen_at timestamptz not null
);

create table rate_limits (
  key text primary key,
  tries integer not null,
  resets_at timestamptz not null
);
