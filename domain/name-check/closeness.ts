import { ALERT_THRESHOLD } from '../similarity/score-marks';
import { raisesAlert } from '../watch/raises-alert';
import { type Closeness, CLOSENESSES, type SimilarMark } from './report';

// Low enough for the same name with Shree or Foods added, for allied goods.
const VERY_CLOSE_SCORE = 0.77;

/** How far a similar mark stands in the way. It is close when a watch would alert on it. */
export function closenessOf(
  mark: Pick<SimilarMark, 'score' | 'status' | 'proprietor'>,
  holdsNumber: boolean,
): Closeness {
  if (holdsNumber) return 'own';
  if (mark.score < ALERT_THRESHOLD) return 'faint';
  if (!raisesAlert(mark, { ownerName: null, holdsNumber })) return 'ended';
  return mark.score >= VERY_CLOSE_SCORE ? 'very_close' : 'close';
}

export function byCloseness(a: SimilarMark, b: SimilarMark): number {
  return CLOSENESSES.indexOf(a.closeness) - CLOSENESSES.indexOf(b.closeness) || b.score - a.score;
}
