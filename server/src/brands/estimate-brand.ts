import type { brandsApi, Estimate } from '@mohar/domain/brands/contract';
import { fitsFee } from '@mohar/domain/catalogue/pick-package';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { feeBasisOf } from '@mohar/domain/intake/needed-package';
import { phrase } from '@mohar/domain/wording/phrase';
import { findPackage, toPackage } from '../catalogue/find-packages';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';

export async function estimateBrand(
  work: Work,
  packageId: string,
  { applications, applicantType, isJoint }: InputOf<typeof brandsApi.estimate>['body'],
): Promise<Sendable<Estimate>> {
  const chosen = await work.db
    .selectFrom('packages')
    .selectAll()
    .where((where) => where.and({ id: packageId, grants: 'filing', variant: 'mark' }))
    .executeTakeFirstOrThrow(() => notFound('package'));
  const { feeTier, reason } = feeBasisOf(applicantType, isJoint);
  const offer =
    chosen.active && fitsFee(chosen, { feeTier }) ? chosen : await findPackage(work, { ...chosen, feeTier });
  if (!offer) throw conflict('no_package', phrase('brands.total.noPackage', { reason }));
  return {
    offer: toPackage(offer),
    reason,
    totalInr: offer.priceInr * applications,
    govFeeInr: offer.govFeeInr * applications,
  };
}
