import { type Intake, packageNeededBy } from '@mohar/domain/intake/intake';
import { intakeOf } from '@mohar/domain/matters/intake-of';
import { awaitsCompletion } from '@mohar/domain/matters/status-meaning';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { useStartPurchase } from './useStartPurchase';

/** Each is left out when this matter cannot lead to it. */
interface FollowOnFilings {
  inAnotherClass?: () => Promise<void>;
  completeSpecification?: () => Promise<void>;
}

/** Drafts that start as a copy of a matter's intake. */
export function useStartFiling(matter: MatterDetail): FollowOnFilings {
  const startPurchase = useStartPurchase();
  const intake = intakeOf(matter, 'application');

  function start(copy: Intake, blanks?: Record<string, string>): Promise<void> {
    const { variant, feeTier } = packageNeededBy(copy);
    return startPurchase({
      offer: { grants: 'filing', variant, feeTier },
      intake: { ...copy, ...blanks },
      title: matter.title,
    });
  }

  if (intake?.type === 'trademark')
    return { inAnotherClass: () => start(intake, { niceClass: '', description: '' }) };
  if (intake?.type !== 'patent' || !awaitsCompletion(matter)) return {};
  return {
    completeSpecification: () =>
      start({ ...intake, specification: 'complete' as const, provisionalMatterId: matter.id }),
  };
}
