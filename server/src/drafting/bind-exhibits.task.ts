import {
  degrees,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  PageSizes,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { conflict } from '@mohar/domain/contract/refusal';
import { isImage } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import pLimit from 'p-limit';
import sharp from 'sharp';
import drawPdf from '../pdf/draw-pdf.task';

export interface ExhibitFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export interface Bundle {
  noun: 'Exhibit' | 'Annexure';
  subtitle: string;
  createdAt: Date;
  exhibits: { title: string; files: ExhibitFile[] }[];
  skipsUnreadable?: boolean;
}

const MARGIN = 40;
const LONGEST_SIDE = 2000;
const LABEL_SIZE = 9;
const PICTURES_AT_ONCE = 3;

/** A picture that cannot be read is left empty, for `addFile` to refuse in its turn. */
async function fitToPage(file: ExhibitFile): Promise<ExhibitFile> {
  if (!isImage(file.mime)) return file;
  const upright = await sharp(file.bytes)
    .rotate()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => []);
  return { ...file, bytes: new Uint8Array(upright) };
}

async function addPicture(bound: PDFDocument, jpeg: Uint8Array): Promise<void> {
  const picture = await bound.embedJpg(jpeg);
  const [pageWidth, pageHeight] = PageSizes.A4;
  const { width, height } = picture.scaleToFit(pageWidth - 2 * MARGIN, pageHeight - 2 * MARGIN);
  bound
    .addPage(PageSizes.A4)
    .drawImage(picture, { x: (pageWidth - width) / 2, y: (pageHeight - height) / 2, width, height });
}

export async function addFile(bound: PDFDocument, { name, mime, bytes }: ExhibitFile): Promise<void> {
  try {
    if (isImage(mime)) return await addPicture(bound, bytes);
    // Invoices are often locked against editing alone, and open with an empty password.
    const source = await PDFDocument.load(bytes, { password: '' });
    for (const page of await bound.copyPages(source, source.getPageIndices())) bound.addPage(page);
  } catch {
    throw conflict('unreadable_exhibit', say('drafting.evidence.unreadable', { name }));
  }
}

/** At the foot as a reader sees it, since scanners often store a page on its side. */
function label(page: PDFPage, font: PDFFont, text: string): void {
  const { x, y, width, height } = page.getCropBox();
  const length = font.widthOfTextAtSize(text, LABEL_SIZE);
  const { angle } = page.getRotation();
  const [cos, sin] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)];
  const seenHeight = angle % 180 === 0 ? height : width;
  const place = (across: number, aboveFoot: number): { x: number; y: number } => ({
    x: x + width / 2 + across * cos - (aboveFoot - seenHeight / 2) * sin,
    y: y + height / 2 + across * sin + (aboveFoot - seenHeight / 2) * cos,
  });
  const rotate = degrees(angle);
  page.drawRectangle({
    ...place(-length / 2 - 4, 8),
    width: length + 8,
    height: 14,
    rotate,
    color: rgb(1, 1, 1),
  });
  page.drawText(text, { ...place(-length / 2, 12), size: LABEL_SIZE, font, rotate });
}

export default async function bindExhibits({
  noun,
  subtitle,
  createdAt,
  exhibits,
  skipsUnreadable,
}: Bundle): Promise<Buffer> {
  const bound = await PDFDocument.create();
  const font = await bound.embedFont(StandardFonts.Helvetica);
  const rows: string[][] = [];
  const inTurn = pLimit(PICTURES_AT_ONCE);
  const fitted = await Promise.all(
    exhibits.map(async ({ title, files }) => ({ title, files: await inTurn.map(files, fitToPage) })),
  );
  for (const [at, { title, files }] of fitted.entries()) {
    const exhibit = `${noun} ${at + 1}`;
    const first = bound.getPageCount() + 1;
    for (const file of files)
      await addFile(bound, file).catch((refusal: unknown) => {
        if (!skipsUnreadable) throw refusal;
      });
    const last = bound.getPageCount();
    for (let page = first; page <= last; page++)
      label(bound.getPage(page - 1), font, `${exhibit}, page ${page}`);
    const pages = first === last ? `${first}` : `${first} to ${last}`;
    rows.push([exhibit, title, last < first ? 'Enclosed separately' : pages]);
  }
  const columns = [{ title: noun }, { title: 'Document', share: 4 }, { title: 'Pages' }];
  const index = await PDFDocument.load(
    await drawPdf({
      title: `Index of ${noun.toLowerCase()}s`,
      subtitle,
      head: 'plain',
      footer: 'Index',
      createdAt,
      blocks: [{ kind: 'table', columns, rows }],
    }),
  );
  for (const [at, page] of (await bound.copyPages(index, index.getPageIndices())).entries())
    bound.insertPage(at, page);
  return Buffer.from(await bound.save());
}
