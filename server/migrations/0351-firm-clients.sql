-- A client whom the firm added. Nobody can sign in as them, and they are sent nothing, until they take up an invitation.
alter table users add is_unclaimed boolean not null default false,
  add constraint unclaimed_have_no_contacts check (not is_unclaimed or (phone = '' and email is null));
drop index users_phone_key;
create unique index users_phone_key on users (phone) where removed_at is null and phone <> '';
create index on users (phone);

create table portfolio_imports (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  -- The owner's account, or for the firm's sheet the member of staff.
  holder_id uuid not null references users on delete cascade,
  file_name text not null,
  added integer not null,
  updated integer not null,
  -- Any later event on one of its matters means that work has begun.
  last_event bigint not null default 0,
  imported_at timestamptz not null
);
create index on portfolio_imports (holder_id, position);

create table imported_matters (
  import_id uuid not null references portfolio_imports on delete cascade,
  matter_id uuid not null references matters on delete cascade,
  -- What the import overwrote. Null for a matter that it added.
  former jsonb,
  primary key (import_id, matter_id)
);
create index on imported_matters (matter_id);

-- A client as the firm knows them. The number and address are unproved.
create table firm_clients (
  user_id uuid primary key references users on delete cascade,
  -- Keys of the names under which sheets have listed them.
  names text[] not null,
  phone text,
  email text,
  desk_id uuid not null references experts,
  import_id uuid references portfolio_imports on delete set null,
  invited_at timestamptz
);
create unique index firm_clients_phone_key on firm_clients (phone);
create index on firm_clients (desk_id);
create index on firm_clients (import_id) where import_id is not null;
