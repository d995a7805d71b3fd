import { addDays, addMonths, daysBetween } from '../india/dates';
import { awaitsFiling } from '../matters/status';
import { days, type DeadlineRule, months, ON_THE_DAY } from './rule';
import { DISPUTE, EVERY_TRACK, MARK, type Step } from './steps';

export const OPPOSITION_MONTHS = 4;

const HEARING_SET = ['hearing_fixed', 'hearing_adjourned'] as const;
const PAST_EXAMINATION = ['accepted', 'advertised', 'opposed'] as const;
const FIXED_BY_ACT = {
  words: 'The Registrar cannot extend this period (Trade Marks Act s.131).',
  mostMonths: 0,
};
const ONE_MORE_MONTH = {
  words: 'The Registrar may allow one more month on Form TM-M (Trade Marks Rules r.109).',
  mostMonths: 1,
};

const HEARING = {
  from: HEARING_SET,
  period: ON_THE_DAY,
  party: 'expert',
  metBy: 'hearing_held',
  putOffBy: 'hearing_adjourned',
  cover: 'hearing',
} satisfies Partial<DeadlineRule>;

const AFTER_REFUSAL = {
  from: ['adverse_order'],
  runsWhile: (status) => status === 'refused',
  party: 'owner',
  lapses: true,
} satisfies Partial<DeadlineRule>;

const APPEAL = {
  ...AFTER_REFUSAL,
  title: 'Appeal to the High Court',
  period: months(3),
  ifMissed: 'The decision stands, unless the court excuses the delay.',
  metBy: 'appeal_filed',
  cover: false,
} satisfies Partial<DeadlineRule>;

const COMPLETE_SPECIFICATION = {
  title: 'File the complete specification',
  tracks: ['patent'],
  period: months(12),
  provision: 'Patents Act s.9(1)',
  ifMissed: 'The provisional application is treated as abandoned, and its date is lost.',
} satisfies Partial<DeadlineRule>;

const EXAMINATION_REQUEST = {
  title: 'Request examination',
  tracks: ['patent'],
  provision: 'Patents Act s.11B, Rules r.24B(1)',
  ifMissed: 'The application is treated as withdrawn.',
  party: 'expert',
  metBy: 'examination_requested',
  endedBy: ['first_examination_report'],
  cover: true,
} satisfies Partial<DeadlineRule>;

