import type { MatterStatus } from '../matters/status';

interface Meaning {
  status: MatterStatus;
  stage?: 'replied' | 'accepted' | 'advertised' | 'opposed';
  /** The paper whose date starts a clock. */
  paper?: 'formalities' | 'objection' | 'hearing' | 'journal' | 'opposition' | 'refusal' | 'abandonment';
  /** Nothing is left to review or appeal. */
  isFinal?: true;
}

const FILED = { status: 'filed' } as const;
const OBJECTED = { status: 'objected', paper: 'objection' } as const;
const ADVERTISED = { ...FILED, stage: 'advertised', paper: 'journal' } as const;
const ENDED = { status: 'abandoned', isFinal: true } as const;

/** The register's own words, and three that it lacks: it goes on saying Objected or Opposed after the answer is filed. */
const MEANINGS = {
  registered: { status: 'registered' },
  pending: FILED,
  new_application: FILED,
  vienna_codification: FILED,
  formalities_passed: FILED,
  formalities_failed: { ...FILED, paper: 'formalities' },
  sent_back_to_edp: FILED,
  sent_to_pras: FILED,
  marked_for_exam: FILED,
  exam_report_issued: OBJECTED,
  objected: OBJECTED,
  reply_filed: { status: 'objected', stage: 'replied' },
  show_cause_hearing: { status: 'hearing', paper: 'hearing' },
  accepted: { ...FILED, stage: 'accepted' },
  advertised: ADVERTISED,
  advertised_before_acceptance: ADVERTISED,
  opposed: { ...FILED, stage: 'opposed', paper: 'opposition' },
  counter_statement_filed: { ...FILED, stage: 'opposed' },
  rectification_filed: { status: 'registered' },
  refused: { status: 'refused', paper: 'refusal' },
  abandoned: { status: 'abandoned', paper: 'abandonment' },
  withdrawn: ENDED,
  invalid: ENDED,
  removed: ENDED,
  cancelled: ENDED,
} as const satisfies Record<string, Meaning>;

export type RegisterStatus = keyof typeof MEANINGS;
export type Paper = NonNullable<Meaning['paper']>;
export const REGISTER_STATUSES: Record<RegisterStatus, Meaning> = MEANINGS;
export const REGISTER_STATUS_NAMES = Object.keys(MEANINGS) as RegisterStatus[];

/** A registration needs no status. */
export function meaningOf(status: unknown): Meaning {
  return REGISTER_STATUSES[REGISTER_STATUS_NAMES.find((name) => name === status) ?? 'registered'];
}
