import { NOTICE_KINDS } from '../matters/status';
import { phrase } from '../wording/phrase';
import { cite } from './provisions';
import { days, type DeadlineRule, ON_THE_DAY } from './rule';
import type { StepKind } from './steps';

const SENDING = { dated: 'sent', when: 'before_filing', leadsTo: 'filed' } as const;

export const NOTICE_STEPS = {
  takedown_sent: { ...SENDING, tracks: ['takedown'] },
  notice_sent: { ...SENDING, tracks: ['legal_notice'], fixes: 'answer' },
  notice_answered: { dated: 'sent', tracks: NOTICE_KINDS },
  listing_removed: { dated: 'seen', tracks: ['takedown'] },
  notice_ignored: { dated: 'seen', tracks: NOTICE_KINDS, leadsTo: 'objected', once: true },
  notice_rejected: { dated: 'sent', tracks: NOTICE_KINDS, leadsTo: 'objected', once: true },
  listing_restored: { dated: 'seen', tracks: ['takedown'], leadsTo: 'objected' },
  suit_filed: { dated: 'filed', tracks: NOTICE_KINDS, once: true },
  court_order_served: { dated: 'sent', tracks: NOTICE_KINDS },
  copy_stopped: { dated: 'seen', tracks: NOTICE_KINDS, leadsTo: 'registered' },
} satisfies Record<string, StepKind>;

// A platform's first answer is mostly an acknowledgement, so it ends no wait.
const PLATFORM_ACTS = {
  tracks: ['takedown'],
  from: ['takedown_sent'],
  party: 'other_side',
  metBy: 'listing_removed',
  endedBy: ['notice_ignored', 'notice_rejected'],
  lapses: true,
} satisfies Partial<DeadlineRule>;

export const NOTICE_RULES = {
  copier_reply: {
    tracks: ['legal_notice'],
    from: ['notice_sent'],
    period: ON_THE_DAY,
    provision: phrase('deadlines.setBy.notice'),
    party: 'other_side',
    metBy: 'notice_answered',
    endedBy: ['notice_ignored', 'notice_rejected', 'suit_filed'],
    lapses: true,
  },
  platform_reply: {
    ...PLATFORM_ACTS,
    forRight: (right) => right !== 'copyright',
    period: days(7),
    provision: cite('intermediaries', 'r.3(2)'),
  },
  // Thirty-six hours end on the second day at the latest.
  platform_blocking: {
    ...PLATFORM_ACTS,
    forRight: (right) => right === 'copyright',
    period: days(2),
    provision: cite('copyright', 'r.75'),
  },
  // It runs from receipt, which is no earlier than sending.
  court_order: {
    tracks: ['takedown'],
    forRight: (right) => right === 'copyright',
    from: ['takedown_sent'],
    period: days(21),
    provision: cite('copyright', 's.52(1)(c), r.75'),
    party: 'owner',
    metBy: 'court_order_served',
    endedBy: ['listing_restored'],
    cover: false,
    lapses: true,
  },
  platform_appeal: {
    tracks: ['takedown'],
    from: ['notice_rejected'],
    period: days(30),
    provision: cite('intermediaries', 'r.3A'),
    party: 'owner',
    endedBy: ['listing_removed', 'suit_filed'],
    cover: false,
    lapses: true,
  },
} satisfies Record<string, DeadlineRule>;
