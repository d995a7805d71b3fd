import type { Price } from '@mohar/domain/invoices/gst';
import type { HeldPayment } from '@mohar/domain/orders/books-contract';
import type { Hook } from '../platform/hooks';
import type { OrderRow } from './grant';

export const orderPaid: Hook<OrderRow> = { name: 'order.paid' };
export const orderRefunded: Hook<OrderRow> = { name: 'order.refunded' };
/** Every refund, of a whole order or of part. */
export const orderCredited: Hook<{ order: OrderRow; share: Price }> = { name: 'order.credited' };

export type SettledPayment = Pick<HeldPayment, 'reference' | 'hold' | 'orderId' | 'tdsInr'>;
export const heldPaymentSettled: Hook<SettledPayment> = { name: 'held-payment.settled' };
