import { MINUTE_MS } from '@mohar/domain/india/dates';
import type { LogoReading } from '../../pictures/read-logo';
import type { RegisterSource } from '../../platform/tables';
import { taskFile, TaskProcess } from '../../platform/task-process';
import type { Batch } from './batch';
import type { Request } from './read-journal.task';

const READER = taskFile(import.meta.url, 'read-journal');
const LONGEST_SILENCE_MS = 10 * MINUTE_MS;
// PDF.js asks for every page's dictionary at once, and V8 would let that garbage double the heap.
const FRUGAL_HEAP = ['--max-semi-space-size=4', '--heap-growing-percent=25', '--expose-gc'];

/** An import keeps its file open for many minutes, so it has a process to itself. */
export class ReaderProcess extends TaskProcess {
  constructor(options: { descriptor?: number; stopping?: AbortSignal }) {
    super({ ...options, heapMb: 768, nodeFlags: FRUGAL_HEAP });
  }

  async *batches(source: RegisterSource, readTo: number, now: Date): AsyncGenerator<Batch> {
    try {
      for (let batch; (batch = await this.ask<Batch | undefined>({ source, readTo, now }));) {
        // Should the process die between batches, its successor starts from here.
        readTo = batch.readTo;
        yield batch;
      }
    } finally {
      this.stop();
    }
  }

  readLogo(logo: Buffer): Promise<LogoReading> {
    return this.ask({ logo });
  }

  private ask<Result>(request: Request): Promise<Result> {
    return this.run<(request: Request) => Result>(READER, [request], LONGEST_SILENCE_MS);
  }
}
