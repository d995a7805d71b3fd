create type transfer_state as enum ('awaited', 'reported', 'not_found', 'confirmed', 'held');

-- A basket that its buyer means to pay through their bank.
create table transfers (
  order_id uuid primary key references orders on delete cascade,
  -- Quoted in the transfer's remarks.
  code text not null unique,
  state transfer_state not null,
  -- As the client reported them, until the accounts staff confirm their own.
  utr text,
  tds_inr integer not null default 0,
  created_at timestamptz not null
);
create index on transfers (state, created_at, order_id);

-- Tax that the payer deducted at source counts towards the price, though it never reaches the firm's bank.
alter table payment_results add is_transfer boolean not null default false, add tds_inr integer not null default 0;
