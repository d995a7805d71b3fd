import type { CountedPart } from './count-usage';

export const SHORTEST_AFFIX = 3;
export const LONGEST_AFFIX = 7;

/** The owners in one class among whom a word, or an affix, keeps half its weight. */
const HALVING_OWNERS = { word: 21, affix: 55 };
const LEAST_RARITY = 0.12;
/** An owner in any class counts for this much of one in the mark's own. */
const ELSEWHERE = 0.1;

export type End = 'start' | 'end';

/** Written `pan-` or `-kind`. */
export function affixOf(spelling: string, end: End, letters: number): string {
  const length = Math.min(letters, LONGEST_AFFIX);
  return end === 'start' ? `${spelling.slice(0, length)}-` : `-${spelling.slice(-length)}`;
}

/** How the imported register uses words and their ends. */
export class Usage {
  private readonly inAll = new Map<string, number>();
  private readonly byClass = new Map<number, Map<string, CountedPart>>();

  learn(niceClass: number, parts: readonly CountedPart[]): this {
    this.byClass.set(niceClass, new Map(parts.map((counted) => [counted[0], counted])));
    for (const [part, owners] of parts) this.inAll.set(part, (this.inAll.get(part) ?? 0) + owners);
    return this;
  }

  ownersOf(part: string, classes: readonly number[]): number {
    const inAll = this.inAll.get(part);
    if (!inAll) return 0;
    let most = inAll * ELSEWHERE;
    for (const each of classes) most = Math.max(most, this.byClass.get(each)?.get(part)?.[1] ?? 0);
    return most;
  }

  isBadgeOf(owner: string, part: string, classes: readonly number[]): boolean {
    return classes.some((each) => this.byClass.get(each)?.get(part)?.[2] === owner);
  }
}

export const NO_USAGE = new Usage();

/** The register as it looks from one mark's classes. */
export class Field {
  constructor(
    private readonly usage: Usage,
    private readonly classes: readonly number[],
  ) {}

  /** From 1 for a word that is one trader's, down towards 0 for one that is everybody's. */
  rarityOfWord(spelling: string): number {
    return Math.max(
      LEAST_RARITY,
      1 / (1 + this.usage.ownersOf(spelling, this.classes) / HALVING_OWNERS.word),
    );
  }

  rarityOfAffix(spelling: string, end: End, letters: number): number {
    if (letters < SHORTEST_AFFIX) return 1;
    return (
      1 / (1 + this.usage.ownersOf(affixOf(spelling, end, letters), this.classes) / HALVING_OWNERS.affix)
    );
  }

  isBadgeOf(owner: string, part: string): boolean {
    return this.usage.isBadgeOf(ownerKey(owner), part, this.classes);
  }
}

/** One spelling for an owner's name, however it was punctuated. */
export function ownerKey(name: string): string {
  return name.toLowerCase().replace(/\b(m\/s|private|pvt|limited|ltd|llp)\b|[^\p{L}\p{N}]/gu, '');
}
