import { buffer } from 'node:stream/consumers';
import { SEAL } from '@mohar/domain/brand/seal';
import type { PdfContent } from './blocks';
import { drawBlock } from './draw-block';
import { Flow } from './flow';
import { MARGIN, TEXT } from './styles';
import { drawLine, widthOf, wrap } from './text';

const BRAND = 'Mohar';
const SEAL_SIZE = 30;
/** 12 cm, which clears the head printed on non-judicial stamp paper. */
const STAMP_HEIGHT = 340;

function drawBrand(pdf: PDFKit.PDFDocument): void {
  const nameLeft = pdf.page.width - MARGIN - widthOf(pdf, BRAND, TEXT.brand);
  drawLine(pdf, BRAND, TEXT.brand, nameLeft, MARGIN + 20);
  pdf.save();
  pdf.translate(nameLeft - SEAL_SIZE - 6, MARGIN).scale(SEAL_SIZE / 100);
  pdf.lineCap('round').lineJoin('round').lineWidth(6);
  pdf.path(SEAL.rim).fill(SEAL.wax);
  pdf.circle(50, 50, 35).fill(SEAL.face);
  pdf.path(SEAL.letter).stroke(SEAL.ink);
  pdf.path(SEAL.headline).stroke(SEAL.wax);
  pdf.restore();
}

function leaveRoomForStamp(flow: Flow): void {
  flow.skip(STAMP_HEIGHT - MARGIN);
  flow.draw(
    flow.measure([
      { texts: [{ text: 'The space above is for the stamp', style: TEXT.note }], align: 'right' },
    ]),
  );
}

function drawTitle(flow: Flow, { title, subtitle }: PdfContent): void {
  const texts = [
    { text: title, style: TEXT.title },
    ...(subtitle ? [{ text: subtitle, style: TEXT.note }] : []),
  ];
  flow.draw(flow.measure([{ texts, share: 4.5 }, { texts: [] }]));
  flow.skip(10);
  flow.rule(SEAL.wax);
  flow.skip(14);
}

function drawFooters(pdf: PDFKit.PDFDocument, footer: string): void {
  const { count } = pdf.bufferedPageRange();
  const [firstLine, overflow] = wrap(pdf, footer, TEXT.note, pdf.page.width - 3.5 * MARGIN);
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const baseline = pdf.page.height - MARGIN + 14;
    const number = `Page ${page + 1} of ${count}`;
    drawLine(pdf, `${firstLine}${overflow ? '…' : ''}`, TEXT.note, MARGIN, baseline);
    drawLine(pdf, number, TEXT.note, pdf.page.width - MARGIN - widthOf(pdf, number, TEXT.note), baseline);
  }
}

/** An A4 document with numbered pages. */
export async function renderPdf(content: PdfContent): Promise<Buffer> {
  // Loaded on first use, so that servers start sooner.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    // Every run names its own font.
    font: '',
    lang: 'en-IN',
    displayTitle: true,
    info: { Title: content.title, Creator: BRAND, CreationDate: content.createdAt },
  });
  const flow = new Flow(pdf);
  const { head = 'seal' } = content;
  if (head === 'seal') drawBrand(pdf);
  if (head === 'stamp') leaveRoomForStamp(flow);
  drawTitle(flow, content);
  for (const block of content.blocks) drawBlock(flow, block);
  drawFooters(pdf, content.footer ?? '');
  pdf.end();
  return buffer(pdf);
}
