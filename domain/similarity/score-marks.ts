import { distance } from 'fastest-levenshtein';
import { likeness } from './likeness';
import type { PreparedMark } from './prepare-mark';
import { classRelation, type ClassRelation } from './related-classes';
import { findSharedParts, scoreSharedParts } from './shared-parts';

/** From this score on, two marks are close enough to alert an owner. */
export const ALERT_THRESHOLD = 0.67;

// In an unrelated class, only a mark that is all but identical still reaches the threshold.
const CLASS_FACTOR: Record<ClassRelation, number> = { same: 1, unknown: 1, related: 0.97, unrelated: 0.72 };

const NEAR_COPY_SUPPORT = 0.45;
/** One letter makes another name of RAM or ABC. */
const SHORTEST_COPIED_WORD = 4;

/** Several words, the same but for one letter. Common words count for little, yet such marks look alike at a glance. */
function isNearCopy(ours: PreparedMark, theirs: PreparedMark): boolean {
  if (ours.words.length < 2 || ours.words.length !== theirs.words.length) return false;
  let edits = 0;
  return ours.words.every(({ spelling }, at) => {
    const other = theirs.words[at]?.spelling ?? '';
    if (spelling === other) return true;
    edits += distance(spelling, other);
    return edits === 1 && Math.max(spelling.length, other.length) >= SHORTEST_COPIED_WORD;
  });
}

/** How likely two marks are to be confused, from 0 to 1: as wholes, or through the parts that they share. */
export function scoreMarks(ours: PreparedMark, theirs: PreparedMark): number {
  if (ours.words.length === 0 || theirs.words.length === 0) return 0;
  const asWholes = likeness(ours.whole, theirs.whole, ours.script !== theirs.script);
  const byParts = scoreSharedParts(findSharedParts(ours, theirs), ours, theirs);
  const best = Math.max(asWholes, byParts);
  // Marks that are alike in both ways come before those that are alike in one.
  const support = isNearCopy(ours, theirs)
    ? NEAR_COPY_SUPPORT
    : 0.2 * Math.max(0, Math.min(asWholes, byParts) - 0.3);
  return (best + (1 - best) * support) * CLASS_FACTOR[classRelation(ours.classes, theirs.classes)];
}
