import type { CoveredStep } from '../catalogue/kinds';
import { type RuleName, RULES } from './rules';

/** One reply, hearing or counter-statement that a paid order includes. */
export interface Credit {
  step: string;
  isAddOn: boolean;
  paidAt: Date;
}

interface Claimant {
  rule: RuleName;
  closedAt: Date | null;
  wasPutOff: boolean;
}

/** The add-on that would pay for a deadline's work. */
export function addOnFor(rule: RuleName | null): CoveredStep | undefined {
  const cover = rule && RULES[rule].cover;
  return typeof cover === 'string' ? cover : undefined;
}

/** Spends each credit on one deadline, oldest first. `isCovered` is null where there is no work to pay for. */
export function allotCover<Item extends Claimant>(
  deadlines: Item[],
  credits: Credit[],
): (Item & { isCovered: boolean | null })[] {
  const unspent = new Set(credits);
  return deadlines.map((deadline) => {
    const { cover = null, opposed } = RULES[deadline.rule];
    if (typeof cover !== 'string') return { ...deadline, isCovered: cover };
    const credit = [...unspent].find(
      ({ step, isAddOn, paidAt }) =>
        // The hearing in a filing package is the examiner's, not an opponent's.
        step === cover && (isAddOn || !opposed) && (!deadline.closedAt || paidAt <= deadline.closedAt),
    );
    if (credit && !deadline.wasPutOff) unspent.delete(credit);
    return { ...deadline, isCovered: credit !== undefined };
  });
}
