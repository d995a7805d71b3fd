import type { Day } from '../india/dates';
import { reminderAfter } from '../notifications/reminder-days';
import type { Party } from './rule';
import { type RuleName, RULES } from './rules';

interface Remindable {
  dueOn: Day;
  party: Party;
  rule: RuleName | null;
}

const DAYS_BEFORE = [90, 30, 14, 7, 3, 1, 0];
const DAYS_BEFORE_OPTION_ENDS = [60, 21];
const DAYS_OVERDUE = [1, 3, 7];

export const OUTSIDE_PARTIES: readonly Party[] = ['other_side', 'public'];

/** Nothing for the owner or the expert to do but wait. */
export function isWait({ party }: { party: Party }): boolean {
  return OUTSIDE_PARTIES.includes(party);
}

/** The first reminder day after `today`. A wait is mentioned once, when it is over. */
export function nextReminderDay(deadline: Remindable, today: Day): Day | null {
  const rule = deadline.rule && RULES[deadline.rule];
  if (rule?.isSilent) return null;
  if (rule?.isOption) return reminderAfter(today, deadline.dueOn, DAYS_BEFORE_OPTION_ENDS);
  if (isWait(deadline)) return reminderAfter(today, deadline.dueOn, [-1]);
  const overdue = rule?.lapses ? [] : DAYS_OVERDUE.map((days) => -days);
  return reminderAfter(today, deadline.dueOn, [...DAYS_BEFORE, ...overdue]);
}
