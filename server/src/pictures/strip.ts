import type { Pixels } from './pixels';

/** A rectangle round a line of text, by its centre. `angle` is in radians, clockwise. */
export interface Strip {
  x: number;
  y: number;
  length: number;
  thickness: number;
  angle: number;
}

const CUT_HEIGHT = 48;
const WIDEST_CUT = 2400;

/** The strip laid level, at the height that the recogniser takes. */
export function cutStrip(picture: Pixels, { x, y, length, thickness, angle }: Strip): Pixels {
  const width = Math.min(WIDEST_CUT, Math.max(CUT_HEIGHT / 3, Math.round((CUT_HEIGHT * length) / thickness)));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const samples = Math.min(4, Math.max(2, Math.ceil(thickness / CUT_HEIGHT)));
  const sums = new Uint16Array(3 * width * CUT_HEIGHT);
  for (let row = 0; row < CUT_HEIGHT * samples; row++) {
    const across = ((row + 0.5) / (CUT_HEIGHT * samples) - 0.5) * thickness;
    for (let column = 0; column < width * samples; column++) {
      const along = ((column + 0.5) / (width * samples) - 0.5) * length;
      const fromX = Math.min(picture.width - 1, Math.max(0, Math.floor(x + along * cos - across * sin)));
      const fromY = Math.min(picture.height - 1, Math.max(0, Math.floor(y + along * sin + across * cos)));
      const from = 3 * (fromY * picture.width + fromX);
      const to = 3 * (Math.floor(row / samples) * width + Math.floor(column / samples));
      for (let colour = 0; colour < 3; colour++)
        sums[to + colour] = (sums[to + colour] ?? 0) + (picture.data[from + colour] ?? 0);
    }
  }
  return { data: new Uint8Array(sums.map((sum) => sum / samples ** 2)), width, height: CUT_HEIGHT };
}
