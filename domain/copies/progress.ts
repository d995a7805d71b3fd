import { NOTICE_SENT } from '../docket/dependants';
import type { Step } from '../docket/steps';
import { isNotice, isWithOffice } from '../matters/status';
import type { MatterDetail } from '../overview/contract';

export const SETBACKS: Step[] = ['notice_ignored', 'notice_rejected', 'listing_restored'];

/** `unanswered` needs nobody to record it: the time to answer has simply run out. */
export function setbackOf({ kind, status, docket }: MatterDetail): 'unanswered' | 'recorded' | null {
  const [latest] = docket.steps;
  if (!isNotice(kind) || !isWithOffice(status) || !latest) return null;
  if (SETBACKS.includes(latest.step)) return 'recorded';
  const isAwaited = docket.running.some(
    ({ party, rule }) => party === 'other_side' || rule === 'missing_date',
  );
  const isUndecided = docket.steps.every(
    ({ step }) => NOTICE_SENT.includes(step) || (kind === 'takedown' && step === 'notice_answered'),
  );
  return isUndecided && !isAwaited ? 'unanswered' : null;
}

const AFTER: Partial<Record<Step, Step[]>> = {
  takedown_sent: ['listing_removed', 'notice_rejected', 'notice_answered'],
  notice_sent: ['copy_stopped', 'notice_rejected'],
  notice_answered: ['listing_removed', 'copy_stopped', 'notice_rejected'],
  listing_removed: ['copy_stopped', 'listing_restored', 'suit_filed'],
  suit_filed: ['court_order_served', 'copy_stopped'],
};

/** What the expert usually records next on a notice, likeliest first. */
export function usuallyNextOnNotice(matter: MatterDetail): Step[] {
  const [latest] = matter.docket.steps;
  if (!latest) return NOTICE_SENT;
  if (setbackOf(matter) === 'unanswered')
    return ['notice_ignored', 'listing_removed', 'copy_stopped', 'notice_answered'];
  return AFTER[latest.step] ?? ['copy_stopped', 'suit_filed'];
}
