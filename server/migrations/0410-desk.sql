-- The charts read these alone.
create index orders_revenue on orders (paid_at)
  include (service_type, amount_inr, gov_fee_inr, refunded_inr, refunded_gov_fee_inr) where status = 'paid';
create index orders_for_marks on orders (id) include (paid_at) where grants = 'filing' and service_type = 'trademark';
create index matters_filed on matters (filed_at) include (order_id) where filed_at is not null and order_id is not null;

create index users_search on users using gin ((name || ' ' || coalesce(business_name, '')) gin_trgm_ops);
create index refunds_owed on refunds (created_at, id) where state not in ('done', 'replaced');
create index admin_tests on admin_actions ((after ->> 'tested'), at) where after ->> 'tested' is not null;
