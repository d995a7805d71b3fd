import { ordersService } from '@/services/ordersApi';
import { isWithdrawn } from '../api/errors';
import { recordStore } from '../offline/records';

/** The orders of discarded drafts, by id, until the server has been told. */
export const cancellationStore = recordStore<string>('cancellations');

const underWay = new Set<string>();

export async function sendCancellation(orderId: string): Promise<void> {
  if (underWay.has(orderId)) return;
  underWay.add(orderId);
  const params = { orderId };
  try {
    // A payment that is already made still buys what it was for. If the provider cannot say, it will be refunded.
    await Promise.allSettled([ordersService.lookUp({ params })]);
    await ordersService.cancel({ params }).catch((error: unknown) => {
      if (!isWithdrawn(error)) throw error;
    });
    await cancellationStore.remove(orderId);
  } finally {
    underWay.delete(orderId);
  }
}
