import { type Blob, blobsOf } from './blobs';
import { imageOf, type Pixels, pixelsOf } from './pixels';
import type { Strip } from './strip';
import { detector } from './text-models';

const SIDE_STEP = 32;
const BAND_ROWS = 384;
const LEAST_PIXEL_CHANCE = 0.3;
const LEAST_MEAN_CHANCE = 0.5;
const THINNEST = 3;
/** The model marks only the core of a line. */
const GROWTH = 1.6;
/** A blob less drawn out than this has no direction to speak of. */
const LEAST_ELONGATION = 0.6;

function angleOf(xs: Float32Array, ys: Float32Array): number {
  const [meanX = 0, meanY = 0] = [xs, ys].map((all) => all.reduce((sum, one) => sum + one) / all.length);
  let [xx, yy, xy] = [0, 0, 0];
  for (let at = 0; at < xs.length; at++) {
    const [x, y] = [(xs[at] ?? 0) - meanX, (ys[at] ?? 0) - meanY];
    xx += x * x;
    yy += y * y;
    xy += x * y;
  }
  return Math.hypot(xx - yy, 2 * xy) < LEAST_ELONGATION * (xx + yy) ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
}

function extentOf(values: Float32Array): { middle: number; size: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, size: most - least };
}

function stripAround({ pixels }: Blob, small: Pixels, whole: Pixels): Strip {
  const xs = new Float32Array(pixels).map((at) => (((at % small.width) + 0.5) * whole.width) / small.width);
  const ys = new Float32Array(pixels).map(
    (at) => ((Math.floor(at / small.width) + 0.5) * whole.height) / small.height,
  );
  const angle = angleOf(xs, ys);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = extentOf(xs.map((x, at) => x * cos + (ys[at] ?? 0) * sin));
  const across = extentOf(xs.map((x, at) => (ys[at] ?? 0) * cos - x * sin));
  const growth = (GROWTH * along.size * across.size) / (along.size + across.size);
  return {
    x: along.middle * cos - across.middle * sin,
    y: along.middle * sin + across.middle * cos,
    length: along.size + growth,
    thickness: across.size + growth,
    angle,
  };
}

/** In overlapping bands, since the model needs some 300 bytes of memory for each pixel. */
async function chancesOfText({ data, width, height }: Pixels): Promise<Float32Array> {
  const chances = new Float32Array(width * height);
  for (let top = 0; top < height; top += BAND_ROWS) {
    const [from, to] = [Math.max(0, top - SIDE_STEP), Math.min(height, top + BAND_ROWS + SIDE_STEP)];
    const band = await detector({
      data: data.subarray(3 * from * width, 3 * to * width),
      width,
      height: to - from,
    });
    chances.set((band.data as Float32Array).subarray((top - from) * width), top * width);
  }
  return chances;
}

/** Where a picture has lines of text, looked for at the given size. */
export async function findStrips(picture: Pixels, longestSide: number): Promise<Strip[]> {
  const scale = longestSide / Math.max(picture.width, picture.height);
  const sideOf = (side: number): number => Math.max(1, Math.round((side * scale) / SIDE_STEP)) * SIDE_STEP;
  const small = await pixelsOf(
    imageOf(picture).resize(sideOf(picture.width), sideOf(picture.height), { fit: 'fill' }),
  );
  const chances = await chancesOfText(small);
  const mask = new Uint8Array(chances.map((chance) => (chance > LEAST_PIXEL_CHANCE ? 1 : 0)));
  return blobsOf(mask, small.width)
    .filter(({ width, height }) => Math.min(width, height) >= THINNEST)
    .filter(
      ({ pixels }) =>
        pixels.reduce((sum, at) => sum + (chances[at] ?? 0), 0) > LEAST_MEAN_CHANCE * pixels.length,
    )
    .map((blob) => stripAround(blob, small, picture));
}
