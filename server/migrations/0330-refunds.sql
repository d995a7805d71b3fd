create type refund_state as enum ('owed', 'pending', 'done', 'failed', 'by_hand', 'replaced');

alter type refund_cause add value 'dashboard';
alter type refund_cause add value 'chargeback';

-- Money going back against a charge. Like the charge, it outlives its order.
create table refunds (
  -- What the provider knows it by.
  id text primary key,
  reference text not null,
  order_id uuid references orders on delete set null,
  amount_inr bigint not null,
  cause refund_cause not null,
  state refund_state not null,
  -- Why it failed, or the bank's reference for one paid by hand.
  note text,
  created_at timestamptz not null,
  -- When the provider is next asked about it.
  ask_at timestamptz,
  refunded_at timestamptz
);
create index on refunds (reference);
create index on refunds (order_id);
create index on refunds (created_at, id);
create index on refunds (ask_at) where ask_at is not null;

insert into refunds (id, reference, order_id, amount_inr, cause, state, created_at, ask_at, refunded_at)
select reference, reference, order_id, amount_inr, refund_cause,
  (case when refunded_at is null then 'owed' else 'done' end)::refund_state,
  coalesce(refund_queued_at, received_at),
  case when refunded_at is null then coalesce(refund_queued_at, received_at) + interval '1 day' end,
  refunded_at
from payment_results where refund_cause is not null;

alter table payment_results drop refund_cause, drop refund_queued_at, drop refunded_at, add attempt_id text;

alter table orders
  add attempt_ids text[] not null default '{}',
  -- The latest attempt's form or script, for a provider that gives no address.
  add payment_page jsonb,
  add refunded_inr integer not null default 0,
  add refunded_gov_fee_inr integer not null default 0,
  add check (refunded_gov_fee_inr between 0 and gov_fee_inr and refunded_inr between 0 and amount_inr);
update orders set refunded_inr = amount_inr, refunded_gov_fee_inr = gov_fee_inr where status = 'refunded';
create index on orders (user_id) where refunded_inr > 0;

-- An order has one invoice, and a credit note for each refund.
alter table invoices add part integer not null default 1 check (part = 1 or kind = 'credit_note'),
  drop constraint invoices_pkey, add primary key (order_id, kind, part);
