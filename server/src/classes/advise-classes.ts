import type { PhrasedAdvice, ClassSuggestion } from '@mohar/domain/classes/contract';
import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import { classTitle } from '@mohar/domain/classes/nice-classes';
import { rankClasses } from './rank-classes';
import { splitGoods } from './split-goods';
import type { TermIndex } from './term-index';

const USUAL_CLASSES = 3;
const MOST_CLASSES = 6;
const MOST_PHRASES = 6;
/** Shares of the best score. */
const LIKELY_SHARE = 0.55;
const POSSIBLE_SHARE = 0.33;
const WORTH_SHOWING_SHARE = 0.2;

function strongest(tally: Map<string, number>): string[] {
  const floor = Math.max(...tally.values()) * WORTH_SHOWING_SHARE;
  return [...tally]
    .filter(([, vote]) => vote >= floor)
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_PHRASES)
    .map(([phrase]) => phrase);
}

function fitOf(shareOfBest: number): ClassSuggestion['fit'] {
  if (shareOfBest >= LIKELY_SHARE) return 'likely';
  return shareOfBest >= POSSIBLE_SHARE ? 'possible' : 'remote';
}

export function adviseClasses(
  index: TermIndex,
  description: string,
  chosenClass?: number | null,
): PhrasedAdvice {
  const ranked = rankClasses(index, description);
  const best = ranked[0]?.score ?? 0;
  const suggestions = ranked
    .slice(0, MOST_CLASSES)
    .filter(({ score }, place) => place < USUAL_CLASSES || score >= best * LIKELY_SHARE)
    .map(({ niceClass, score, words, wordings, sources }) => {
      const matched = strongest(words);
      const offered = strongest(wordings);
      return {
        niceClass,
        title: classTitle(niceClass),
        fit: fitOf(score / best),
        matchedWords: [...words.keys()].filter((word) => matched.includes(word)),
        wordings: offered,
        wordingSources: offered.map((wording) => ({ wording, words: [...(sources.get(wording) ?? [])] })),
      };
    });
  const likely = suggestions.filter(({ fit }) => fit === 'likely').map(({ niceClass }) => niceClass);
  const mainClass = chosenClass ?? likely[0];
  const split = mainClass ? splitGoods(index, description, mainClass) : [];
  return { suggestions, forgotten: forgottenClasses(likely, description), split };
}
