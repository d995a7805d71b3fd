import { type Step, STEPS } from '../docket/steps';
import { priorityDayOf } from '../intake/priority';
import type { MatterState } from '../matters/status';
import type { MatterDetail } from '../overview/contract';
import { routesFor } from './foreign-filing';

/** Whether an application abroad can take this matter's date, or why not. */
export type PriorityStanding = 'open' | 'passed' | 'claimed' | 'undated' | 'automatic';

function isFiled({ status, filedAt, isTracked, applicationNo }: Filed): boolean {
  return Boolean(filedAt ?? applicationNo) || Boolean(isTracked) || status === 'registered';
}

type Filed = MatterState & { filedAt: unknown; applicationNo: string | null };

export function takesForeignFilings(matter: Filed): boolean {
  return routesFor(matter.right).length > 0 && matter.kind === 'application' && isFiled(matter);
}

export function claimsPriority(steps: { step: Step }[]): boolean {
  return steps.some(({ step }) => STEPS[step].dated === 'priority');
}

/** Null where going abroad does not arise: before filing, on other proceedings, and on a continued provisional. What is tracked stays in reach. */
export function priorityStanding(matter: MatterDetail): PriorityStanding | null {
  const { option, filings } = matter.abroad;
  const arises = matter.kind === 'application' && !matter.isContinued && (option || isFiled(matter));
  if (!arises && filings.length === 0) return null;
  if (matter.right === 'copyright') return 'automatic';
  if (priorityDayOf(matter.intake) || claimsPriority(matter.docket.steps)) return 'claimed';
  if (option) return option.lastDay < matter.today ? 'passed' : 'open';
  return matter.filedAt || matter.status === 'registered' ? 'passed' : 'undated';
}
