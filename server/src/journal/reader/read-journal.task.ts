import type { LogoReading } from '../../pictures/read-logo';
import type { RegisterSource } from '../../platform/tables';
import type { Batch } from './batch';

export type Request = { source: RegisterSource; readTo: number; now: Date } | { logo: Buffer };

const STANDARD_INPUT = 0;

let batches: AsyncGenerator<Batch, undefined> | undefined;

/** A logo's reading, or the next batch of the file on standard input. It loads only the reader that is asked for. */
export default async function perform(request: Request): Promise<Batch | LogoReading | undefined> {
  if ('logo' in request) return (await import('../../pictures/read-logo')).readLogo(request.logo);
  const read =
    request.source === 'journal'
      ? (await import('./read-journal')).readJournal
      : (await import('./read-register-table')).readRegisterTable;
  batches ??= read(STANDARD_INPUT, request.readTo, request.now);
  return (await batches.next()).value;
}
