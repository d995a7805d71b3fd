import { type Intake, isIntake } from '@mohar/domain/intake/intake';
import { packageNeededBy } from '@mohar/domain/intake/needed-package';
import { awaitsCompletion } from '@mohar/domain/matters/next-step';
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
  const intake = isIntake(matter.intake) ? matter.intake : undefined;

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
      start({ ...intake, specification: 'complete', provisionalMatterId: matter.id }),
  };
}
