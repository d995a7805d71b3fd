import { FAMOUS_BRANDS } from '../grounds/words/famous-brands';
import type { PreparedMark } from './prepare-mark';
import { spellingsIn } from './read-words';
import type { SharedPart } from './shared-parts';
import { affixOf, LONGEST_AFFIX, SHORTEST_AFFIX } from './usage';

const FAMOUS = new Map(FAMOUS_BRANDS.map((brand) => [spellingsIn(brand.name).join(''), brand]));

/** The better a mark is known, the further off a copy can be and still recall it. */
export function isFamous({ whole, classes }: PreparedMark): boolean {
  const brand = FAMOUS.get(whole.spelling);
  if (!brand) return false;
  return !brand.isAlsoWord || classes.length === 0 || classes.some((each) => brand.classes.includes(each));
}

/** The beginning or ending that runs through this owner's marks, where the other mark has it too. */
export function sharedBadge(
  parts: readonly SharedPart[],
  { owner, field }: PreparedMark,
  side: 'ours' | 'theirs',
): string | undefined {
  if (!owner) return undefined;
  for (const part of parts) {
    const [own, other] = side === 'ours' ? [part.ours, part.theirs] : [part.theirs, part.ours];
    for (let letters = LONGEST_AFFIX; letters > SHORTEST_AFFIX; letters--) {
      for (const end of ['start', 'end'] as const) {
        const affix = affixOf(own.spelling, end, letters);
        const badge = affix.replace('-', '');
        if (other.spelling.includes(badge) && field.isBadgeOf(owner, affix)) return badge;
      }
    }
  }
  return undefined;
}
