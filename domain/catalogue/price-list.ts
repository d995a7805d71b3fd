import { RIGHT_NAMES } from '../rights/names';
import { say } from '../wording/phrase';
import type { Package } from './contract';
import { isAmong, LATE_CHARGES, rightOf, type ServiceType, SOLD_DIRECTLY } from './kinds';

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
      ? RIGHT_NAMES.map((right) => ({
          title: say(`${right}.heading`),
          offers: later.filter(({ variant }) => (rightOf(variant) ?? 'trademark') === right),
        }))
      : [{ title: say('checkout.packages.later'), offers: later }];
  return lists.filter(({ offers }) => offers.length > 0);
}

/** Every package of a service, for someone who is still deciding. */
export function everyPrice(
  service: ServiceType,
  catalogue: Package[],
): { title: string; offers: Package[] }[] {
  const offers = catalogue.filter(({ serviceType }) => serviceType === service);
  const direct = offers.filter(({ grants }) => SOLD_DIRECTLY.includes(grants));
  return [
    { title: say('door.prices.toStart'), offers: direct },
    { title: say('door.prices.later'), offers: offers.filter((offer) => !direct.includes(offer)) },
  ].filter((list) => list.offers.length > 0);
}
