import { describeChange } from './describeChange';

jest.mock('./kit', () => jest.requireActual('@mohar/domain/india/money'));

test.each([
  [{ 'Tamil Nadu': 10_000 }, { 'Tamil Nadu': 50_000 }, 'Stamp in Tamil Nadu: ₹500.00 (was ₹100.00)'],
  [null, { credentialNo: 'MAH/1/2010', activeMatters: 0 }, 'Enrolment or agent number: MAH/1/2010'],
  [{ hold: 'held' }, { hold: 'kept' }, 'Money: set aside (was held)'],
  [{ startsOn: '2027-01-08' }, null, 'First day: 8 Jan 2027'],
])('a change from %j to %j reads in the desk’s own words', (before, after, line) => {
  expect(describeChange({ before, after, names: {} })).toEqual([line]);
});
