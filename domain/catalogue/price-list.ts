import type { Package } from './contract';
import { isAmong, LATE_CHARGES, rightKeptBy, type ServiceType, SOLD_DIRECTLY } from './kinds';

const RIGHT_TITLES = { trademark: 'Trademarks', patent: 'Patents', copyright: 'Copyright' };

/** Government charges that are only passed on, and depend on how late a patent's fee is. */
const UNLISTED = [...LATE_CHARGES, 'unpaid_year'] as const;

/** A service's packages that are bought from a matter, a registration or an alert. */
export function priceLists(
  service: ServiceType,
  catalogue: Package[],
): { title: string; offers: Package[] }[] {
  const later = catalogue.filter(
    ({ serviceType, grants, variant }) =>
      serviceType === service && !SOLD_DIRECTLY.includes(grants) && !isAmong(UNLISTED, variant),
  );
  const lists =
    service === 'renewal'
      ? Object.entries(RIGHT_TITLES).map(([right, title]) => ({
          title,
          offers: later.filter(({ variant }) => rightKeptBy(variant) === right),
        }))
      : [{ title: 'Only if you need it later', offers: later }];
  return lists.filter(({ offers }) => offers.length > 0);
}
