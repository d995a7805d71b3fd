// A change of language mounts every screen afresh, since React Compiler keeps whatever a screen has worded.
// What was typed crosses over here.

const FORM = 'form:';

const readers = new Map<string, () => unknown>();
export const carriedOver = new Map<string, unknown>();
const formNames = new WeakMap<object, string>();
let formsNamed = 0;

/** Has `read` called at a change of language, until the returned function is called. */
export function offerToCarry(key: string, read: () => unknown): () => void {
  carriedOver.delete(key);
  readers.set(key, read);
  return () => void (readers.get(key) === read && readers.delete(key));
}

export function carryOver(): void {
  for (const [key, read] of readers) carriedOver.set(key, read());
}

export function nameOfForm(schema: object): string {
  const name = formNames.get(schema) ?? `${FORM}${formsNamed++}`;
  formNames.set(schema, name);
  return name;
}

export function isFormOpen(): boolean {
  return [...readers.keys()].some((key) => key.startsWith(FORM));
}
