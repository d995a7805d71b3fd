import { ALERT_LIKENESS } from '@mohar/domain/logos/match';
import { expect, test } from 'vitest';
import describeLogo from './describe-logo.task';
import { compareShapes, emblemsOf, unpackShape } from './shape';

const shapeOf = (width, drawing) =>
  describeLogo(Buffer.from(`<svg width="${width}" height="120">${drawing}</svg>`));

test('an emblem is found though it is as tall as the word after it, and as close as a letter', async () => {
  const bird =
    '<path d="M10 61Q40 54 50 10Q74 34 72 56Q88 30 103 42L122 48 105 55Q99 91 61 90L24 110 36 83Q17 78 10 61Z"/>';
  const word = `<path fill="none" stroke="black" stroke-width="16" d="M142 10v100m0-50h50m0-50v100
    M270 18h-50v84h50m-50-42h40 M290 10v92h50 M352 18h70m-35 0v92"/>`;
  const match = compareShapes(
    emblemsOf(await shapeOf(132, bird)),
    unpackShape(await shapeOf(432, bird + word)),
    ALERT_LIKENESS,
  );
  expect(match?.theirs).toMatchObject({ left: expect.closeTo(0.02, 1), width: expect.closeTo(0.26, 1) });
});

test.each([10, 15, 20])('a plain ring %i thick is no emblem', async (thickness) => {
  const ring = `<circle cx="60" cy="60" r="${50 - thickness / 2}" fill="none" stroke="teal" stroke-width="${thickness}"/>`;
  expect(emblemsOf(await shapeOf(120, ring))).toEqual([]);
});
