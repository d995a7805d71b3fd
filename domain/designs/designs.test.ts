import { expect, test } from 'vitest';
import { word } from '../wording/phrase';
import { renewalStanding } from '../renewals/standing';
import { checkoutWarning, describePeriods } from '../renewals/wording';
import { worded } from '../wording/worded';
import { ARTICLES } from './articles';
import { describeLocarno, parseLocarno } from './locarno';
import { suggestLocarno } from './suggest-locarno';

test.each(['09-01', '9-1', ' 09.01 ', '0901', '09 – 01', 'Class 09/01', 'LOC Cl. 9 01', '०९-०१'])(
  '%j is class 09-01',
  (typed) => expect(parseLocarno(typed)).toBe('09-01'),
);

test.each(['9', '901', '33-01', '00-01', '09-01, 07-01', 'bottle', ''])('%j is no class', (typed) =>
  expect(parseLocarno(typed)).toBeNull(),
);

test.each([
  ['Table lamp', '26-05'],
  ['CEILING FANS', '23-04'],
  ['Cap for bottles', '09-07'],
  ['bottle opener', '07-06'],
  ['Tooth brush', '04-02'],
  ['lunchboxes', '07-07'],
  ['Kitchen knives', '08-03'],
  ['Batteries', '13-02'],
  ['Toy car', '21-01'],
  ['पानी की बोतल', '09-01'],
  ['बोतल का ढक्कन', '09-07'],
  ['लकड़ी की कुर्सियाँ', '06-01'],
  ['बच्चों के जूते', '02-04'],
  ['गोल मेज', '06-03'],
  ['widget', undefined],
])('%j suggests %s first', (article, code) => expect(suggestLocarno(article)[0]?.code).toBe(code));

test('every listed subclass can be entered, once, and has a class name', () => {
  const codes = ARTICLES.trim()
    .split('\n')
    .map((line) => line.slice(0, 5));
  expect([...new Set(codes.map(parseLocarno))]).toEqual(codes);
  for (const code of codes) expect(word(describeLocarno(code))).toMatch(/^\d\d-\d\d · \w/);
});

test('a design has no late period, and lapses for good after a year', () => {
  const design = {
    right: 'design',
    registeredOn: '2018-02-01',
    expiresOn: '2027-08-01',
    paidUntil: null,
  } as const;
  const on = (day: string) => renewalStanding(design, day)!;
  expect(
    ['2026-07-31', '2027-08-01', '2027-08-02', '2028-08-01', '2028-08-02'].map((day) => on(day).period),
  ).toEqual(['not_open', 'on_time', 'restoration', 'restoration', 'lapsed']);
  expect(describePeriods(on('2027-08-01')).map(({ period }) => period)).toEqual(['on_time', 'restoration']);
  expect(worded(checkoutWarning(on('2027-07-31'), '2027-07-31'))).toContain('the design ceases');
});
