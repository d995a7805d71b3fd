-- The matter's owner. Without it, Home looks for an offer on each of an account's matters.
alter table add_on_offers add column owner_id uuid references users on delete cascade;
update add_on_offers set owner_id = matters.user_id from matters where matters.id = matter_id;
alter table add_on_offers alter column owner_id set not null;
create index on add_on_offers (owner_id);
