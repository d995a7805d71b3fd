import { type Package, type PackageDetails, packageDetails } from '@mohar/domain/catalogue/contract';
import {
  COVERED_STEPS,
  feeDependsOnApplicant,
  GRANT_VARIANTS,
  isAmong,
  servicesFor,
} from '@mohar/domain/catalogue/kinds';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { say } from '@mohar/domain/wording/phrase';
import { logChange } from '../platform/admin-log';
import { inTransaction, type Work } from '../platform/work';
import { toPackage } from './find-packages';
import { matchTranslations } from './match-translations';
import { mergeTranslations } from '@mohar/domain/contract/translations';

function requireCoherent(details: PackageDetails): void {
  const { serviceType, grants, variant, feeTier, feeBand, covers, priceInr, govFeeInr } = details;
  const variants = GRANT_VARIANTS[grants];
  if (!isAmong(variants, variant))
    throw invalidFields({ variant: `For ${grants}, choose one of: ${variants.join(', ')}` });
  const services = servicesFor(grants, variant);
  if (!services.includes(serviceType))
    throw invalidFields({ serviceType: `For ${variant}, choose one of: ${services.join(', ')}` });
  if (!feeTier && feeDependsOnApplicant(variant))
    throw invalidFields({ feeTier: 'This government fee depends on the applicant. Choose small or other' });
  if (Boolean(feeBand) !== (variant === 'unpaid_year'))
    throw invalidFields({ feeBand: say('orders.feeBand') });
  if (isAmong(COVERED_STEPS, variant) && !isAmong(covers, variant))
    throw invalidFields({ covers: `Include ${variant}, or buying this would not pay for that step` });
  if (govFeeInr > priceInr)
    throw invalidFields({ priceInr: 'The price includes the government fee, so it cannot be lower' });
}

export function addPackage(
  work: Work,
  { id, ...details }: PackageDetails & { id?: string | null },
): Promise<Package> {
  return inTransaction(work, async (work) => {
    requireCoherent(details);
    const row = { ...details, id: id ?? crypto.randomUUID(), translations: matchTranslations(details) };
    const stored = await work.db
      .insertInto('packages')
      .values(row)
      .onConflict((known) => known.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!stored) return editPackage(work, row.id, details);
    const added = toPackage(stored);
    await logChange(work, null, added);
    return added;
  });
}

export function editPackage(
  work: Work,
  packageId: string,
  changes: Partial<PackageDetails>,
): Promise<Package> {
  return inTransaction(work, async (work) => {
    const { db } = work;
    const { id, position, clientId, ...current } = await db
      .selectFrom('packages')
      .selectAll()
      .where('id', '=', packageId)
      .where('clientId', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('package'));
    const translations = mergeTranslations(current.translations, changes.translations);
    const wanted = parseInput(packageDetails, { ...current, ...changes, translations }, work);
    const details = { ...wanted, translations: matchTranslations(wanted, current) };
    requireCoherent(details);
    await logChange(work, current, details);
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
