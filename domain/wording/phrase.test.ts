import { IntlMessageFormat } from 'intl-messageformat';
import { expect, test } from 'vitest';
import { ENGLISH } from './en';
import { phrase, say, word } from './phrase';

test('every message is valid ICU', () => {
  for (const message of Object.values(ENGLISH))
    expect(() => new IntlMessageFormat(message, 'en', {}, { ignoreTag: true }), message).not.toThrow();
});

test('counts, money and dates are written the Indian way', () => {
  expect([1, 120000].map((days) => say('docket.left.overdue', { days }))).toEqual([
    '1 day overdue',
    '1,20,000 days overdue',
  ]);
  expect(say('checkout.pay', { amount: 12345600 })).toBe('Pay ₹1,23,456.00');
  expect(say('common.day', { day: '2027-09-30' })).toBe('30 Sep 2027');
  expect(say('names.report.checkedAt', { at: '2027-03-31T19:00:00.000Z' })).toBe(
    'Checked on 1 Apr 2027, 12:30 am',
  );
});

test('a stored phrase is worded when read, and users’ text in it stays text', () => {
  const typed = "{days} <b>it's #1</b>";
  const stored = JSON.stringify(phrase('common.text', { text: phrase('common.text', { text: typed }) }));
  expect(word(JSON.parse(stored))).toBe(typed);
});
