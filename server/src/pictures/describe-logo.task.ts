import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { CELLS, DIRECTIONS, edgeHistogram } from './edge-histogram';
import { findParts } from './find-parts';
import { decodePicture, onPaper, type Pixels, pixelsOf } from './pixels';
import { DIMENSIONS, packShape, SKETCH_WORDS, VECTOR_LENGTH } from './shape';

type Vector = Float32Array;

const LONGEST_SIDE = 800;
/** Logos are compared at about this many pixels square. */
const USUAL_SIDE = 300;
const MARGIN = 4;
const POOLS = CELLS / 2;
/** Waves across and down the grid, in half-cycles. Finer ones differ between two drawings of one thing. */
const FINEST_WAVE = 7;
/** Below these, a part is too near a plain shape, or has too little edge, to count in full. */
const FULL_NOVELTY = 0.6;
const FULL_EDGE = 700;
const LEAST_NOVELTY = 0.4;

const range = (length: number): number[] => Array.from({ length }, (_none, at) => at);

function dot(a: Vector, b: Vector): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += (a[at] ?? 0) * (b[at] ?? 0);
  return sum;
}

function scaledTo(length: number, vector: Vector): Vector {
  const factor = length / (Math.sqrt(dot(vector, vector)) || 1);
  return vector.map((value) => value * factor);
}

// Slow waves are strong in every logo, so quicker ones are given more weight.
const WAVES = range(FINEST_WAVE + 1).flatMap((down) =>
  range(FINEST_WAVE + 1 - down).map((across) => {
    const wave = (cycles: number, at: number): number => Math.cos((Math.PI * cycles * (at + 0.5)) / POOLS);
    const grid = Float32Array.from(
      range(POOLS * POOLS),
      (at) => wave(down, Math.floor(at / POOLS)) * wave(across, at % POOLS),
    );
    return scaledTo((1 + Math.hypot(down, across)) ** 0.7, grid);
  }),
);

/** Each cell is shared between its nearest pools, so that an edge may shift a little. */
const POOL_SHARES = range(CELLS).map((cell) =>
  range(POOLS)
    .map((pool) => ({ pool, share: 1 - Math.abs(((cell + 0.5) * POOLS) / CELLS - pool - 0.5) }))
    .filter(({ share }) => share > 0),
);

function wavesIn(histogram: Vector): Vector {
  const strengths = range(DIRECTIONS).flatMap((direction) => {
    const pools = new Float32Array(POOLS * POOLS);
    histogram.subarray(direction * CELLS ** 2, (direction + 1) * CELLS ** 2).forEach((edge, cell) => {
      if (edge === 0) return;
      for (const row of POOL_SHARES[Math.floor(cell / CELLS)] ?? []) {
        for (const column of POOL_SHARES[cell % CELLS] ?? []) {
          const at = row.pool * POOLS + column.pool;
          pools[at] = (pools[at] ?? 0) + edge * row.share * column.share;
        }
      }
    });
    const softened = pools.map((edge) => edge ** 0.7);
    return WAVES.map((wave) => dot(wave, softened));
  });
  return scaledTo(1, Float32Array.from(strengths));
}

function without(axes: readonly Vector[], vector: Vector): Vector {
  return axes.reduce((rest, axis) => {
    const along = dot(rest, axis);
    return rest.map((value, at) => value - along * (axis[at] ?? 0));
  }, vector);
}

/** What an even scribble, a box, rounded boxes, a disc and a ring look like. Logos are compared on what is left over. */
async function plainAxes(): Promise<Vector[]> {
  const axes = [wavesIn(new Float32Array(DIRECTIONS * CELLS ** 2).fill(1))];
  const boxes = [0, 30, 60, 100].map(
    (corner) => `<rect x="10" y="10" width="200" height="200" rx="${corner}"/>`,
  );
  const ring = '<circle cx="110" cy="110" r="85" fill="none" stroke="black" stroke-width="30"/>';
  for (const plain of [...boxes, ring]) {
    const drawing = `<svg width="220" height="220">${plain}</svg>`;
    const picture = await pixelsOf(sharp(Buffer.from(drawing)).flatten({ background: 'white' }));
    for (const whole of findParts(picture).slice(0, 1))
      axes.push(scaledTo(1, without(axes, wavesIn(edgeHistogram(picture, whole)))));
  }
  return axes;
}

const PLAIN = await plainAxes();
const PLANES = range(32 * SKETCH_WORDS).map((plane) =>
  Float32Array.from(
    createHash('shake128', { outputLength: DIMENSIONS }).update(String(plane)).digest(),
    (byte) => byte - 127.5,
  ),
);

function sketchOf(vector: Vector): Int32Array {
  return Int32Array.from(range(SKETCH_WORDS), (word) =>
    PLANES.slice(32 * word, 32 * word + 32).reduce(
      (bits, plane) => (bits << 1) | Number(dot(plane, vector) > 0),
      0,
    ),
  );
}

export function decodeLogo(file: Uint8Array): Promise<Pixels> {
  return decodePicture(file, LONGEST_SIDE);
}

export async function shapeOf(logo: Pixels): Promise<Buffer> {
  const picture = await onPaper(
    logo,
    Math.min(1.5, USUAL_SIDE / Math.sqrt(logo.width * logo.height)),
    MARGIN,
  );
  const [width, height] = [picture.width - 2 * MARGIN, picture.height - 2 * MARGIN];
  const groups = findParts(picture).map((group) => ({
    ...group,
    weight: group.detail * (1.1 - group.lettering),
  }));
  const heaviest = Math.max(...groups.map(({ weight }) => weight));
  const parts = groups.map((group) => {
    const histogram = edgeHistogram(picture, group);
    const rest = without(PLAIN, wavesIn(histogram));
    const novelty = Math.sqrt(dot(rest, rest));
    const edge = histogram.reduce((sum, each) => sum + each);
    const worth =
      1 -
      0.05 * group.lettering -
      Math.max(0, FULL_NOVELTY - novelty) -
      0.2 * Math.max(0, 1 - edge / FULL_EDGE);
    const slightness = 1 - group.weight / heaviest;
    return {
      left: (group.left - MARGIN) / width,
      top: (group.top - MARGIN) / height,
      width: group.width / width,
      height: group.height / height,
      aspect: width / height,
      worthSought: Math.max(0, worth - 0.25 * slightness),
      worthFound: worth - 0.05 * slightness,
      distinction: novelty < LEAST_NOVELTY ? 0 : 1 - group.lettering,
      vector: Int8Array.from(scaledTo(VECTOR_LENGTH, rest), (value) =>
        Math.max(-127, Math.min(127, Math.round(value))),
      ),
      sketch: sketchOf(rest),
    };
  });
  return packShape(parts);
}

export default async function describeLogo(file: Uint8Array): Promise<Buffer> {
  return shapeOf(await decodeLogo(file));
}
