-- A quote is a package made for one client, and goes with their account.
alter table packages add client_id uuid references users on delete cascade;
create index on packages (client_id, position);
alter table orders drop constraint orders_package_id_fkey,
  add foreign key (package_id) references packages on delete cascade;
alter table add_on_offers drop constraint add_on_offers_package_id_fkey,
  add foreign key (package_id) references packages on delete cascade;

-- Those still unanswered. The matter's timeline keeps the rest.
create table quote_requests (
  id uuid primary key default gen_random_uuid(),
  matter_id uuid not null references matters on delete cascade,
  subject text not null,
  particulars text not null,
  asked_at timestamptz not null
);
create index on quote_requests (matter_id);
