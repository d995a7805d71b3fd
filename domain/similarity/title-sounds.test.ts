import { expect, test } from 'vitest';
import { soundsLike } from './title-sounds';

test.each([
  ['KAMAL', 'कमल'],
  ['Kamla', 'कमला'],
  ['Kaveri', 'कावेरी'],
  ['Cauvery', 'कावेरी'],
  ['Shree Laxmi Sweets', 'श्री लक्ष्मी स्वीट्स'],
  ['Punjab Tadka', 'पंजाब तड़का'],
  ['Sunrise', 'सनराइज़'],
  ['Zaika', 'जायका'],
  ['Annapurna 24', 'अन्नपूर्णा २४'],
  ['Amrit', 'અમૃત'],
  ['ज़ायक़ा', 'जायका'],
])('%s and %s find each other', (one, other) => {
  expect([soundsLike(one, other), soundsLike(other, one)]).toEqual([true, true]);
});

test.each([
  ['kam', 'नया कमल', true],
  ['kamal sweets', 'कमल Sweets', true],
  ['kamal chai', 'कमल', false],
  ['kabir', 'कावेरी', false],
  ['ram', 'रोमा', false],
  ['मल', 'KAMAL', false],
  ['komal', 'KAMAL', false],
  ['(.*', 'कमल', false],
])('whether "%s" finds %s by sound is %s', (search, title, isFound) => {
  expect(soundsLike(title, search)).toBe(isFound);
});
