create type payment_hold as enum ('held', 'kept', 'applied', 'refunded');

-- A charge for an order that is not here waits for the admin, with the id that the provider gave.
alter table payment_results add hold payment_hold, add named_order text;
create index on payment_results (hold, received_at, reference) where hold is not null;
