import { type FeeBasis, fitsFee } from '@mohar/domain/catalogue/pick-package';
import { conflict } from '@mohar/domain/contract/refusal';
import type { Work } from '../platform/work';
import { findPackage, type PackageRow } from './find-packages';
import { phrase, type Words } from '@mohar/domain/wording/phrase';

/**
 * Refuses a package whose government fee is not the one that is due, and names the package that fits so that
 * Checkout can offer it. `reason` is a sentence for the user.
 */
export async function requireFittingPackage(
  work: Work,
  offer: PackageRow,
  due: FeeBasis,
  reason: Words,
): Promise<void> {
  if (fitsFee(offer, due)) return;
  const fitting = await findPackage(work, {
    ...offer,
    variant: due.variant ?? offer.variant,
    feeTier: due.feeTier ?? offer.feeTier,
  });
  throw fitting
    ? conflict('wrong_package', reason, { packageId: fitting.id })
    : conflict('no_package', phrase('checkout.noPackage', { reason }));
}
