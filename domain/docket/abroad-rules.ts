import { PRIORITY_MONTHS } from '../intake/priority';
import { listed } from '../wording/compose';
import { cite } from './provisions';
import { type DeadlineRule, months } from './rule';

const FROM_FIRST_FILING = {
  from: ['earliest_filed'],
  party: 'owner',
  // Any regular filing gives priority, whatever becomes of it (Paris Convention art.4A(3)).
  runsWhile: () => true,
  lapses: true,
  isOption: true,
} satisfies Partial<DeadlineRule>;

/** How long an application abroad can claim the date of a first filing in India. */
export const ABROAD_RULES = {
  filing_abroad: {
    ...FROM_FIRST_FILING,
    tracks: ['patent'],
    period: months(12),
    provision: listed([cite('paris', 'art.4'), cite('pct', 'art.8')], 'commas'),
    metBy: 'filed_abroad',
    endedBy: ['priority_claimed', 'pct_claimed'],
  },
  registering_abroad: {
    ...FROM_FIRST_FILING,
    tracks: ['trademark', 'design'],
    period: months(PRIORITY_MONTHS),
    provision: cite('paris', 'art.4'),
  },
} satisfies Record<string, DeadlineRule>;
