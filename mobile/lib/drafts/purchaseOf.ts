import type { BasketRequest, PurchaseRequest } from '@mohar/domain/orders/contract';
import { hashKey } from '@tanstack/react-query';
import type { Draft } from './drafts';

export function purchaseOf({ id, packageId, intake, billing }: Draft): PurchaseRequest {
  return { draftId: id, packageId, intake, billing };
}

/** The first draft's billing details serve them all. */
export function basketOf(drafts: Draft[]): BasketRequest {
  const items = drafts.map(({ id, packageId, intake }) => ({ draftId: id, packageId, intake }));
  return { items, billing: drafts[0]?.billing };
}

/** The same for the same purchase, in whatever order its fields were filled. */
export function termsOf(draft: Draft): string {
  return hashKey([purchaseOf(draft)]);
}

export function changedSinceOrder(draft: Draft): boolean {
  return draft.orderedTerms !== null && draft.orderedTerms !== termsOf(draft);
}
