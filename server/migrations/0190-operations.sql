-- Requests' bodies are left out: they hold personal data that must go when an account is purged.
create table admin_actions (
  id bigint primary key generated always as identity,
  admin_id uuid not null references users,
  action text not null,
  path text not null,
  at timestamptz not null
);
