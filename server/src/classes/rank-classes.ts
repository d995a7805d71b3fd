import { addNeighbours, entryOf, favourServices, type RankedClass, SERVICE_CUE } from './class-scores';
import { readClauses, type Word } from './read-clauses';
import { respell } from './respell';
import type { IndexedTerm, TermIndex } from './term-index';

interface Evidence {
  best: IndexedTerm;
  bestFit: number;
  totalFit: number;
}

/** "printing" for "print": related, but often another trade. */
const SAME_STEM_ONLY = 0.75;
/** Each further word of a phrase multiplies its fit, so "hair oil" outweighs "oil". */
const NEXT_WORD_GAIN = { adjacent: 4, apart: 2, acrossAnd: 0.3 };
const COVERAGE_POWER = 3;
/** What a class's other terms add to its best one. */
const BREADTH_WEIGHT = 1;
/** By itself, "gym" is a gym, however many kinds of gym equipment there are. */
const LONE_WORD_GAIN = 2;
/** Held back from every word's vote, so that a word with only faint matches counts for little. */
const DOUBT = 0.4;

/** How well a term matches a clause: 1 for a single word found whole, and more for a phrase. */
function fitOf({ words }: IndexedTerm, clause: Word[]): number {
  let whole = 0;
  let found = 0;
  let gain = 1;
  let previous = -1;
  for (const { stem, base, weight, followsAnd } of words) {
    whole += weight;
    const at = clause.findIndex((word) => word.stem === stem);
    if (at < 0) continue;
    found += weight * (clause[at]?.base === base ? 1 : SAME_STEM_ONLY);
    if (previous >= 0 && at !== previous) {
      // "Bakery and cafe" is two things, where "nuts and bolts" is one term.
      const acrossAnd = !followsAnd && clause[Math.max(at, previous)]?.followsAnd;
      gain *= NEXT_WORD_GAIN[acrossAnd ? 'acrossAnd' : at === previous + 1 ? 'adjacent' : 'apart'];
    }
    previous = at;
  }
  return (found / whole) ** COVERAGE_POWER * gain;
}

function evidenceByClass(terms: IndexedTerm[], clause: Word[]): Evidence[] {
  const byClass = new Map<number, Evidence>();
  for (const term of terms) {
    const fit = fitOf(term, clause);
    const evidence = byClass.get(term.niceClass) ?? { best: term, bestFit: 0, totalFit: 0 };
    evidence.totalFit += fit;
    if (fit > evidence.bestFit) Object.assign(evidence, { best: term, bestFit: fit });
    byClass.set(term.niceClass, evidence);
  }
  return [...byClass.values()];
}

function strengthOf({ bestFit, totalFit }: Evidence, clause: Word[]): number {
  const isNamed = clause.length === 1 && bestFit === 1;
  return (isNamed ? LONE_WORD_GAIN : bestFit) + BREADTH_WEIGHT * Math.log1p(totalFit - bestFit);
}

function addTo(tally: Map<string, number>, key: string, amount: number): void {
  tally.set(key, (tally.get(key) ?? 0) + amount);
}

/** Words further apart than this are not read as one phrase. */
const PHRASE_REACH = 6;

/** Each word shares its weight among the classes whose terms fit the words around it. Best class first. */
export function rankClasses(index: TermIndex, description: string): RankedClass[] {
  const ranked = new Map<number, RankedClass>();
  const termsByStem = new Map<string, IndexedTerm[]>();
  for (const clause of respell(index, readClauses(description))) {
    for (const [at, word] of clause.entries()) {
      const terms = termsByStem.get(word.stem) ?? index.termsWith(word);
      termsByStem.set(word.stem, terms);
      const evidence = evidenceByClass(
        terms,
        clause.slice(Math.max(0, at - PHRASE_REACH), at + PHRASE_REACH + 1),
      );
      const total = evidence.reduce((sum, each) => sum + strengthOf(each, clause), DOUBT);
      for (const each of evidence) {
        const { niceClass, wording } = each.best;
        const vote = (word.weight * strengthOf(each, clause)) / total;
        const entry = entryOf(ranked, niceClass);
        entry.score += vote;
        const typed = word.typed.toLowerCase();
        addTo(entry.words, typed, vote);
        addTo(entry.wordings, wording, vote);
        entry.sources.set(wording, (entry.sources.get(wording) ?? new Set<string>()).add(typed));
      }
    }
  }
  if (SERVICE_CUE.test(description)) favourServices(ranked);
  addNeighbours(ranked);
  return [...ranked.values()].sort((a, b) => b.score - a.score || a.niceClass - b.niceClass);
}
