import { PRIORITY_MONTHS } from '../intake/priority';
import { awaitsFiling } from '../matters/status';
import { EXTENSIONS } from './extensions';
import { cite } from './provisions';
import { type DeadlineRule, months } from './rule';

const BY_EXPERT = { tracks: ['design'], party: 'expert' } satisfies Partial<DeadlineRule>;

const OBJECTIONS = ['first_examination_report', 'office_query'] as const;

export const DESIGN_RULES = {
  design_priority_filing: {
    ...BY_EXPERT,
    from: ['filed_abroad'],
    period: months(PRIORITY_MONTHS),
    provision: cite('design', 's.44'),
    runsWhile: awaitsFiling,
    cover: true,
  },
  design_priority_copy: {
    ...BY_EXPERT,
    from: ['filed_with_priority'],
    period: months(3),
    provision: cite('design', 'r.15'),
    cover: true,
  },
  design_reply: {
    ...BY_EXPERT,
    from: ['first_examination_report'],
    period: months(3),
    provision: cite('design', 'r.18'),
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed'],
    cover: 'examination_reply',
  },
  // It runs from filing, so after a late report it ends before the three months do.
  design_in_order: {
    ...BY_EXPERT,
    from: ['filed'],
    onlyWith: OBJECTIONS,
    revivedBy: OBJECTIONS,
    period: months(6),
    provision: cite('design', 'r.18, r.21'),
    endedBy: ['reply_filed', 'hearing_fixed'],
    extension: EXTENSIONS.form18,
  },
} satisfies Record<string, DeadlineRule>;
