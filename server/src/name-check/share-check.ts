import { HOUR_MS } from '@mohar/domain/india/dates';
import type { NameToCheck } from '@mohar/domain/name-check/contract';
import { limitTries } from '../platform/rate-limits';
import type { Work } from '../platform/work';
import { checkName } from './check-name';
import { saveReport } from './saved-reports';

const SHARES_AN_HOUR = 60;

/** Saved for a while, so that the link to its PDF need not spell out a name that is still a secret. */
export async function shareCheck(
  work: Work,
  userId: string,
  name: NameToCheck,
): Promise<{ reportId: string }> {
  await limitTries(work, `name report ${userId}`, SHARES_AN_HOUR, HOUR_MS);
  return saveReport(work, { userId }, await checkName(work, userId, name));
}
