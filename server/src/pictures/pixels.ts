import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import sharp, { type Sharp } from 'sharp';

/** Rows of red, green and blue bytes. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

const MAX_MEGAPIXELS = 64;
const NEARLY_WHITE = 230;

// Pictures are read in a process of their own, one at a time.
sharp.cache(false);
sharp.concurrency(1);

export function imageOf({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function straightened(page: Pixels, slantDegrees: number): Sharp {
  return imageOf(page).rotate(-slantDegrees, { background: 'white' });
}

/** White artwork on a clear ground would vanish on white. */
function groundFor(rgba: Uint8Array): string {
  let [clear, white, coloured] = [0, 0, 0];
  for (let at = 0; at < rgba.length; at += 4) {
    if ((rgba[at + 3] ?? 0) < 128) clear++;
    else if (Math.min(rgba[at] ?? 0, rgba[at + 1] ?? 0, rgba[at + 2] ?? 0) > NEARLY_WHITE) white++;
    else coloured++;
  }
  return clear > white / 4 && white > 4 * coloured ? 'black' : 'white';
}

/** A picture file, upright and no larger than asked. It refuses one that is damaged or huge. */
export async function decodePicture(file: Uint8Array, longestSide: number): Promise<Pixels> {
  try {
    const { data, width, height } = await pixelsOf(
      sharp(file, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true, failOn: 'error' })
        .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
        .toColourspace('srgb')
        .ensureAlpha(),
    );
    const rgba = sharp(data, { raw: { width, height, channels: 4 } });
    return await pixelsOf(rgba.flatten({ background: groundFor(data) }));
  } catch (error) {
    throw /pixel limit/.test((error as Error).message)
      ? new Refusal(413, {
          code: 'picture_too_large',
          message: phrase('pictures.huge', { most: MAX_MEGAPIXELS }),
        })
      : new Refusal(400, { code: 'picture_damaged', message: phrase('pictures.damaged') });
  }
}

/** With a white margin, as on the Journal's page. */
export function onPaper(picture: Pixels, scale: number, margin: number): Promise<Pixels> {
  const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  return pixelsOf(
    imageOf(picture)
      .resize(width, height, { fit: 'fill' })
      .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'white' }),
  );
}
