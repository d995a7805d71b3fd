import { likeness } from './likeness';
import type { PreparedMark } from './prepare-mark';
import type { Word } from './read-words';
import { commonEnd, commonStart } from './sound-distance';
import { WEIGHT } from './vocabulary';

/** Something that a word of ours has in common with a word of theirs. */
export interface SharedPart {
  kind: 'word' | 'meaning' | 'stem' | 'start' | 'end';
  ours: Word;
  theirs: Word;
  /** How much of each word it takes up, from 0 to 1. */
  ofOurs: number;
  ofTheirs: number;
  /** How closely it agrees, from 0 to 1. */
  closeness: number;
}

const SHORTEST_FRAGMENT = 3;
const LEAST_WORD_LIKENESS = 0.72;
/** A fragment's closeness is given at four letters; each letter more or fewer moves it by `perLetter`. */
const CLOSENESS = { stem: 0.96, meaning: 0.88, fragment: 0.855, perLetter: 0.06, longFragment: 0.97 };
/** What sharing anything scores, and what each circumstance adds to that. */
const EXTENT = {
  base: 0.61,
  ofOneMark: 0.12,
  ofTheOther: 0.115,
  wholeMark: 0.05,
  samePlaces: 0.04,
  opensBoth: 0.02,
};

function weightOfLetters(word: Word, from: number = 0, count: number = word.sound.length): number {
  let sum = 0;
  for (let at = from; at < from + count; at++) sum += word.letterWeights[at] ?? 0;
  return sum;
}

/** The same stem with different weak words glued on: LAXMIFOODS and SUPERLAKSHMI. */
function sharedStem(ours: Word, theirs: Word): SharedPart | undefined {
  const { sound, spelling } = ours.stem;
  if (
    sound !== theirs.stem.sound ||
    Math.min(spelling.length, theirs.stem.spelling.length) <= SHORTEST_FRAGMENT
  )
    return undefined;
  const shareOf = (word: Word): number => Math.min(1, sound.length / weightOfLetters(word));
  return {
    kind: 'stem',
    ours,
    theirs,
    ofOurs: shareOf(ours),
    ofTheirs: shareOf(theirs),
    closeness: CLOSENESS.stem,
  };
}

/** A beginning or ending in common: the whole of one word, or a long piece of both. */
function sharedFragment(ours: Word, theirs: Word): SharedPart | undefined {
  const start = commonStart(ours.sound, theirs.sound);
  const letters = Math.max(start, commonEnd(ours.sound, theirs.sound));
  const wholeWord = letters === Math.min(ours.sound.length, theirs.sound.length);
  if (letters < (wholeWord ? SHORTEST_FRAGMENT : SHORTEST_FRAGMENT + 1)) return undefined;
  const kind = letters === start ? 'start' : 'end';
  const weightIn = (word: Word): number =>
    weightOfLetters(word, kind === 'start' ? 0 : word.sound.length - letters, letters);
  const heard = Math.min(weightIn(ours), weightIn(theirs));
  const seen = (kind === 'start' ? commonStart : commonEnd)(ours.spelling, theirs.spelling);
  const length = (heard * (1 + seen / letters)) / 2;
  const closeness = Math.min(CLOSENESS.longFragment, CLOSENESS.fragment + CLOSENESS.perLetter * (length - 4));
  return {
    kind,
    ours,
    theirs,
    ofOurs: weightIn(ours) / weightOfLetters(ours),
    ofTheirs: weightIn(theirs) / weightOfLetters(theirs),
    closeness,
  };
}

function sizeOf(part: SharedPart | undefined): number {
  return part ? part.closeness * (2 + part.ofOurs + part.ofTheirs) : 0;
}

function sharedPart(ours: Word, theirs: Word, acrossScripts: boolean): SharedPart | undefined {
  // A trade word is not mistaken for a name that merely rhymes with it.
  const comparable =
    acrossScripts ||
    Math.min(ours.weight, theirs.weight) > WEIGHT.trade ||
    ours.sound === theirs.sound ||
    commonStart(ours.sound, theirs.sound) >= SHORTEST_FRAGMENT;
  const alike = comparable ? likeness(ours, theirs, acrossScripts) : 0;
  const closeness = 1 - (1 - alike) * 1.1;
  if (ours.meaning !== undefined && ours.meaning === theirs.meaning && closeness < CLOSENESS.meaning) {
    return { kind: 'meaning', ours, theirs, ofOurs: 1, ofTheirs: 1, closeness: CLOSENESS.meaning };
  }
  const fragment =
    ours.sound === theirs.sound ? undefined : (sharedStem(ours, theirs) ?? sharedFragment(ours, theirs));
  if (alike < LEAST_WORD_LIKENESS) return fragment;
  const word: SharedPart = { kind: 'word', ours, theirs, ofOurs: 1, ofTheirs: 1, closeness };
  return sizeOf(fragment) > sizeOf(word) ? fragment : word;
}

function overlap(a: SharedPart, b: SharedPart): boolean {
  if (a.ours === b.ours) return a.kind === b.kind || a.ofOurs + b.ofOurs > 1.01;
  return a.theirs === b.theirs && (a.kind === b.kind || a.ofTheirs + b.ofTheirs > 1.01);
}

/** Pairs the words of two marks, in any order, closest first and no letter twice. */
export function findSharedParts(ours: PreparedMark, theirs: PreparedMark): SharedPart[] {
  const acrossScripts = ours.script !== theirs.script;
  const found: SharedPart[] = [];
  for (const our of ours.words) {
    for (const their of theirs.words) {
      const part = sharedPart(our, their, acrossScripts);
      if (part) found.push(part);
    }
  }
  if (found.length < 2) return found;
  const paired: SharedPart[] = [];
  for (const part of found.sort((a, b) => sizeOf(b) - sizeOf(a))) {
    if (!paired.some((taken) => overlap(taken, part))) paired.push(part);
  }
  return paired;
}

/** High when the parts are distinctive and make up most of either mark. */
export function scoreSharedParts(
  parts: readonly SharedPart[],
  ours: PreparedMark,
  theirs: PreparedMark,
): number {
  if (parts.length === 0) return 0;
  let [inOurs, inTheirs, weight, agreement] = [0, 0, 0, 0];
  for (const part of parts) {
    const partWeight = Math.min(part.ours.weight, part.theirs.weight);
    inOurs += part.ours.weight * part.ofOurs;
    inTheirs += part.theirs.weight * part.ofTheirs;
    weight += partWeight;
    agreement += partWeight * part.closeness;
  }
  const most = Math.max(inOurs / ours.totalWeight, inTheirs / theirs.totalWeight);
  const least = Math.min(inOurs / ours.totalWeight, inTheirs / theirs.totalWeight);
  const opensBoth = parts.some(
    (part) => part.kind !== 'end' && part.ours === ours.leading[0] && part.theirs === theirs.leading[0],
  );
  const samePlaces =
    ours.words.length === theirs.words.length &&
    parts.every((part) => ours.words.indexOf(part.ours) === theirs.words.indexOf(part.theirs));
  const wholeMark = most > 0.97;
  const extent =
    EXTENT.base +
    EXTENT.ofOneMark * most +
    EXTENT.ofTheOther * least +
    (wholeMark ? EXTENT.wholeMark : 0) +
    (samePlaces ? EXTENT.samePlaces : 0) +
    (opensBoth ? EXTENT.opensBoth : 0);
  // Sharing weak words says little, unless a mark has nothing else.
  const weakness = (1 - Math.min(1, weight)) * (wholeMark ? 0.17 : 0.5) * (1 - least / 2);
  return extent * (agreement / weight) * (1 - weakness);
}
