import { expect, test } from 'vitest';
import { hasWording, toggleWording } from './filing-wording';
import { filterClasses } from './filter-classes';
import { forgottenClasses } from './forgotten-classes';
import { NICE_CLASSES, niceClassOf } from './nice-classes';

test('all 45 classes are described, in order', () => {
  expect(NICE_CLASSES.map(({ number }) => number)).toEqual(Array.from({ length: 45 }, (_, i) => i + 1));
  expect(niceClassOf(25).title).toBe('Clothing and footwear');
  expect(() => niceClassOf(46)).toThrow('There is no class 46');
});

test.each([
  [[25], 'saree shop', [35, 24]],
  [[25, 35], 'shoe shop', []],
  [[42], 'billing software', [9]],
  [[37], 'builder of flats', [36]],
  [[37], 'bike garage', []],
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
  expect(filterClasses(search).map(({ number }) => number)).toEqual(numbers);
});
