import type { Package } from '../catalogue/contract';
import { isAmong, LATE_CHARGES, RESTORATION_DUES } from '../catalogue/kinds';
import { fitsFee, pickPackage } from '../catalogue/pick-package';
import { type Day, daysBetween, formatDay } from '../india/dates';
import { feeTierOf } from '../intake/needed-package';
import type { MatterNature, MatterType } from '../matters/status';
import type { RenewalIntake } from '../renewals/purchases';
import { restoresPatent } from '../renewals/standing';
import type { Deadline } from './contract';
import { addOnFor } from './cover';

const SHORT_NOTICE_DAYS = 3;

export function fitsMatter(
  offer: Pick<Package, 'grants' | 'serviceType'>,
  matter: { type: MatterType },
): boolean {
  return offer.grants === 'add_on' && offer.serviceType === matter.type;
}

/** Renewals and changes of every right share one service, and each must be kept from the others' government fees. */
export function canBeOffered(offer: Package, matter: MatterNature & { intake: unknown }): boolean {
  if (!fitsMatter(offer, matter)) return false;
  if (matter.type !== 'renewal' || offer.covers.length > 0) return true;
  if (matter.kind !== 'renewal') return false;
  const renewal = matter.intake as RenewalIntake;
  if (!renewal.applicantType) return offer.variant === 'fee_difference';
  return (
    isAmong(restoresPatent(renewal) ? RESTORATION_DUES : LATE_CHARGES, offer.variant) &&
    fitsFee(offer, { feeTier: feeTierOf(renewal.applicantType) })
  );
}

export function wouldCover(
  offer: Pick<Package, 'covers'>,
  deadline: Pick<Deadline, 'rule' | 'isCovered'>,
): boolean {
  return deadline.isCovered === false && offer.covers.some((step) => step === addOnFor(deadline.rule));
}

/** The package on sale that pays for an uncovered deadline. */
export function pickAddOn(
  catalogue: Package[],
  deadline: Pick<Deadline, 'rule' | 'isCovered'>,
  matter: { type: MatterType },
): Package | undefined {
  const variant = addOnFor(deadline.rule);
  const fitting = catalogue.filter((offer) => fitsMatter(offer, matter) && wouldCover(offer, deadline));
  return variant && pickPackage(fitting, { grants: 'add_on', variant });
}

export function shortNoticeWarning(dueOn: Day, today: Day): string | undefined {
  if (dueOn < today)
    return `This was due on ${formatDay(dueOn)}. Ask your expert whether it can still be done before you pay.`;
  return daysBetween(today, dueOn) <= SHORT_NOTICE_DAYS
    ? `This is due on ${formatDay(dueOn)}. Message your expert as soon as you have paid.`
    : undefined;
}
