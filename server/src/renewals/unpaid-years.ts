import { conflict } from '@mohar/domain/contract/refusal';
import { addYears, type Day, dayInIndia } from '@mohar/domain/india/dates';
import { PATENT_YEARS } from '@mohar/domain/renewals/patent-years';
import type { RenewalIntake } from '@mohar/domain/renewals/purchases';
import { feeBandOf } from '@mohar/domain/renewals/standing';
import type { Matter } from '../matters/find-matter';
import type { Work } from '../platform/work';

/** A year's fee falls due as that year begins. */
function yearsDue({ year: first, runsFrom }: RenewalIntake, today: Day): number[] {
  if (!first) return [];
  const yearsLeft = Array.from({ length: PATENT_YEARS - first + 1 }, (_, index) => first + index);
  return yearsLeft.filter((year) => addYears(runsFrom, year - first) <= today);
}

/** Refuses an unpaid year's package whose band fits no year still owed. Other add-ons pass. */
export async function requireOwedBand({ db, now }: Work, matter: Matter, packageId: string): Promise<void> {
  const offer = await db
    .selectFrom('packages')
    .select(['govFeeInr', 'feeTier'])
    .where((where) => where.and({ id: packageId, variant: 'unpaid_year' }))
    .executeTakeFirst();
  if (!offer) return;
  // An unpaid year's band is that of the yearly fee with the same government fee.
  const yearlyFees = await db
    .selectFrom('packages')
    .select(['variant', 'govFeeInr'])
    .where('grants', '=', 'renewal')
    .where('feeTier', '=', offer.feeTier)
    .execute();
  const costs = (year: number, fee: number): boolean =>
    yearlyFees.some(({ variant, govFeeInr }) => variant === feeBandOf(year) && govFeeInr === fee);
  const bought = await db
    .selectFrom('orders')
    .select('govFeeInr')
    .where((where) => where.and({ matterId: matter.id, variant: 'unpaid_year', status: 'paid' }))
    .execute();

  const owed = yearsDue(matter.intake as unknown as RenewalIntake, dayInIndia(now));
  for (const { govFeeInr } of bought) {
    const paid = owed.findIndex((year) => costs(year, govFeeInr));
    // A fee that has since been revised paid for the earliest year.
    owed.splice(Math.max(0, paid), 1);
  }
  if (owed.some((year) => costs(year, offer.govFeeInr))) return;
  const advice = owed.length > 0 ? `Year ${owed[0]} is the next to pay.` : 'Every year that is due is paid.';
  throw conflict('not_needed', `This fee fits no unpaid year of the patent. ${advice}`);
}
