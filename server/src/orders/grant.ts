import type { GrantKind } from '@mohar/domain/catalogue/kinds';
import type { Words } from '@mohar/domain/wording/phrase';
import type { Selectable } from 'kysely';
import type { Orders, Packages } from '../platform/tables';
import type { Work } from '../platform/work';

export type OrderRow = Selectable<Orders>;

export interface Purchase {
  userId: string;
  offer: Selectable<Packages>;
  /** As the app sent it. */
  intake: unknown;
  /** What its basket starts with, unless that is this. */
  first?: CheckedPurchase;
}

export interface CheckedPurchase<Intake extends object = object> {
  /** Tidied. The order freezes it. */
  intake: Intake;
  /** What the order is for, such as the mark. A string is what the client typed. */
  title: Words;
  /** Shown at checkout for a last look. */
  summary: { label: Words; value: Words }[];
  warning?: Words;
  /** Names a thing that is paid for once whatever the draft, such as one term of a registration. */
  claim?: string;
  /** A package that is due with this one. */
  companionId?: string;
}

export interface Fulfilment {
  /** The app path that shows what was bought. */
  link: string;
  matterId?: string;
}

/** How a feature sells something. Each method runs inside the order's transaction. */
export interface Grant<Intake extends object = object> {
  /** Throws a Refusal when the purchase cannot go ahead. Writes nothing. */
  check(work: Work, purchase: Purchase): Promise<CheckedPurchase<Intake>>;
  /** Runs once, as the order turns paid. A Refusal undoes its whole basket and refunds the charge. */
  fulfil(work: Work, order: OrderRow & { intake: Intake }, first?: OrderRow): Promise<Fulfilment>;
  /** Ends what a refunded order bought. */
  revoke(work: Work, order: OrderRow): Promise<void>;
}

export type Grants = Partial<Record<GrantKind, Grant>>;
