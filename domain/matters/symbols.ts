import type { Day } from '../india/dates';
import { awaitsFiling, isActive, type MatterState } from './status';
import { hasExpired } from './term';
import { trackOf } from './wording';

export interface SymbolNotice {
  symbol: 'trademark' | 'registered';
  title: string;
  message: string;
}

const WHILE_PENDING: SymbolNotice = {
  symbol: 'trademark',
  title: 'You may now use ™ with this mark',
  message: 'It tells others that you claim the mark. Do not use ® unless the mark is registered.',
};

// Trade Marks Act s.107 penalises ® on goods or services outside the registration.
const ONCE_REGISTERED: SymbolNotice = {
  symbol: 'registered',
  title: 'You may now use ® with this mark',
  message: 'Use it only for the goods and services that this registration covers.',
};

/** The symbol that the owner may put beside their own mark today. */
export function symbolNotice(
  matter: MatterState & { expiresOn: Day | null },
  today: Day,
): SymbolNotice | null {
  if (trackOf(matter) !== 'trademark') return null;
  if (matter.status === 'registered') return hasExpired(matter, today) ? null : ONCE_REGISTERED;
  return isActive(matter.status) && !awaitsFiling(matter.status) ? WHILE_PENDING : null;
}
