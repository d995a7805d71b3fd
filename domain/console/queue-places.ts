import { OUTSIDE_PARTIES } from '../docket/reminders';
import type { Day } from '../india/dates';
import { awaitsFiling, isUnderWay, type MatterState } from '../matters/status';
import type { Band } from './views';

// PostgreSQL's names for them, which also sort before and after every day as text.
const DAWN = '-infinity';
const NEVER = 'infinity';

type Standing = Pick<MatterState, 'status' | 'isContinued'>;

interface OpenDeadline {
  id: string;
  dueOn: Day;
  party: (typeof OUTSIDE_PARTIES)[number];
  lapses: boolean;
  isMinor: boolean;
  isCovered: boolean | null;
}

export interface QueuePlace {
  holdsAfter: Day;
  holdsUntil: Day;
  deadlineId: string | null;
  dueOn: Day;
  /** The band while nothing is overdue or due soon. */
  restingBand: Band;
  clientOwesUntil: Day;
}

function runsUntil({ lapses, dueOn }: OpenDeadline): Day {
  return lapses ? dueOn : NEVER;
}

/** A wait that ends sooner must not hide work that is due. */
function rankOf({ party, dueOn, isMinor, id }: OpenDeadline): string {
  return [Number(OUTSIDE_PARTIES.includes(party)), dueOn, Number(isMinor), id].join();
}

function restingBandOf(matter: Standing, next?: OpenDeadline): Band {
  if (awaitsFiling(matter.status)) return 'to_file';
  if (next) return 'later';
  return isUnderWay(matter) ? 'no_date' : 'closed';
}

/** A matter's next deadline changes when one lapses, so it has a place for each stretch of days. */
export function queuePlacesOf(matter: Standing, deadlines: OpenDeadline[]): QueuePlace[] {
  const owed = deadlines.filter(({ party, isCovered }) => party === 'owner' || isCovered === false);
  const clientOwesUntil = owed.map(runsUntil).sort().at(-1) ?? DAWN;
  const ranked = [...deadlines].sort((one, other) => (rankOf(one) < rankOf(other) ? -1 : 1));
  const places: QueuePlace[] = [];
  for (const next of [...ranked, undefined]) {
    const holdsAfter = places.at(-1)?.holdsUntil ?? DAWN;
    const holdsUntil = next ? runsUntil(next) : NEVER;
    if (holdsUntil <= holdsAfter) continue;
    places.push({
      holdsAfter,
      holdsUntil,
      deadlineId: next?.id ?? null,
      dueOn: next?.dueOn ?? NEVER,
      restingBand: restingBandOf(matter, next),
      clientOwesUntil,
    });
  }
  return places;
}
