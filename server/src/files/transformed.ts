import { Readable } from 'node:stream';

/** The source's errors reach the reader, and it closes with the result. Unlike a pipeline, `transform` may stop early. */
export function transformed(
  source: Readable,
  transform: (bytes: AsyncIterable<Uint8Array>) => AsyncIterable<Uint8Array>,
): Readable {
  source.on('error', () => undefined);
  return Readable.from(transform(source), { objectMode: false }).once('close', () => source.destroy());
}
