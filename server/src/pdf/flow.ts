import { LINE_SPACING, MARGIN, type TextStyle } from './styles';
import { drawLine, widthOf, wrap } from './text';

const GUTTER = 14;
/** The share of a cell's spare width that comes before its text. */
const INDENTS = { left: 0, centre: 0.5, right: 1 };

export interface Cell {
  texts: { text: string; style: TextStyle }[];
  share?: number;
  align?: keyof typeof INDENTS;
}

interface PlacedCell {
  left: number;
  width: number;
  align: Cell['align'];
  lines: Cell['texts'];
}

/** Cells side by side, already broken into lines. */
export interface Row {
  cells: PlacedCell[];
  lineHeights: number[];
  height: number;
}

/** Lays rows down the page, and starts a new page when one is full. */
export class Flow {
  private readonly pdf: PDFKit.PDFDocument;
  private readonly width: number;
  private y = MARGIN;

  constructor(pdf: PDFKit.PDFDocument) {
    this.pdf = pdf;
    this.width = pdf.page.width - 2 * MARGIN;
  }

  measure(cells: Cell[]): Row {
    const shares = cells.reduce((sum, { share = 1 }) => sum + share, 0);
    const unit = (this.width - GUTTER * (cells.length - 1)) / shares;
    let next = MARGIN;
    const placed = cells.map(({ texts, share = 1, align }) => {
      const [left, width] = [next, share * unit];
      next += width + GUTTER;
      const lines = texts.flatMap(({ text, style }) =>
        wrap(this.pdf, text, style, width).map((line) => ({ text: line, style })),
      );
      return { left, width, align, lines };
    });
    const lineHeights = Array.from(
      { length: Math.max(...placed.map(({ lines }) => lines.length)) },
      (_, index) => LINE_SPACING * Math.max(...placed.map(({ lines }) => lines[index]?.style.size ?? 0)),
    );
    return { cells: placed, lineHeights, height: lineHeights.reduce((sum, height) => sum + height, 0) };
  }

  draw({ cells, lineHeights }: Row): void {
    for (const [index, height] of lineHeights.entries()) {
      this.makeRoom(height);
      for (const { left, width, align, lines } of cells) {
        const line = lines[index];
        if (!line) continue;
        const share = INDENTS[align ?? 'left'];
        const indent = share && share * (width - widthOf(this.pdf, line.text, line.style));
        drawLine(this.pdf, line.text, line.style, left + indent, this.y + 0.72 * height);
      }
      this.y += height;
    }
  }

  picture(picture: Buffer, box: { width: number; height: number }): void {
    this.pdf.image(picture, MARGIN, this.y, { fit: [box.width, box.height], valign: 'center' });
    this.y += box.height;
  }

  /** Centred in what is left of the page, less `roomBelow`. */
  fillWith(picture: Buffer, roomBelow: number): void {
    const height = this.pdf.page.height - MARGIN - GUTTER - roomBelow - this.y;
    this.pdf.image(picture, MARGIN, this.y, { fit: [this.width, height], align: 'center', valign: 'center' });
    this.y += height;
  }

  startPage(): void {
    if (this.y > MARGIN) this.makeRoom(Infinity);
  }

  /** True when it had to turn the page. */
  makeRoom(height: number): boolean {
    if (this.y + height <= this.pdf.page.height - MARGIN - GUTTER) return false;
    this.pdf.addPage();
    this.y = MARGIN;
    return true;
  }

  skip(height: number): void {
    this.y += height;
  }

  rule(color: string, left: number = MARGIN, width: number = this.width): void {
    this.pdf.rect(left, this.y, width, 0.6).fill(color);
  }
}
