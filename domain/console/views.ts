import { SOON_DAYS } from '../docket/wording';
import { dayInIndia } from '../india/dates';
import { counted } from '../wording/counted';

export const VIEWS = {
  queue: {
    label: 'Queue',
    empty: 'Your queue is empty',
    hint: 'You get a notification when a matter is assigned to you.',
  },
  overdue: {
    label: 'Overdue',
    empty: 'Nothing is overdue',
    hint: 'A matter shows here from the day after a missed deadline.',
  },
  to_file: {
    label: 'To file',
    empty: 'Everything is filed',
    hint: 'Paid matters wait here, the longest first, until you file them.',
  },
  waiting: {
    label: 'Waiting on client',
    empty: 'No client owes you anything',
    hint: 'Open requests, changes to approve, unpaid add-ons and the client’s own deadlines show here.',
  },
  unread: {
    label: 'Unread',
    empty: 'No unread messages',
    hint: 'A matter shows here when its client writes to you.',
  },
  no_date: {
    label: 'No next date',
    empty: 'Every filed matter has a date',
    hint: 'Filed matters with no running deadline show here, so that you can check the register.',
  },
  closed: {
    label: 'Closed',
    empty: 'Nothing is closed yet',
    hint: 'Registered, refused and abandoned matters show here.',
  },
} as const;
export type View = keyof typeof VIEWS;
export const VIEW_NAMES = Object.keys(VIEWS) as View[];

/** The queue's sections, most pressing first. */
export const BANDS = {
  overdue: 'Overdue',
  soon: `Due in the next ${SOON_DAYS} days`,
  to_file: 'Waiting to be filed',
  later: 'Due later',
  no_date: 'No next date',
  closed: 'Closed',
} as const;
export type Band = keyof typeof BANDS;
export const BAND_NAMES = Object.keys(BANDS) as Band[];

/** Clients expect to use ™ within a day of paying. */
export const FILING_TARGET_HOURS = 24;

export function describeWait(hours: number): string {
  if (hours < 1) return 'under an hour';
  return hours < 48 ? counted(hours, 'hour') : counted(Math.floor(hours / 24), 'day');
}

export function exportName(view: View, now: Date): string {
  return `mohar-${view.replace('_', '-')}-${dayInIndia(now)}.csv`;
}
