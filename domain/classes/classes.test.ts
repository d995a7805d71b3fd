import { expect, test } from 'vitest';
import { hasWording, toggleWording } from './filing-wording';
import { filterClasses } from './filter-classes';
import { forgottenClasses } from './forgotten-classes';
import { classTitle, NICE_CLASSES } from './nice-classes';
import { word } from '../wording/phrase';
import { inLanguage, loadLanguage } from '../wording/current-language';

test('all 45 classes are described, in order', () => {
  expect(NICE_CLASSES).toEqual(Array.from({ length: 45 }, (_, i) => i + 1));
  expect(word(classTitle(25))).toBe('Clothing and footwear');
  expect(() => classTitle(46)).toThrow('There is no class 46');
});

test.each([
  [[25], 'saree shop', [35, 24]],
  [[25, 35], 'shoe shop', []],
  [[42], 'billing software', [9]],
  [[37], 'builder of flats', [36]],
  [[37], 'bike garage', []],
  [[25], 'साड़ी की दुकान', [35, 24]],
  [[42], 'बिलिंग सॉफ़्टवेयर', [9]],
  [[], 'shop', []],
])('classes %j for "%s" bring a reminder of %j', (classes, description, expected) => {
  expect(forgottenClasses(classes, description).map(({ niceClass }) => niceClass)).toEqual(expected);
});

test.each([
  ['', 'Pickles', 'Pickles'],
  ['achar, ', 'Pickles', 'achar; Pickles'],
  ['mango pickles', 'Pickles', 'mango pickles; Pickles'],
  ['achar; pickles.\npapad', 'Pickles', 'achar\npapad'],
  ['Sugar, jaggery and honey; gur', 'Sugar, jaggery and honey', 'gur'],
])('tapping wording changes %j with %j into %j', (description, wording, result) => {
  expect(toggleWording(description, wording)).toBe(result);
  expect(hasWording(result, wording)).toBe(!hasWording(description, wording));
});

test.each([
  ['Class 9', [9]],
  ['२५', [25]],
  ['SOAPS', [3]],
  ['hair oil', [3]],
  ['46', []],
])('searching the classes for "%s" finds %j', (search, numbers) => {
  expect(filterClasses(search)).toEqual(numbers);
});

test.each([
  ['क्लास ९', [9]],
  ['साबुन', [3]],
  ['soap', [3]],
  ['जूता', [25]],
  ['साडी', [25]],
  ['फर्नीचर', [20]],
  ['मिठाइयां', [30]],
])('in Hindi, searching the classes for "%s" finds %j', async (search, numbers) => {
  await loadLanguage('hi');
  expect(inLanguage('hi', () => filterClasses(search))).toEqual(numbers);
});
