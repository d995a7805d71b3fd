import { distance } from 'fastest-levenshtein';
import { likeness, settingOf } from './likeness';
import type { PreparedMark } from './prepare-mark';
import type { Word } from './read-words';

/** One letter makes another name of RAM or ABC. */
const SHORTEST_COPIED_WORD = 4;
const LONGEST_ENDING = 4;
/** A name that is longer by more than this may have another word run into it. */
const MOST_LETTERS_APART = 1;

/** How one word was changed in a mark that is otherwise spelt the same. */
export type Alteration = 'plural' | 'letter' | 'ending';

/** Such marks look alike at a glance, though common words count for little and an ending can change a word's sound. */
export function alterationOf(
  { words: ours }: PreparedMark,
  { words: theirs }: PreparedMark,
): Alteration | undefined {
  if (ours.length !== theirs.length) return undefined;
  const differs = ({ spelling }: Word, at: number): boolean => spelling !== theirs[at]?.spelling;
  const at = ours.findIndex(differs);
  if (ours.some((word, later) => later > at && differs(word, later))) return undefined;
  const [our, their] = [ours[at]?.spelling ?? '', theirs[at]?.spelling ?? ''];
  const [shorter, longer] = our.length < their.length ? [our, their] : [their, our];
  const added = longer.length - shorter.length;
  if (longer.length < SHORTEST_COPIED_WORD || added > LONGEST_ENDING) return undefined;
  const isExtended = shorter.length >= SHORTEST_COPIED_WORD && longer.startsWith(shorter);
  if (isExtended && added === 1 && longer.endsWith('s')) return 'plural';
  if (ours.length > 1 && distance(our, their) === 1) return 'letter';
  return isExtended ? 'ending' : undefined;
}

function nameAmongWeakWords({ words, leading }: PreparedMark): Word | undefined {
  return words.length > 1 && leading.length === 1 ? leading[0] : undefined;
}

/** From 0 to 1. A trade word in common does not make RAM TRADERS and RAJ TRADERS more alike than RAM and RAJ. */
export function likenessOfWholes(ours: PreparedMark, theirs: PreparedMark): number {
  const setting = settingOf(ours, theirs);
  const asWholes = likeness(ours.whole, theirs.whole, setting);
  const [our, their] = [nameAmongWeakWords(ours), nameAmongWeakWords(theirs)];
  if (asWholes === 0 || !our || !their || ours.whole.sound === theirs.whole.sound) return asWholes;
  const namesDecide =
    ours.words.indexOf(our) === theirs.words.indexOf(their) &&
    Math.abs(our.spelling.length - their.spelling.length) <= MOST_LETTERS_APART &&
    !alterationOf(ours, theirs);
  return namesDecide ? Math.min(asWholes, likeness(our, their, setting)) : asWholes;
}
