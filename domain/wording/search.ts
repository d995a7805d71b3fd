/** Drops what people type either way: case, hyphens, the nukta, and ँ for ं. */
export function foldSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/-|\u093c/g, '')
    .replaceAll('\u0901', '\u0902');
}

export function wordsOf(text: string): string[] {
  return foldSpelling(text).match(/[^\s?!.,:;()'"‘’“”।]+/g) ?? [];
}
