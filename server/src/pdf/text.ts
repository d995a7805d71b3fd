import { fontOf, type Run, runsOf } from './fonts';
import type { TextStyle } from './styles';

// pdfkit has one font per call and no fallback, so lines are measured, broken and drawn run by run.

const graphemes = new Intl.Segmenter();

/** With `features` set, pdfkit shapes a run whole, which keeps Urdu's words in right-to-left order. */
function selectFont(pdf: PDFKit.PDFDocument, { script }: Run, style: TextStyle): PDFKit.Mixins.TextOptions {
  pdf.font(fontOf(script, style.bold), style.size);
  return { lineBreak: false, baseline: 'alphabetic', features: script === 'Arabic' ? [] : undefined };
}

export function widthOf(pdf: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  return runsOf(text).reduce((sum, run) => sum + pdf.widthOfString(run.text, selectFont(pdf, run, style)), 0);
}

/** Poppler places the typed text by the axes in force at its end, which must be those that pdfkit drew it in. */
function endTypedText(pdf: PDFKit.PDFDocument): void {
  const flip = [1, 0, 0, -1, 0, pdf.page.height] as const;
  pdf.transform(...flip).endMarkedContent();
  pdf.transform(...flip);
}

export function drawLine(
  pdf: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  left: number,
  baseline: number,
): void {
  let x = left;
  for (const run of runsOf(text)) {
    const options = selectFont(pdf, run, style);
    // Shaping reorders letters, so the typed text goes along for whoever copies from the page.
    if (run.script) pdf.markContent('Span', { actual: run.text });
    pdf.fillColor(style.color).text(run.text, x, baseline, options);
    if (run.script) endTypedText(pdf);
    x += pdf.widthOfString(run.text, options);
  }
}

/** Breaks between words, and within a word only when it is wider than a whole line. */
export function wrap(pdf: PDFKit.PDFDocument, text: string, style: TextStyle, width: number): string[] {
  const measure = (piece: string): number => widthOf(pdf, piece, style);
  const piecesOf = (word: string): string[] =>
    measure(word) <= width
      ? [`${word} `]
      : Array.from(graphemes.segment(`${word} `), ({ segment }) => segment);

  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    let used = 0;
    for (const piece of paragraph.trim().split(/\s+/).flatMap(piecesOf)) {
      if (line && used + measure(piece.trimEnd()) > width) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += piece;
      used += measure(piece);
    }
    return [...lines, line].map((each) => each.trim());
  });
}
