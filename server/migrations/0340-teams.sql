alter type user_role add value 'paralegal';
alter type user_role add value 'accounts';

alter table users add access_version integer not null default 0;

create type membership_role as enum ('partner', 'accountant', 'paralegal', 'cover');

-- Who acts today for an account or a desk, besides the user whose id it bears.
create table memberships (
  holder_id uuid not null references users on delete cascade,
  person_id uuid not null references users on delete cascade,
  role membership_role not null,
  -- The account in which the person is working. With none, they are in their own.
  is_current boolean not null default false check (not is_current or role in ('partner', 'accountant')),
  joined_at timestamptz not null,
  primary key (holder_id, person_id, role),
  check (holder_id <> person_id)
);
create index on memberships (person_id);
create unique index on memberships (person_id) where is_current;

-- Cover that is running or still to come. While it runs it has a membership.
create table covers (
  id uuid primary key default gen_random_uuid(),
  expert_id uuid not null references experts,
  person_id uuid not null references users,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  has_begun boolean not null default false,
  changes_on date not null generated always as (case when has_begun then ends_on + 1 else starts_on end) stored
);
create index on covers (changes_on);
create index on covers (expert_id);
create index on covers (person_id);

-- Paralegals and cover have acted for a desk's clients too.
alter table engagements drop constraint engagements_expert_id_fkey, add foreign key (expert_id) references users;

-- The account or desk that a notice concerns, where that is not the reader's own.
alter table notifications add holder_id uuid references users on delete cascade;
create index on notifications (holder_id, user_id) where holder_id is not null;
