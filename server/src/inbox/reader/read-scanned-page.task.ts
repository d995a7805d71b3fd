import { PAGE_SIDE, readPage } from '../../pictures/read-page';
import { mendWords } from './mend-words';
import { pagePixels } from './page-pixels';
import type { PaperFile } from './paper-file';
import type { Cell } from './paper-text';

export default async function readScannedPage(
  file: PaperFile,
  number: number,
): Promise<{ rows: Cell[][]; slant: number }> {
  const { rows, slant } = await readPage(await pagePixels(file, number, PAGE_SIDE));
  return { rows: rows.map((row) => row.map(mendWords)), slant };
}
