import type { Day } from '../india/dates';
import { EXPERT_NEXT_STEPS, nextStep, type Standing } from '../matters/next-step';
import { awaitsFiling, isActive } from '../matters/status';
import type { RenewalsOnMatter } from '../renewals/matter-part';
import type { RenewalIntake } from '../renewals/purchases';
import { restoresPatent } from '../renewals/standing';
import { LATE_CHARGE_UNPAID, PATENT_RESTORATION } from '../renewals/wording';
import { statusName } from '../matters/wording';
import type { DocketOnMatter } from './matter-part';
import { isWait } from './reminders';
import { STEPS, stepBehind } from './steps';
import { describeDue, type Reader } from './wording';

/** A status stays at “Hearing” through advertisement and opposition, so the latest step can know better. */
export function whatHappensNext(
  matter: Standing & { today: Day; docket: DocketOnMatter; intake: object; renewals?: RenewalsOnMatter },
  reader: Reader,
): string {
  const { status, docket } = matter;
  const due = docket.running.find((deadline) => !isWait(deadline));
  const isBeforeOffice = isActive(status) && !awaitsFiling(status);
  if (reader === 'expert' && isBeforeOffice && due && !due.isEstimate) return describeDue(due);
  if (reader === 'owner' && matter.renewals?.underWay.length)
    return 'You have paid for its renewal. Your expert files it, and the new dates will show here.';
  const renewal = matter.kind === 'renewal' ? (matter.intake as RenewalIntake) : undefined;
  if (renewal && restoresPatent(renewal) && (status === 'in_review' || status === 'filed'))
    return PATENT_RESTORATION[reader];
  if (renewal?.monthsLate && awaitsFiling(status) && docket.offers.length > 0)
    return LATE_CHARGE_UNPAID[reader];
  const latest = docket.steps.find(({ step }) => !STEPS[step].when)?.step;
  if (!latest || !isBeforeOffice || latest === stepBehind(matter, status)) {
    return reader === 'expert' && !matter.isContinued
      ? EXPERT_NEXT_STEPS[status]
      : nextStep(matter, matter.today);
  }
  if (reader === 'expert') return EXPERT_NEXT_STEPS.filed;
  const isCleared = status !== 'filed' && (latest === 'accepted' || latest === 'advertised');
  return isCleared
    ? `Your mark has moved ahead, though its status reads “${statusName(matter)}” until the decision. ${STEPS[latest].meaning}`
    : STEPS[latest].meaning;
}
