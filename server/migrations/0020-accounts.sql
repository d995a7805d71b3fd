create type user_role as enum ('applicant', 'expert', 'admin');

create table users (
  id uuid primary key default gen_random_uuid(),
  role user_role not null,
  name text not null,
  phone text not null,
  email text,
  password_hash text,
  state text not null,
  business_name text,
  terms_version text,
  terms_accepted_at timestamptz,
  created_at timestamptz not null,
  last_active_at timestamptz not null,
  deletion_requested_at timestamptz,
  -- An admin or expert who has left keeps their row, so that what they did still bears their name.
  removed_at timestamptz
);
create unique index users_phone_key on users (phone) where removed_at is null;
create unique index users_email_key on users (email) where removed_at is null;
create index on users (created_at, id) where role = 'expert';
create index on users (deletion_requested_at) where deletion_requested_at is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  device text,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table one_time_codes (
  purpose text not null,
  address text not null,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null,
  primary key (purpose, address)
);

-- What someone has proved so far while signing in.
create table sign_in_tickets (
  token_hash text primary key,
  step text not null,
  proof jsonb not null,
  expires_at timestamptz not null
);

create type expert_credential as enum ('advocate', 'trademark_agent', 'patent_agent');

create table experts (
  user_id uuid primary key references users,
  credential expert_credential not null,
  credential_no text not null,
  services text[] not null,
  takes_new_work boolean not null
);
