import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { type RawBuilder, sql } from 'kysely';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { type Matter, statusIs } from './find-matter';

/** The first matter of this kind in its basket, or of the marks that the same owners ordered for this brand within a day. */
export async function findLead(
  { db, now }: Work,
  { userId, right, kind, brandKey, intake }: Matter,
  basketId: string,
): Promise<string | null> {
  const isInBasket = sql`order_id in (select id from orders where basket_id = ${basketId})`;
  const isOfBrand = sql`(brand_key = ${brandKey} and owners_key(intake) = owners_key(${toJson(intake)}))`;
  const first = await db
    .selectFrom('matters')
    .select(['id', 'leadId'])
    .where((where) => where.and({ userId, right, kind }))
    .where(sql<boolean>`(${isInBasket} or ${isOfBrand})`)
    .where(statusIs((status) => awaitsFiling(status) && status !== 'draft'))
    .where('createdAt', '>', addMilliseconds(now, -DAY_MS))
    .orderBy('createdAt')
    .executeTakeFirst();
  return first?.leadId ?? first?.id ?? null;
}

/** For two rows of `matters`, by their aliases: they are different matters that were ordered together. */
export function boughtWith(one: string, other: string): RawBuilder<boolean> {
  const lead = sql`coalesce(${sql.ref(`${one}.leadId`)}, ${sql.ref(`${one}.id`)})`;
  const [id, leadId] = [sql.ref(`${other}.id`), sql.ref(`${other}.leadId`)];
  return sql`((${id} = ${lead} or ${leadId} = ${lead}) and ${id} <> ${sql.ref(`${one}.id`)})`;
}

/** For a row of `matters`: the thread in which its brand's order is discussed, when that is another matter's. */
export const sharedThreadId = sql<string | null>`(
  select lead.thread_id from matters as lead
  where lead.id = matters.lead_id and lead.brand_key = matters.brand_key
    and lead.expert_id is not distinct from matters.expert_id)`;
