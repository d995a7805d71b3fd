import { say } from '../wording/phrase';
import { type Stage, type StagedMatter, stageOf } from './stage';
import { awaitsFiling, isLost, isNotice } from './status';
import { statusName, trackOf } from './wording';

const USUAL_PATH = ['paid', 'review', 'filing', 'office', 'outcome'] as const;
const MARK_PATH = ['filing', 'office', 'journal', 'opposition', 'outcome'] as const;
export type Milestone = (typeof USUAL_PATH | typeof MARK_PATH)[number];

export interface Step {
  milestone: Milestone;
  name: string;
  state: 'done' | 'current' | 'ahead' | 'stopped';
}

export interface SteppedMatter extends StagedMatter {
  applicationNo: string | null;
  isProvisional: boolean;
  docket?: { steps: { movedTo: string | null }[] };
}

const MARK_MILESTONES: Partial<Record<Stage, Milestone>> = {
  accepted: 'journal',
  advertised: 'journal',
  opposed: 'opposition',
  cleared: 'outcome',
};

function milestoneOf(matter: SteppedMatter, isMark: boolean): Milestone {
  const { status, applicationNo } = matter;
  const hasGoneOut = applicationNo || matter.docket?.steps.some(({ movedTo }) => movedTo === 'filed');
  const isUnfiled = status === 'draft' || awaitsFiling(status) || (status === 'abandoned' && !hasGoneOut);
  if (isMark) return isUnfiled ? 'filing' : (MARK_MILESTONES[stageOf(matter)] ?? 'office');
  if (isUnfiled) return status === 'draft' ? 'paid' : 'review';
  return status === 'refused' ? 'outcome' : 'office';
}

/** The matter's path to its outcome, and how far along it is. */
export function stepsOf(matter: SteppedMatter): Step[] {
  const hasStopped = isLost(matter.status);
  const isFinished = matter.status === 'registered' || (matter.isContinued && !hasStopped);
  const track = trackOf(matter);
  const path: readonly Milestone[] = track === 'trademark' ? MARK_PATH : USUAL_PATH;
  const reached = path.indexOf(milestoneOf(matter, track === 'trademark'));

  function nameOf(milestone: Milestone): string {
    if (milestone === 'outcome' && (hasStopped || isFinished)) return statusName(matter);
    if (milestone === 'outcome' && isNotice(track)) return say('notice.step.outcome');
    if (milestone !== 'review' && milestone !== 'filing' && milestone !== 'office')
      return say(`story.step.${milestone}`);
    return matter.isProvisional && milestone !== 'review'
      ? say(`story.step.provisional.${milestone}`)
      : say(`${track}.step.${milestone}`);
  }

  function stateOf(milestone: Milestone, index: number): Step['state'] {
    if (index < reached || isFinished) return 'done';
    if (hasStopped) return milestone === 'outcome' ? 'stopped' : 'ahead';
    return index === reached ? 'current' : 'ahead';
  }

  return path.map((milestone, index) => ({
    milestone,
    name: nameOf(milestone),
    state: stateOf(milestone, index),
  }));
}

/** For a matter that began elsewhere, which was neither paid for nor reviewed here. A registration has none left. */
export function stepsSinceFiling(matter: SteppedMatter): Step[] {
  if (matter.status === 'registered') return [];
  return stepsOf(matter).filter(({ milestone }) => milestone !== 'paid' && milestone !== 'review');
}
