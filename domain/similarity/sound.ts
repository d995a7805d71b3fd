/** Numerals and letter names, which marks swap freely for the words that they sound like. */
const SAID_AS = new Map([
  ...'zero one two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((name, numeral): [string, string] => [String(numeral), name]),
  ...Object.entries({ eye: 'i', you: 'u', x: 'ex', ez: 'easy', q: 'kyu', cue: 'kyu', aum: 'om' }),
]);

/** Applied in order. `C` holds the sound of "ch" until the letter c has been read. */
const SPELLING_TO_SOUND: readonly [RegExp, string][] = [
  [/^kn|^pn/, 'n'],
  [/^wr/, 'r'],
  [/^ps/, 's'],
  [/^x(?=[aeiouy])/, 'z'],
  [/^x(?=.*[aeiouy])/, 'ex'],
  [/x/g, 'ks'],
  [/igh(?=t|$)/g, 'i'],
  [/[ts]ion/g, 'san'],
  [/ture$/, 'char'],
  [/(?<=[qg])ue$/, ''],
  [/ign(?=s?$)/, 'in'],
  [/qu/g, 'kv'],
  [/ch(?=[rl]|em|n)|(?<=s|te)ch/g, 'k'],
  [/t?c?ch+/g, 'C'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/C/g, 'c'],
  [/d?ge(?=s?$)/, 'je'],
  [/ph/g, 'f'],
  [/(?<=[aeiou])zh/g, 'l'],
  // Aspiration is written or left out at will: Gita and Geetha, Sri and Shri.
  [/(?<=[bdgjkstrwz])h+|(?<=[aeiou])h$/g, ''],
  [/(?<=[aeiouy][^aeiouy]|n[sj])e(?=s?$)/, ''],
  [/ee|ea|ie$|ey$/g, 'i'],
  [/oo|ew(?![aeiou])|ue$/g, 'u'],
  [/[ao]u|[ao]w(?![aeiou])|oa/g, 'o'],
  [/w/g, 'v'],
  [/(?<=.)y/g, 'i'],
  [/(\D)\1+/g, '$1'],
  [/[ae]i(?![aeou])|ae/g, 'e'],
];

/** One spelling for all the ways in which a lower-case Latin word is written in India: laxmi and lakshmee give `laksmi`. */
export function soundOf(word: string): string {
  const said = SAID_AS.get(word) ?? word;
  // Initials are read letter by letter, so no spelling rule applies to them.
  if (said.length <= 4 && !/[aeiouy]/.test(said)) return said;
  return SPELLING_TO_SOUND.reduce((sound, [from, to]) => sound.replace(from, to), said);
}

const BLURRED: Record<string, string> = {
  e: 'i',
  o: 'u',
  y: 'i',
  g: 'k',
  d: 't',
  b: 'p',
  f: 'p',
  v: 'p',
  c: 's',
  j: 's',
  z: 's',
  m: 'n',
};

/** A sound with its easily confused letters merged. Good for finding candidates, too coarse for scoring them. */
export function blur(sound: string): string {
  let blurred = '';
  for (const letter of sound) blurred += BLURRED[letter] ?? letter;
  return blurred;
}

/** The blurred consonants alone, which survive a change of script best. */
export function skeletonOf(sound: string): string {
  return blur(sound).replace(/[aiuh]/g, '');
}
