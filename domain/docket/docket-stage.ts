import type { DocketStage } from '../matters/stage';
import { isLost, isWithOffice, type MatterState } from '../matters/status';
import { meaningOf, type RegisterStatus } from '../portfolio/register-status';
import type { DatedStep } from './count-deadlines';
import { standingOppositions } from './oppositions';
import { sinceReopening, type Step, STEPS } from './steps';

type Event = Pick<DatedStep, 'id' | 'step' | 'oppositionId'>;

const REACHED_BY: Partial<Record<Step, DocketStage>> = {
  reply_filed: 'replied',
  hearing_held: 'heard',
  accepted: 'accepted',
  advertised: 'advertised',
  opposition_ended: 'cleared',
};

/** A review or appeal that has no result yet. */
export function pendingChallenge(newestFirst: Event[]): Step | undefined {
  const round = sinceReopening(newestFirst).map(({ step }) => step);
  return round.find(
    (step) =>
      (step === 'review_filed' || step === 'appeal_filed') &&
      !round.some((other) => STEPS[other].decides === step),
  );
}

export function docketStageOf(
  { status, isClosed, entered }: MatterState & { entered?: { status: RegisterStatus } | null },
  newestFirst: Event[],
): DocketStage | null {
  if (isLost(status)) return !isClosed && pendingChallenge(newestFirst) ? 'contested' : null;
  if (!isWithOffice(status)) return null;
  const stated = meaningOf(entered?.status);
  // An entered status has no step until its date is known.
  if (
    stated.stage &&
    stated.status === status &&
    !newestFirst.some(
      ({ step }) => step === 'opposition_ended' || (REACHED_BY[step] && stated.stage !== 'opposed'),
    )
  )
    return standingOppositions(newestFirst).length > 0 ? 'opposed' : stated.stage;
  if (standingOppositions(newestFirst).length > 0) return 'opposed';
  const latest = sinceReopening(newestFirst).find(
    ({ step }) => REACHED_BY[step] ?? STEPS[step].leadsTo ?? STEPS[step].fixes,
  );
  return (latest && REACHED_BY[latest.step]) ?? null;
}
