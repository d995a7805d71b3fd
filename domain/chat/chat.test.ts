import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newestRun } from './conversation';
import { describeLastActive, describeLength, previewOf, splitAtLinks } from './wording';

test('a merged run starts at the newest message and stops only at a real gap', () => {
  const run = fc.array(fc.record({ position: fc.integer({ min: 1, max: 12 }) }), { minLength: 1 });
  fc.assert(
    fc.property(run, run, (held, fresh) => {
      const known = new Set([...held, ...fresh].map(({ position }) => position));
      const expected = [];
      for (let position = Math.max(...known); known.has(position); position--) expected.push(position);
      expect(newestRun(held, fresh).map(({ position }) => position)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-01-06T18:30:00Z', '12:00 am'],
  ['2027-01-06T18:29:00Z', 'Yesterday'],
  ['2027-01-01T06:00:00Z', 'Friday'],
  ['2026-12-31T06:00:00Z', '31 Dec 2026'],
])('on 7 January in India, %s reads "%s"', (instant, label) => {
  expect(describeLastActive(instant, '2027-01-07')).toBe(label);
});

test('a preview never cuts a character in half', () => {
  expect(previewOf({ body: `a${'🙏'.repeat(200)}` })).toBe(`a${'🙏'.repeat(119)}…`);
});

test('the length is mentioned only near the limit', () => {
  expect([100, 4000, 4012].map(describeLength)).toEqual([
    null,
    '4,000 of 4,000 characters',
    'A message holds up to 4,000 characters. Remove 12, or send it in parts.',
  ]);
});

test('only web addresses become links, without the punctuation after them', () => {
  const body = 'See (https://example.com/a?b=1). Not javascript:alert(1) or mohar://more';
  const parts = splitAtLinks(body);
  expect(parts.filter(({ isLink }) => isLink)).toMatchObject([{ text: 'https://example.com/a?b=1' }]);
  expect(parts.map(({ text }) => text).join('')).toBe(body);
});
