/** What a reply to an examination report can plead, in the order in which it does. */
export const ARGUMENTS = [
  'whole_mark',
  'suggestive',
  'device',
  'acquired',
  'disclaimer',
  'dissimilar',
  'other_goods',
  'common_part',
  'earlier_use',
  'concurrent_use',
  'consent',
] as const;
export type Argument = (typeof ARGUMENTS)[number];

/** They give something up or need a paper, so the expert must choose them. */
export const UNTICKED: readonly Argument[] = ['disclaimer', 'consent'];
