import type { GrantKind } from '@mohar/domain/catalogue/kinds';
import type { Selectable } from 'kysely';
import type { Orders, Packages } from '../platform/tables';
import type { Work } from '../platform/work';

export type OrderRow = Selectable<Orders>;

export interface Purchase {
  userId: string;
  offer: Selectable<Packages>;
  /** As the app sent it. */
  intake: unknown;
}

export interface CheckedPurchase {
  /** Tidied. The order freezes it. */
  intake: object;
  /** What the order is for, such as the mark. */
  title: string;
  /** Shown at checkout for a last look. */
  summary: { label: string; value: string }[];
  warning?: string;
  /** Names a thing that is paid for once whatever the draft, such as one term of a registration. */
  claim?: string;
}

export interface Fulfilment {
  /** The app path that shows what was bought. */
  link: string;
  matterId?: string;
}

/** How a feature sells something. Each method runs inside the order's transaction. */
export interface Grant {
  /** Throws a Refusal when the purchase cannot go ahead. Writes nothing. */
  check(work: Work, purchase: Purchase): Promise<CheckedPurchase>;
  /** Runs once, as the order turns paid. A Refusal undoes it and refunds the charge. */
  fulfil(work: Work, order: OrderRow): Promise<Fulfilment>;
  /** Ends what a refunded order bought. */
  revoke(work: Work, order: OrderRow): Promise<void>;
}

export type Grants = Partial<Record<GrantKind, Grant>>;
