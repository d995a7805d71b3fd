import { romanise } from '../similarity/romanise';
import { soundOf } from '../similarity/sound';
import { TRADE_SPELLINGS } from './words/praise';

export interface MarkWord {
  typed: string;
  /** Lower case, in the dictionary's spelling. */
  plain: string;
}

/** Stock phrases with figures come first, so that each stays one word. */
const WORD =
  /\b(?:no|number|a)[\s.-]*1\b|\b100\s?%|\b24\s?(?:[x/*]\s?7|hours?|hrs)\b|[\p{L}\p{M}\p{N}]+(?:['’]s\b)?/giu;
const LONGEST_NAME_WORDS = 8;

export function plainOf(typed: string): string {
  const plain = typed.toLowerCase().replace(/['’]s$|[\s.-]/g, '');
  if (plain === '100%') return 'total';
  if (/^24[x/*h]/.test(plain)) return '24x7';
  return TRADE_SPELLINGS.get(plain) ?? plain;
}

export function wordsOfMark(mark: string): MarkWord[] {
  const text = mark.replace(/[™®©]/g, ' ').normalize('NFKC');
  return (text.match(WORD) ?? []).map((typed) => ({ typed, plain: plainOf(typed) }));
}

/** Scripts differ on the short "a" above all, so a name in an Indian script is matched without it. */
function spokenKey(latin: string): string {
  return soundOf(latin.replaceAll('aya', 'ai')).replace(/(?<=.)a/g, '');
}

export interface FoundName<Entry> {
  entry: Entry;
  words: MarkWord[];
}

/** Makes a search for listed names among a mark's words, however they are spaced and in any Indian script. */
export function nameFinder<Entry>(
  names: readonly (readonly [string, Entry])[],
): (words: MarkWord[]) => FoundName<Entry>[] {
  const written = new Map(names.map(([name, entry]) => [name.replaceAll(' ', ''), entry]));
  const spoken = new Map([...written].map(([name, entry]) => [spokenKey(name), entry]));
  const lookUp = (text: string): Entry | undefined => {
    const latin = romanise(text);
    if (latin === text) return written.get(text);
    const key = spokenKey(latin);
    return written.get(latin) ?? (key.length > 3 ? spoken.get(key) : undefined);
  };

  return (words) =>
    words.flatMap((_word, start) =>
      words.slice(start, start + LONGEST_NAME_WORDS).flatMap((_last, length) => {
        const run = words.slice(start, start + length + 1);
        const entry = lookUp(run.map(({ plain }) => plain).join(''));
        return entry === undefined ? [] : { entry, words: run };
      }),
    );
}
