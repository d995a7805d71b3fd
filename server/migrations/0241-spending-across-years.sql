-- Spending is summed from the index alone, and now needs the year of each refund.
drop index orders_user_id_paid_at_id_status_amount_inr_gov_fee_inr_idx;
create index orders_spending on orders (user_id, paid_at) include (refunded_at, amount_inr, gov_fee_inr)
  where paid_at is not null;
