import { expect, test } from 'vitest';
import { adviseClasses } from './advise-classes';
import { builtInIndex } from './build-index';
import { groundsForRefusal } from './grounds-for-refusal';
import { worded } from '@mohar/domain/wording/worded';

const advise = (description) => adviseClasses(builtInIndex(), description);

test('the vocabulary covers every class, and every term can be found', () => {
  const { terms } = builtInIndex();
  expect(new Set(terms.map(({ niceClass }) => niceClass)).size).toBe(45);
  expect(terms.length).toBeGreaterThan(6000);
  expect(terms.filter(({ words }) => words.length === 0)).toEqual([]);
});

test.each([
  ['mustard oil', 29],
  ['coconut hair oil', 3],
  ['engine oil for cars', 4],
  ['manufacturer of covers for mobile phones', 9],
  ['AC repair', 37],
  ['steam ironing', 37],
  ['steam irons', 8],
  ['guitar classes', 41],
  ['t-shirt printing', 40],
  ['IT company', 42],
  ['water cans', 32],
  ['metal doors', 6],
  ['doors, not of metal', 19],
  ['sugar-free juice', 32],
  ['whisky except beer', 33],
  ['not only sarees', 25],
  ['hum aam ka achaar banate hain', 29],
  ['spectacles', 10],
  ['sunglasses', 10],
  ['chashma', 10],
  ['contact lenses', 10],
  ['smart glasses', 9],
  ['fire engines', 12],
  ['gym', 41],
  ['gym equipment', 28],
  ['pooja items', 3],
  ['pooja booking', 45],
  ['resturant', 43],
  ['jewllery', 14],
  ['furnitrue', 20],
  ['agarbathi', 3],
  ['lip stick', 3],
  ['drycleaning', 37],
  ['CAFÉ', 43],
  ['साड़ी', 25],
  ['लिपस्टिक', 3],
])('"%s" is class %i', (description, niceClass) => {
  expect(advise(description).suggestions[0]).toMatchObject({ niceClass, fit: 'likely' });
});

test.each([
  ['we run a bakery and cafe', [30, 43]],
  ['it is a bakery, we can make cakes', [30]],
  ['nuts and bolts', [6]],
])('the likely classes of "%s" are %j', (description, classes) => {
  const likely = advise(description).suggestions.filter(({ fit }) => fit === 'likely');
  expect(likely.map(({ niceClass }) => niceClass).sort()).toEqual(classes);
});

test.each([
  [
    'face serum, online store and a skin clinic',
    3,
    { 3: 'face serum', 35: 'online store', 44: 'a skin clinic' },
  ],
  ['Tea and coffee; ghee; spices, zzqxv.', 30, { 30: 'Tea and coffee, spices, zzqxv.', 29: 'ghee' }],
  ['sarees & handbags', null, { 25: 'sarees', 18: 'handbags' }],
  ['retail store for clothes, shoes and bags', 35, { 35: 'retail store for clothes, shoes and bags' }],
  ['repair of phones, laptops and printers', 37, { 37: 'repair of phones, laptops and printers' }],
  ['tea and coffee shop', 43, { 43: 'tea and coffee shop' }],
  ['nuts and bolts', 6, { 6: 'nuts and bolts' }],
])('"%s" in class %s splits into %j', (description, niceClass, parts) => {
  const { split } = adviseClasses(builtInIndex(), description, niceClass);
  expect(Object.fromEntries(split.map((part) => [part.niceClass, part.goods]))).toEqual(parts);
});

test.each(['zzqxv', 'we are the best', '?!'])('"%s" gets no guess', (description) => {
  expect(advise(description)).toEqual({ suggestions: [], forgotten: [], split: [] });
});

