import type { Work } from '../platform/work';
import type { OrderRow } from './grant';

/** The orders that one charge pays for, all or none. The first one's id is the basket's. */
export type Basket = [OrderRow, ...OrderRow[]];

export async function readBasket({ db }: Work, { basketId }: Pick<OrderRow, 'basketId'>): Promise<Basket> {
  const orders = db
    .selectFrom('orders')
    .selectAll()
    .where('basketId', '=', basketId)
    .orderBy('basketPosition');
  return (await orders.execute()) as Basket;
}

export function totalOf(items: readonly { amountInr: number }[]): number {
  return items.reduce((total, { amountInr }) => total + amountInr, 0);
}
