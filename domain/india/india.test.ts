import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addMonths,
  addYears,
  dayInIndia,
  financialYearOf,
  formatInstant,
  parseDay,
  startOfDayInIndia,
} from './dates';
import { formatRupees } from './money';
import { parseMobileNumber } from './phone';

test.each([
  '98765 43210',
  '+91-98765-43210',
  '09876543210',
  '919876543210',
  '(+91) 098765.43210',
  '९८७६५४३२१०',
])('%s is one mobile number', (typed) => expect(parseMobileNumber(typed)).toBe('+919876543210'));

test('a ten-digit number that starts with 91 keeps it', () => {
  expect(parseMobileNumber('9198765432')).toBe('+919198765432');
});

test.each(['12345 67890', '98765', '+1 987 654 3210', '98765432101'])('%s is not a mobile number', (typed) =>
  expect(parseMobileNumber(typed)).toBeNull(),
);

test('rupees are grouped the Indian way', () => {
  expect(formatRupees(12345600)).toBe('₹1,23,456.00');
  const intl = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });
  fc.assert(
    fc.property(fc.integer(), (paise) => formatRupees(paise) === intl.format(paise / 100)),
    { seed: 1 },
  );
});

test('a month is a calendar month', () => {
  expect(addMonths('2027-02-01', 1)).toBe('2027-03-01');
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2027-10-31', 4)).toBe('2028-02-29');
  expect(addYears('2024-02-29', 10)).toBe('2034-02-28');
});

test('the day and the financial year turn at midnight in India', () => {
  expect(financialYearOf(dayInIndia('2027-03-31T18:29:59Z'))).toBe(2026);
  expect(financialYearOf(dayInIndia('2027-03-31T18:30:00Z'))).toBe(2027);
  expect(startOfDayInIndia('2027-04-01').toISOString()).toBe('2027-03-31T18:30:00.000Z');
  expect(formatInstant('2027-03-31T18:30:00Z')).toBe('1 Apr 2027, 12:00 am');
});

test.each(['05/03/2021', '5/3/2021', '5-MAR-2021', '5th March, 2021', '05.03.2021', ' 2021-03-05 '])(
  '%s is 5 March',
  (typed) => expect(parseDay(typed)).toBe('2021-03-05'),
);

test.each(['31/02/2021', '03/25/2021', '5/3/21', 'soon'])('%s is not a date', (typed) =>
  expect(parseDay(typed)).toBeNull(),
);
