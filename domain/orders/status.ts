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

/** A superseded or cancelled order is the user's own doing, and needs no message. */
export const SETBACK_WORDING: Partial<Record<Setback, { title: string; message: string }>> = {
  declined: {
    title: 'Payment declined',
    message: 'Your bank did not approve it. Your details are saved, so you can retry by card or UPI.',
  },
  wrong_amount: {
    title: 'The wrong amount was charged',
    message: 'We are refunding it in full. Your details are saved, so you can retry.',
  },
  timed_out: {
    title: 'The payment timed out',
    message: `No payment arrived within ${MINUTES_TO_PAY} minutes. If money has left your account, we will complete this order when it reaches us. A second charge is always refunded.`,
  },
  unfulfillable: {
    title: 'We could not complete this order',
    message: 'Something changed while you were paying, so we are refunding you in full.',
  },
};

/** Why a charge goes back. All but the last are stray charges, which bought nothing. */
export const REFUND_CAUSES = [
  'paid_twice',
  'order_closed',
  'wrong_amount',
  'unfulfillable',
  'unknown_order',
  'order_refunded',
] as const;
export type RefundCause = (typeof REFUND_CAUSES)[number];

export const REFUND_EXPLANATIONS: Record<RefundCause, string> = {
  paid_twice: 'This had already been paid for.',
  order_closed: 'The order had been changed or cancelled before this payment arrived.',
  wrong_amount: 'The amount charged was not the price of the order.',
  unfulfillable: 'The order could no longer be completed when this payment arrived.',
  unknown_order: 'The payment names no order that we hold.',
  order_refunded: 'The order was refunded.',
};
