import { type FeeBand, feeBandOf } from '@mohar/domain/catalogue/fee-bands';
import { conflict } from '@mohar/domain/contract/refusal';
import { addYears, type Day, dayInIndia } from '@mohar/domain/india/dates';
import { requireIntake } from '@mohar/domain/matters/intake-of';
import { PATENT_YEARS } from '@mohar/domain/renewals/patent-years';
import type { RenewalIntake } from '@mohar/domain/renewals/purchases';
import { phrase } from '@mohar/domain/wording/phrase';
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
    .select('feeBand')
    .where('id', '=', packageId)
    .executeTakeFirst();
  if (!offer?.feeBand) return;
  const bought = await db
    .selectFrom('orders')
    .select('feeBand')
    .where((where) => where.and({ matterId: matter.id, variant: 'unpaid_year', status: 'paid' }))
    .execute();

  const owed = yearsDue(requireIntake(matter, 'renewal'), dayInIndia(now));
  const firstOwedIn = (band: FeeBand | null): number => owed.findIndex((year) => feeBandOf(year) === band);
  for (const { feeBand } of bought) owed.splice(Math.max(0, firstOwedIn(feeBand)), 1);
  if (firstOwedIn(offer.feeBand) >= 0) return;
  const [year] = owed;
  throw conflict(
    'not_needed',
    year ? phrase('renewals.noYearFits', { year }) : phrase('renewals.noYearOwed'),
  );
}
