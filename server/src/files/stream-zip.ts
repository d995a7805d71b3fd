import { addAbortSignal, type PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
  compress: boolean;
}

/** Asks for each entry only once the last is written, so a slow reader holds one open and a lost reader none. */
export function streamZip(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const reading = new AbortController();
  output.once('close', () => reading.abort());

  async function write(): Promise<void> {
    for await (const { path, content, compress } of entries) {
      zip.addReadStream(addAbortSignal(reading.signal, content), path, { compress });
      await finished(content);
    }
    zip.end();
  }

  zip.on('error', (error: Error) => output.destroy(error));
  write().catch((error: Error) => output.destroy(error));
  return output;
}
