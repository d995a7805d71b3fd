import type { Credit } from '@mohar/domain/docket/cover';
import { type NotNull, type RawBuilder, type Selectable, sql } from 'kysely';
import type { Orders } from '../platform/tables';
import type { Work } from '../platform/work';

export interface PaidOrder extends Pick<Selectable<Orders>, 'id' | 'packageName' | 'covers' | 'grants'> {
  paidAt: Date;
  isAbroad: boolean;
}

export function quotesAbroad(matterId: string): RawBuilder<string> {
  return sql`(select unnest(quote_ids) from abroad_plans where matter_id = ${matterId})`;
}

export function findPaidOrders({ db }: Work, matterId: string): Promise<PaidOrder[]> {
  return db
    .selectFrom('orders')
    .select(['id', 'packageName', 'covers', 'grants', 'paidAt'])
    .select(sql<boolean>`package_id in ${quotesAbroad(matterId)}`.as('isAbroad'))
    .where((where) => where.and({ matterId, status: 'paid' }))
    .orderBy('paidAt')
    .$narrowType<{ paidAt: NotNull }>()
    .execute();
}

export function creditsOf({ covers, grants, paidAt }: PaidOrder): Credit[] {
  return covers.map((step) => ({ step, paidAt, isAddOn: grants === 'add_on' }));
}
