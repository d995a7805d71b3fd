import type { PurchaseRequest } from '@mohar/domain/orders/contract';
import { hashKey } from '@tanstack/react-query';
import type { Draft } from './drafts';

export function purchaseOf({ id, packageId, intake, billing }: Draft): PurchaseRequest {
  return { draftId: id, packageId, intake, billing };
}

/** The same for the same purchase, in whatever order its fields were filled. */
export function termsOf(draft: Draft): string {
  return hashKey([purchaseOf(draft)]);
}

export function changedSinceOrder(draft: Draft): boolean {
  return draft.orderedTerms !== null && draft.orderedTerms !== termsOf(draft);
}
