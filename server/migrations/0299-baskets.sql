-- A basket is the orders that one charge pays for. It bears the id of its first order, by which the provider knows it.
alter table orders add basket_id uuid, add basket_position integer not null default 0;
update orders set basket_id = id;
alter table orders alter basket_id set not null,
  add unique (basket_id, basket_position),
  add check ((basket_id = id) = (basket_position = 0)),
  drop constraint orders_psp_reference_key,
  add unique (psp_reference, basket_position);
