import { compareGoods, type Nearness } from './compare-goods';
import type { PreparedMark } from './prepare-mark';
import { isFamous, sharedBadge } from './reputation';
import { findSharedParts, scoreSharedParts } from './shared-parts';
import { type Alteration, alterationOf, likenessOfWholes } from './whole-likeness';

/** From this score on, two marks are close enough to alert an owner. */
export const ALERT_THRESHOLD = 0.667;
/** Below this, neither goods nor reputation can make two marks matter to each other. */
export const FAINTEST_SCORE = 0.5;

// In another trade, only a mark that is all but identical still reaches the threshold.
const GOODS_FACTOR: Record<Nearness, number> = {
  sameGoods: 1,
  sameClass: 1,
  unknown: 1,
  someGoods: 0.94,
  relatedClass: 0.9,
  alliedGoods: 0.9,
  otherGoodsInClass: 0.82,
  otherGoodsNearby: 0.72,
  unrelatedClass: 0.68,
};

const NEAR_COPY_SUPPORT: Record<Alteration, number> = { plural: 0.6, letter: 0.5, ending: 0.45 };
const REPUTATION_SUPPORT = 0.25;

/** How likely two marks are to be confused, from 0 to 1: by their words, their reputation and their goods. */
export function scoreMarks(ours: PreparedMark, theirs: PreparedMark): number {
  if (ours.words.length === 0 || theirs.words.length === 0) return 0;
  const asWholes = likenessOfWholes(ours, theirs);
  const parts = findSharedParts(ours, theirs);
  const byParts = scoreSharedParts(parts, ours, theirs);
  const alteration = alterationOf(ours, theirs);
  // Marks that are alike in both ways come before those that are alike in one.
  const support = alteration
    ? NEAR_COPY_SUPPORT[alteration]
    : 0.2 * Math.max(0, Math.min(asWholes, byParts) - 0.3);
  const alike = raised(Math.max(asWholes, byParts), support);
  if (alike < FAINTEST_SCORE) return alike;
  const badge = sharedBadge(parts, theirs, 'theirs') ?? sharedBadge(parts, ours, 'ours');
  const reputation = badge || isFamous(theirs) || isFamous(ours) ? REPUTATION_SUPPORT : 0;
  return raised(alike, reputation) * GOODS_FACTOR[compareGoods(ours, theirs)];
}

function raised(score: number, shareOfRest: number): number {
  return score + (1 - score) * shareOfRest;
}
