import type { Head } from '@mohar/domain/drafting/frames/frames';
import type { Passage } from '@mohar/domain/drafting/frames/parts';
import { GAP } from '@mohar/domain/drafting/gaps';
import {
  Document,
  Footer,
  type IParagraphOptions,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';

export interface DocxContent {
  title: string;
  head?: Head;
  firm: { name: string; lines: string[] };
  passages: Passage[];
}

// Word measures in twentieths of a point, and type in half points.
const TEXT_WIDTH = 9026;
const STAMP_ROOM = 5600;
const FONT = { ascii: 'Times New Roman', hAnsi: 'Times New Roman', cs: 'Nirmala UI' };

type TextKind = Exclude<Passage['kind'], 'table'>;
const LOOKS: Record<TextKind, IParagraphOptions & { bold?: true; before?: number }> = {
  title: { alignment: 'center', keepNext: true, bold: true, before: 120 },
  centred: { alignment: 'center' },
  heading: { heading: 'Heading1', keepNext: true, before: 240 },
  page: { heading: 'Heading1', keepNext: true, pageBreakBefore: true },
  subject: { bold: true },
  plain: {},
  numbered: { alignment: 'both', numbering: { reference: 'paragraphs', level: 0 } },
  signature: { keepLines: true, before: 600 },
};

function runsOf(text: string, look: { bold?: boolean; size?: number }): TextRun[] {
  // XML cannot hold control characters, which text read from a PDF may have.
  const pieces = text.replace(/\p{Cc}/gu, ' ').split(GAP);
  return pieces.map(
    (text, at) =>
      new TextRun({ ...look, text, shading: at % 2 === 1 ? { type: 'clear', fill: 'FFF200' } : undefined }),
  );
}

/** What is signed stays on the page of its signature. */
function paragraphsOf(kind: TextKind, text: string, isSigned: boolean): Paragraph[] {
  const { bold, before, ...look } = LOOKS[kind];
  const lines = kind === 'numbered' ? [text] : text.split('\n');
  return lines.map((line, at) => {
    const isLast = at === lines.length - 1;
    return new Paragraph({
      keepNext: !isLast || isSigned,
      keepLines: isSigned,
      ...look,
      spacing: { before: at === 0 ? before : 0, after: isLast ? 160 : 0, line: 276 },
      children: runsOf(line, { bold }),
    });
  });
}

/** The first row is its head. The last cell of a short row takes the remaining columns. */
function tableOf(shares: number[], rows: string[][]): Table {
  const whole = shares.reduce((sum, share) => sum + share);
  return new Table({
    layout: 'fixed',
    width: { size: TEXT_WIDTH, type: 'dxa' },
    columnWidths: shares.map((share) => Math.floor((TEXT_WIDTH * share) / whole)),
    margins: { top: 50, bottom: 50, left: 100, right: 100 },
    rows: rows.map(
      (cells, row) =>
        new TableRow({
          tableHeader: row === 0 || undefined,
          cantSplit: true,
          children: cells.map(
            (text, at) =>
              new TableCell({
                columnSpan: at === cells.length - 1 ? shares.length - at : 1,
                children: [
                  new Paragraph({
                    keepNext: row === 0,
                    children: runsOf(text, { bold: row === 0, size: 21 }),
                  }),
                ],
              }),
          ),
        }),
    ),
  });
}

function headOf(firm: DocxContent['firm'], head?: Head): Paragraph[] {
  if (head === 'plain') return [];
  if (head === 'stamp') return [new Paragraph({ spacing: { after: STAMP_ROOM } })];
  return [
    new Paragraph({ alignment: 'center', children: runsOf(firm.name, { bold: true, size: 32 }) }),
    ...firm.lines.map((line) => new Paragraph({ alignment: 'center', children: runsOf(line, { size: 19 }) })),
    new Paragraph({ thematicBreak: true, spacing: { after: 240, line: 100 } }),
  ];
}

export default function writeDocx({ title, head, firm, passages }: DocxContent): Promise<Buffer> {
  const body = passages.flatMap((passage, at) =>
    passage.kind === 'table'
      ? [tableOf(passage.shares, passage.rows), new Paragraph({})]
      : paragraphsOf(passage.kind, passage.text, passages[at + 1]?.kind === 'signature'),
  );
  const pageNumber = new TextRun({
    size: 18,
    children: ['Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES],
  });
  return Packer.toBuffer(
    new Document({
      title,
      creator: firm.name,
      styles: {
        default: {
          document: { run: { font: FONT, size: 24, language: { value: 'en-IN' } } },
          heading1: { run: { font: FONT, size: 24, bold: true, color: '000000' } },
        },
      },
      numbering: {
        config: [
          {
            reference: 'paragraphs',
            levels: [
              {
                level: 0,
                format: 'decimal',
                text: '%1.',
                style: { paragraph: { indent: { left: 567, hanging: 567 } } },
              },
            ],
          },
        ],
      },
      sections: [
        {
          footers: {
            default: new Footer({
              children: [new Paragraph({ alignment: 'center', children: [pageNumber] })],
            }),
          },
          children: [...headOf(firm, head), ...body],
        },
      ],
    }),
  );
}
