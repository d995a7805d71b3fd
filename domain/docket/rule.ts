import type { CoveredStep } from '../catalogue/kinds';
import { addDays, addMonths, type Day } from '../india/dates';
import type { MatterStatus } from '../matters/status';
import type { Track } from '../matters/wording';
import { counted } from '../wording/counted';
import type { Step } from './steps';

export const PARTIES = ['expert', 'owner', 'other_side', 'public'] as const;
export type Party = (typeof PARTIES)[number];

/** A day read from the matter's own record, or its parent's, and so never recorded as a step. */
export type Anchor =
  | 'filed'
  | 'provisional_filed'
  | 'parent_filed'
  | 'first_filed'
  | 'first_filed_under_old_rules'
  | 'renewal_period_ends';

interface Period {
  /** Read before the starting day, as in "1 month from". Empty when that day is itself the deadline. */
  words: string;
  end: (start: Day) => Day;
}

export interface DeadlineRule {
  title: string;
  tracks: readonly Track[];
  from: readonly (Step | Anchor)[];
  period: Period;
  provision: string;
  ifMissed: string;
  party: Party;
  /** Only within an opposition, or only outside one. */
  opposed?: boolean;
  /** The step that meets it. One such step meets one deadline. */
  metBy?: Step;
  /** The step that replaces it with a new day, also one for one. */
  putOffBy?: Step;
  /** Later steps that leave it with no purpose. */
  endedBy?: readonly Step[];
  /** An earlier rule with the same start, whose end is this one's too. */
  endsWith?: 'opposition_hearing';
  /** The statuses in which it runs. Left out, those of an active matter. */
  runsWhile?: (status: MatterStatus) => boolean;
  /** The add-on that pays for the work, or whether every package does. Left out when there is no work to pay for. */
  cover?: CoveredStep | boolean;
  /** A choice or a wait: it runs out, and is never overdue. */
  lapses?: true;
  /** The expert's housekeeping. The owner can see it, but is not reminded of it. */
  isMinor?: true;
  /** Renewals send their own reminders. */
  isSilent?: true;
  /** What the expert should know before moving the date. */
  extension?: { words: string; mostMonths: number };
}

export function months(count: number): Period {
  return { words: `${counted(count, 'month')} from`, end: (start) => addMonths(start, count) };
}

export function days(count: number): Period {
  return {
    words: `${counted(Math.abs(count), 'day')} ${count < 0 ? 'before' : 'from'}`,
    end: (start) => addDays(start, count),
  };
}

export const ON_THE_DAY: Period = { words: '', end: (start) => start };
