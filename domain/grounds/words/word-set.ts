export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Names separated by commas or line ends. */
export function nameList(names: string): string[] {
  return names.trim().split(/\s*[,\n]\s*/);
}

/** Lines of the form `heading: name, name`. */
export function headedLists(lines: string): { heading: string; names: string[] }[] {
  return lines
    .trim()
    .split('\n')
    .map((line) => line.split(': '))
    .map(([heading = '', names = '']) => ({ heading, names: nameList(names) }));
}
