import { buffer } from 'node:stream/consumers';
import { SEAL } from '@mohar/domain/brand/seal';
import PDFDocument from 'pdfkit';
import type { PdfContent } from './blocks';
import { drawBlock } from './draw-block';
import { Flow } from './flow';
import { MARGIN, TEXT } from './styles';
import { drawLine, widthOf, wrap } from './text';

const BRAND = 'Mohar';
const SEAL_SIZE = 30;
const FOOTER_LINE = 14;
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

function drawFooters(
  pdf: PDFKit.PDFDocument,
  { footer = '', language = 'en', marginNote }: PdfContent,
): void {
  const { count } = pdf.bufferedPageRange();
  const [firstLine, overflow] = wrap(pdf, footer, TEXT.note, pdf.page.width - 3.5 * MARGIN);
  const noteLines = marginNote ? wrap(pdf, marginNote, TEXT.note, pdf.page.width - 2 * MARGIN) : [''];
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    let baseline = pdf.page.height - MARGIN;
    for (const line of noteLines) {
      drawLine(pdf, line, TEXT.note, MARGIN, baseline);
      baseline += FOOTER_LINE;
    }
    const number = language === 'en' ? `Page ${page + 1} of ${count}` : `${page + 1} / ${count}`;
    drawLine(pdf, `${firstLine}${overflow ? '…' : ''}`, TEXT.note, MARGIN, baseline);
    drawLine(pdf, number, TEXT.note, pdf.page.width - MARGIN - widthOf(pdf, number, TEXT.note), baseline);
  }
}

export default function drawPdf(content: PdfContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    // Every run names its own font.
    font: '',
    lang: `${content.language ?? 'en'}-IN`,
    displayTitle: true,
    info: { Title: content.title, Creator: BRAND, CreationDate: content.createdAt },
  });
  const flow = new Flow(pdf);
  const { isBare, head = isBare ? 'plain' : 'seal' } = content;
  if (head === 'seal') drawBrand(pdf);
  if (head === 'stamp') leaveRoomForStamp(flow);
  if (!isBare) drawTitle(flow, content);
  for (const block of content.blocks) drawBlock(flow, block);
  if (!isBare) drawFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}
