import type { Package } from './contract';
import { isAmong, LATE_CHARGES, rightKeptBy, type ServiceType, SOLD_DIRECTLY } from './kinds';

const RIGHT_TITLES = { trademark: 'Trademarks', patent: 'Patents', copyright: 'Copyright' };

/** Multiples and repeats of prices that are listed. */
const UNLISTED = [...LATE_CHARGES.slice(1), 'unpaid_year'] as const;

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
