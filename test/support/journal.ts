import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { fontFileOf, runsOf } from '@mohar/server/src/pdf/fonts';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

/** A bird over the word KOYAL. Neither sharp nor pdfkit knows the format, so it is a file that embeds itself. */
export class Jpeg2000Logo {
  readonly label = 'Jpeg2000';
  readonly width = 420;
  readonly height = 260;
  obj?: PDFKit.PDFKitReference;

  embed(pdf: Pdf) {
    const size = { Width: this.width, Height: this.height };
    this.obj = pdf.ref({ Type: 'XObject', Subtype: 'Image', Filter: 'JPXDecode', ...size });
    this.obj.end(readFileSync(new URL('made-up-logo.jp2', import.meta.url)));
  }
}

export interface MadeUpEntry {
  applicationNo: string;
  mark?: string;
  logo?: Buffer | Jpeg2000Logo;
  /** An SVG path printed in place of the mark, in the plain layout. */
  outline?: string;
  note?: string;
  /** By class. */
  goods?: Record<number, string>;
  proprietor?: string;
  filedOn?: string;
  condition?: string;
  claimsPriority?: boolean;
}

/** An entry, a page of plain lines under the Journal's title, or a page that is only a picture. */
export type MadeUpPage = MadeUpEntry | { lines: string[] } | { scan: Buffer };

export interface MadeUpIssue {
  layout: 'plain' | 'table';
  journalNo: number;
  publishedOn: string;
  firstPageNumber: number;
}

type Pdf = PDFKit.PDFDocument;
type Entry = MadeUpEntry & typeof USUAL;

const USUAL = {
  proprietor: 'RIVAL FOODS LLP',
  filedOn: '2025-03-04',
  goods: { 30: 'Tea, coffee and spices' },
};
const ADDRESS =
  '12, Sample Industrial Estate, Behind the Example Bus Depot, Made-up Road, Imaginary Nagar, 400001';
const TABLE = { labelX: 50, valueX: 217, valueWidth: 330, leading: 11, padding: 7, bottom: 780 };

const slashed = (day: string) => formatDay(day, 'DD/MM/YYYY');

const DRAWINGS = {
  hill: '<circle cx="210" cy="90" r="70"/><path d="M110 160 210 110 310 160Z" fill="#14532d"/>',
  bird: '<path d="M130 95Q175 85 190 20Q225 55 222 88Q245 50 268 68L296 76 270 86Q262 140 205 138L150 168 168 128Q140 120 130 95Z"/>',
  smallBird:
    '<path transform="translate(-90 30) scale(.8 .75)" d="M132 96Q178 82 188 22Q228 52 222 86Q246 52 266 66L296 78 270 88Q258 142 205 137L152 168 168 126Q142 122 132 96Z"/>',
  disc: '<circle cx="210" cy="90" r="70"/>',
};

/** A drawing, with these words under it. */
export async function madeUpLogo(words = '', colour = '#b45309', shape: keyof typeof DRAWINGS = 'hill') {
  const drawing = `<svg width="420" height="260" fill="${colour}">${DRAWINGS[shape]}</svg>`;
  const script = runsOf(words).find((run) => run.script)?.script;
  const lettering = {
    text: words,
    font: ['Noto Sans', script, 'Bold'].filter(Boolean).join(' '),
    fontfile: fontFileOf(script, true),
    width: 380,
    height: 48,
    rgba: true,
  };
  return sharp({ create: { width: 420, height: 260, channels: 3, background: 'white' } })
    .composite([
      { input: Buffer.from(drawing) },
      ...(words ? [{ input: { text: lettering }, top: 190, left: 20 }] : []),
    ])
    .jpeg()
    .toBuffer();
}

function declaredClassOf({ goods }: Entry) {
  const classes = Object.keys(goods);
  return classes.length > 1 ? '99' : String(classes[0]);
}

function printTitle(pdf: Pdf, { journalNo, publishedOn }: MadeUpIssue, suffix = '') {
  pdf
    .addPage()
    .font('Helvetica-Bold', 12)
    .text(`Trade Marks Journal No: ${journalNo} ,   ${slashed(publishedOn)}     ${suffix}`);
  pdf.moveDown(2);
}

function printPlain(pdf: Pdf, issue: MadeUpIssue, entry: Entry) {
  const print = (font: string, size: number, ...paragraphs: string[]) =>
    paragraphs.forEach((text) => pdf.font(font, size).text(text, { paragraphGap: 3 }));
  const declared = declaredClassOf(entry);
  printTitle(pdf, issue, `Class ${declared}`);
  if (entry.note) print('Times-Roman', 10.5, entry.note);
  if (entry.logo) pdf.image(entry.logo as Buffer, { height: 190 }).moveDown();
  else if (entry.outline) pdf.path(entry.outline).fill().moveDown(14);
  else print('Helvetica-Bold', 24, entry.mark ?? '');
  if (entry.claimsPriority)
    print('Times-Roman', 10.5, 'Priority claimed from 02/01/2025; Application No. : 90123456 ;Japan');
  print('Times-Bold', 12, `${entry.applicationNo}     ${slashed(entry.filedOn)}`);
  print('Times-Roman', 10.5, entry.proprietor, ADDRESS, 'Body Incorporate');
  print('Times-Roman', 10.5, 'Address for service in India/Attorney address:', 'SAMPLE & CO.', 'MUMBAI');
  print(
    'Helvetica-Bold',
    12,
    'Used Since :01/04/2009',
    'To be associated with:',
    '1234567, 2345678',
    'DELHI',
  );
  for (const [niceClass, goods] of Object.entries(entry.goods))
    print('Helvetica-Bold', 10.5, declared === '99' ? `Cl.${niceClass};${goods}` : goods);
  print('Helvetica', 10.5, entry.condition ?? '');
}

