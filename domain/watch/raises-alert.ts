const TRADING_AS = /\b(?:trading as|t\/a|(?:sole )?proprietor of)\b/;
const TITLE = /^\s*(?:m\/s|messrs|mr|mrs|ms|miss|smt|dr)\b/;
const LONG_FORMS = new Map(Object.entries({ pvt: 'private', ltd: 'limited', co: 'company', '&': 'and' }));
const DEAD_STATUS = /^\s*(?:abandoned|withdrawn|refused|removed|cancelled)\b/i;

// Spaces go too, because text taken from a PDF splits words.
function nameKey(name: string): string {
  const words =
    name
      .replace(TITLE, '')
      .replace('(p)', ' pvt ')
      .match(/[\p{L}\p{M}\p{N}]+|&/gu) ?? [];
  return words.map((word) => LONG_FORMS.get(word) ?? word).join('');
}

function namesIn(proprietor: string): string[] {
  return proprietor.toLowerCase().split(TRADING_AS).map(nameKey).filter(Boolean);
}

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
