import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import drawPaperPage from './draw-paper-page.task';
import type { PaperFile } from './paper-file';

/** These pages as a PDF of pictures, so that nothing of the file's other pages goes with them. */
export default async function cutPages(
  file: PaperFile,
  numbers: number[],
  slants: number[],
): Promise<Buffer> {
  // With no date of its own, the same pages give the same bytes.
  const pdf = new PDFDocument({ autoFirstPage: false, info: { CreationDate: new Date(0) } });
  for (const number of numbers) {
    const { page } = pdf.addPage({ size: 'A4' });
    pdf.image(await drawPaperPage(file, number, slants[number - 1]), 0, 0, {
      fit: [page.width, page.height],
      align: 'center',
    });
  }
  pdf.end();
  return buffer(pdf);
}
