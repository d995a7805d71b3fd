export const ORDER_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;

export const MINUTES_TO_PAY = 30;

/** Why an order is not paid. After the first two it is still pending; after the rest it has failed. */
export const SETBACKS = [
  'declined',
  'wrong_amount',
  'timed_out',
  'superseded',
  'cancelled',
  'unfulfillable',
] as const;
export type Setback = (typeof SETBACKS)[number];

/** An order that only ran out of time still takes its payment, since money taken is never ignored. */
export function acceptsPayment({ status, setback }: { status: string; setback: Setback | null }): boolean {
  return status === 'pending' || setback === 'timed_out';
}

/** Money that went back without Mohar asking. */
export const OUTSIDE_CAUSES = ['dashboard', 'chargeback'] as const;

/** Why money goes back. The first five are stray charges, which bought nothing. */
export const REFUND_CAUSES = [
  'paid_twice',
  'order_closed',
  'wrong_amount',
  'unfulfillable',
  'unknown_order',
  'order_refunded',
  ...OUTSIDE_CAUSES,
] as const;
export type RefundCause = (typeof REFUND_CAUSES)[number];

export function isOutside(cause: RefundCause): boolean {
  return OUTSIDE_CAUSES.some((outside) => outside === cause);
}

/** `failed` and `by_hand` wait for the accounts staff, whose answer is a new refund that leaves them `replaced`. */
export const REFUND_STATES = ['owed', 'pending', 'done', 'failed', 'by_hand', 'replaced'] as const;

/** What the admin can make of a charge for an unknown order. A kept one can still be applied or refunded. */
export const SETTLEMENTS = ['kept', 'applied', 'refunded'] as const;
export const HOLDS = ['held', ...SETTLEMENTS] as const;
