/** Splitting on it leaves the gaps at the odd places. */
export const GAP = /(\[\[[^[\]]{1,300}\]\])/;

/** Stands where a fact is missing. It is plain text, so that it survives Word and printing to PDF. */
export function gap(wanted: string): string {
  return `[[${wanted}]]`;
}

export function findGaps(text: string): string[] {
  const marked = text.split(GAP).filter((_, at) => at % 2 === 1);
  return [...new Set(marked.map((each) => each.slice(2, -2).replace(/\s+/g, ' ').trim()))];
}
