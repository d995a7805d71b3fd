import { explainLikeness } from './explain-likeness';
import { prepareMark, type Mark } from './prepare-mark';
import { scoreMarks } from './score-marks';
import type { Usage } from './usage';
import type { Phrase } from '../wording/phrase';

export interface Similarity {
  /** From 0 to 1. */
  score: number;
  /** In plain words, the strongest first. */
  reasons: Phrase[];
}

export function compareMarks(ourMark: Mark, theirMark: Mark, usage?: Usage): Similarity {
  const [ours, theirs] = [prepareMark(ourMark, usage), prepareMark(theirMark, usage)];
  return { score: scoreMarks(ours, theirs), reasons: explainLikeness(ours, theirs) };
}
