import type { Day } from '../india/dates';
import { type Renewable, renewalStanding } from '../renewals/standing';
import { explainStanding, renewalName } from '../renewals/wording';
import type { DocketEntry } from './contract';

/** Words a registration's place in the docket by the period that it is in today. */
export function wordRenewal(registration: Renewable, today: Day): Partial<DocketEntry> {
  const standing = renewalStanding(registration, today);
  return standing
    ? { title: renewalName(standing), basis: explainStanding(standing), renewBy: standing.lastDay }
    : {};
}
