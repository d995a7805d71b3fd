import { inLanguage } from './current-language';
import { ENGLISH } from './en';
import type { Language } from './languages';
import { type MessageId, type Phrase, word, type Words } from './phrase';

/** A reply as it is read from storage, so a phrase may stand where the contract has text. */
export type Phrased<Value, Name = ''> = Value extends string
  ? string extends Value
    ? string | (Name extends `${string}${'At' | 'On' | 'Since' | 'Id'}` | 'id' ? never : Phrase)
    : Value
  : { [Key in keyof Value]: Phrased<Value[Key], Key> };

/** The same, where only some fields are Mohar's own words. */
export type PhrasedIn<Value, Key extends keyof Value> = Omit<Value, Key> & Phrased<Pick<Value, Key>>;

export type Worded<Value> = Value extends { id: MessageId }
  ? string
  : Value extends Date
    ? Value
    : { [Key in keyof Value]: Worded<Value[Key]> };

function isPhrase(value: object): value is Phrase {
  const { id } = value as { id?: unknown };
  return typeof id === 'string' && id.includes('.') && id in ENGLISH;
}

/** A copy with each phrase and each string replaced, however deep. */
function replaceWords(value: unknown, replace: (words: Words) => string): unknown {
  if (typeof value === 'string') return replace(value);
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  if (Array.isArray(value)) return value.map((item) => replaceWords(item, replace));
  if (isPhrase(value)) return replace(value);
  const fields: Record<string, unknown> = { ...value };
  for (const key in fields) if (key !== 'wordedFrom') fields[key] = replaceWords(fields[key], replace);
  return fields;
}

/** A copy with every phrase in it worded. */
export function worded<Value>(value: Value): Worded<Value> {
  return replaceWords(value, word) as Worded<Value>;
}

/** The same for a reply that the app will keep. It lists its phrases, so that `reworded` needs no server. */
export function wordedToKeep(reply: object): object {
  const phrases = new Map<string, Phrase>();
  const copy = replaceWords(reply, (words) => {
    const text = word(words);
    if (typeof words === 'object') phrases.set(text, words);
    return text;
  }) as object;
  return phrases.size > 0 ? { ...copy, wordedFrom: [...phrases.values()] } : copy;
}

/** Kept replies, turned from the language that they came in to the current one. */
export function reworded(kept: unknown, from: Language): unknown {
  const { wordedFrom, pages } = (kept ?? {}) as { wordedFrom?: Phrase[]; pages?: unknown };
  if (!wordedFrom)
    return Array.isArray(pages)
      ? { ...(kept as object), pages: pages.map((page) => reworded(page, from)) }
      : kept;
  const known = wordedFrom.filter(isKnown);
  const newTexts = new Map(known.map((one) => [inLanguage(from, () => word(one)), word(one)]));
  return replaceWords(kept, (words) => newTexts.get(word(words)) ?? word(words));
}

/** A newer server has messages that this app lacks. */
function isKnown(one: Phrase): boolean {
  return (
    isPhrase(one) &&
    Object.values(one.values ?? {}).every((value) => typeof value !== 'object' || isKnown(value))
  );
}
