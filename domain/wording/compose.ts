import { phrase, type Phrase, type Words } from './phrase';

/** What a person typed, which reads the same in every language. */
export function typed(text: string): Phrase {
  return phrase('common.text', { text });
}

/** What the admin typed, with the translations that they gave it. */
export function translated(text: string, translations: Phrase['translations']): Phrase {
  return { ...typed(text), translations };
}

type Part = Phrase | string | false | null | undefined;

function join(parts: Part[], pair: (first: Phrase, second: Phrase) => Phrase): Phrase {
  const present = parts.flatMap((part) => (part ? [part] : []));
  const [only = ''] = present;
  if (present.length <= 1) return typeof only === 'string' ? typed(only) : only;
  const half = Math.ceil(present.length / 2);
  return pair(join(present.slice(0, half), pair), join(present.slice(half), pair));
}

/** Whole sentences, one to a line. A string is what a person typed; empty parts are left out. */
export function lines(...parts: Part[]): Phrase {
  return join(parts, (above, below) => phrase('common.lines', { above, below }));
}

/** The same, or null when there is nothing to say. */
export function linesIfAny(...parts: Part[]): Phrase | null {
  return parts.some(Boolean) ? lines(...parts) : null;
}

/** Whole sentences, as one paragraph. */
export function sentences(...parts: Part[]): Phrase {
  return join(parts, (first, second) => phrase('common.sentences', { first, second }));
}

/** Such as "A, B and C". */
export function listed(items: readonly Words[], lastWord: 'and' | 'or' | 'commas' = 'and'): Phrase {
  const leading = join(items.slice(0, -1), (first, second) => phrase('common.commas', { first, second }));
  return join([items.length > 1 && leading, items.at(-1)], (first, second) =>
    phrase(`common.${lastWord}`, { first, second }),
  );
}
