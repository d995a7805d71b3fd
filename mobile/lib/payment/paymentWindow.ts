import type { PaymentWindowKind } from '@mohar/domain/orders/return-link';

export interface PaymentWindow {
  kind: PaymentWindowKind;
  /** Resolves when the payer is back, which says nothing of whether they paid. */
  show: (pageUrl: string) => Promise<unknown>;
  close: () => void;
  /** A popup can be closed while it is still blank. */
  isClosed?: () => boolean;
}
