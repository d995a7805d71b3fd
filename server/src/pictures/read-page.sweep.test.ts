import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPdfPage } from './draw-pdf-page';
import { decodePicture, imageOf } from './pixels';
import { PAGE_SIDE, readPage } from './read-page';

const LINES = [
  'Application No. 6111471 dated 11/01/2026 has been examined.',
  'YOU ARE REQUESTED TO REPLY within one month.',
];

function letter() {
  const document = new PDFDocument({ size: 'A4' });
  for (const [at, line] of LINES.entries()) document.text(line, 72, 100 + 20 * at);
  document.end();
  return buffer(document);
}

test('reads a PDF page from its picture, with spaces and places', async () => {
  const lines = (await readPage(await drawPdfPage(await letter(), 1, PAGE_SIDE))).rows.flat();
  expect(lines.map(({ text }) => text)).toEqual(LINES);
  expect(lines[1]).toMatchObject({ left: expect.closeTo(0.12, 1), top: expect.closeTo(0.14, 1) });
  expect(lines.map(({ chances }) => chances?.length)).toEqual(LINES.map(({ length }) => length));
}, 60_000);

test.each([2, 181, 268])(
  'reads a scan that lies at %i degrees',
  async (degrees) => {
    const page = imageOf(await drawPdfPage(await letter(), 1, 1700));
    const scan = await page.rotate(degrees, { background: 'white' }).jpeg({ quality: 60 }).toBuffer();
    const { rows } = await readPage(await decodePicture(scan, PAGE_SIDE));
    expect(rows.flat().map(({ text }) => text)).toEqual(LINES);
  },
  60_000,
);

test('refuses what is damaged or huge, and says which', async () => {
  const huge = sharp({ create: { width: 9000, height: 9000, channels: 3, background: 'white' } }).jpeg();
  await expect(decodePicture(await huge.toBuffer(), PAGE_SIDE)).rejects.toThrow('more than 64 megapixels');
  await expect(decodePicture(Buffer.from('not a picture'), PAGE_SIDE)).rejects.toThrow(
    'This picture is damaged',
  );
  await expect(drawPdfPage(Buffer.from('%PDF-1.7'), 1, PAGE_SIDE)).rejects.toThrow(
    'Page 1 of this PDF is damaged',
  );
});
