import { addDays, addMonths, daysBetween } from '../india/dates';
import { PRIORITY_MONTHS } from '../intake/priority';
import { awaitsFiling, isLost, isRegistered } from '../matters/status';
import { phrase } from '../wording/phrase';
import { ABROAD_RULES } from './abroad-rules';
import { DESIGN_RULES } from './design-rules';
import { EXTENSIONS } from './extensions';
import { PATENT_RULES } from './patent-rules';
import { cite } from './provisions';
import { days, type DeadlineRule, months, ON_THE_DAY } from './rule';
import { DISPUTE, EVERY_TRACK, MARK, type Step } from './steps';
import { NOTICE_RULES } from './notice-rules';

export const OPPOSITION_MONTHS = 4;

const HEARING_SET = ['hearing_fixed', 'hearing_adjourned'] as const;
const PAST_EXAMINATION = ['accepted', 'advertised', 'opposed'] as const;
const LOST = ['adverse_order', 'abandonment_order'] as const;
const REOPENED = ['review_allowed', 'appeal_allowed'] as const;

const HEARING = {
  from: HEARING_SET,
  period: ON_THE_DAY,
  party: 'expert',
  metBy: 'hearing_held',
  putOffBy: 'hearing_adjourned',
  cover: 'hearing',
} satisfies Partial<DeadlineRule>;

const AFTER_LOSS = {
  from: LOST,
  runsWhile: isLost,
  endedBy: REOPENED,
  party: 'owner',
  lapses: true,
} satisfies Partial<DeadlineRule>;

const APPEAL = {
  ...AFTER_LOSS,
  period: months(3),
  metBy: 'appeal_filed',
  cover: false,
} satisfies Partial<DeadlineRule>;

const COMPLETE_SPECIFICATION = {
  tracks: ['patent'],
  period: months(12),
  provision: cite('patent', 's.9(1)'),
} satisfies Partial<DeadlineRule>;

const EXAMINATION_REQUEST = {
  tracks: ['patent'],
  provision: cite('patent', 's.11B, r.24B(1)'),
  party: 'expert',
  metBy: 'examination_requested',
  endedBy: ['first_examination_report'],
  cover: true,
  extension: EXTENSIONS.byController,
} satisfies Partial<DeadlineRule>;

