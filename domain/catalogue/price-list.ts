import { RIGHT_NAMES } from '../rights/names';
import { say } from '../wording/phrase';
import type { Package } from './contract';
import { type FeeTier, rightOf, type ServiceType, SOLD_DIRECTLY } from './kinds';
import { fitsFee } from './pick-package';

export interface PriceGroup {
  title: string;
  offers: Package[];
}

export function soldDirectly(service: ServiceType, catalogue: Package[]): Package[] {
  return catalogue.filter(
    ({ serviceType, grants }) => serviceType === service && SOLD_DIRECTLY.includes(grants),
  );
}

/** A service's packages that are bought from a matter, a registration or an alert. */
export function soldLater(service: ServiceType, catalogue: Package[]): PriceGroup[] {
  const later = catalogue.filter(
    ({ serviceType, grants }) => serviceType === service && !SOLD_DIRECTLY.includes(grants),
  );
  const groups =
    service === 'renewal'
      ? RIGHT_NAMES.map((right) => ({
          title: say(`${right}.heading`),
          offers: later.filter(({ variant }) => (rightOf(variant) ?? 'trademark') === right),
        }))
      : [{ title: say('checkout.packages.later'), offers: later }];
  return groups.filter(({ offers }) => offers.length > 0);
}

export function dependsOnOwner(offers: Package[]): boolean {
  return offers.some(({ feeTier }) => feeTier);
}

/** Packages are never paired up, so the admin can rename, add or withdraw any one alone. */
export function atFeeTier(offers: Package[], feeTier: FeeTier): Package[] {
  return offers.filter((offer) => fitsFee(offer, { feeTier }));
}

/** Whom a tier is for, when all of its packages agree. The switch then says it in their place. */
export function audienceOfTier(offers: Package[], feeTier: FeeTier): string | null {
  const audiences = offers.filter((offer) => offer.feeTier === feeTier).map(({ audience }) => audience);
  const [only = null, another] = new Set(audiences);
  return another ? null : only;
}

/** What is left for a package's own card to say of whom it is for. */
export function ownAudience({ audience, feeTier }: Package, offers: Package[]): string | null {
  return feeTier && audienceOfTier(offers, feeTier) ? null : audience;
}
