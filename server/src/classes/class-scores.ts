import { isServiceClass } from '@mohar/domain/classes/nice-classes';
import { RELATED_CLASSES } from '@mohar/domain/similarity/related-classes';

export interface RankedClass {
  niceClass: number;
  score: number;
  /** What each typed word, and each filing wording, added to the score. */
  words: Map<string, number>;
  wordings: Map<string, number>;
  /** The typed words that led to each wording. */
  sources: Map<string, Set<string>>;
}

export type ClassScores = Map<number, RankedClass>;

export const SERVICE_CUE = /\b(services?|consult\w+|advice|advisory|information|provi(ding|sion))\b/i;

/** The service class that works with each class of goods. */
const SERVICE_FOR_GOODS: Partial<Record<number, number>> = {
  3: 44,
  5: 44,
  7: 37,
  9: 42,
  10: 44,
  11: 37,
  12: 37,
  15: 41,
  19: 37,
  28: 41,
  29: 43,
  30: 43,
  31: 44,
  32: 43,
  33: 43,
};
const SERVICE_GAIN = 1.5;
const SHARE_TO_SERVICE = 0.4;
const SHARE_TO_NEIGHBOUR = 0.03;

export function entryOf(scores: ClassScores, niceClass: number): RankedClass {
  const entry = scores.get(niceClass) ?? {
    niceClass,
    score: 0,
    words: new Map(),
    wordings: new Map(),
    sources: new Map(),
  };
  scores.set(niceClass, entry);
  return entry;
}

function snapshot(scores: ClassScores): [number, number][] {
  return [...scores].map(([niceClass, { score }]) => [niceClass, score]);
}

/** "Cosmetics advice" names goods, but what it sells is the service that goes with them. */
export function favourServices(scores: ClassScores): void {
  for (const [niceClass, score] of snapshot(scores)) {
    const service = SERVICE_FOR_GOODS[niceClass];
    if (service) entryOf(scores, service).score += score * SHARE_TO_SERVICE;
  }
  for (const entry of scores.values()) if (isServiceClass(entry.niceClass)) entry.score *= SERVICE_GAIN;
}

/** Where the words settle little, a neighbouring trade is a better guess than a stray match. */
export function addNeighbours(scores: ClassScores): void {
  for (const [niceClass, score] of snapshot(scores)) {
    for (const neighbour of RELATED_CLASSES[niceClass] ?? []) {
      entryOf(scores, neighbour).score += score * SHARE_TO_NEIGHBOUR;
    }
  }
}
