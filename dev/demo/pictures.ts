import { fontFileOf } from '@mohar/server/src/pdf/fonts';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

const SIZE = 480;
const PAPER = '#fffaf0';

/** Line drawings on a square of 100. */
const DEVICES = {
  pot: 'M28 38h44M32 38c-9 22 4 28 18 28s27-6 18-28M42 30c-5-6 5-8 0-14M58 30c-5-6 5-8 0-14M38 52q6-5 12 0t12 0',
  sun: 'M22 60h56M34 60a16 16 0 0 1 32 0M50 36V22M33 43l-9-9M67 43l9-9M34 68h32',
  leaf: 'M32 62C26 34 48 20 72 20c2 26-10 46-40 42M26 68l32-34',
  river: 'M22 44l18-24 12 15 8-9 18 18M22 55q7-6 14 0t14 0 14 0 14 0M22 66q7-6 14 0t14 0 14 0 14 0',
  lotus:
    'M50 64C36 50 40 34 50 22c10 12 14 28 0 42M50 64C34 66 22 54 20 40c8 0 14 3 20 8M50 64c16 2 28-10 30-24-8 0-14 3-20 8',
  roaster:
    'M44 30h32a6 14 0 0 1 0 28H44a6 14 0 0 1 0-28a6 14 0 0 1 0 28M82 44h8v8M50 58l-4 20M72 58l4 20M10 78h80M12 72l20-22 7-4M22 61l8 17',
};

export interface Drawing {
  device: keyof typeof DEVICES;
  colour: string;
  words?: string;
}

export function draw({ device, colour, words }: Drawing, format: 'png' | 'jpeg'): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${PAPER}"/>
    <path d="${DEVICES[device]}" transform="translate(0 ${words ? -2 : 4})" fill="none" stroke="${colour}"
      stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  const picture = sharp(Buffer.from(svg)).toFormat(format);
  if (!words) return picture.toBuffer();
  return letter(words, colour).then((input) => picture.composite([{ input, gravity: 'south' }]).toBuffer());
}

function letter(words: string, colour: string): Promise<Buffer> {
  const text = `<span foreground="${colour}">${escapeHtml(words)}</span>`;
  return sharp({
    text: { text, font: 'Noto Sans Bold 46', fontfile: fontFileOf(undefined, true), rgba: true },
  })
    .extend({ bottom: 70, background: PAPER })
    .png()
    .toBuffer();
}
