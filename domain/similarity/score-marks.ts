import type { PreparedMark } from './prepare-mark';
import { classRelation, type ClassRelation } from './related-classes';
import { findSharedParts, scoreSharedParts } from './shared-parts';
import { type Alteration, alterationOf, likenessOfWholes } from './whole-likeness';

/** From this score on, two marks are close enough to alert an owner. */
export const ALERT_THRESHOLD = 0.67;

// In an unrelated class, only a mark that is all but identical still reaches the threshold.
const CLASS_FACTOR: Record<ClassRelation, number> = { same: 1, unknown: 1, related: 0.97, unrelated: 0.72 };

const NEAR_COPY_SUPPORT: Record<Alteration, number> = { plural: 0.6, letter: 0.5, ending: 0.45 };

/** How likely two marks are to be confused, from 0 to 1: as wholes, or through the parts that they share. */
export function scoreMarks(ours: PreparedMark, theirs: PreparedMark): number {
  if (ours.words.length === 0 || theirs.words.length === 0) return 0;
  const asWholes = likenessOfWholes(ours, theirs);
  const byParts = scoreSharedParts(findSharedParts(ours, theirs), ours, theirs);
  const best = Math.max(asWholes, byParts);
  const alteration = alterationOf(ours, theirs);
  // Marks that are alike in both ways come before those that are alike in one.
  const support = alteration
    ? NEAR_COPY_SUPPORT[alteration]
    : 0.2 * Math.max(0, Math.min(asWholes, byParts) - 0.3);
  return (best + (1 - best) * support) * CLASS_FACTOR[classRelation(ours.classes, theirs.classes)];
}
