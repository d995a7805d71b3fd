const TRADING_AS = /\b(?:trading as|t\/a|(?:sole )?proprietor of)\b/;
const TITLE = /^\s*(?:m\/s|messrs|mr|mrs|ms|miss|smt|dr)\b/;
const LONG_FORMS = new Map(Object.entries({ pvt: 'private', ltd: 'limited', co: 'company', '&': 'and' }));

// Spaces go too, because text taken from a PDF splits words.
function nameKey(name: string): string {
  const words =
    name
      .replace(TITLE, '')
      .replace('(p)', ' pvt ')
      .match(/[\p{L}\p{M}\p{N}]+|&/gu) ?? [];
  return words.map((word) => LONG_FORMS.get(word) ?? word).join('');
}

/** Keys for a legal name and any name that it trades under. Only the style of writing is left out. */
export function namesIn(written: string): string[] {
  return written.toLowerCase().split(TRADING_AS).map(nameKey).filter(Boolean);
}

export function isSameName(one: string, other: string): boolean {
  return namesIn(one).join() === namesIn(other).join();
}

/** A sole proprietor is one person with or without their trading name. */
export function isSamePerson(one: string, other: string): boolean {
  const names = namesIn(one);
  return one === other || namesIn(other).some((name) => names.includes(name));
}

/** For marks and titles, where capitals, a ™ sign and a closing full stop make no difference. */
export function isSameTitle(one: string, other: string): boolean {
  const plain = (title: string): string =>
    title
      .toLowerCase()
      .replace(/[™®©]|\.$/g, '')
      .replace(/[‘’]/g, "'")
      .trim();
  return plain(one) === plain(other);
}
