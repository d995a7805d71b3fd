-- A date that the owner may use or ignore.
alter table deadlines add column is_option boolean not null default false;
update deadlines set is_option = true where rule = 'filing_abroad';

-- A request to file abroad names its countries, in place of a subject.
alter table quote_requests
  add column countries text[],
  alter column subject drop not null,
  alter column particulars drop not null,
  add check ((subject is null) <> (countries is null));
create unique index on quote_requests (matter_id) where countries is not null;

-- The countries that an owner last asked about. It outlives the request.
create table abroad_plans (
  matter_id uuid primary key references matters on delete cascade,
  countries text[] not null
);

create type foreign_route as enum ('madrid', 'national');
create type foreign_status as enum ('pending', 'registered', 'ended');
create type mark_trouble as enum ('objected', 'opposed', 'challenged', 'expired', 'lost');

create table foreign_filings (
  id uuid primary key default gen_random_uuid(),
  -- The Indian mark.
  matter_id uuid not null references matters on delete cascade,
  route foreign_route not null,
  countries text[] not null,
  number text not null,
  status foreign_status not null,
  filed_on date not null,
  renews_on date check (renews_on > filed_on),
  -- What threatens it through the Indian mark, as its owner was last told.
  threat mark_trouble,
  revision integer not null default 1
);
create index on foreign_filings (matter_id);

alter table deadlines add column foreign_filing_id uuid references foreign_filings on delete cascade;
create unique index on deadlines (foreign_filing_id) where foreign_filing_id is not null;
