import type { Package } from '../catalogue/contract';
import { pickPackage } from '../catalogue/pick-package';
import { pickAddOn } from '../docket/add-ons';
import type { Deadline } from '../docket/contract';
import { isWithOffice, type MatterStatus, type MatterType } from '../matters/status';

interface Tracked {
  type: MatterType;
  status: MatterStatus;
}

export function canBeTakenOver(
  { type, status }: Tracked,
  { serviceType }: Pick<Package, 'serviceType'>,
): boolean {
  return type === serviceType && isWithOffice(status);
}

/** The change of agent, and then the work that each running deadline needs. Nothing where it is not on sale. */
export function takeOverPackages(
  catalogue: Package[],
  matter: Tracked,
  running: Pick<Deadline, 'rule'>[],
): Package[] {
  const fitting = catalogue.filter((offer) => canBeTakenOver(matter, offer));
  const takeOver = pickPackage(fitting, { grants: 'add_on', variant: 'take_over' });
  const due = running.flatMap(({ rule }) => pickAddOn(catalogue, { rule, isCovered: false }, matter) ?? []);
  return takeOver ? [takeOver, ...new Set(due)] : [];
}
