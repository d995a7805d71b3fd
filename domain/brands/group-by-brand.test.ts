import { expect, test } from 'vitest';
import { groupByBrand } from './group-by-brand';

test('a brand on the first page has its marks from later pages, and other brands wait for theirs', () => {
  const whole = [
    { id: 'tea', brandKey: 'kaveri' },
    { id: 'patent', brandKey: null },
    { id: 'millet', brandKey: 'ragi' },
    { id: 'cafe', brandKey: 'kaveri' },
    { id: 'song', brandKey: null },
  ];
  const groups = groupByBrand(whole.slice(0, 2), whole);
  expect(groups.map((group) => group.map(({ id }) => id))).toEqual([['tea', 'cafe'], ['patent']]);
});
