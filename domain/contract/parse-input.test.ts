import { expect, test } from 'vitest';
import { day, emailAddress, line, listOf, optional, shape, wholeNumber } from './fields';
import { parseInput } from './parse-input';

const form = shape({
  name: line('Enter a name'),
  niceClass: wholeNumber('Class must be 1–45', 1, 45),
  email: optional(emailAddress()),
  count: optional(wholeNumber('Enter a count', 0, 9)),
  use: shape({ since: optional(day()) }),
});
const clean = { name: 'Asha', niceClass: 29, use: {} };
const context = { now: new Date() };

function faultsOf(input, schema = form) {
  try {
    parseInput(schema, input, context);
  } catch (refusal) {
    return refusal.body.fields;
  }
}

test('typed input is tidied', () => {
  const typed = {
    name: ' Asha\u0000  Rao 🌼',
    niceClass: ' २९ ',
    email: ' Asha@Example.IN ',
    count: ' ',
    use: { since: '5/3/2021' },
  };
  expect(parseInput(form, typed, context)).toEqual({
    name: 'Asha Rao 🌼',
    niceClass: 29,
    email: 'asha@example.in',
    count: null,
    use: { since: '2021-03-05' },
  });
});

test.each(['2 9', '46', 1.5, '1e1', true, [29], null])('class %j is refused', (niceClass) => {
  expect(faultsOf({ ...clean, niceClass })).toEqual({ niceClass: 'Class must be 1–45' });
});

test('every field at fault is named', () => {
  expect(faultsOf({ name: 7, niceClass: 1, use: { since: '31/02/2021' } })).toEqual({
    name: 'Enter a name',
    'use.since': 'Enter a real date as DD/MM/YYYY',
  });
});

test.each(['role', 'constructor', 'toString'])('the unknown key %s is refused at any depth', (key) => {
  expect(faultsOf({ ...clean, [key]: 'x' })).toEqual({ [key]: 'Unknown field' });
  expect(faultsOf({ ...clean, use: { [key]: 'x' } })).toEqual({ [`use.${key}`]: 'Unknown field' });
});

test('a value that cannot be turned into text is refused at its field', () => {
  const deep = JSON.parse('['.repeat(20_000) + ']'.repeat(20_000));
  expect(faultsOf({ ...clean, name: deep })).toEqual({ name: 'Nested too deeply' });
  expect(faultsOf({ ...clean, niceClass: [{ toString: 1 }] })).toEqual({
    'niceClass.0.toString': 'Unknown field',
  });
});

test('a list past its limit is refused without checking the rest of it', () => {
  const schema = shape({ names: listOf(line('Enter a name'), 2) });
  expect(faultsOf({ names: ['a', 'b', 'c', 4] }, schema)).toEqual({ names: 'Give at most 2' });
});

test.each(['3/3/25', '03-Mar-25'])('%s is refused for its year, whose century is unknown', (since) => {
  expect(faultsOf({ ...clean, use: { since } })).toEqual({
    'use.since': 'Write the year in full, as DD/MM/YYYY',
  });
});
