import { ordersService } from '@/services/ordersApi';
import { isWithdrawn } from '../api/errors';
import { recordStore } from '../offline/records';

/** The orders of discarded drafts, by id, until the server has been told. */
export const cancellationStore = recordStore<string>('cancellations');

export async function sendCancellation(orderId: string): Promise<void> {
  const params = { orderId };
  try {
    // A payment that is already made still buys what it was for.
    await ordersService.lookUp({ params });
    await ordersService.cancel({ params });
  } catch (error) {
    if (!isWithdrawn(error)) throw error;
  }
  await cancellationStore.remove(orderId);
}
