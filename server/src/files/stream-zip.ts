import { addAbortSignal, type PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';
import { say } from '@mohar/domain/wording/phrase';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** None for a file that is lost. The ZIP then ends with a note that names it. */
  content: Readable | undefined;
  compress: boolean;
}

/** Asks for each entry only once the last is written, so a slow reader holds one open and a lost reader none. */
export function streamZip(entries: AsyncIterable<ZipEntry>, language: Language | null = null): Readable {
  const apology = inLanguage(language, () => say('files.leftOutOfZip'));
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const reading = new AbortController();
  output.once('close', () => reading.abort());

  async function write(): Promise<void> {
    const lost: string[] = [];
    for await (const { path, content, compress } of entries) {
      if (!content) {
        lost.push(path);
        continue;
      }
      zip.addReadStream(addAbortSignal(reading.signal, content), path, { compress });
      await finished(content);
    }
    if (lost.length > 0)
      zip.addBuffer(Buffer.from([apology, '', ...lost, ''].join('\n')), 'MISSING FILES.txt');
    zip.end();
  }

  zip.on('error', (error: Error) => output.destroy(error));
  write().catch((error: Error) => output.destroy(error));
  return output;
}