/** Renewals and yearly fees are counted in `renewals`, and join these in the docket. */
const TABLE = {
  formalities: {
    title: 'Put the formal defect right',
    tracks: MARK,
    from: ['formalities_notice'],
    period: months(1),
    provision: 'Trade Marks Rules r.31',
    ifMissed: 'The application is treated as abandoned.',
    party: 'expert',
    metBy: 'formalities_cured',
    endedBy: ['examination_report', ...PAST_EXAMINATION],
    cover: true,
    extension: ONE_MORE_MONTH,
  },
  examination_reply: {
    title: 'Reply to examination report',
    tracks: MARK,
    from: ['examination_report'],
    period: months(1),
    provision: 'Trade Marks Rules r.33(4)',
    ifMissed: 'The Registry may treat the application as abandoned.',
    party: 'expert',
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed', ...PAST_EXAMINATION],
    cover: 'examination_reply',
    extension: ONE_MORE_MONTH,
  },
  hearing: {
    ...HEARING,
    title: 'Attend the hearing',
    tracks: EVERY_TRACK,
    opposed: false,
    provision: 'Set by the hearing notice',
    ifMissed: 'The office may decide without hearing you, or treat the case as abandoned.',
    endedBy: ['hearing_fixed', ...PAST_EXAMINATION],
  },
  opposition_window: {
    title: 'Opposition period ends',
    tracks: MARK,
    from: ['advertised'],
    period: months(OPPOSITION_MONTHS),
    provision: 'Trade Marks Act s.21(1)',
    ifMissed: 'After this day, no new opposition can be filed.',
    party: 'public',
    endedBy: ['advertised'],
    lapses: true,
    extension: FIXED_BY_ACT,
  },
  counter_statement: {
    title: 'File the counter-statement',
    tracks: MARK,
    from: ['opposed'],
    period: months(2),
    provision: 'Trade Marks Act s.21(2)',
    ifMissed: 'The application is treated as abandoned. This date cannot be extended.',
    party: 'expert',
    metBy: 'counter_statement_filed',
    endedBy: ['opposition_ended'],
    cover: 'counter_statement',
    extension: FIXED_BY_ACT,
  },
  their_opposing_evidence: {
    title: 'Opponent’s evidence is due',
    tracks: MARK,
    from: ['counter_statement_served'],
    period: months(2),
    provision: 'Trade Marks Rules r.45',
    ifMissed: 'If the opponent has filed nothing, the opposition can be treated as abandoned.',
    party: 'other_side',
    metBy: 'opponent_evidence',
    endedBy: ['opposition_ended'],
    lapses: true,
  },
  supporting_evidence: {
    title: 'File evidence for the mark',
    tracks: MARK,
    from: ['opponent_evidence'],
    period: months(2),
    provision: 'Trade Marks Rules r.46',
    ifMissed: 'The application is treated as abandoned.',
    party: 'expert',
    metBy: 'applicant_evidence',
    endedBy: ['opposition_ended'],
    cover: 'evidence',
  },
  their_reply_evidence: {
    title: 'Opponent’s reply is due',
    tracks: MARK,
    from: ['applicant_evidence'],
    period: months(1),
    provision: 'Trade Marks Rules r.47',
    ifMissed: 'The case goes to a hearing on the evidence already filed.',
    party: 'other_side',
    metBy: 'reply_evidence',
    endedBy: ['hearing_fixed', 'opposition_ended'],
    lapses: true,
  },
  notice_of_opposition: {
    title: 'File the notice of opposition',
    tracks: ['opposition'],
    from: ['rival_advertised'],
    period: months(OPPOSITION_MONTHS),
    provision: 'Trade Marks Act s.21(1)',
    ifMissed: 'The chance to oppose the mark is lost. This date cannot be extended.',
    party: 'expert',
    endedBy: ['rival_advertised'],
    runsWhile: awaitsFiling,
    cover: true,
    extension: FIXED_BY_ACT,
  },
  their_counter_statement: {
    title: 'Applicant’s answer is due',
    tracks: ['opposition'],
    from: ['opposition_served'],
    period: months(2),
    provision: 'Trade Marks Act s.21(2)',
    ifMissed: 'If the applicant has not answered, its application is treated as abandoned.',
    party: 'other_side',
    metBy: 'counter_statement_served',
    lapses: true,
    extension: FIXED_BY_ACT,
  },
  opposing_evidence: {
    title: 'File evidence against the mark',
    tracks: ['opposition'],
    from: ['counter_statement_served'],
    period: months(2),
    provision: 'Trade Marks Rules r.45',
    ifMissed: 'The opposition is treated as abandoned.',
    party: 'expert',
    metBy: 'opponent_evidence',
    cover: 'evidence',
  },
  their_supporting_evidence: {
    title: 'Applicant’s evidence is due',
    tracks: ['opposition'],
    from: ['opponent_evidence'],
    period: months(2),
    provision: 'Trade Marks Rules r.46',
    ifMissed: 'If the applicant has filed nothing, its application can be treated as abandoned.',
    party: 'other_side',
    metBy: 'applicant_evidence',
    lapses: true,
  },
  reply_evidence: {
    title: 'File any evidence in reply',
    tracks: ['opposition'],
    from: ['applicant_evidence'],
    period: months(1),
    provision: 'Trade Marks Rules r.47',
    ifMissed: 'The case goes to a hearing on the evidence already filed.',
    party: 'expert',
    metBy: 'reply_evidence',
    cover: 'evidence',
    lapses: true,
  },
  // Each opponent gets a hearing, so a new notice does not end an earlier one.
  opposition_hearing: {
    ...HEARING,
    title: 'Attend the opposition hearing',
    tracks: DISPUTE,
    opposed: true,
    provision: 'Trade Marks Rules r.50',
    ifMissed: 'The side that stays away can lose the case.',
    endedBy: ['opposition_ended'],
  },
  adjournment: {
    title: 'Ask for any adjournment',
    tracks: DISPUTE,
    from: HEARING_SET,
    opposed: true,
    period: days(-3),
    provision: 'Trade Marks Rules r.50',
    ifMissed: 'The hearing goes ahead. A side gets two adjournments at most, of up to 30 days each.',
    party: 'expert',
    endsWith: 'opposition_hearing',
    lapses: true,
    isMinor: true,
  },
  written_grounds: {
    ...AFTER_REFUSAL,
    title: 'Ask for written grounds',
    tracks: MARK,
    opposed: false,
    period: days(30),
    provision: 'Trade Marks Rules r.36',
    ifMissed: 'The time to appeal keeps counting from the decision.',
    metBy: 'grounds_requested',
    endedBy: ['grounds_received', 'appeal_filed'],
    cover: false,
  },
  review: {
    ...AFTER_REFUSAL,
    title: 'Ask the Registrar to review',
    tracks: DISPUTE,
    // Sources differ between one month and 30 days, so the earlier is shown.
    period: {
      words: 'The earlier of 1 month and 30 days from',
      end: (start) => addDays(start, Math.min(30, daysBetween(start, addMonths(start, 1)))),
    },
    provision: 'Trade Marks Act s.127(c), Rules r.119',
    ifMissed: 'Only an appeal to the High Court is left.',
    endedBy: ['appeal_filed'],
    cover: false,
    extension: ONE_MORE_MONTH,
  },
  appeal: {
    ...APPEAL,
    tracks: [...DISPUTE, 'renewal', 'maintenance'],
    from: ['adverse_order', 'grounds_received'],
    provision: 'Trade Marks Act s.91',
    endedBy: ['grounds_received'],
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
    title: 'Reply to examination report',
    tracks: ['patent'],
    from: ['first_examination_report'],
    period: months(6),
    provision: 'Patents Rules r.24B(5)',
    ifMissed: 'The application is treated as abandoned.',
    party: 'expert',
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed'],
    cover: 'examination_reply',
    extension: { words: 'Form 4 buys up to three more months (Patents Rules r.24B(6)).', mostMonths: 3 },
  },
  patent_appeal: { ...APPEAL, tracks: ['patent'], provision: 'Patents Act s.117A' },

  objection_wait: {
    title: 'Wait for objections ends',
    tracks: ['copyright'],
    from: ['filed'],
    period: days(30),
    provision: 'Copyright Rules r.70',
    ifMissed: 'If nobody has objected, the Copyright Office examines the application.',
    party: 'public',
    lapses: true,
  },
  copyright_appeal: { ...APPEAL, tracks: ['copyright'], provision: 'Copyright Act s.72' },

  paid_renewal: {
    title: 'Pay the office’s renewal fee',
    tracks: ['renewal'],
    from: ['renewal_period_ends'],
    period: ON_THE_DAY,
    provision: 'The last day of the renewal period that was paid for',
    ifMissed: 'A higher government fee falls due, or the right is lost.',
    party: 'expert',
    runsWhile: awaitsFiling,
    cover: true,
    isSilent: true,
  },
  query_reply: {
    title: 'Answer the office’s query',
    tracks: EVERY_TRACK,
    from: ['office_query'],
    period: ON_THE_DAY,
    provision: 'Set by the office’s letter',
    ifMissed: 'The office may refuse the request or treat it as abandoned.',
    party: 'expert',
    metBy: 'reply_filed',
    endedBy: ['hearing_fixed'],
  },
  // Stands in when a status was moved without the day that the notice sets.
  missing_date: {
    title: 'Record the date on the notice',
    tracks: EVERY_TRACK,
    from: [],
    period: days(2),
    provision: 'Mohar’s own check',
    ifMissed: 'Nobody is reminded of the day that the office has set.',
    party: 'expert',
    endedBy: ['reply_filed', 'hearing_held', ...HEARING_SET, ...PAST_EXAMINATION],
    isMinor: true,
  },
} satisfies Record<string, DeadlineRule>;

export type RuleName = keyof typeof TABLE;
export const RULES: Record<RuleName, DeadlineRule> = TABLE;
export const RULE_NAMES = Object.keys(TABLE) as RuleName[];

/** Whether one such step disposes of one deadline of this rule. */
export function answers(step: Step, rule: RuleName): boolean {
  return step === RULES[rule].metBy || step === RULES[rule].putOffBy;
}
