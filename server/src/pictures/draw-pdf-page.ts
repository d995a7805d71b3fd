import { fstatSync, readFileSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import sharp from 'sharp';
import { type Pixels, pixelsOf } from './pixels';

/** A PDF's bytes, or the descriptor of an open file, which is read only where needed. */
export type PdfSource = Uint8Array | number;

export interface DrawnPage extends Pixels {
  pixelsPerPoint: number;
}

const WHITE = 0xffffffff;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

const api = await init({
  wasmBinary: new Uint8Array(
    readFileSync(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')),
  ).buffer,
});
const { pdfium } = api;
api.PDFiumExt_Init();

function withDocument<Result>(source: PdfSource, work: (document: number) => Result): Result {
  const readBlock = pdfium.addFunction((_context: number, position: number, target: number, size: number) => {
    if (typeof source === 'number') readSync(source, pdfium.HEAPU8, target, size, position);
    else pdfium.HEAPU8.set(source.subarray(position, position + size), target);
    return 1;
  }, 'iiiii');
  // PDFium's FPDF_FILEACCESS: the length, the reader and its context.
  const access = pdfium.wasmExports.malloc(12);
  pdfium.HEAPU32.set(
    [typeof source === 'number' ? fstatSync(source).size : source.length, readBlock, 0],
    access / 4,
  );
  const document = api.FPDF_LoadCustomDocument(access, '');
  try {
    return work(document);
  } finally {
    api.FPDF_CloseDocument(document);
    pdfium.wasmExports.free(access);
    pdfium.removeFunction(readBlock);
  }
}

/** A page, counted from 1, as a viewer shows it: with outlines, and with JPEG 2000, JBIG2 and fax pictures. */
export async function drawPdfPage(
  source: PdfSource,
  number: number,
  longestSide: number,
): Promise<DrawnPage> {
  const { image, pixelsPerPoint } = withDocument(source, (document) => {
    const page = api.FPDF_LoadPage(document, number - 1);
    if (!page)
      throw new Refusal(400, { code: 'page_damaged', message: phrase('pictures.damagedPage', { number }) });
    const points = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
    const pixelsPerPoint = longestSide / Math.max(...points);
    const [width = 1, height = 1] = points.map((side) => Math.ceil(side * pixelsPerPoint));
    const bitmap = api.FPDFBitmap_Create(width, height, 0);
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, FPDF_REVERSE_BYTE_ORDER);
    const start = api.FPDFBitmap_GetBuffer(bitmap);
    const rgba = pdfium.HEAPU8.slice(start, start + 4 * width * height);
    api.FPDFBitmap_Destroy(bitmap);
    api.FPDF_ClosePage(page);
    return { image: sharp(rgba, { raw: { width, height, channels: 4 } }), pixelsPerPoint };
  });
  return { ...(await pixelsOf(image.removeAlpha())), pixelsPerPoint };
}
