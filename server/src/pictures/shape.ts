import type { LogoMatch } from '@mohar/domain/logos/match';
import type { Box } from './pixels';

/** A part of a logo, ready to compare. Its box is in shares of the picture. */
export interface Part extends Box {
  /** The whole picture's width over its height. */
  aspect: number;
  /** What a perfect match on it is worth in the logo that is sought, and in the one that is searched. */
  worthSought: number;
  worthFound: number;
  /** From 0, for lettering or a plain circle or box, to 1. */
  distinction: number;
  /** Of length `VECTOR_LENGTH`. */
  vector: Int8Array;
  /** Which side of 128 planes the vector lies on. Vectors that are close differ in few bits. */
  sketch: Int32Array;
}

/** Raise this when logos come to be read or described differently. Stored ones are then read again. */
export const READER_EDITION = 2;
export const DIMENSIONS = 288;
export const VECTOR_LENGTH = 256;
export const SKETCH_WORDS = 4;

const NUMBERS = [
  'left',
  'top',
  'width',
  'height',
  'aspect',
  'worthSought',
  'worthFound',
  'distinction',
] as const;
const SKETCH_AT = 4 * NUMBERS.length;
const VECTOR_AT = SKETCH_AT + 4 * SKETCH_WORDS;
const PART_BYTES = VECTOR_AT + DIMENSIONS;
const SKETCH_SLACK_BITS = 8;
const LEAST_DISTINCTION = 0.35;

export function packShape(parts: readonly Part[]): Buffer {
  const arrays = parts.flatMap((part) => [
    Float32Array.from(NUMBERS, (name) => part[name]),
    part.sketch,
    part.vector,
  ]);
  return Buffer.concat(arrays.map(({ buffer }) => new Uint8Array(buffer)));
}

export function unpackShape(packed: Uint8Array | null): Part[] {
  const { buffer, length } = new Uint8Array(packed ?? []);
  return Array.from({ length: length / PART_BYTES }, (_none, index) => {
    const at = index * PART_BYTES;
    const [
      left = 0,
      top = 0,
      width = 0,
      height = 0,
      aspect = 1,
      worthSought = 0,
      worthFound = 0,
      distinction = 0,
    ] = new Float32Array(buffer, at, NUMBERS.length);
    const sketch = new Int32Array(buffer, at + SKETCH_AT, SKETCH_WORDS);
    const vector = new Int8Array(buffer, at + VECTOR_AT, DIMENSIONS);
    return { left, top, width, height, aspect, worthSought, worthFound, distinction, sketch, vector };
  });
}

/** The parts that are worth protecting. */
export function emblemsOf(packed: Uint8Array | null): Part[] {
  return unpackShape(packed).filter(({ distinction }) => distinction >= LEAST_DISTINCTION);
}

function bitsApart(a: Int32Array, b: Int32Array): number {
  let counts = 0;
  for (let word = 0; word < SKETCH_WORDS; word++) {
    let bits = (a[word] ?? 0) ^ (b[word] ?? 0);
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    counts += (bits + (bits >>> 4)) & 0x0f0f0f0f;
  }
  return Math.imul(counts, 0x01010101) >>> 24;
}

/** The closest pair of parts, if it is at least this alike. */
export function compareShapes(
  sought: readonly Part[],
  searched: readonly Part[],
  least: number,
): LogoMatch | null {
  const mostBits = (32 * SKETCH_WORDS * Math.acos(least)) / Math.PI + SKETCH_SLACK_BITS;
  let best: LogoMatch | null = null;
  for (const ours of sought) {
    for (const theirs of searched) {
      if (bitsApart(ours.sketch, theirs.sketch) > mostBits) continue;
      let product = 0;
      for (let at = 0; at < DIMENSIONS; at++) product += (ours.vector[at] ?? 0) * (theirs.vector[at] ?? 0);
      const likeness = Math.min(1, product / VECTOR_LENGTH ** 2) * ours.worthSought * theirs.worthFound;
      if (likeness >= (best?.likeness ?? least))
        best = { likeness, ours: outlineOf(ours), theirs: outlineOf(theirs) };
    }
  }
  return best;
}

function outlineOf({ left, top, width, height, aspect }: Part): LogoMatch['ours'] {
  return { left, top, width, height, aspect };
}
