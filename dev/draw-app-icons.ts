// Run with `npx tsx dev/draw-app-icons.ts` after changing the seal.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { SEAL } from '@mohar/domain/brand/seal';

const ICONS = [
  { name: 'icon', size: 1024, margin: 16, background: SEAL.face },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, margin: 42, background: 'none' },
  { name: 'splash-icon', size: 512, margin: 2, background: 'none' },
  { name: 'favicon', size: 48, margin: 0, background: 'none' },
];

for (const { name, size, margin, background } of ICONS) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${background}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${SEAL.rim}" fill="${SEAL.wax}"/>
      <circle cx="50" cy="50" r="39.5" stroke="${SEAL.ink}" stroke-width="1.2"/>
      <circle cx="50" cy="50" r="35" fill="${SEAL.face}"/>
      <path d="${SEAL.letter}" stroke="${SEAL.ink}" stroke-width="6"/>
      <path d="${SEAL.headline}" stroke="${SEAL.wax}" stroke-width="6"/>
    </g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../mobile/assets/images/${name}.png`, import.meta.url)));
}
