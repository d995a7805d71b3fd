import { readWords, type Term, type Word } from './read-words';
import { indianScriptOf } from './romanise';
import { massOf } from './sound-distance';
import { Field, NO_USAGE, type Usage } from './usage';

export interface Mark {
  text: string;
  /** Nice classes; empty when they are not known. */
  classes: readonly number[];
  /** As an application or its owner describes them. */
  goods?: string | null;
  owner?: string | null;
}

/** A mark read once, so that it can be compared many times. */
export interface PreparedMark extends Omit<Mark, 'text'> {
  field: Field;
  script: string | null;
  words: Word[];
  /** All the words run together, each letter weighing what its word does beside the strongest one. */
  whole: Term;
  totalWeight: number;
  /** The words that the mark is remembered by, in order. */
  leading: Word[];
}

const LEADING_SHARE = 0.55;
/** A weak word gains nothing by being longer than this. */
const WEAK_WORD_LETTERS = 5;

export function prepareMark({ text, classes, goods, owner }: Mark, usage: Usage = NO_USAGE): PreparedMark {
  const field = new Field(usage, classes);
  const words = readWords(text).map((word) => {
    const rarity = field.rarityOfWord(word.spelling);
    return rarity < word.weight ? { ...word, weight: rarity } : word;
  });
  const strongest = Math.max(...words.map((word) => word.weight));
  const letterWeights: number[] = [];
  let [sound, spelling, totalWeight] = ['', '', 0];
  for (const word of words) {
    sound += word.sound;
    spelling += word.spelling;
    totalWeight += word.weight;
    const length = word.weight < strongest ? Math.min(1, WEAK_WORD_LETTERS / word.sound.length) : 1;
    for (const weight of word.letterWeights) letterWeights.push((weight * length * word.weight) / strongest);
  }
  const leading = words.filter((word) => word.weight >= LEADING_SHARE * strongest);
  const coreSpelling = words.length > 1 ? leading.map((word) => word.spelling).join('') : undefined;
  return {
    classes,
    goods,
    owner,
    field,
    script: indianScriptOf(text),
    words,
    whole: { sound, letterWeights, mass: massOf(sound, letterWeights), spelling, coreSpelling },
    totalWeight,
    leading,
  };
}
