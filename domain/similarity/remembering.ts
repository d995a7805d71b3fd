const MOST_REMEMBERED = 20_000;

/** Marks and goods repeat the same words endlessly, and reading one takes many regular expressions. */
export function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const remembered = new Map<string, Value>();
  return (text) => {
    const known = remembered.get(text);
    if (known !== undefined) return known;
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    const value = read(text);
    remembered.set(text, value);
    return value;
  };
}
