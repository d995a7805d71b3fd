import { explainLikeness } from './explain-likeness';
import { prepareMark, type Mark } from './prepare-mark';
import { scoreMarks } from './score-marks';

export interface Similarity {
  /** From 0 to 1. */
  score: number;
  /** In plain words, the strongest first. */
  reasons: string[];
}

export function compareMarks(ourMark: Mark, theirMark: Mark): Similarity {
  const [ours, theirs] = [prepareMark(ourMark), prepareMark(theirMark)];
  return { score: scoreMarks(ours, theirs), reasons: explainLikeness(ours, theirs) };
}
