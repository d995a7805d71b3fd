import type { Hook } from '../platform/hooks';
import type { OrderRow } from './grant';

export const orderPaid: Hook<OrderRow> = { name: 'order.paid' };
export const orderRefunded: Hook<OrderRow> = { name: 'order.refunded' };
