import { deriveDeadlines } from './docket/derive-deadlines';
import { deriveLogoReadings } from './journal/derive-logo-readings';
import { deriveTitleSounds } from './matters/derive-title-sounds';
import type { Derivation } from './platform/derivations';
import { deriveSearchKeys } from './register/derive-search-keys';
import { deriveUsage } from './register/derive-usage';
import { deriveSchedules } from './renewals/derive-schedules';
import { deriveWatchDays } from './watch/derive-watch-days';

/** All that is stored but follows from rules, by its file. Each runs again when that file or its imports change. */
export const DERIVATIONS: Record<string, Derivation> = {
  'derive-deadlines': deriveDeadlines,
  'derive-logo-readings': deriveLogoReadings,
  'derive-search-keys': deriveSearchKeys,
  'derive-schedules': deriveSchedules,
  'derive-title-sounds': deriveTitleSounds,
  'derive-usage': deriveUsage,
  'derive-watch-days': deriveWatchDays,
};
