import type { FeeTier, GrantKind, ServiceType } from './kinds';

/** What decides the government fee. A part that is left out does not matter. */
export interface FeeBasis {
  variant?: string;
  feeTier?: FeeTier | null;
}

export interface WantedPackage extends FeeBasis {
  grants: GrantKind;
  variant: string;
  /** Preferred, not required. */
  covers?: readonly string[];
  /** Preferred, not required. */
  serviceType?: ServiceType;
}

interface Candidate {
  serviceType: ServiceType;
  grants: GrantKind;
  variant: string;
  feeTier: FeeTier | null;
  covers: readonly string[];
  priceInr: number;
}

export function fitsFee(offer: Candidate, { variant, feeTier }: FeeBasis): boolean {
  return (!variant || offer.variant === variant) && (!feeTier || !offer.feeTier || offer.feeTier === feeTier);
}

/** The package with the right government fee that is nearest to what was wanted, and then the cheapest. */
export function pickPackage<Offer extends Candidate>(
  offers: readonly Offer[],
  { covers = [], ...wanted }: WantedPackage,
): Offer | undefined {
  const distance = (offer: Offer): number =>
    Number(offer.serviceType !== wanted.serviceType) +
    covers.filter((step) => !offer.covers.includes(step)).length;
  return offers
    .filter((offer) => offer.grants === wanted.grants && fitsFee(offer, wanted))
    .sort((a, b) => distance(a) - distance(b) || a.priceInr - b.priceInr)[0];
}
