import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import Tesseract, { type Worker } from 'tesseract.js';
import { imageOf, type Pixels } from './pixels';
import type { Reading } from './read-latin';

let started: Promise<Worker> | undefined;

async function startTesseract(): Promise<Worker> {
  const model = createRequire(import.meta.url).resolve(
    '@tesseract.js-data/hin/4.0.0_best_int/hin.traineddata.gz',
  );
  // By default it downloads the model and caches it in the working folder.
  const worker = await Tesseract.createWorker('hin', Tesseract.OEM.LSTM_ONLY, {
    langPath: dirname(model),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
    user_defined_dpi: '150',
    debug_file: '/dev/null',
  });
  return worker;
}

/** One level line. PP-OCR's packaged model has no Devanagari, so Tesseract reads it. */
export async function readDevanagari(cut: Pixels): Promise<Reading> {
  const tesseract = await (started ??= startTesseract());
  const { data } = await tesseract.recognize(
    await imageOf(cut).greyscale().png({ compressionLevel: 1 }).toBuffer(),
  );
  const text = data.text.trim();
  return { text, confidence: /\p{Script=Devanagari}{2}/u.test(text) ? data.confidence / 100 : 0 };
}

/** Its thread would keep a script from ending. */
export async function stopTesseract(): Promise<void> {
  await (await started)?.terminate();
  started = undefined;
}
