import { drawPdfPage } from '../../pictures/draw-pdf-page';
import { decodePicture, type Pixels } from '../../pictures/pixels';
import type { PaperFile } from './paper-file';

export function pagePixels(
  { format, bytes }: PaperFile,
  number: number,
  longestSide: number,
): Promise<Pixels> {
  return format === 'pdf' ? drawPdfPage(bytes, number, longestSide) : decodePicture(bytes, longestSide);
}
