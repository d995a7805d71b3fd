import type { Package } from '../catalogue/contract';
import { isAmong, LATE_CHARGES, RESTORATION_DUES } from '../catalogue/kinds';
import { fitsFee, pickPackage } from '../catalogue/pick-package';
import { type Day, daysBetween } from '../india/dates';
import { packageNeededBy } from '../intake/intake';
import { feeTierOf } from '../intake/needed-package';
import { intakeOf, type MatterWithIntake } from '../matters/intake-of';
import { isEngaged, type MatterState, type MatterType } from '../matters/status';
import { restoresPatent } from '../renewals/standing';
import { phrase, type Phrase } from '../wording/phrase';
import type { Deadline } from './contract';
import { addOnFor } from './cover';

const SHORT_NOTICE_DAYS = 3;

/** A granted patent can still be opposed, and owes statements of working. */
export function takesAddOns(matter: MatterState & { type: MatterType }): boolean {
  return isEngaged(matter) || (matter.type === 'patent' && matter.status === 'registered');
}

export function fitsMatter(
  offer: Pick<Package, 'grants' | 'serviceType'>,
  matter: { type: MatterType },
): boolean {
  return offer.grants === 'add_on' && offer.serviceType === matter.type;
}

/** Renewals and changes of every right share one service, and each must be kept from the others' government fees. */
export function canBeOffered(offer: Package, matter: MatterWithIntake & { type: MatterType }): boolean {
  if (!fitsMatter(offer, matter) || offer.variant === 'take_over') return false;
  const application = intakeOf(matter, 'application');
  if (application) return fitsFee(offer, { feeTier: packageNeededBy(application).feeTier });
  if (matter.type !== 'renewal' || offer.covers.length > 0) return true;
  const renewal = intakeOf(matter, 'renewal');
  if (!renewal) return false;
  if (!renewal.applicantType) return offer.variant === 'fee_difference';
  return (
    renewal.year !== null &&
    isAmong(restoresPatent(renewal) ? RESTORATION_DUES : LATE_CHARGES, offer.variant) &&
    fitsFee(offer, { feeTier: feeTierOf(renewal.applicantType) })
  );
}

export function paysFor(offer: Pick<Package, 'covers'>, { rule }: Pick<Deadline, 'rule'>): boolean {
  return offer.covers.some((step) => step === addOnFor(rule));
}

export function wouldCover(
  offer: Pick<Package, 'covers'>,
  deadline: Pick<Deadline, 'rule' | 'isCovered'>,
): boolean {
  return deadline.isCovered === false && paysFor(offer, deadline);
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

export function shortNoticeWarning(dueOn: Day, today: Day): Phrase | undefined {
  if (dueOn < today) return phrase('docket.addOn.wasDue', { dueOn });
  return daysBetween(today, dueOn) <= SHORT_NOTICE_DAYS
    ? phrase('docket.addOn.dueSoon', { dueOn })
    : undefined;
}
