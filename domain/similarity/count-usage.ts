import { affixOf, type End, LONGEST_AFFIX, SHORTEST_AFFIX } from './usage';

export interface WordInUse {
  spelling: string;
  owner: string;
}

/** A part with its number of owners, and the one whose family of marks it runs through, if any. */
export type CountedPart = [part: string, owners: number, family?: string];

const FEWEST_USES_KEPT = 3;
const FEWEST_IN_FAMILY = 4;

function sharing(
  uses: readonly WordInUse[],
  partOf: (spelling: string) => string | false,
): [string, WordInUse[]][] {
  const groups = new Map<string, WordInUse[]>();
  for (const use of uses) {
    const part = partOf(use.spelling);
    if (part && !groups.get(part)?.push(use)) groups.set(part, [use]);
  }
  return [...groups].filter(([, group]) => group.length >= FEWEST_USES_KEPT);
}

/** Counts owners rather than marks, so that one firm's hundred brands do not make its own name look common. */
function counted(part: string, uses: readonly WordInUse[]): CountedPart[] {
  const wordsByOwner = new Map<string, Set<string>>();
  for (const { owner, spelling } of uses)
    wordsByOwner.set(owner, (wordsByOwner.get(owner) ?? new Set<string>()).add(spelling));
  const owners = wordsByOwner.size;
  for (const [owner, words] of wordsByOwner)
    if (words.size >= Math.max(FEWEST_IN_FAMILY, owners)) return [[part, owners, owner]];
  return owners >= FEWEST_USES_KEPT ? [[part, owners]] : [];
}

/** Only words that share a shorter affix can share a longer one. */
function* countAffixes(uses: readonly WordInUse[], end: End, letters: number): Generator<CountedPart[]> {
  for (const [affix, group] of sharing(
    uses,
    (word) => word.length >= letters && affixOf(word, end, letters),
  )) {
    const isWhole = (word: string): boolean =>
      end === 'start' && Math.min(word.length, LONGEST_AFFIX) === letters;
    const words = sharing(group, (word) => isWhole(word) && word).flatMap(([word, same]) =>
      counted(word, same),
    );
    yield letters >= SHORTEST_AFFIX ? [...words, ...counted(affix, group)] : words;
    if (letters < LONGEST_AFFIX) yield* countAffixes(group, end, letters + 1);
  }
}

/** The words, beginnings and endings that are common in one class, a few at each step. */
export function* countUsage(uses: readonly WordInUse[]): Generator<CountedPart[]> {
  yield* countAffixes(uses, 'start', 1);
  yield* countAffixes(uses, 'end', 1);
}
