/** `unknown` when either mark has no class. */
export type ClassRelation = 'same' | 'related' | 'unrelated' | 'unknown';

/** Nice classes whose goods or services share makers, shops or buyers. Each is related to the rest of its trade. */
const TRADES: Record<string, readonly number[]> = {
  'chemicals and coatings': [1, 2, 17],
  'fuels and industrial oils': [1, 4],
  'farm inputs': [1, 5, 31],
  'farming and gardening': [31, 44],
  'cleaning chemicals': [1, 3],
  'personal care': [3, 5, 44],
  'toiletries and brushes': [3, 21],
  'incense and candles': [3, 4],
  medicine: [5, 10, 44],
  'building materials': [6, 19, 37],
  'paints and plasters': [2, 19],
  'pipes and plumbing': [6, 11, 17, 19],
  'hardware and tools': [6, 7, 8],
  'boards and furniture': [6, 19, 20],
  'electrical goods': [7, 9, 11],
  'vehicles and their upkeep': [7, 12, 37],
  lubricants: [4, 12],
  transport: [12, 39],
  kitchenware: [8, 11, 21],
  'software and telecoms': [9, 38, 42],
  'publishing and teaching': [9, 16, 41],
  payments: [9, 36],
  music: [15, 41],
  'games and sport': [28, 41],
  sportswear: [25, 28],
  'fireworks and toys': [13, 28],
  fashion: [14, 18, 25],
  clothing: [24, 25, 26],
  'fibre and cloth': [22, 23, 24],
  'dyeing and tailoring': [24, 25, 40],
  printing: [16, 40],
  packaging: [16, 17, 22],
  furnishing: [20, 24, 27],
  food: [29, 30, 31],
  'eating out': [29, 30, 32, 43],
  drinks: [32, 33, 43],
  'pan and tobacco': [31, 34],
  property: [36, 37],
  'building design': [37, 42],
  travel: [39, 43],
  'business advice': [35, 36, 45],
  'online business': [35, 42],
};

export const RETAIL_CLASS = 35;
const SOLD_IN_OWN_SHOPS = [3, 5, 9, 14, 18, 20, 24, 25, 29, 30];
const GROUPS = [...Object.values(TRADES), ...SOLD_IN_OWN_SHOPS.map((goods) => [goods, RETAIL_CLASS])];

/** The classes related to any of these, without these themselves, in order. */
export function relatedClassesOf(classes: readonly number[]): number[] {
  const neighbours = GROUPS.filter((group) => group.some((member) => classes.includes(member))).flat();
  return [...new Set(neighbours)].filter((member) => !classes.includes(member)).sort((a, b) => a - b);
}

export const RELATED_CLASSES: Record<number, readonly number[]> = Object.fromEntries(
  Array.from({ length: 45 }, (_, index) => [index + 1, relatedClassesOf([index + 1])]),
);

export function classRelation(ours: readonly number[], theirs: readonly number[]): ClassRelation {
  if (ours.length === 0 || theirs.length === 0) return 'unknown';
  if (ours.some((own) => theirs.includes(own))) return 'same';
  const related = ours.some((own) => theirs.some((other) => RELATED_CLASSES[own]?.includes(other)));
  return related ? 'related' : 'unrelated';
}
