const BASE_FORM_RULES: readonly [RegExp, string][] = [
  [/(?<=..)ies$/, 'y'],
  [/(?<=ss|sh|ch|x|^bus|^gas|^lens)es$/, ''],
  [/(?<=.[^s])(?<!^bu|^ga|^len|^new)s$/, ''],
  [/(?<=..)ie$/, 'y'],
  [/(?<=...)our(?=$|ed|ing|ant)/, 'or'],
  [/(?<=...[iy])s(?=e[dr]?$|ing$|ation)/, 'z'],
  [/(?<=[tb])re$/, 'er'],
];

/** Singular, in one form for British and American English. */
export function baseFormOf(word: string): string {
  // Latin accents and the Devanagari nukta are typed or left out at will.
  const plain = word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u093c]/g, '');
  return BASE_FORM_RULES.reduce((form, [from, to]) => form.replace(from, to), plain);
}
