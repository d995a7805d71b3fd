create type service_type as enum ('trademark', 'copyright', 'patent', 'watch', 'renewal', 'consult');
create type grant_kind as enum ('filing', 'add_on', 'opposition', 'renewal', 'maintenance', 'watch', 'call');
create type fee_tier as enum ('small', 'other');
create type order_status as enum ('pending', 'paid', 'failed', 'refunded');
create type order_setback as enum ('declined', 'wrong_amount', 'timed_out', 'superseded', 'cancelled', 'unfulfillable');
create type payment_outcome as enum ('paid', 'declined');
create type refund_cause as enum (
  'paid_twice', 'order_closed', 'wrong_amount', 'unfulfillable', 'unknown_order', 'order_refunded'
);

create table packages (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity unique,
  service_type service_type not null,
  grants grant_kind not null,
  variant text not null,
  -- Null when the fee is the same for everyone.
  fee_tier fee_tier,
  covers text[] not null,
  name text not null,
  audience text not null,
  inclusions text[] not null,
  exclusions text[] not null,
  price_inr integer not null check (price_inr > 0),
  gov_fee_inr integer not null check (gov_fee_inr between 0 and price_inr),
  active boolean not null
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  draft_id uuid not null,
  package_id uuid not null references packages,
  -- The package and intake as they were when ordered.
  service_type service_type not null,
  grants grant_kind not null,
  variant text not null,
  covers text[] not null,
  package_name text not null,
  amount_inr integer not null,
  gov_fee_inr integer not null,
  title text not null,
  intake jsonb not null,
  claim text,
  billing jsonb,
  status order_status not null,
  setback order_setback,
  superseded_by uuid,
  matter_id uuid,
  link text,
  psp_reference text unique,
  created_at timestamptz not null,
  -- When a payment page was last opened, and when the provider is next asked what came of it.
  attempted_at timestamptz,
  look_up_at timestamptz,
  paid_at timestamptz,
  refunded_at timestamptz,
  refund_reason text
);
create unique index orders_draft_paid_once on orders (user_id, draft_id) where paid_at is not null;
create unique index orders_draft_pending_once on orders (user_id, draft_id) where status = 'pending';
create unique index orders_claim_paid_once on orders (user_id, claim) where status = 'paid' and claim is not null;
create index on orders (draft_id);
create index on orders (user_id, created_at, id);
create index on orders (user_id, created_at) where billing is not null;
create index on orders (user_id, paid_at, id) include (status, amount_inr, gov_fee_inr) where paid_at is not null;
create index on orders (created_at, id);
create index on orders (status, created_at, id);
create index on orders (matter_id) where matter_id is not null;
create index on orders (look_up_at) where look_up_at is not null;

-- Every result that the provider has reported. A row outlives its order, so that a confirmation repeated after
-- an account is purged is still known as a repeat.
create table payment_results (
  reference text not null,
  -- Some providers report an attempt as declined and later, under the same reference, as paid.
  outcome payment_outcome not null,
  order_id uuid references orders on delete set null,
  amount_inr bigint not null,
  received_at timestamptz not null,
  refund_cause refund_cause,
  refund_queued_at timestamptz,
  refunded_at timestamptz,
  primary key (reference, outcome)
);
create index on payment_results (order_id);
create index on payment_results (received_at, reference) where refund_cause is not null;
create index on payment_results (refund_queued_at) where refund_queued_at is not null and refunded_at is null;
