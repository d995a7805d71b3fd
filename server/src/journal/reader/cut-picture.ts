import sharp, { type Sharp } from 'sharp';
import type { PDFPageProxy } from 'unpdf/pdfjs';
import type { Box } from '../../pictures/pixels';
import { drawArea } from './draw-area';
import type { Area } from './layout';
import { type PdfFile, pdfjs } from './pdf-file';

type Matrix = [number, number, number, number, number, number];

interface Pixels {
  width: number;
  height: number;
  kind: number;
  data: Uint8Array;
}

interface Placed extends Box {
  matrix: Matrix;
  pixels: Pixels;
}

const LONGEST_SIDE = 800;
// In points.
const SMALLEST_LOGO = 8;
const OVERLAP = 20;

const { OPS, ImageKind, Util } = pdfjs;

function boxOf([a, b, c, d, x, y]: Matrix): Box {
  return {
    left: x + Math.min(0, a) + Math.min(0, c),
    top: y + Math.min(0, b) + Math.min(0, d),
    width: Math.abs(a) + Math.abs(c),
    height: Math.abs(b) + Math.abs(d),
  };
}

function pixelsNamed(page: PDFPageProxy, name: string): Promise<Pixels | null> {
  return new Promise((resolve) => (name.startsWith('g_') ? page.commonObjs : page.objs).get(name, resolve));
}

async function picturesOn(page: PDFPageProxy): Promise<Placed[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const placed: Placed[] = [];
  const saved: Matrix[] = [];
  let matrix = page.getViewport({ scale: 1 }).transform as Matrix;
  for (const [at, operator] of fnArray.entries()) {
    const given = argsArray[at];
    if (operator === OPS.save) saved.push(matrix);
    else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) matrix = saved.pop() ?? matrix;
    else if (operator === OPS.transform) matrix = Util.transform(matrix, given) as Matrix;
    else if (operator === OPS.paintFormXObjectBegin) {
      saved.push(matrix);
      if (given[0]) matrix = Util.transform(matrix, given[0]) as Matrix;
    } else if (operator === OPS.paintImageXObject || operator === OPS.paintInlineImageXObject) {
      const pixels: Pixels | null =
        typeof given[0] === 'string' ? await pixelsNamed(page, given[0]) : given[0];
      if (pixels) placed.push({ ...boxOf(matrix), matrix, pixels });
    }
  }
  return placed;
}

function imageOf({ width, height, kind, data }: Pixels): Sharp {
  if (kind !== ImageKind.GRAYSCALE_1BPP)
    return sharp(data, { raw: { width, height, channels: kind === ImageKind.RGB_24BPP ? 3 : 4 } });
  const rowBits = Math.ceil(width / 8) * 8;
  const grey = new Uint8Array(width * height).map((_zero, at) => {
    const bit = Math.floor(at / width) * rowBits + (at % width);
    return (data[bit >> 3] ?? 0) & (128 >> (bit & 7)) ? 255 : 0;
  });
  return sharp(grey, { raw: { width, height, channels: 1 } });
}

function asPrinted({ pixels, matrix: [a, b, , d] }: Placed): Sharp {
  const image = imageOf(pixels);
  return Math.abs(b) > Math.abs(a) ? image.rotate(b > 0 ? 90 : 270) : image.flip(d > 0).flop(a < 0);
}

/** A logo can be printed as strips, or as a series of labels. */
async function assemble(parts: Placed[]): Promise<Buffer | undefined> {
  const left = Math.min(...parts.map((part) => part.left));
  const top = Math.min(...parts.map((part) => part.top));
  const width = Math.max(...parts.map((part) => part.left + part.width)) - left;
  const height = Math.max(...parts.map((part) => part.top + part.height)) - top;
  if (Math.min(width, height) < SMALLEST_LOGO) return undefined;
  const sharpest = Math.max(...parts.map((part) => part.pixels.width / part.width));
  const scale = Math.min(sharpest, LONGEST_SIDE / Math.max(width, height));
  const sideOf = (points: number): number => Math.max(1, Math.round(points * scale));
  const layers = parts.map(async (part) => {
    const { data, info } = await asPrinted(part)
      .resize(sideOf(part.width), sideOf(part.height), { fit: 'fill' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return {
      input: data,
      raw: { width: info.width, height: info.height, channels: info.channels },
      left: Math.floor((part.left - left) * scale),
      top: Math.floor((part.top - top) * scale),
    };
  });
  return sharp({ create: { width: sideOf(width), height: sideOf(height), channels: 3, background: 'white' } })
    .composite(await Promise.all(layers))
    .jpeg({ quality: 88 })
    .toBuffer();
}

/** What is printed where the mark belongs, and so neither the Registry's emblem nor a watermark. */
export async function cutPicture(file: PdfFile, { from, to }: Area): Promise<Buffer | undefined> {
  for (let number = from.page; number <= to.page; number++) {
    const page = await file.page(number);
    try {
      const parts = (await picturesOn(page)).filter(
        ({ top, height }) =>
          (number > from.page || top > from.y - OVERLAP) && (number < to.page || top + height / 2 < to.y),
      );
      const picture = await assemble(parts);
      if (picture) return picture;
    } finally {
      page.cleanup();
    }
  }
  return drawArea(file, { from, to });
}