/** Renewals and yearly fees are counted in `renewals`, and join these in the docket. */
const TABLE = {
  priority_filing: {
    tracks: MARK,
    from: ['filed_abroad'],
    period: months(PRIORITY_MONTHS),
    provision: cite('trademark', 's.154(2)'),
    party: 'expert',
    runsWhile: awaitsFiling,
    cover: true,
    extension: EXTENSIONS.fixedByAct,
  },
  priority_certificate: {
    tracks: MARK,
    from: ['filed_with_priority'],
    period: months(2),
    provision: cite('trademark', 'r.24'),
    party: 'expert',
    endedBy: PAST_EXAMINATION,
    cover: true,
  },
  formalities: {
    tracks: MARK,
    from: ['formalities_notice'],
    period: months(1),
    provision: cite('trademark', 'r.31'),
    party: 'expert',
    metBy: 'formalities_cured',
    endedBy: ['examination_report', ...PAST_EXAMINATION],
    cover: true,
    extension: EXTENSIONS.formTmM,
  },
  examination_reply: {
    tracks: MARK,
    from: ['examination_report'],
    period: months(1),
    provision: cite('trademark', 'r.33(4)'),
    party: 'expert',
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed', ...PAST_EXAMINATION],
    cover: 'examination_reply',
    extension: EXTENSIONS.formTmM,
  },
  hearing: {
    ...HEARING,
    tracks: EVERY_TRACK,
    opposed: false,
    provision: phrase('deadlines.setBy.hearingNotice'),
    endedBy: ['hearing_fixed', ...PAST_EXAMINATION, ...REOPENED],
  },
  opposition_window: {
    tracks: MARK,
    from: ['advertised'],
    period: months(OPPOSITION_MONTHS),
    provision: cite('trademark', 's.21(1)'),
    party: 'public',
    endedBy: ['advertised'],
    lapses: true,
    extension: EXTENSIONS.fixedByAct,
  },
  counter_statement: {
    tracks: MARK,
    from: ['opposed'],
    period: months(2),
    provision: cite('trademark', 's.21(2)'),
    party: 'expert',
    metBy: 'counter_statement_filed',
    endedBy: ['opposition_ended'],
    cover: 'counter_statement',
    extension: EXTENSIONS.fixedByAct,
  },
  their_opposing_evidence: {
    tracks: MARK,
    from: ['counter_statement_served'],
    period: months(2),
    provision: cite('trademark', 'r.45'),
    party: 'other_side',
    metBy: 'opponent_evidence',
    endedBy: ['opposition_ended'],
    lapses: true,
  },
  supporting_evidence: {
    tracks: MARK,
    from: ['opponent_evidence'],
    period: months(2),
    provision: cite('trademark', 'r.46'),
    party: 'expert',
    metBy: 'applicant_evidence',
    endedBy: ['opposition_ended'],
    cover: 'evidence',
  },
  their_reply_evidence: {
    tracks: MARK,
    from: ['applicant_evidence'],
    period: months(1),
    provision: cite('trademark', 'r.47'),
    party: 'other_side',
    metBy: 'reply_evidence',
    endedBy: ['hearing_fixed', 'opposition_ended'],
    lapses: true,
  },
  notice_of_opposition: {
    tracks: ['opposition'],
    from: ['rival_advertised'],
    period: months(OPPOSITION_MONTHS),
    provision: cite('trademark', 's.21(1)'),
    party: 'expert',
    endedBy: ['rival_advertised'],
    runsWhile: awaitsFiling,
    cover: true,
    extension: EXTENSIONS.fixedByAct,
  },
  their_counter_statement: {
    tracks: ['opposition'],
    from: ['opposition_served'],
    period: months(2),
    provision: cite('trademark', 's.21(2)'),
    party: 'other_side',
    metBy: 'counter_statement_served',
    lapses: true,
    extension: EXTENSIONS.fixedByAct,
  },
  opposing_evidence: {
    tracks: ['opposition'],
    from: ['counter_statement_served'],
    period: months(2),
    provision: cite('trademark', 'r.45'),
    party: 'expert',
    metBy: 'opponent_evidence',
    cover: 'evidence',
  },
  their_supporting_evidence: {
    tracks: ['opposition'],
    from: ['opponent_evidence'],
    period: months(2),
    provision: cite('trademark', 'r.46'),
    party: 'other_side',
    metBy: 'applicant_evidence',
    lapses: true,
  },
  reply_evidence: {
    tracks: ['opposition'],
    from: ['applicant_evidence'],
    period: months(1),
    provision: cite('trademark', 'r.47'),
    party: 'expert',
    metBy: 'reply_evidence',
    cover: 'evidence',
    lapses: true,
  },
  // Each opponent gets a hearing, so a new notice does not end an earlier one.
  opposition_hearing: {
    ...HEARING,
    tracks: DISPUTE,
    opposed: true,
    provision: cite('trademark', 'r.50'),
    endedBy: ['opposition_ended', ...REOPENED],
  },
  adjournment: {
    tracks: DISPUTE,
    from: HEARING_SET,
    opposed: true,
    period: days(-3),
    provision: cite('trademark', 'r.50'),
    party: 'expert',
    endsWith: 'opposition_hearing',
    lapses: true,
    isMinor: true,
  },
  written_grounds: {
    ...AFTER_LOSS,
    tracks: MARK,
    from: ['adverse_order'],
    opposed: false,
    period: days(30),
    provision: cite('trademark', 'r.36'),
    metBy: 'grounds_requested',
    endedBy: ['grounds_received', 'appeal_filed', ...REOPENED],
    cover: false,
  },
  review: {
    ...AFTER_LOSS,
    tracks: DISPUTE,
    // Sources differ between one month and 30 days, so the earlier is shown.
    period: {
      describe: (start) => phrase('deadlines.period.review', { start }),
      end: (start) => addDays(start, Math.min(30, daysBetween(start, addMonths(start, 1)))),
    },
    provision: cite('trademark', 's.127(c), r.119'),
    metBy: 'review_filed',
    endedBy: ['appeal_filed', ...REOPENED],
    cover: false,
    extension: EXTENSIONS.formTmM,
  },
  appeal: {
    ...APPEAL,
    tracks: [...DISPUTE, 'renewal', 'maintenance'],
    from: [...LOST, 'grounds_received'],
    provision: cite('trademark', 's.91'),
    endedBy: ['grounds_received', ...REOPENED],
  },
  non_use: {
    tracks: MARK,
    from: ['registered'],
    period: months(63),
    provision: cite('trademark', 's.47(1)(b)'),
    party: 'owner',
    runsWhile: isRegistered,
    lapses: true,
    leadMonths: 9,
  },

  order_complete_specification: {
    ...COMPLETE_SPECIFICATION,
    from: ['provisional_filed'],
    party: 'owner',
    cover: false,
  },
  complete_specification: {
    ...COMPLETE_SPECIFICATION,
    from: ['parent_filed'],
    party: 'expert',
    runsWhile: awaitsFiling,
    cover: true,
  },
  examination_request: { ...EXAMINATION_REQUEST, from: ['first_filed'], period: months(31) },
  older_examination_request: {
    ...EXAMINATION_REQUEST,
    from: ['first_filed_under_old_rules'],
    period: months(48),
  },
  patent_examination_reply: {
    tracks: ['patent'],
    from: ['first_examination_report'],
    period: months(6),
    provision: cite('patent', 'r.24B(5)'),
    party: 'expert',
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed'],
    cover: 'examination_reply',
    extension: EXTENSIONS.form4ForReply,
  },
  ...PATENT_RULES,
  ...ABROAD_RULES,
  patent_appeal: { ...APPEAL, tracks: ['patent'], provision: cite('patent', 's.117A') },

  objection_wait: {
    tracks: ['copyright'],
    from: ['filed'],
    period: days(30),
    provision: cite('copyright', 'r.70'),
    party: 'public',
    lapses: true,
  },
  discrepancy_reply: {
    tracks: ['copyright'],
    from: ['discrepancy_letter'],
    period: days(30),
    provision: phrase('deadlines.setBy.copyrightPractice'),
    party: 'expert',
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed'],
  },
  copyright_appeal: { ...APPEAL, tracks: ['copyright'], provision: cite('copyright', 's.72') },

  ...NOTICE_RULES,
  ...DESIGN_RULES,
  design_appeal: { ...APPEAL, tracks: ['design'], provision: cite('design', 's.5(4), s.36') },

  paid_renewal: {
    tracks: ['renewal'],
    from: ['renewal_period_ends'],
    period: ON_THE_DAY,
    provision: phrase('deadlines.setBy.paidPeriod'),
    party: 'expert',
    runsWhile: awaitsFiling,
    cover: true,
    isSilent: true,
  },
  query_reply: {
    tracks: EVERY_TRACK,
    from: ['office_query'],
    period: ON_THE_DAY,
    provision: phrase('deadlines.setBy.letter'),
    party: 'expert',
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed'],
  },
  // Stands in when a status was moved without the day that the notice sets.
  missing_date: {
    tracks: EVERY_TRACK,
    from: [],
    period: days(2),
    provision: phrase('deadlines.setBy.mohar'),
    party: 'expert',
    endedBy: ['reply_filed', 'hearing_held', ...HEARING_SET, ...PAST_EXAMINATION],
    isMinor: true,
  },
} satisfies Record<string, DeadlineRule>;

export type RuleName = keyof typeof TABLE;
export const RULES: Record<RuleName, DeadlineRule> = TABLE;
export const RULE_NAMES = Object.keys(TABLE) as RuleName[];

export function isOption({ rule }: { rule?: RuleName | null }): boolean {
  return Boolean(rule && RULES[rule].isOption);
}

/** Whether one such step disposes of one deadline of this rule. */
export function answers(step: Step, rule: RuleName): boolean {
  return step === RULES[rule].metBy || step === RULES[rule].putOffBy;
}
