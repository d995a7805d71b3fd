/** Running text, or a table's rows of cells. */
export type Block = string | string[][];

const BETWEEN_CELLS = /(?:^| )\|(?= |$)/;

/** A version's text keeps each row of a table as one paragraph, with bars between its cells. */
export function findTables(paragraphs: readonly string[]): Block[] {
  const runs: string[][][] = [];
  for (const paragraph of paragraphs) {
    const cells = paragraph.split(BETWEEN_CELLS);
    const run = runs.at(-1);
    if (run?.[0]?.length === cells.length) run.push(cells);
    else runs.push([cells]);
  }
  return runs.map((rows) =>
    // People also type a bar in a letterhead, and to end a Hindi sentence.
    rows.length > 1 && rows.some((cells) => cells.length > 1 && cells.at(-1))
      ? rows.map((cells) => cells.map((cell) => cell.trim()))
      : rows.map((cells) => cells.join(' |').trim()).join('\n\n'),
  );
}