test.each([
  ['Apple', [9], 'Apple phones', ['well_known_mark']],
  ['Apple', [31], 'fresh fruit', ['descriptive']],
  ['Apple', [31], undefined, ['descriptive']],
  ['Apple', [], 'fresh fruit', ['descriptive']],
  ['Apple', [31], 'cattle feed', []],
  ['BEST QUALITY RICE', [30], 'rice', ['laudatory']],
  ['Zorvia Best Rice', [30], 'Zorvia rice', []],
  ['555 Rice', [30], 'rice', []],
  ['No. 1 Cement™', [19], '', ['laudatory']],
  ['KwikLoans', [36], 'loans', ['descriptive']],
  ['शुद्ध घी', [29], 'ghee', ['descriptive']],
  ['Crispy', [30], 'biscuits', ['descriptive']],
  ['SUGARFREE BISCUITS', [30], 'biscuits', ['descriptive']],
  ['AntiDandruff', [3], 'shampoo', ['descriptive']],
  ['Sugarfree', [25], 'shirts', []],
  ['Garma Garam Samosa', [30], 'samosas', ['descriptive']],
  ['Meethi Lassi', [29], 'lassi', ['descriptive']],
  ['Crispy', [9], 'speakers', []],
  ['Tamil Nadu Spices', [30], 'spices', ['place_name']],
  ['जयपुर', [14], null, ['place_name']],
  ['Zorvia India', [30], 'spices', []],
  ['Mahatma Gandhi Zorvia', [25], null, ['protected_name']],
  ['महात्मा गांधी', [25], null, ['protected_name']],
  ['U.N.E.S.C.O. Tours', [39], null, ['protected_name']],
  ['W.H.O. Masks', [10], null, ['protected_name']],
  ['Guess Who', [28], null, []],
  ['दिल्ली', [30], null, ['place_name']],
  ['Gandhi & Sons', [25], null, ['surname']],
  ['शीत', [25], null, []],
  ['टाटा', [25], null, ['well_known_mark']],
  ['AMUL', [29], 'milk', ['well_known_mark']],
  ['Tata Fresh', [30], 'tea', ['well_known_mark']],
  ['GOOGLE', [25], 't-shirts', ['well_known_mark']],
  ['Adidaas', [25], 'shoes', ['well_known_mark']],
  ['Haldirams', [30], 'namkeen', ['well_known_mark']],
  ['BisleriPlus', [32], 'water', ['well_known_mark']],
  ['Khadi Naturals', [3], 'soap', ['well_known_mark']],
  ['गूगल', [25], null, ['well_known_mark']],
  ['Amulya Zorvia', [29], 'milk', []],
  ['Goggle Zorvia', [25], null, []],
  ['Hero Zorvia', [30], 'tea', []],
  ['Paracetamol', [5], 'tablets', ['drug_name']],
  ['Azithromycin Plus', [5], null, ['drug_name']],
  ['Zorvasartan', [5], null, ['drug_name']],
  ['Darjeeling Gold', [30], 'tea', ['geographical_indication']],
  ['Basmati King', [30], 'rice', ['geographical_indication']],
  ['Scotch Pride', [33], 'whisky', ['geographical_indication']],
  ['Ilkal Sarees', [25], 'sarees', ['geographical_indication']],
  ['Scotch Zorvia', [16], 'pens', []],
  ['SWISS MILITARY', [18], 'bags', ['false_origin']],
  ['Zorvia Italian', [43], 'restaurant', []],
  ['Ramayan', [3], 'incense', ['religious']],
  ['Shree Ganesh', [3], 'incense', []],
  ['Narendra Modi', [30], 'tea', ['living_person']],
  ['ISRO Zorvia', [9], null, ['protected_name']],
  ['Agrawal Sweets', [30], 'sweets', ['surname']],
  ['Agrawal Zorvia', [30], 'sweets', []],
  ['Fuckwear', [25], null, ['obscene']],
  ['Harshit Zorvia', [25], null, []],
  ['जूता', [25], 'shoes', ['descriptive']],
  ['Doodh', [25], 'shoes', []],
  ['★', [25], null, []],
])('the mark %s in %j for "%s" raises %j', (mark, classes, description, grounds) => {
  expect(groundsForRefusal({ mark, classes, description }).map(({ ground }) => ground)).toEqual(grounds);
});

test('a warning names the words, the provision and the way out', () => {
  expect(worded(groundsForRefusal({ mark: 'Zorvia Ashoka Chakra', classes: [12] }))).toMatchObject([
    {
      severity: 'high',
      words: ['Ashoka', 'Chakra'],
      provision: expect.stringContaining('Emblems and Names'),
      suggestion: expect.stringContaining('Take “Ashoka Chakra” out'),
    },
  ]);
});
