import { expect, test } from 'vitest';
import { parseInput } from '../contract/parse-input';
import { parseIntake } from '../intake/intake';
import { applicationsOf, brandForm } from './brand-form';
import { fillClasses } from './fill-classes';
import { gapsOf } from './gaps';

const context = { now: new Date('2027-03-01T06:00:00Z') };
const coffee = { niceClass: 30, name: true, description: 'Roasted coffee' };
const cafe = { niceClass: 43, name: true, description: 'Café services' };
const owner = {
  ownerName: 'Asha Rao',
  address: '14 MG Road',
  city: 'Mysuru',
  state: 'Karnataka',
  pin: '570001',
};
const read = (changes) =>
  parseInput(
    brandForm,
    { markText: 'Kaapi Katte', use: 'proposed', applicantType: 'individual', ...owner, ...changes },
    context,
  );

test('each tick is an application, with use and priority only where they were claimed', () => {
  const logoDocumentId = '00000000-0000-4000-8000-000000000001';
  const form = read({
    markText: 'ಕಾಫಿ ಕಟ್ಟೆ',
    language: 'Kannada',
    transliteration: 'Kaapi Katte',
    logoDocumentId,
    use: 'in_use',
    firstUsedOn: '01/02/2025',
    claimsPriority: true,
    priorityCountry: 'Singapore',
    priorityNo: '40202612345X',
    priorityOn: '2027-01-05',
    classes: [
      { ...coffee, logo: true, priority: { name: true } },
      { ...cafe, isUnused: true },
      { niceClass: 35, description: '' },
    ],
  });
  const applications = applicationsOf(form).map((each) => parseIntake('trademark', each, context));
  expect(applications).toMatchObject([
    { niceClass: 30, logoDocumentId: null, firstUsedOn: '2025-02-01', language: 'Kannada' },
    { niceClass: 43, logoDocumentId: null, firstUsedOn: null, description: 'Café services' },
    { niceClass: 30, logoDocumentId, transliteration: 'Kaapi Katte' },
  ]);
  expect(applications.map((each) => 'priorityOn' in each)).toEqual([true, false, false]);
});

test.each([
  [{}, 'Tick the name or the logo in at least one class'],
  [{ classes: [{ ...coffee, name: false }] }, 'Tick the name or the logo in at least one class'],
  [{ classes: [{ ...coffee, logo: true }] }, 'Add the logo, or untick it below'],
  [{ classes: [{ ...coffee, description: '' }] }, 'at least 10 characters'],
  [{ classes: Array(11).fill(coffee) }, 'Give at most 10'],
])('a form with %j is refused', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});

test('the grid follows the description, but keeps ticks and whatever was reworded', () => {
  const split = (goods) =>
    Object.entries(goods).map(([niceClass, words]) => ({
      niceClass: Number(niceClass),
      title: '',
      goods: String(words),
    }));
  const [tea, shop, stall] = fillClasses([], split({ 30: 'Tea', 35: 'Shop', 43: 'Stall' }));
  const rows = [{ ...tea!, logo: true }, shop!, { ...stall!, description: 'Tea rooms' }];
  expect(fillClasses(rows, split({ 21: 'Mugs', 30: 'Tea; coffee' }))).toMatchObject([
    { niceClass: 30, logo: true, description: 'Tea; coffee' },
    { niceClass: 43, description: 'Tea rooms' },
    { niceClass: 21, name: true },
  ]);
});

test('a gap is a missing name or logo, or a mark that can no longer be revived', () => {
  const mark = (niceClass, changes = {}) => ({
    niceClass,
    isLogo: false,
    status: 'registered' as const,
    restorableUntil: null,
    ...changes,
  });
  const marks = [
    mark(41, { restorableUntil: '2027-03-01' }),
    mark(42, { isLogo: true }),
    mark(45, { restorableUntil: '2027-02-28' }),
    mark(45, { isLogo: true, status: 'refused' }),
  ];
  const gaps = gapsOf(marks, [], '2027-03-01').filter(({ niceClass }) => niceClass > 40);
  expect(gaps.map(({ form, niceClass }) => `${form} ${niceClass}`)).toEqual([
    'name 42',
    'name 45',
    'logo 41',
    'logo 45',
  ]);
});
