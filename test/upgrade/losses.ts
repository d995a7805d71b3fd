import { type Phrase, word } from '@mohar/domain/wording/phrase';
import { DELIBERATE_CHANGES } from './deliberate-changes';

const isNested = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function lossesInList(before: unknown[], after: unknown[], where: string): string[] {
  return before.flatMap((item, index) => {
    const hasId = isNested(item) && 'id' in item;
    const namesakes = hasId ? after.filter((other) => isNested(other) && other.id === item.id) : after;
    const likeliest = hasId ? namesakes[0] : after[index];
    const found = losses(item, likeliest, where);
    return found.length > 0 && namesakes.some((other) => losses(item, other, where).length === 0)
      ? []
      : found;
  });
}

/** Each value of `before` that `after` has lost or changed. Fields and items may be added, and text may become a phrase. */
export function losses(before: unknown, after: unknown, where: string): string[] {
  if (before === after || DELIBERATE_CHANGES.some((change) => change.test(where))) return [];
  if (Array.isArray(before) && Array.isArray(after)) return lossesInList(before, after, where);
  if (isNested(before) && isNested(after))
    return Object.entries(before).flatMap(([key, value]) => losses(value, after[key], `${where}.${key}`));
  if (typeof before === 'string' && isNested(after) && 'id' in after)
    return losses(before, word(after as unknown as Phrase), where);
  return [
    `${where}: ${JSON.stringify(before)?.slice(0, 200)} became ${JSON.stringify(after)?.slice(0, 200)}`,
  ];
}

/** One example from each place, so that a failure stays readable. */
export function oneOfEach(found: string[]): string[] {
  return [...new Map(found.map((loss) => [loss.split(': ')[0], loss])).values()];
}
