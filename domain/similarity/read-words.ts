import { remembering } from './remembering';
import { indianScriptOf, romanise } from './romanise';
import { soundOf } from './sound';
import { massOf, type WeightedSound } from './sound-distance';
import { hasMeaning, listedWeightBySound, listedWeightOf, meaningOf, WEIGHT } from './vocabulary';

/** A word, or several run together. */
export interface Term extends WeightedSound {
  /** In lower-case Latin letters, with no spaces. */
  spelling: string;
  /** Of several words, the spelling of the leading ones alone. */
  coreSpelling?: string;
}

export interface Word extends Term {
  /** As the mark writes it. */
  written: string;
  weight: number;
  meaning: string | undefined;
  /** What remains without weak words glued on: LAXMI in SUPERLAXMI. */
  stem: { spelling: string; sound: string };
}

/** What follows is ignored: past this, a text is a label's small print and no longer a mark. */
const MAX_CHARACTERS = 300;
const MAX_WORDS = 16;
const SHORTEST_PART = 3;
const GLUED_WEIGHT = 0.55;
const WEIGHT_BY_LENGTH = [0, 0.25, 0.6, 0.85];

/** The longest trade or praise word that `cut` can take from one end of this word, or nothing. */
function gluedWord(spelling: string, cut: (length: number) => string): string {
  // Three letters are often a word by chance, so they count only beside a longer rest.
  const shortest = spelling.length > 2 * SHORTEST_PART ? SHORTEST_PART : SHORTEST_PART + 1;
  for (let length = spelling.length - SHORTEST_PART; length >= shortest; length--) {
    const weight = listedWeightOf(cut(length));
    if (weight === WEIGHT.trade || weight === WEIGHT.praise) return cut(length);
  }
  return '';
}

function unglue(spelling: string, sound: string): Pick<Word, 'stem' | 'letterWeights'> {
  const suffix = gluedWord(spelling, (length) => spelling.slice(-length));
  const head = spelling.slice(0, spelling.length - suffix.length);
  const prefix = gluedWord(head, (length) => head.slice(0, length));
  const rest = head.slice(prefix.length);
  const stem = { spelling: rest, sound: rest === spelling ? sound : soundOf(rest) };
  const from = prefix ? soundOf(prefix).length : 0;
  const letterWeights = sound
    .split('')
    .map((_, at) => (at >= from && at < from + stem.sound.length ? 1 : GLUED_WEIGHT));
  return { stem, letterWeights };
}

function spellingOf(written: string): string {
  return indianScriptOf(written) ? romanise(written).replace(/([aiu])\1/g, '$1') : written;
}

function readWord(written: string): Word {
  const spelling = spellingOf(written);
  const romanised = spelling !== written;
  const sound = soundOf(spelling);
  const listed = romanised ? listedWeightBySound(sound) : listedWeightOf(spelling);
  const unlisted = /^\d/.test(spelling)
    ? WEIGHT.praise
    : (WEIGHT_BY_LENGTH[spelling.length] ?? WEIGHT.coined);
  const { stem, letterWeights } =
    listed === undefined && !romanised
      ? unglue(spelling, sound)
      : { stem: { spelling, sound }, letterWeights: sound.split('').map(() => 1) };
  const meaning = meaningOf(spelling, sound, romanised);
  const mass = massOf(sound, letterWeights);
  return { sound, letterWeights, mass, spelling, written, weight: listed ?? unlisted, meaning, stem };
}

/** MOONLIGHT is read as two words, so that each can be matched by its meaning. */
function splitCompound(written: string): string[] {
  if (hasMeaning(written)) return [written];
  for (let at = SHORTEST_PART; at <= written.length - SHORTEST_PART; at++) {
    const halves = [written.slice(0, at), written.slice(at)];
    if (halves.every(hasMeaning)) return halves;
  }
  return [written];
}

const recallWords = remembering((written) => splitCompound(written).map(readWord));

/** A mark's words, whatever its case, accents and punctuation. Initials such as "G. K." become one word. */
function writtenWords(text: string): string[] {
  const plain = text
    .slice(0, MAX_CHARACTERS)
    .replace(/[™℠®©]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Cf}|['’`](?=s\b)/gu, '')
    .replace(/(?<=\b[a-z])[\s.&]+(?=[a-z]\b)/g, '')
    .replace(/&/g, ' and ')
    .replace(/\+/g, ' plus ')
    .normalize('NFC');
  return (plain.match(/\p{Nd}+|[\p{L}\p{M}]+/gu) ?? []).slice(0, MAX_WORDS);
}

export function readWords(text: string): Word[] {
  return writtenWords(text)
    .flatMap(recallWords)
    .filter((word) => word.sound !== '');
}

/** Far quicker than `readWords`, where sounds are not needed. */
export function spellingsIn(text: string): string[] {
  return writtenWords(text).map(spellingOf);
}
