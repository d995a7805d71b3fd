import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import Tesseract, { type Line, type Worker } from 'tesseract.js';

interface Attempt {
  longestSide: number;
  inverted: boolean;
  segmentation: Tesseract.PSM;
}

const { OEM, PSM } = Tesseract;

// Each language is read apart: given both at once, Tesseract loses Latin words.
const ATTEMPTS = {
  // Words scattered round a drawing, then a few large letters, then light letters on a dark ground.
  eng: [
    { longestSide: 800, inverted: false, segmentation: PSM.SPARSE_TEXT },
    { longestSide: 240, inverted: false, segmentation: PSM.SINGLE_BLOCK },
    { longestSide: 240, inverted: true, segmentation: PSM.SINGLE_BLOCK },
  ],
  hin: [{ longestSide: 400, inverted: false, segmentation: PSM.SPARSE_TEXT }],
} satisfies Record<string, Attempt[]>;
type Language = keyof typeof ATTEMPTS;

const MARGIN = 20;
const LEAST_CONFIDENCE = 70;
// Parts of a drawing are often taken for a letter or two.
const LEAST_LETTERS = /\p{L}.*[\p{L}\p{M}].*\p{L}/u;
// Words under this share of the tallest one's height are a label's small print.
const SMALL_PRINT = 0.3;
const MOST_WORDS = 10;

const workers: Partial<Record<Language, Promise<Worker>>> = {};

function startTesseract(language: Language): Promise<Worker> {
  const model = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  );
  // By default it downloads the model and caches it in the working folder.
  return Tesseract.createWorker(language, OEM.LSTM_ONLY, { langPath: dirname(model), cacheMethod: 'none' });
}

async function prepare(picture: Buffer, { longestSide, inverted }: Attempt): Promise<Buffer> {
  const asPng = (image: Sharp): Promise<Buffer> => image.png({ compressionLevel: 1 }).toBuffer();
  const grey = sharp(picture)
    .resize(longestSide, longestSide, { fit: 'inside' })
    .greyscale()
    .negate(inverted);
  // In one pipeline sharp would invert the margin too.
  return asPng(
    sharp(await asPng(grey)).extend({
      top: MARGIN,
      bottom: MARGIN,
      left: MARGIN,
      right: MARGIN,
      background: 'white',
    }),
  );
}

function sureWordsOf(line: Line): { text: string; height: number }[] {
  const words = line.words
    .filter(({ confidence }) => confidence >= LEAST_CONFIDENCE)
    .map(({ text, bbox }) => ({
      text: text.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu, ''),
      height: bbox.y1 - bbox.y0,
    }))
    .filter(({ text }) => text.length > 1 && text !== 'TM');
  return words.some(({ text }) => LEAST_LETTERS.test(text)) ? words : [];
}

function markOf(lines: Line[]): string {
  const words = lines.flatMap(sureWordsOf);
  const heights = words.map(({ height }) => height);
  return words
    .filter(({ height }) => height >= SMALL_PRINT * Math.max(...heights))
    .slice(0, MOST_WORDS)
    .map(({ text }) => text)
    .join(' ');
}

async function wordsIn(picture: Buffer, language: Language): Promise<string> {
  const tesseract = await (workers[language] ??= startTesseract(language));
  for (const attempt of ATTEMPTS[language]) {
    await tesseract.setParameters({ tessedit_pageseg_mode: attempt.segmentation, user_defined_dpi: '150' });
    const { data } = await tesseract.recognize(
      await prepare(picture, attempt),
      {},
      { text: false, blocks: true },
    );
    const lines = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap((paragraph) => paragraph.lines);
    const mark = markOf(lines);
    if (mark) return mark;
  }
  return '';
}

/** A logo's words in Latin and Devanagari letters, or '' when none can be read with confidence. */
export async function readLogo(picture: Buffer): Promise<string> {
  return `${await wordsIn(picture, 'eng')} ${await wordsIn(picture, 'hin')}`.trim();
}
