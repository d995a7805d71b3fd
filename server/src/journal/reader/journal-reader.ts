import { Refusal, type RefusalBody } from '@mohar/domain/contract/refusal';
import sharp from 'sharp';
import type { RegisterSource } from '../../platform/tables';
import type { Batch } from './batch';

// The program that a ReaderProcess runs. The file is its standard input. It loads only the reader that is asked for.

export type Request = { source: RegisterSource; readTo: number; now: Date } | { logo: Buffer };
export type Answer = { result: unknown } | { refusal: RefusalBody };

const STANDARD_INPUT = 0;

let batches: AsyncGenerator<Batch, undefined> | undefined;

async function perform(request: Request): Promise<Batch | string | undefined> {
  if ('logo' in request) return (await import('./read-logo')).readLogo(request.logo);
  const read =
    request.source === 'journal'
      ? (await import('./read-journal')).readJournal
      : (await import('./read-register-table')).readRegisterTable;
  batches ??= read(STANDARD_INPUT, request.readTo, request.now);
  return (await batches.next()).value;
}

sharp.cache(false);
sharp.concurrency(1);

process.on('disconnect', () => process.exit());
process.on('message', async (request: Request) => {
  const answer: Answer = await perform(request).then(
    (result) => ({ result }),
    (error: unknown) => {
      if (error instanceof Refusal) return { refusal: error.body };
      throw error;
    },
  );
  process.send?.(answer);
});
