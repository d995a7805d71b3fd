import type { MatterState, MatterStatus } from './status';
import { statusName, type Track, trackOf } from './wording';

const STAGES = ['paid', 'review', 'filing', 'office', 'outcome'] as const;
export type Stage = (typeof STAGES)[number];

export interface Step {
  stage: Stage;
  name: string;
  state: 'done' | 'current' | 'ahead' | 'stopped';
}

export interface SteppedMatter extends MatterState {
  applicationNo: string | null;
  isProvisional: boolean;
}

const MIDDLE_STEPS: Record<Track, { review: string; filing: string; office: string }> = {
  trademark: { review: 'Review', filing: 'Filing', office: 'Examination' },
  copyright: { review: 'Review', filing: 'Filing', office: 'Scrutiny' },
  patent: { review: 'Drafting', filing: 'Filing', office: 'Examination' },
  opposition: { review: 'Drafting', filing: 'Notice', office: 'Evidence' },
  renewal: { review: 'Review', filing: 'Fee', office: 'Processing' },
  maintenance: { review: 'Review', filing: 'Request', office: 'Processing' },
};

const STAGE_OF: Record<Exclude<MatterStatus, 'abandoned'>, Stage> = {
  draft: 'paid',
  submitted: 'review',
  in_review: 'review',
  info_needed: 'review',
  filed: 'office',
  objected: 'office',
  hearing: 'office',
  registered: 'outcome',
  refused: 'outcome',
};

/** The matter's path from payment to outcome, and how far along it is. */
export function stepsOf(matter: SteppedMatter): Step[] {
  const { status } = matter;
  const hasStopped = status === 'refused' || status === 'abandoned';
  const isFinished = status === 'registered' || (matter.isContinued && !hasStopped);
  const names = {
    paid: 'Payment',
    ...MIDDLE_STEPS[trackOf(matter)],
    ...(matter.isProvisional && { filing: 'Provisional', office: 'Complete' }),
    outcome: hasStopped || isFinished ? statusName(matter) : 'Decision',
  };
  const reached = STAGES.indexOf(
    status === 'abandoned' ? STAGE_OF[matter.applicationNo ? 'filed' : 'in_review'] : STAGE_OF[status],
  );

  function stateOf(stage: Stage, index: number): Step['state'] {
    if (index < reached || isFinished) return 'done';
    if (hasStopped) return stage === 'outcome' ? 'stopped' : 'ahead';
    return index === reached ? 'current' : 'ahead';
  }

  return STAGES.map((stage, index) => ({ stage, name: names[stage], state: stateOf(stage, index) }));
}
