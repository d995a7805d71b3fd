import type { MatterSummary } from '../matters/contract';
import { matterLink } from '../matters/status';

export type Group<Matter> = [Matter, ...Matter[]];

/**
 * Each brand takes the place of its first matter. Anything that is not a mark stands alone.
 * When `matters` is only the start of a list, its brands are completed from `whole`.
 */
export function groupByBrand<Matter extends Pick<MatterSummary, 'id' | 'brandKey'>>(
  matters: readonly Matter[],
  whole: readonly Matter[] = [],
): Group<Matter>[] {
  const groups = new Map<string, Group<Matter>>();
  for (const matter of matters) {
    const key = matter.brandKey ?? matter.id;
    const group = groups.get(key);
    if (group) group.push(matter);
    else groups.set(key, [matter]);
  }
  const listed = new Set(matters.map(({ id }) => id));
  for (const matter of whole)
    if (matter.brandKey && !listed.has(matter.id)) groups.get(matter.brandKey)?.push(matter);
  return [...groups.values()];
}

/** As its owner named it, or else as its word mark spells it. */
export function nameOfBrand(marks: Group<Pick<MatterSummary, 'title' | 'brandName' | 'isLogo'>>): string {
  const named = marks.find(({ brandName, isLogo }) => !brandName && !isLogo) ?? marks[0];
  return named.brandName ?? named.title;
}

export function byClass<Matter extends Pick<MatterSummary, 'niceClass' | 'isLogo'>>(
  marks: readonly Matter[],
): Matter[] {
  return [...marks].sort(
    (a, b) => (a.niceClass ?? 0) - (b.niceClass ?? 0) || Number(a.isLogo) - Number(b.isLogo),
  );
}

/** A brand is opened through any of its marks. */
export function brandLink(matterId: string): string {
  return `${matterLink(matterId)}/brand`;
}
