const LAST_CLASS = 45;

/** Each had no word mark in at least one of issues 2179 to 2291, so its absence proves nothing. */
const QUIET_CLASSES = [2, 4, 8, 13, 15, 17, 22, 23, 26, 27, 34, 40, 45];

/** The runs of classes whose part of a Journal issue must be missing. Nothing in an issue says how many parts it has. */
export function missingClasses(present: number[]): { from: number; to: number }[] {
  const edges = [0, ...present, LAST_CLASS + 1].sort((one, other) => one - other);
  return edges
    .map((edge, at) => ({ from: edge + 1, to: (edges[at + 1] ?? 0) - 1 }))
    .filter(
      ({ from, to }) => to - from >= QUIET_CLASSES.filter((quiet) => quiet >= from && quiet <= to).length,
    );
}
