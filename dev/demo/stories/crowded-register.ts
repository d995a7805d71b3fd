// All made up, by joining everyday words. The numbers lie beyond any that the Registry has given.
import type { Listing } from './register-entries';

const NAMES =
  `AAROHI AMBAR ANANYA ANMOL BADAL BASANT CHANDAN CHETAK DARPAN DHARA DHRUV GAGAN GULMOHAR HANSA HIMANI INDRA
  JHARNA JUGNU KANAK KESAR KIRAN KOYAL LEHAR MADHUR MAYUR MEGHA MOTI NAVYA NEELAM OJAS PALASH PARAG PAVAN PRAGATI RATNA
  RIMJHIM SAGAR SANGAM SAVERA SHIKHAR SITARA SUGANDH TARANG TEJAS TITLI UDAAN UTSAV VASUDHA VIHAAN ZARIYA`.split(
    /\s+/,
  );
const PRAISE = ['SHREE', 'ROYAL', 'NEW', 'SUPER', 'MAHA'];
const TOWNS = ['Indore', 'Salem', 'Rajkot', 'Patna', 'Nashik', 'Cuttack', 'Jammu'];

const TRADES: [niceClass: number, trade: string, ending: string, goods: string[]][] = [
  [3, 'Herbals', 'GLOW', ['Soap; shampoo', 'Incense sticks', 'Face cream; hair oil']],
  [5, 'Pharma', 'CURE', ['Medicines for humans', 'Ayurvedic medicines', 'Dietary supplements']],
  [9, 'Electronics', 'TRON', ['Mobile apps', 'Batteries; chargers', 'Helmets']],
  [25, 'Fashion', 'WEAR', ['Sarees; kurtas', 'Footwear', 'Shirts; trousers']],
  [29, 'Agro', 'FRESH', ['Milk; ghee', 'Pickles; jams', 'Edible oils']],
  [30, 'Foods', 'BHOG', ['Tea; coffee', 'Rice; flour', 'Spices', 'Biscuits; sweets']],
  [35, 'Traders', 'KART', ['Retail sale of groceries', 'Advertising', 'Retail sale of clothing']],
  [41, 'Academy', 'GYAN', ['Coaching classes', 'Film production', 'Gyms']],
  [42, 'Technologies', 'SOFT', ['Software as a service', 'Website design', 'Interior design']],
  [43, 'Hotels', 'STAY', ['Restaurants; cafés', 'Hotels', 'Catering']],
];

/** Each name once in each trade, so that a name check has rivals to rank and common words to discount. */
export const CROWD: Listing[] = TRADES.flatMap(([niceClass, trade, ending, goods], tradeAt) =>
  NAMES.map((name, nameAt): Listing => {
    const inTurn = (choices: string[]): string => choices[(nameAt + tradeAt) % choices.length] ?? '';
    return [
      String(9_010_000 + 1000 * tradeAt + 13 * nameAt),
      inTurn([name, `${inTurn(PRAISE)} ${name}`, `${name} ${trade.toUpperCase()}`, name + ending]),
      niceClass,
      `${inTurn(TOWNS)} ${name[0]}${name.slice(1).toLowerCase()} ${trade}`,
      inTurn(goods),
    ];
  }),
);
