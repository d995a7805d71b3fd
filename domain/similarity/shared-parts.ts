import { likeness, type Setting, settingOf } from './likeness';
import type { PreparedMark } from './prepare-mark';
import type { Word } from './read-words';
import { commonEnd, commonStart } from './sound-distance';
import type { Field } from './usage';
import { WEIGHT } from './vocabulary';

/** Something that a word of ours has in common with a word of theirs. */
export interface SharedPart {
  /** A `moved` piece begins one word and ends the other. */
  kind: 'word' | 'meaning' | 'stem' | 'start' | 'end' | 'moved';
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
const CLOSENESS = { stem: 0.96, meaning: 0.88, fragment: 0.855, perLetter: 0.04, longFragment: 0.97 };
const DISCOUNT = { common: 0.1, moved: 0.02 };
/** What sharing anything scores, and what each circumstance adds to that. */
const EXTENT = {
  base: 0.61,
  ofOneMark: 0.12,
  ofTheOther: 0.075,
  wholeMark: 0.075,
  samePlaces: 0.06,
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

function closenessOfFragment(letters: number, rarity: number): number {
  const byLength = Math.min(CLOSENESS.longFragment, CLOSENESS.fragment + CLOSENESS.perLetter * (letters - 4));
  return byLength - DISCOUNT.common * (1 - rarity);
}

/** The longest piece that ends `first` and begins `second`: KIND in MANKIND and KINDPAN. */
export function hingeOf({ spelling: first }: Word, { spelling: second }: Word): string {
  for (let letters = Math.min(first.length, second.length) - 1; letters > SHORTEST_FRAGMENT; letters--) {
    if (first[first.length - letters] === second[0] && first.endsWith(second.slice(0, letters)))
      return second.slice(0, letters);
  }
  return '';
}

function movedFragment(ours: Word, theirs: Word, field: Field): SharedPart | undefined {
  const piece = hingeOf(ours, theirs) || hingeOf(theirs, ours);
  if (!piece) return undefined;
  const rarity = Math.min(
    field.rarityOfAffix(piece, 'start', piece.length),
    field.rarityOfAffix(piece, 'end', piece.length),
  );
  return {
    kind: 'moved',
    ours,
    theirs,
    ofOurs: piece.length / ours.spelling.length,
    ofTheirs: piece.length / theirs.spelling.length,
    closeness: closenessOfFragment(piece.length, rarity) - DISCOUNT.moved,
  };
}

/** Inside a word, few speakers tell s from z. */
function openingInCommon({ sound: a }: Word, { sound: b }: Word): number {
  const letters = commonStart(a, b);
  return letters < SHORTEST_FRAGMENT ? letters : commonStart(a.replaceAll('z', 's'), b.replaceAll('z', 's'));
}

/** A beginning or ending in common: the whole of one word, or a long piece of both. */
function sharedFragment(ours: Word, theirs: Word, field: Field): SharedPart | undefined {
  const start = openingInCommon(ours, theirs);
  const letters = Math.max(start, commonEnd(ours.sound, theirs.sound));
  const wholeWord = letters === Math.min(ours.sound.length, theirs.sound.length);
  if (letters < SHORTEST_FRAGMENT) return undefined;
  const kind = letters === start ? 'start' : 'end';
  const seen = (kind === 'start' ? commonStart : commonEnd)(ours.spelling, theirs.spelling);
  if (!wholeWord && Math.max(letters, seen) === SHORTEST_FRAGMENT) return undefined;
  const weightIn = (word: Word): number =>
    weightOfLetters(word, kind === 'start' ? 0 : word.sound.length - letters, letters);
  const heard = Math.min(weightIn(ours), weightIn(theirs));
  const length = (heard * (1 + seen / letters)) / 2;
  const closeness = closenessOfFragment(
    length,
    field.rarityOfAffix(ours.spelling, kind, Math.max(seen, letters)),
  );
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

function sharedPart(ours: Word, theirs: Word, setting: Setting): SharedPart | undefined {
  // A trade word is not mistaken for a name that merely rhymes with it.
  const comparable =
    setting.acrossScripts ||
    Math.min(ours.weight, theirs.weight) > WEIGHT.trade ||
    ours.sound === theirs.sound ||
    commonStart(ours.sound, theirs.sound) >= SHORTEST_FRAGMENT;
  const alike = comparable ? likeness(ours, theirs, setting) : 0;
  const closeness = 1 - (1 - alike) * 1.1;
  if (ours.meaning !== undefined && ours.meaning === theirs.meaning && closeness < CLOSENESS.meaning) {
    return { kind: 'meaning', ours, theirs, ofOurs: 1, ofTheirs: 1, closeness: CLOSENESS.meaning };
  }
  const fragment =
    ours.sound === theirs.sound
      ? undefined
      : (sharedStem(ours, theirs) ??
        sharedFragment(ours, theirs, setting.field) ??
        movedFragment(ours, theirs, setting.field));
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
  const setting = settingOf(ours, theirs);
  const found: SharedPart[] = [];
  for (const our of ours.words) {
    for (const their of theirs.words) {
      const part = sharedPart(our, their, setting);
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

function opens(word: Word, { words, leading }: PreparedMark): boolean {
  return word === leading[0] || (word === words[0] && word.weight > WEIGHT.praise);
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
    (part) =>
      part.kind !== 'end' && part.kind !== 'moved' && opens(part.ours, ours) && opens(part.theirs, theirs),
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
  const weakness = (1 - Math.min(1, weight)) * (wholeMark ? 0.12 : 0.32) * (1 - least / 2);
  return extent * (agreement / weight) * (1 - weakness);
}
