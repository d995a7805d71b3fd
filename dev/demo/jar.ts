import type { View } from '@mohar/domain/designs/views';
import sharp from 'sharp';

const BODY = '<path d="M37 30C20 42 22 72 36 84h28c14-12 16-42-1-54z" fill="url(#clay)"/>';
const FLUTES =
  '<path d="M42 30c-9 14-9 40-1 54M47 30c-3 14-3 40 0 54M53 30c3 14 3 40 0 54M58 30c9 14 9 40 1 54"/>';
const LID = '<path d="M34 30q16-15 32 0z" fill="#b45309"/><circle cx="50" cy="19.5" r="3" fill="#b45309"/>';
const spout = (turn: number): string =>
  `<path d="M21 44l12-9 3 3-11 16" transform="translate(50) scale(${turn} 1)" fill="#d97706"/>`;
const ring = (radius: number, fill: string): string =>
  `<circle cx="50" cy="50" r="${radius}" fill="${fill}"/>`;
const RAYS = [0, 30, 60, 90, 120, 150]
  .map((angle) => `<path d="M50 25v50" transform="rotate(${angle} 50 50)"/>`)
  .join('');

const SIDES: Record<View, string> = {
  perspective: `${spout(0.9)}<path d="M37 30C20 42 22 70 36 81q14 8 28 0c14-11 16-39-1-51z" fill="url(#clay)"/>${FLUTES}
    <ellipse cx="50" cy="30" rx="16" ry="7" fill="#b45309"/><circle cx="50" cy="25" r="3" fill="#b45309"/>`,
  front: `${BODY}${FLUTES}${LID}<path d="M47 36h6l1 16h-8z" fill="#d97706"/>`,
  rear: BODY + FLUTES + LID,
  left: spout(1) + BODY + FLUTES + LID,
  right: spout(-1) + BODY + FLUTES + LID,
  top: `<path d="M46 72h8l-1 14h-6z" fill="#d97706"/>${ring(25, 'url(#clay)')}${RAYS}${ring(16, '#b45309')}${ring(3, '#b45309')}`,
  bottom: `<path d="M46 28h8l-1-14h-6z" fill="#d97706"/>${ring(25, 'url(#clay)')}${RAYS}${ring(14, '#d97706')}`,
};

/** One view of a fluted jar with a spout. */
export function drawJar(view: View, size: number = 720): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="clay"><stop stop-color="#fcd34d"/><stop offset="1" stop-color="#d97706"/></linearGradient>
    <rect width="100" height="100" fill="#f4f4f5"/>
    <g fill="none" stroke="#78350f" stroke-width="0.6" stroke-linejoin="round">${SIDES[view]}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
