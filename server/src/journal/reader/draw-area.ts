import { imageOf, pixelsOf } from '../../pictures/pixels';
import type { Area } from './layout';
import { FOOTER_FROM } from './page-text';
import type { PdfFile } from './pdf-file';

const PAGE_SIDE = 1400;
/** Anything lighter is paper or a watermark. */
const LIGHTEST_INK = 190;
/** In pixels. Anything thinner is a rule. */
const SMALLEST_DRAWING = 14;

/** The ink in an area, other than its text. It finds what PDF.js does not hand over: outlines, stencils and JPEG 2000. */
export async function drawArea(file: PdfFile, { from, to }: Area): Promise<Buffer | undefined> {
  const { drawPdfPage } = await import('../../pictures/draw-pdf-page');
  for (let number = from.page; number <= to.page; number++) {
    const { lines, height } = await file.text(number);
    const page = await drawPdfPage(file.source, number, PAGE_SIDE);
    const offsetOf = (y: number): number =>
      3 * page.width * Math.min(page.height, Math.max(0, Math.round(y * page.pixelsPerPoint)));
    const blank = (top: number, bottom: number): unknown =>
      page.data.fill(255, offsetOf(top), offsetOf(bottom));
    if (number === from.page) blank(0, from.y);
    blank(Math.min(number === to.page ? to.y : Infinity, FOOTER_FROM * height), Infinity);
    for (const { y, size } of lines) blank(y - size, y + size / 3);
    if (!page.data.some((value) => value < LIGHTEST_INK)) continue;
    const ink = await pixelsOf(
      imageOf(page).trim({ background: 'white', threshold: 255 - LIGHTEST_INK, lineArt: true }),
    );
    if (Math.min(ink.width, ink.height) >= SMALLEST_DRAWING)
      return imageOf(ink).jpeg({ quality: 88 }).toBuffer();
  }
  return undefined;
}
