import { catalogueApi, type Package, type PackageDetails } from '@mohar/domain/catalogue/contract';
import {
  COVERED_STEPS,
  feeDependsOnApplicant,
  GRANT_VARIANTS,
  isAmong,
  servicesFor,
} from '@mohar/domain/catalogue/kinds';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { inTransaction, type Work } from '../platform/work';
import { toPackage } from './find-packages';

function requireCoherent(details: PackageDetails): void {
  const { serviceType, grants, variant, feeTier, covers, priceInr, govFeeInr } = details;
  const variants = GRANT_VARIANTS[grants];
  if (!isAmong(variants, variant))
    throw invalidFields({ variant: `For ${grants}, choose one of: ${variants.join(', ')}` });
  const services = servicesFor(grants, variant);
  if (!services.includes(serviceType))
    throw invalidFields({ serviceType: `For ${variant}, choose one of: ${services.join(', ')}` });
  if (!feeTier && feeDependsOnApplicant(variant))
    throw invalidFields({ feeTier: 'This government fee depends on the applicant. Choose small or other' });
  if (isAmong(COVERED_STEPS, variant) && !isAmong(covers, variant))
    throw invalidFields({ covers: `Include ${variant}, or buying this would not pay for that step` });
  if (govFeeInr > priceInr)
    throw invalidFields({ priceInr: 'The price includes the government fee, so it cannot be lower' });
}

export async function addPackage({ db }: Work, details: PackageDetails): Promise<Package> {
  requireCoherent(details);
  return toPackage(await db.insertInto('packages').values(details).returningAll().executeTakeFirstOrThrow());
}

export function editPackage(
  work: Work,
  packageId: string,
  changes: Partial<PackageDetails>,
): Promise<Package> {
  return inTransaction(work, async ({ db }) => {
    const { id, position, ...current } = await db
      .selectFrom('packages')
      .selectAll()
      .where('id', '=', packageId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('package'));
    const details = parseInput(catalogueApi.add.body, { ...current, ...changes }, work);
    requireCoherent(details);
    return toPackage(
      await db
        .updateTable('packages')
        .set(details)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  });
}
