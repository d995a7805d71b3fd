import { decodePicture, imageOf } from './pixels';

/** About 300 dots to the inch across an A4 page's text. */
const LONGEST_SIDE = 2000;

export default async function fitForPrint(file: Uint8Array): Promise<Buffer> {
  return imageOf(await decodePicture(file, LONGEST_SIDE))
    .jpeg({ quality: 88 })
    .toBuffer();
}
