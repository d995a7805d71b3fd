import type { IndianState } from '@mohar/domain/india/states';
import { placeOfSupply } from '@mohar/domain/invoices/gst';
import type { Particulars } from '@mohar/domain/invoices/invoice';
import type { Billing } from '@mohar/domain/orders/contract';
import type { Work } from '../platform/work';

/** Who is billed and where they are taxed. The quote and the invoice both read it here, so they agree. */
export async function readBuyer(
  { db }: Work,
  userId: string,
  billing: Billing | null | undefined,
): Promise<Pick<Particulars, 'buyer' | 'placeOfSupply'>> {
  const { name, state } = await db
    .selectFrom('users')
    .select(['name', 'state'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    buyer: { name: billing?.name ?? name, address: billing?.address ?? null, gstin: billing?.gstin ?? null },
    placeOfSupply: placeOfSupply(state as IndianState, billing?.gstin),
  };
}
