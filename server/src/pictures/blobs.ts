import type { Box } from './pixels';

/** Set pixels that touch one another. */
export interface Blob extends Box {
  /** Each is `y * width + x` in the whole picture. */
  pixels: Int32Array;
}

export function blobsOf(mask: Uint8Array, width: number): Blob[] {
  const unseen = mask.slice();
  const queue = new Int32Array(mask.length);
  const blobs: Blob[] = [];
  let end = 0;
  const visit = (at: number): void => {
    if (at < 0 || at >= unseen.length || !unseen[at]) return;
    unseen[at] = 0;
    queue[end++] = at;
  };
  for (let seed = unseen.indexOf(1); seed >= 0; seed = unseen.indexOf(1, seed)) {
    const start = end;
    let [left, right, last] = [width, 0, seed];
    visit(seed);
    for (let next = start; next < end; next++) {
      const at = queue[next] ?? 0;
      const x = at % width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      last = Math.max(last, at);
      if (x > 0) visit(at - 1);
      if (x < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    const top = Math.floor(seed / width);
    const height = Math.floor(last / width) - top + 1;
    blobs.push({ left, top, width: right - left + 1, height, pixels: queue.subarray(start, end) });
  }
  return blobs;
}
