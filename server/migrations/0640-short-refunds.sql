-- A refund that had been sent again or marked paid counted twice, so later ones on its charge fell short.
-- The difference waits for the accounts staff, who may have made it up already.
insert into refunds (id, reference, order_id, amount_inr, cause, state, note, created_at)
select left(md5(gen_random_uuid()::text), 20), charge.reference, charge.order_id, due.paise - sent.paise, 'order_refunded',
  (case when charge.is_transfer then 'by_hand' else 'failed' end)::refund_state,
  'Earlier refunds came to less than their credit notes.', sent.latest
from payment_results as charge,
  lateral (
    select sum(least(refunded_inr, amount_inr - coalesce((particulars ->> 'tdsInr')::int, 0))) as paise
    from orders join invoices on order_id = id and kind = 'invoice' where psp_reference = charge.reference
  ) as due,
  lateral (
    select sum(amount_inr) as paise, max(created_at) as latest from refunds
    where reference = charge.reference and state <> 'replaced'
      and not (state = 'failed' and cause::text in ('dashboard', 'chargeback'))
  ) as sent
where outcome = 'paid' and due.paise > sent.paise
  and charge.reference in (select reference from refunds where state = 'replaced');
