// PDF.js relies on these, which Node 20 lacks. Without them it silently drops fonts and pictures.
import 'core-js/actual/array-buffer/transfer-to-fixed-length.js';
import 'core-js/actual/iterator/index.js';
import 'core-js/actual/math/sum-precise.js';
import 'core-js/actual/set/intersection.js';
import { fstatSync, readSync } from 'node:fs';
import { KB, MB } from '@mohar/domain/files/sizes';
import { getResolvedPDFJS } from 'unpdf';
import type { PDFDocumentProxy, PDFPageProxy } from 'unpdf/pdfjs';
import type { PdfSource } from '../../pictures/draw-pdf-page';
import { unreadableFile } from './batch';
import { type PageText, pageTextOf } from './page-text';

export const pdfjs = await getResolvedPDFJS();

const CHUNK_BYTES = 2 * KB;
const REOPEN_AFTER_BYTES = 32 * MB;
const CLEAN_AFTER_BYTES = 2 * MB;
const LEAST_SLANT = 0.2;
const MAX_PICTURE_PIXELS = 25_000_000;

/** Left alone, V8 lets tens of megabytes of decoded pictures pile up first. */
function collectGarbage(): void {
  globalThis.gc?.();
}

/** A PDF read from disk as it is needed, so that memory does not grow with the file. */
export class PdfFile {
  private opened?: PDFDocumentProxy;
  private bytesHeld = 0;
  private cleanedAt = 0;

  private constructor(readonly source: PdfSource) {}

  static async open(source: PdfSource): Promise<PdfFile> {
    const file = new PdfFile(source);
    await file.load().catch(({ name }: Error) => {
      throw unreadableFile(
        name === 'PasswordException'
          ? 'This PDF needs a password. Import a copy that has none.'
          : 'This PDF is damaged or incomplete. Download it again.',
      );
    });
    return file;
  }

  get pageCount(): number {
    return this.document.numPages;
  }

  page(number: number): Promise<PDFPageProxy> {
    return this.document.getPage(number);
  }

  async text(number: number): Promise<PageText> {
    const page = await this.page(number);
    const { width, height, transform } = page.getViewport({ scale: 1 });
    const pieces = (await page.getTextContent()).items.flatMap((item) => {
      if (!('str' in item)) return [];
      const [across, up, , , x, y] = pdfjs.Util.transform(transform, item.transform);
      const isWatermark = Math.min(Math.abs(across), Math.abs(up)) > LEAST_SLANT * item.height;
      if (isWatermark) return [];
      return { text: item.str, x, y, width: item.width, size: item.height, font: item.fontName };
    });
    return pageTextOf({ number, width, height }, pieces);
  }

  /** PDF.js keeps every font until it is cleaned up, and every byte until the document is closed. */
  async release(): Promise<void> {
    if (this.bytesHeld > REOPEN_AFTER_BYTES) {
      await this.close();
      this.opened = undefined;
      collectGarbage();
      await this.load();
    } else if (this.bytesHeld - this.cleanedAt > CLEAN_AFTER_BYTES) {
      await this.document.cleanup();
      collectGarbage();
      this.cleanedAt = this.bytesHeld;
    }
  }

  close(): Promise<void> {
    return this.document.destroy();
  }

  private get document(): PDFDocumentProxy {
    if (!this.opened) throw new Error('The PDF is not open');
    return this.opened;
  }

  private async load(): Promise<void> {
    const { source } = this;
    const range = new pdfjs.PDFDataRangeTransport(
      typeof source === 'number' ? fstatSync(source).size : source.length,
      null,
    );
    range.requestDataRange = (begin, end): void => {
      const bytes = new Uint8Array(end - begin);
      if (typeof source === 'number') this.bytesHeld += readSync(source, bytes, { position: begin });
      else bytes.set(source.subarray(begin, end));
      // PDF.js starts to listen for a range only after asking for it.
      queueMicrotask(() => range.onDataRange(begin, bytes));
    };
    this.opened = await pdfjs.getDocument({
      range,
      rangeChunkSize: CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      maxImageSize: MAX_PICTURE_PIXELS,
      // Nothing is drawn, so no glyph needs an outline and no standard font needs loading.
      disableFontFace: false,
      useSystemFonts: true,
      verbosity: pdfjs.VerbosityLevel.ERRORS,
    }).promise;
    [this.bytesHeld, this.cleanedAt] = [0, 0];
  }
}
