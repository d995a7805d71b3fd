import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { drawPdfPage } from '@mohar/server/src/pictures/draw-pdf-page';
import { imageOf } from '@mohar/server/src/pictures/pixels';
import PDFDocument from 'pdfkit';

/**
 * Pages of rows. A tab parts a row's cells, `#` opens a title, and `^` or `_` puts the row in the top or bottom
 * margin, as a browser does when it prints.
 */
export type Sheets = string[][];

export interface Wear {
  /** In degrees. */
  slant?: number;
  /** In grey levels. */
  noise?: number;
  dotsPerInch?: number;
  /** A printed form's wavy ground. */
  isPatterned?: boolean;
}

const HINDI_FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
);
const [MARGIN, WIDTH, A4_INCHES] = [48, 500, 11.7];

function drawRow(pdf: PDFKit.PDFDocument, row: string, font: string): void {
  const [, sign, words = ''] = /^([#^_]?)(.*)$/s.exec(row) ?? [];
  const cells = words.split('\t');
  const margin = { '^': 16, _: 815 }[sign ?? ''];
  const [top, width] = [margin ?? pdf.y, WIDTH / cells.length];
  let bottom = pdf.y;
  for (const [at, cell] of cells.entries()) {
    pdf
      .font(/\p{Script=Devanagari}/u.test(cell) ? HINDI_FONT : font)
      .fontSize(sign === '#' ? 13 : margin || cells.length > 3 ? 8 : 10.5)
      .text(cell, MARGIN + at * width, top, {
        width: width - 10,
        baseline: 'alphabetic',
        align: sign === '#' ? 'center' : 'left',
      });
    if (!margin) bottom = Math.max(bottom, pdf.y + 7);
  }
  pdf.y = bottom;
}

export function typedPaper(sheets: Sheets, font: string = 'Helvetica'): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const rows of sheets) {
    pdf.addPage({ size: 'A4', margin: 0 }).y = 64;
    for (const row of rows) drawRow(pdf, row, font);
  }
  pdf.end();
  return buffer(pdf);
}

/** One page of a PDF as a JPEG. */
export async function photographed(pdf: Buffer, wear: Wear = {}, number: number = 1): Promise<Buffer> {
  const { slant = 1.2, noise = 20, dotsPerInch = 150, isPatterned } = wear;
  const page = await drawPdfPage(pdf, number, Math.round(dotsPerInch * A4_INCHES));
  let seed = number;
  for (let at = 0; at < page.data.length; at += 3) {
    seed = (seed * 48271) % 2147483647;
    const [x, y] = [(at / 3) % page.width, Math.floor(at / 3 / page.width)];
    const wave = isPatterned && Math.sin(y / 2 + 3 * Math.sin(x / 15)) > 0.6 ? 45 : 0;
    page.data.fill(Math.max(0, 40 + 0.82 * (page.data[at] ?? 0) - wave - (seed % (noise + 1))), at, at + 3);
  }
  return imageOf(page).rotate(slant, { background: '#ddd' }).blur(0.5).jpeg({ quality: 55 }).toBuffer();
}

/** A PDF of pictures, with no text in it. */
export async function scannedPaper(sheets: Sheets, wear?: Wear, font?: string): Promise<Buffer> {
  const typed = await typedPaper(sheets, font);
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const at of sheets.keys())
    pdf.addPage({ size: 'A4' }).image(await photographed(typed, wear, at + 1), 0, 0, { fit: [595, 842] });
  pdf.end();
  return buffer(pdf);
}
