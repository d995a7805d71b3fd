import { type Blob, blobsOf } from './blobs';
import type { Box, Pixels } from './pixels';

/** One unbroken outline, and the outlines that lie within it. */
export interface Figure extends Blob {
  inner: Figure[];
}

const LEAST_CONTRAST = 28;
const SPECK_PIXELS = 10;
const MOST_OUTLINES = 200;

/** Edges, unlike ink, are the same in any colours and on any ground. */
function edgesOf({ data, width, height }: Pixels): Uint8Array {
  const edges = new Uint8Array(width * height);
  const row = 3 * width;
  for (let at = 0; at < data.length - row; at++) {
    const here = data[at] ?? 0;
    if (Math.abs(here - (data[at + 3] ?? 0)) + Math.abs(here - (data[at + row] ?? 0)) > LEAST_CONTRAST)
      edges[Math.floor(at / 3)] = 1;
  }
  return edges;
}

export const rightOf = ({ left, width }: Box): number => left + width;
export const bottomOf = ({ top, height }: Box): number => top + height;
export const areaOf = ({ width, height }: Box): number => width * height;

export function boxOver(boxes: readonly Box[]): Box {
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  return {
    left,
    top,
    width: Math.max(...boxes.map(rightOf)) - left,
    height: Math.max(...boxes.map(bottomOf)) - top,
  };
}

export function gapBetween(a: Box, b: Box): number {
  return Math.hypot(
    Math.max(0, a.left - rightOf(b), b.left - rightOf(a)),
    Math.max(0, a.top - bottomOf(b), b.top - bottomOf(a)),
  );
}

function holds(outer: Box, inner: Box): boolean {
  return (
    outer.left <= inner.left &&
    outer.top <= inner.top &&
    rightOf(outer) >= rightOf(inner) &&
    bottomOf(outer) >= bottomOf(inner)
  );
}

export function figuresIn(picture: Pixels): Figure[] {
  const outlines = blobsOf(edgesOf(picture), picture.width)
    .filter(({ pixels }) => pixels.length > SPECK_PIXELS)
    .sort((a, b) => areaOf(b) - areaOf(a));
  const outermost: Figure[] = [];
  for (const outline of outlines.slice(0, MOST_OUTLINES)) {
    let level = outermost;
    for (let around; (around = level.find((figure) => holds(figure, outline)));) level = around.inner;
    level.push({ ...outline, inner: [] });
  }
  return outermost;
}

export function withInner(figures: readonly Figure[]): Figure[] {
  return figures.flatMap((figure) => [figure, ...withInner(figure.inner)]);
}
