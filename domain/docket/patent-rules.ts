import { awaitsFiling, isRegistered } from '../matters/status';
import { EXTENSIONS } from './extensions';
import { cite } from './provisions';
import { days, type DeadlineRule, months } from './rule';

const PATENT = ['patent'] as const;

const FOREIGN_DETAILS = {
  tracks: PATENT,
  provision: cite('patent', 's.8, r.12'),
  party: 'expert',
  metBy: 'foreign_details_filed',
  extension: EXTENSIONS.form4,
} satisfies Partial<DeadlineRule>;
const FILED_ABROAD = ['filed_abroad', 'priority_claimed', 'pct_claimed'] as const;

const OPPOSITION_REPLY = {
  tracks: PATENT,
  period: months(2),
  party: 'expert',
  endedBy: ['opposition_ended'],
  extension: EXTENSIONS.byController,
} satisfies Partial<DeadlineRule>;

const ENTRY_INTO_INDIA = {
  tracks: PATENT,
  party: 'expert',
  runsWhile: awaitsFiling,
  cover: true,
} satisfies Partial<DeadlineRule>;

/** A patent's dates beside its examination: filings abroad, oppositions and statements of working. */
export const PATENT_RULES = {
  foreign_details: { ...FOREIGN_DETAILS, from: ['filed'], onlyWith: FILED_ABROAD, period: months(6) },
  foreign_details_update: {
    ...FOREIGN_DETAILS,
    from: ['first_examination_report'],
    onlyWith: FILED_ABROAD,
    period: months(3),
  },
  foreign_details_demand: { ...FOREIGN_DETAILS, from: ['foreign_details_demanded'], period: months(2) },
  convention_filing: {
    ...ENTRY_INTO_INDIA,
    from: ['priority_claimed'],
    period: months(12),
    provision: cite('patent', 's.135'),
    endedBy: ['pct_claimed'],
  },
  national_phase: {
    ...ENTRY_INTO_INDIA,
    from: ['pct_claimed'],
    period: months(31),
    provision: cite('patent', 'r.20'),
  },
  written_submissions: {
    tracks: PATENT,
    from: ['hearing_held'],
    period: days(15),
    provision: cite('patent', 'r.28(7)'),
    party: 'expert',
    metBy: 'submissions_filed',
    extension: EXTENSIONS.byController,
  },
  pre_grant_window: {
    tracks: PATENT,
    from: ['published'],
    period: months(6),
    provision: cite('patent', 's.25(1), r.55(1A)'),
    party: 'public',
    lapses: true,
  },
  pre_grant_reply: {
    ...OPPOSITION_REPLY,
    from: ['pre_grant_opposed'],
    provision: cite('patent', 'r.55(4)'),
    metBy: 'pre_grant_reply_filed',
  },
  post_grant_window: {
    tracks: PATENT,
    from: ['grant_published'],
    period: months(12),
    provision: cite('patent', 's.25(2)'),
    party: 'public',
    runsWhile: isRegistered,
    lapses: true,
  },
  post_grant_reply: {
    ...OPPOSITION_REPLY,
    from: ['post_grant_opposed'],
    provision: cite('patent', 'r.58'),
    metBy: 'post_grant_reply_filed',
    runsWhile: isRegistered,
  },
  their_post_grant_evidence: {
    tracks: PATENT,
    from: ['post_grant_reply_filed'],
    period: months(1),
    provision: cite('patent', 'r.59'),
    party: 'other_side',
    endedBy: ['opposition_ended'],
    runsWhile: isRegistered,
    lapses: true,
  },
  working_statement: {
    tracks: PATENT,
    from: ['working_period_ends'],
    period: months(6),
    provision: cite('patent', 'r.131(2)'),
    party: 'owner',
    metBy: 'working_statement_filed',
    runsWhile: isRegistered,
    lapses: true,
    leadMonths: 5,
    extension: EXTENSIONS.form4,
  },
} satisfies Record<string, DeadlineRule>;
