import { namesIn } from '../india/names';

const DEAD_STATUS = /^\s*(?:abandoned|withdrawn|refused|removed|cancelled)\b/i;

/** Only the style of writing may differ: a name that is merely close is just what a watch should catch. */
function isSameOwner(ownerName: string | null, proprietor: string): boolean {
  const [own] = namesIn(ownerName ?? '');
  return own !== undefined && namesIn(proprietor).includes(own);
}

/** Whether a similar entry is a threat: it is alive, and somebody else's. */
export function raisesAlert(
  entry: { proprietor: string; status: string | null },
  owner: { ownerName: string | null; holdsNumber: boolean },
): boolean {
  return (
    !owner.holdsNumber &&
    !isSameOwner(owner.ownerName, entry.proprietor) &&
    !DEAD_STATUS.test(entry.status ?? '')
  );
}
