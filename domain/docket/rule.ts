import type { CoveredStep } from '../catalogue/kinds';
import { addDays, addMonths, type Day } from '../india/dates';
import type { MatterStatus } from '../matters/status';
import type { Track } from '../matters/wording';
import { phrase, type Phrase } from '../wording/phrase';
import type { Step } from './steps';
import type { Right } from '../rights/names';

export const PARTIES = ['expert', 'owner', 'other_side', 'public'] as const;
export type Party = (typeof PARTIES)[number];

/** A day read from the matter's own record, or its parent's, and so never recorded as a step. */
export type Anchor =
  | 'filed'
  | 'provisional_filed'
  | 'parent_filed'
  | 'filed_abroad'
  | 'filed_with_priority'
  | 'first_filed'
  | 'first_filed_under_old_rules'
  | 'earliest_filed'
  | 'registered'
  | 'working_period_ends'
  | 'renewal_period_ends';

interface Period {
  /** Left out when the starting day is itself the deadline. */
  describe?: (start: Day) => Phrase;
  end: (start: Day) => Day;
}

export interface DeadlineRule {
  tracks: readonly Track[];
  /** For a proceeding whose periods differ from right to right. */
  forRight?: (right: Right) => boolean;
  from: readonly (Step | Anchor)[];
  period: Period;
  /** A citation, or what else sets the day. */
  provision: Phrase;
  party: Party;
  /** Only within an opposition, or only outside one. */
  opposed?: boolean;
  /** Only on a matter that has one of these steps. */
  onlyWith?: readonly Step[];
  /** It joins the docket only this long before its day. */
  leadMonths?: number;
  /** The step that meets it. One such step meets one deadline. */
  metBy?: Step;
  /** The step that replaces it with a new day, also one for one. */
  putOffBy?: Step;
  /** Later steps that leave it with no purpose. */
  endedBy?: readonly Step[];
  /** Steps that undo an ending, if they come before its day. */
  revivedBy?: readonly Step[];
  /** An earlier rule with the same start, whose end is this one's too. */
  endsWith?: 'opposition_hearing';
  /** The statuses in which it runs. Left out, those of an active matter. */
  runsWhile?: (status: MatterStatus) => boolean;
  /** The add-on that pays for the work, or whether every package does. Left out when there is no work to pay for. */
  cover?: CoveredStep | boolean;
  /** A choice or a wait: it runs out, and is never overdue. */
  lapses?: true;
  /** The owner may use it or not. Nothing waits for it, and it stays out of the expert's queue. It also `lapses`. */
  isOption?: true;
  /** The expert's housekeeping. The owner can see it, but is not reminded of it. */
  isMinor?: true;
  /** Renewals send their own reminders. */
  isSilent?: true;
  /** What the expert should know before moving the date. */
  extension?: { words: string; mostMonths: number };
}

export function months(count: number): Period {
  return {
    describe: (start) => phrase('deadlines.period.months', { count, start }),
    end: (start) => addMonths(start, count),
  };
}

export function days(count: number): Period {
  return {
    describe: (start) =>
      phrase(`deadlines.period.${count < 0 ? 'daysBefore' : 'days'}`, { count: Math.abs(count), start }),
    end: (start) => addDays(start, count),
  };
}

export const ON_THE_DAY: Period = { end: (start) => start };
