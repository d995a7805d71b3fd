import type { Similarity } from './compare-marks';
import { explainLikeness } from './explain-likeness';
import { MarkIndex } from './mark-index';
import { prepareMark, type Mark, type PreparedMark } from './prepare-mark';
import { ALERT_THRESHOLD, scoreMarks } from './score-marks';
import type { Usage } from './usage';

export interface MarkMatch<Watch, Entry> extends Similarity {
  watch: Watch;
  entry: Entry;
}

/** Marks read or scored between two pauses: a few milliseconds of work. */
const STEPS_PER_SLICE = 100;

/**
 * Every pair that reaches the alert threshold, without scoring every pair. Each step of the generator does one short
 * slice of the work and yields its matches, often none, so a server can let other work run between steps.
 */
export function* matchMarks<Watch extends Mark, Entry extends Mark>(
  watches: readonly Watch[],
  entries: Iterable<Entry>,
  usage?: Usage,
): Generator<MarkMatch<Watch, Entry>[]> {
  const index = new MarkIndex();
  const indexed: { watch: Watch; ours: PreparedMark }[] = [];
  let steps = 0;
  for (const watch of watches) {
    const ours = prepareMark(watch, usage);
    index.add(ours);
    indexed.push({ watch, ours });
    if (++steps % STEPS_PER_SLICE === 0) yield [];
  }

  const matches: MarkMatch<Watch, Entry>[] = [];
  for (const entry of entries) {
    const theirs = prepareMark(entry, usage);
    for (const position of index.near(theirs)) {
      const near = indexed[position];
      if (!near) continue;
      const score = scoreMarks(near.ours, theirs);
      if (score >= ALERT_THRESHOLD) {
        matches.push({ watch: near.watch, entry, score, reasons: explainLikeness(near.ours, theirs) });
      }
      if (++steps % STEPS_PER_SLICE === 0) yield matches.splice(0);
    }
    if (++steps % STEPS_PER_SLICE === 0) yield matches.splice(0);
  }
  yield matches;
}
