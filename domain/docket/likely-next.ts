import { expertMoves } from '../matters/moves';
import { type Stage, stageOf } from '../matters/stage';
import { isNotice, type MatterStatus } from '../matters/status';
import { moveLabel } from '../matters/move-wording';
import type { MatterDetail } from '../overview/contract';
import { say } from '../wording/phrase';
import { BUILDS_ON } from './dependants';
import { RULES } from './rules';
import { type Step, STEP_NAMES, stepsOpenTo, stepTitle } from './steps';
import { usuallyNextOnNotice } from '../copies/progress';

export type Update = { label: string } & (
  { to: 'record'; step: Step; deadlineId?: string } | { to: 'move'; status: MatterStatus }
);

/** What usually comes after each stage, likeliest first. Those of another track drop out. */
const USUALLY_NEXT: Partial<Record<Stage, (Step | MatterStatus)[]>> = {
  in_review: ['filed'],
  filed: [
    'examination_report',
    'first_examination_report',
    'opposition_served',
    'accepted',
    'advertised',
    'published',
    'discrepancy_letter',
    'registered',
  ],
  objected: ['hearing_fixed', 'accepted'],
  replied: ['accepted', 'hearing_fixed', 'advertised', 'registered'],
  hearing: ['hearing_held', 'accepted', 'adverse_order'],
  heard: ['accepted', 'registered', 'adverse_order'],
  accepted: ['advertised'],
  advertised: ['registered', 'opposed'],
  opposed: ['counter_statement_served', 'hearing_fixed', 'opposition_ended', 'opposed'],
  cleared: ['registered'],
  registered: ['grant_published', 'post_grant_opposed', 'opposition_ended'],
  refused: ['review_filed', 'appeal_filed', 'grounds_received'],
  abandoned: ['review_filed', 'appeal_filed'],
  contested: ['appeal_allowed', 'appeal_dismissed', 'review_allowed', 'review_dismissed'],
};

export function recording(step: Step, deadlineId?: string): Update {
  return { to: 'record', step, deadlineId, label: say('story.record', { step: stepTitle(step) }) };
}

/** The steps and moves that fit the stage, likeliest first. */
export function likelyNext(matter: MatterDetail): Update[] {
  const { steps, running } = matter.docket;
  const stage = stageOf(matter);
  const hasBasis = (step: Step): boolean =>
    BUILDS_ON[step]?.some((basis) => steps.some((earlier) => earlier.step === basis)) ?? true;
  const open = stepsOpenTo(matter, steps).filter(hasBasis);
  // Nothing is registered while others may still object.
  const moves = running.some(({ party }) => party === 'public') ? [] : expertMoves(matter);
  const awaited = running.flatMap(
    ({ rule, party }) => (party === 'other_side' && rule && RULES[rule].metBy) || [],
  );
  const decisions: Step[] =
    stage === 'opposed' && steps[0]?.step === 'hearing_held' ? ['opposition_ended', 'adverse_order'] : [];
  const usual = isNotice(matter.kind) ? usuallyNextOnNotice(matter) : USUALLY_NEXT[stage];
  return [...new Set([...decisions, ...awaited, ...(usual ?? [])])].flatMap((name): Update[] => {
    const step = STEP_NAMES.find((each) => each === name);
    if (step) return open.includes(step) ? [recording(step)] : [];
    return moves
      .filter((status) => status === name)
      .map((status) => ({ to: 'move', status, label: moveLabel(matter, status) }));
  });
}
