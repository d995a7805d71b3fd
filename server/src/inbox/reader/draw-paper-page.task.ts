import { straightened } from '../../pictures/pixels';
import { pagePixels } from './page-pixels';
import type { PaperFile } from './paper-file';

const LONGEST_SIDE = 1800;

/** A JPEG, turned as it was when it was read, so that highlights fall on their words. */
export default async function drawPaperPage(
  file: PaperFile,
  number: number,
  slant: number = 0,
): Promise<Buffer> {
  return straightened(await pagePixels(file, number, LONGEST_SIDE), slant)
    .jpeg({ quality: 75 })
    .toBuffer();
}