function wrap(pdf: Pdf, paragraph: string) {
  const lines = [''];
  for (const word of paragraph.split(' ')) {
    if (pdf.widthOfString(lines.at(-1) + word) > TABLE.valueWidth) lines.push('');
    lines[lines.length - 1] += `${word} `;
  }
  return lines;
}

/** The label and the value are both centred in the row, and a long value runs on to further pages. */
function printRow(pdf: Pdf, label: string[], ...paragraphs: string[]) {
  const value = paragraphs.flatMap((paragraph) => wrap(pdf.font('Helvetica', 9), paragraph));
  while (value.length > 0) {
    if (pdf.y + 2 * TABLE.leading > TABLE.bottom) pdf.addPage();
    const top = pdf.y;
    const cells = [
      { x: TABLE.labelX, lines: label.splice(0) },
      { x: TABLE.valueX, lines: value.splice(0, Math.floor((TABLE.bottom - top) / TABLE.leading)) },
    ];
    const depth = Math.max(...cells.map(({ lines }) => lines.length));
    for (const { x, lines } of cells)
      lines.forEach((line, at) =>
        pdf.text(line, x, top + (at + (depth - lines.length) / 2) * TABLE.leading, { lineBreak: false }),
      );
    pdf.y = top + depth * TABLE.leading + TABLE.padding;
  }
}

function printTable(pdf: Pdf, issue: MadeUpIssue, entry: Entry, emblem: string) {
  const declared = declaredClassOf(entry);
  pdf.addPage().image(emblem, 265, 45, { width: 64 }).font('Helvetica', 9);
  pdf
    .text(`/Application Number: ${entry.applicationNo}`, 50, 55)
    .text(`/Journal Number: ${issue.journalNo}`, 423, 55);
  pdf.text('/Date of Filing:', 50, 72).text('/Journal Publication Date:', 388, 72);
  pdf.text(formatDay(entry.filedOn, 'DD-MM-YYYY'), 50, 84).text(slashed(issue.publishedOn), 501, 84);
  pdf.text('Intellectual Property INDIA', 242, 113).text('TRADE MARKS PUBLICATION DETAILS', 205, 152);
  pdf.text('/Application Details:', 45, 169).moveDown();
  printRow(pdf, ['/ Proprietor/Applicant'], entry.proprietor);
  printRow(pdf, ['/', 'Proprietor/Applicant Address'], ADDRESS);
  printRow(pdf, ['/ Type of Applicant'], 'Body Incorporate');
  printRow(pdf, ['/Class'], declared === '99' ? '99 (Multi-Class Application)' : declared);
  printRow(
    pdf,
    ['/ Description of', 'Goods/Services'],
    ...Object.entries(entry.goods).map(([niceClass, goods]) => `Class ${niceClass}: ${goods}`),
  );
  printRow(pdf, ['/ Used Since'], '01/04/2009');
  printRow(pdf, ['/ Jurisdiction'], 'DELHI');
  printRow(pdf, ['/ Condition And', 'Restriction'], entry.condition ?? 'N/A');
  printRow(pdf, ['Associated Marks Details'], 'Application No. : 1234567; Class : 7');
  pdf.moveDown().text('/Advertised Trade Mark', 50, pdf.y).moveDown(3);
  if (entry.logo && pdf.y + 190 > TABLE.bottom) pdf.addPage();
  if (entry.logo) pdf.image(entry.logo as Buffer, 150, pdf.y, { height: 190 });
  else pdf.font('Helvetica-Bold', 36).text(entry.mark ?? '', { align: 'center' });
}

/** A made-up part of the Trade Marks Journal, in either of its layouts. */
export async function madeUpJournal(pages: Iterable<MadeUpPage>, details: Partial<MadeUpIssue> = {}) {
  const issue: MadeUpIssue = {
    layout: 'table',
    journalNo: 2290,
    publishedOn: dayInIndia(new Date()),
    firstPageNumber: 1,
    ...details,
  };
  // pdfkit stores a picture once only when it is given by address.
  const emblem = `data:image/jpeg;base64,${(await madeUpLogo('REGISTRY', '#1e3a8a')).toString('base64')}`;
  const pdf = new PDFDocument({
    size: 'A4',
    margins: { top: 39, left: 39, right: 39, bottom: 60 },
    autoFirstPage: false,
    bufferPages: true,
  });
  for (const page of pages) {
    if ('scan' in page) pdf.addPage().image(page.scan, { width: 500 });
    else if ('lines' in page) {
      printTitle(pdf, issue);
      pdf.text(page.lines.join('\n'));
    } else if (issue.layout === 'plain') printPlain(pdf, issue, { ...USUAL, ...page } as Entry);
    else printTable(pdf, issue, { ...USUAL, ...page } as Entry, emblem);
  }
  for (let at = 0; at < pdf.bufferedPageRange().count; at++) {
    pdf.switchToPage(at);
    pdf.font('Helvetica', 8).text(String(issue.firstPageNumber + at), 292, 808, { lineBreak: false });
  }
  pdf.end();
  return new File([await buffer(pdf)], `Journal ${issue.journalNo}.pdf`);
}
