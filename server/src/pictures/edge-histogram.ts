import type { Group } from './find-parts';
import type { Pixels } from './pixels';

export const CELLS = 20;
export const DIRECTIONS = 8;

const SIDE = 60;
const MARGIN = 3;
const SAMPLES = 3;
/** Edges stronger than this count alike, so that new colours change nothing. */
const FULL_CONTRAST = 70;
const NOISE = 8;

/** The group, stretched to fill a small square. */
function thumbnailOf({ data, width, height }: Pixels, box: Group): Float32Array {
  const thumbnail = new Float32Array(3 * SIDE * SIDE);
  const samplesAlong = (start: number, size: number, limit: number): number[] =>
    Array.from({ length: SIDE * SAMPLES }, (_none, at) => {
      const share = ((at + 0.5) / SAMPLES - MARGIN) / (SIDE - 2 * MARGIN);
      return Math.max(0, Math.min(limit - 1, Math.floor(start + 1 + share * (size - 1))));
    });
  const columns = samplesAlong(box.left, box.width, width);
  for (const [row, y] of samplesAlong(box.top, box.height, height).entries()) {
    for (let column = 0; column < columns.length; column++) {
      const from = 3 * (y * width + (columns[column] ?? 0));
      const to = 3 * (Math.floor(row / SAMPLES) * SIDE + Math.floor(column / SAMPLES));
      for (let colour = 0; colour < 3; colour++)
        thumbnail[to + colour] = (thumbnail[to + colour] ?? 0) + (data[from + colour] ?? 0) / SAMPLES ** 2;
    }
  }
  return thumbnail;
}

/** Where the group's own outlines fall in that square. Its box may hold its neighbours' too. */
function ownPixels({ width }: Pixels, group: Group): Uint8Array {
  const own = new Uint8Array(SIDE * SIDE);
  const scaled = (offset: number, size: number): number =>
    MARGIN + Math.floor(((offset + 0.5) / size) * (SIDE - 2 * MARGIN));
  for (const { pixels } of group.figures) {
    for (const at of pixels) {
      const middle =
        scaled(Math.floor(at / width) - group.top, group.height) * SIDE +
        scaled((at % width) - group.left, group.width);
      for (let row = -2; row <= 2; row++)
        for (let column = -2; column <= 2; column++) own[middle + row * SIDE + column] = 1;
    }
  }
  return own;
}

/** How much edge runs in each direction, in each cell of a grid over the group. */
export function edgeHistogram(picture: Pixels, group: Group): Float32Array {
  const thumbnail = thumbnailOf(picture, group);
  const own = ownPixels(picture, group);
  const histogram = new Float32Array(DIRECTIONS * CELLS * CELLS);
  for (let at = own.indexOf(1); at >= 0; at = own.indexOf(1, at + 1)) {
    let [xx, yy, xy] = [0, 0, 0];
    for (let colour = 3 * at; colour < 3 * at + 3; colour++) {
      const across = (thumbnail[colour + 3] ?? 0) - (thumbnail[colour - 3] ?? 0);
      const down = (thumbnail[colour + 3 * SIDE] ?? 0) - (thumbnail[colour - 3 * SIDE] ?? 0);
      xx += across * across;
      yy += down * down;
      xy += across * down;
    }
    const strength = Math.min(FULL_CONTRAST, Math.sqrt((xx + yy) / 3) - NOISE) / FULL_CONTRAST;
    if (strength <= 0) continue;
    const direction = (Math.atan2(2 * xy, xx - yy) / (2 * Math.PI) + 1) * DIRECTIONS;
    const cell =
      Math.floor((Math.floor(at / SIDE) * CELLS) / SIDE) * CELLS + Math.floor(((at % SIDE) * CELLS) / SIDE);
    for (const nearest of [Math.floor(direction), Math.floor(direction) + 1]) {
      const bin = (nearest % DIRECTIONS) * CELLS * CELLS + cell;
      histogram[bin] = (histogram[bin] ?? 0) + strength * (1 - Math.abs(direction - nearest));
    }
  }
  return histogram;
}
