import type { Package } from '@mohar/domain/catalogue/contract';
import type { GrantKind, ServiceType } from '@mohar/domain/catalogue/kinds';
import { pickPackage, type WantedPackage } from '@mohar/domain/catalogue/pick-package';
import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import type { Phrase } from '@mohar/domain/wording/phrase';
import { type Selectable, sql } from 'kysely';
import { readPage } from '../platform/paging';
import type { Packages } from '../platform/tables';
import type { Work } from '../platform/work';

export type PackageRow = Selectable<Packages>;

/** `packageLabel`, for a query that joins `packages`. */
export const labelOfPackage = sql<Phrase>`jsonb_build_object(
  'id', 'common.text',
  'values', jsonb_build_object('text', packages.name),
  'translations', (select jsonb_object_agg(key, value -> 'name') from jsonb_each(packages.translations))
)`;

export function toPackage({ position, clientId, ...offer }: PackageRow): Package {
  return offer;
}

/** With `sellable`, only the active packages that grant one of those things. */
export async function listPackages(
  { db }: Work,
  query: PageQuery & { service?: ServiceType | null },
  sellable?: GrantKind[],
): Promise<Page<Package>> {
  let packages = db.selectFrom('packages').selectAll().where('clientId', 'is', null);
  if (query.service) packages = packages.where('serviceType', '=', query.service);
  if (sellable) packages = packages.where('active', '=', true).where(sql<boolean>`grants = any(${sellable})`);
  const { items, next } = await readPage(packages, query, { by: ['position'], direction: 'asc' });
  return { items: items.map(toPackage), next };
}

export async function findPackage({ db }: Work, wanted: WantedPackage): Promise<PackageRow | undefined> {
  const offers = await db
    .selectFrom('packages')
    .selectAll()
    .where((where) => where.and({ active: true, grants: wanted.grants, variant: wanted.variant }))
    .orderBy('position')
    .execute();
  return pickPackage(offers, wanted);
}
