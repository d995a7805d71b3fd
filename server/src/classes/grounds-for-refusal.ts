import { isServiceClass } from '@mohar/domain/classes/nice-classes';
import { findGrounds } from '@mohar/domain/grounds/find-grounds';
import { builtInNames, type KnownNames } from '@mohar/domain/grounds/known-names';
import type { GoodsLink } from '@mohar/domain/grounds/read-mark';
import type { Ground } from '@mohar/domain/grounds/warning';
import { readGoods } from '@mohar/domain/similarity/read-goods';
import { builtInIndex } from './build-index';
import { isEnglish } from './english';
import { rankClasses } from './rank-classes';
import { readClauses } from './read-clauses';
import { spellingOf } from './spelling';

export interface MarkToCheck {
  mark: string;
  /** When empty, the description's likeliest class is taken. */
  classes: readonly number[];
  description?: string | null;
}

let builtIn: KnownNames | undefined;

/** Why the Registry may refuse a mark for these goods, whatever else is on the register. */
export function groundsForRefusal(
  { mark, classes: chosen, description }: MarkToCheck,
  known: KnownNames = (builtIn ??= builtInNames()),
): Ground[] {
  const index = builtInIndex();
  const classes =
    chosen.length > 0
      ? chosen
      : rankClasses(index, description ?? '')
          .slice(0, 1)
          .map(({ niceClass }) => niceClass);
  const describedWords = new Set(
    readClauses(description ?? '').flatMap((words) => words.map(({ base }) => base)),
  );
  const describedWordings = new Set(readGoods(description ?? '', classes).map(({ wording }) => wording));

  function linkOf(spelling: string): GoodsLink {
    const word = spellingOf(spelling);
    if (word.base.length < 2) return 'none';
    const terms = index.termsWith(word).filter(({ words }) => words.some(({ base }) => base === word.base));
    const inClass = terms.filter(({ niceClass }) => classes.includes(niceClass));
    // A service is also described by the goods that it sells, carries or repairs.
    const inTrade = classes.some(isServiceClass) ? terms : inClass;
    if (describedWords.has(word.base) && inTrade.length > 0) return 'names';

    // A class holds unlike goods: APPLE names fruit, but not the cattle feed beside it in class 31.
    const names = inClass.some(
      ({ words, wording }) =>
        words.length === 1 && (describedWordings.size === 0 || describedWordings.has(wording)),
    );
    if (names) return 'names';
    return inClass.length > 0 ? 'relates' : 'none';
  }

  return findGrounds({ mark, classes, description: description ?? '', linkOf, isEnglish }, known);
}
