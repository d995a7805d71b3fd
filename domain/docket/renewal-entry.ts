import type { Day } from '../india/dates';
import { type Renewable, renewalStanding } from '../renewals/standing';
import { explainStanding, renewalPhrase } from '../renewals/wording';
import type { Phrase } from '../wording/phrase';

/** Words a registration's place in the docket by the period that it is in today. */
export function wordRenewal(
  registration: Renewable,
  today: Day,
): { title: Phrase; basis: Phrase; renewBy: Day } | null {
  const standing = renewalStanding(registration, today);
  return (
    standing && {
      title: renewalPhrase(standing),
      basis: explainStanding(standing),
      renewBy: standing.lastDay,
    }
  );
}
