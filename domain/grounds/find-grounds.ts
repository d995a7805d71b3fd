import { type MarkWord, nameFinder, plainOf, wordsOfMark } from './mark-words';
import type { GroundWarning } from './warning';
import { descriptiveWarning, laudatoryWarning, placeWarning, protectedNameWarning } from './explain-grounds';
import { PLACES } from './words/places';
import { EMPTY_WORDS, PRAISE } from './words/praise';
import { ALSO_WORDS, PROTECTED_NAMES } from './words/protected-names';
import { isQualityIn } from './words/qualities';

/** A word `names` the goods (rice), `relates` to their trade (grain), or has nothing to do with them. */
export type GoodsLink = 'names' | 'relates' | 'none';

export interface MarkInTrade {
  mark: string;
  classes: readonly number[];
  linkOf: (word: string) => GoodsLink;
}

type Role = GoodsLink | 'praise' | 'quality' | 'place' | 'empty';

const SHORTEST_PART = 3;
const DESCRIBING_AFFIX = /^(anti|non|multi|extra|ultra)|(free|less|proof)$/;

const findPlaces = nameFinder(PLACES.map((place) => [place, place] as const));
const findProtectedNames = nameFinder(
  PROTECTED_NAMES.flatMap((name) => name.spellings.map((spelling) => [spelling, name] as const)),
);

function roleOf(word: string, { classes, linkOf }: MarkInTrade): Role {
  if (PRAISE.has(word)) return 'praise';
  if (isQualityIn(classes, word)) return 'quality';
  const link = linkOf(word);
  return link !== 'names' && EMPTY_WORDS.has(word) ? 'empty' : link;
}

/** Leaving out the space changes nothing: FRESHJUICE is FRESH JUICE, and SUGARFREE is SUGAR FREE. */
function rolesOf({ plain }: MarkWord, trade: MarkInTrade): Role[] {
  const whole = roleOf(plain, trade);
  if (whole !== 'none') return [whole];
  const stem = plain.replace(DESCRIBING_AFFIX, '');
  if (stem !== plain && !['none', 'empty'].includes(roleOf(plainOf(stem), trade))) return ['quality'];
  for (let at = SHORTEST_PART; at <= plain.length - SHORTEST_PART; at++) {
    const parts = [plain.slice(0, at), plain.slice(at)].map((part) => roleOf(plainOf(part), trade));
    if (parts.every((role) => role === 'praise' || role === 'quality' || role === 'names')) return parts;
  }
  return ['none'];
}

/** One distinctive word saves a mark, since the Registry judges it as a whole. */
function lackOfDistinction(words: MarkWord[], trade: MarkInTrade): GroundWarning[] {
  const placeWords = new Set(findPlaces(words).flatMap((place) => place.words));
  const roles = words.flatMap((word): Role[] => (placeWords.has(word) ? ['place'] : rolesOf(word, trade)));
  const count = (...wanted: Role[]): number => roles.filter((role) => wanted.includes(role)).length;

  if (count('none') > 0) return [];
  if (count('place') > 0) return [placeWarning([...placeWords])];
  if (count('praise') > 0) return [laudatoryWarning(words)];
  return count('names', 'quality') > 0 || count('relates') > 1 ? [descriptiveWarning(words)] : [];
}

/** Absolute grounds on which the Registry may refuse the mark, gravest first. */
export function findGrounds(trade: MarkInTrade): GroundWarning[] {
  const words = wordsOfMark(trade.mark);
  const isOrdinaryWord = (found: MarkWord[]): boolean =>
    words.length > 1 && found.every(({ plain }) => ALSO_WORDS.includes(plain));
  const protectedNames = new Map(
    findProtectedNames(words)
      .filter((found) => !isOrdinaryWord(found.words))
      .map((found) => [found.entry, found.words]),
  );
  return [
    ...[...protectedNames].map(([name, found]) => protectedNameWarning(found, name)),
    ...lackOfDistinction(words, trade),
  ];
}
