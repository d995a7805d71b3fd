import type { InferType } from 'yup';
import { choice, day, id, line, optional, shape } from '../contract/fields';
import { say } from '../wording/phrase';

export const DOCKET_PERIODS = ['overdue', 'week', 'month'] as const;
export type DocketPeriod = (typeof DOCKET_PERIODS)[number];

/** The last day of each period, counted from today. All but `overdue` start today. */
export const PERIOD_ENDS: Record<DocketPeriod, number> = { overdue: -1, week: 7, month: 30 };

export const DATE_KINDS = ['firm', 'client', 'hearing', 'renewal', 'waiting'] as const;
export type DateKind = (typeof DATE_KINDS)[number];

export const docketFilterFields = {
  period: optional(choice(DOCKET_PERIODS)),
  /** Matters on this person's own desk, and those where they have an open task. For staff only. */
  personId: optional(id()),
  /** Words of the client's name, or a matter's title, number or reference. */
  client: optional(line('Enter a mark, client or number', 100)),
  kind: optional(choice(DATE_KINDS)),
  from: optional(day()),
  to: optional(day()).test(
    'in-order',
    () => say('teams.cover.backwards'),
    (to, { parent }) => !to || !parent.from || parent.from <= to,
  ),
};
export const docketFilters = shape(docketFilterFields);
export type DocketFilters = InferType<typeof docketFilters>;
