import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Refusal } from '@mohar/domain/contract/refusal';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import type { RegisterSource } from '../../platform/tables';
import type { Batch } from './batch';
import type { Answer, Request } from './journal-reader';

// The program lies beside this file both as source and in the built server.
const EXTENSION = extname(new URL(import.meta.url).pathname);
const PROGRAM = new URL(`journal-reader${EXTENSION}`, import.meta.url);
const LONGEST_SILENCE_MS = 10 * MINUTE_MS;
const KEPT_ERROR_LENGTH = 2000;

export class ReaderCrash extends Error {}

function nodeOptions(): string[] {
  // PDF.js asks for every page's dictionary at once, and V8 would let that garbage double the heap.
  const limits = [
    '--max-old-space-size=768',
    '--max-semi-space-size=4',
    '--heap-growing-percent=25',
    '--expose-gc',
  ];
  if (EXTENSION !== '.ts') return limits;
  return [...limits, '--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href];
}

/** Reads files and logos in a process of its own, where they can neither stall the server nor bring it down. */
export class ReaderProcess {
  private child?: ChildProcess;
  private waiting?: { resolve(answer: Answer): void; reject(error: unknown): void };
  private errorOutput = '';

  constructor(private readonly options: { descriptor?: number; stopping?: AbortSignal }) {}

  async *batches(source: RegisterSource, readTo: number, now: Date): AsyncGenerator<Batch> {
    try {
      for (let batch; (batch = await this.ask<Batch | undefined>({ source, readTo, now }));) yield batch;
    } finally {
      this.stop();
    }
  }

  readLogo(logo: Buffer): Promise<string> {
    return this.ask({ logo });
  }

  stop(): void {
    this.child?.kill('SIGKILL');
  }

  private start(): ChildProcess {
    const child = fork(PROGRAM, {
      execArgv: nodeOptions(),
      // As sharp advises, against the fragmenting of glibc's heap.
      env: { ...process.env, MALLOC_ARENA_MAX: '2' },
      serialization: 'advanced',
      stdio: [this.options.descriptor ?? 'ignore', 'ignore', 'pipe', 'ipc'],
      signal: this.options.stopping,
    });
    child.stderr?.on('data', (output) => {
      this.errorOutput = (this.errorOutput + output).slice(-KEPT_ERROR_LENGTH);
    });
    return child
      .on('message', (answer: Answer) => this.waiting?.resolve(answer))
      .on('error', ({ message }) => this.fail(message))
      .on('close', (code, signal) => this.fail(signal ?? `exit code ${code}`));
  }

  private fail(cause: string): void {
    this.waiting?.reject(
      this.options.stopping?.reason ?? new ReaderCrash(`The reader stopped (${cause}). ${this.errorOutput}`),
    );
  }

  /** One question at a time. */
  private async ask<Result>(request: Request): Promise<Result> {
    const watchdog = setTimeout(() => this.stop(), LONGEST_SILENCE_MS);
    const answer = await new Promise<Answer>((resolve, reject) => {
      this.waiting = { resolve, reject };
      (this.child ??= this.start()).send(request);
    }).finally(() => clearTimeout(watchdog));
    if ('refusal' in answer) throw new Refusal(400, answer.refusal);
    return answer.result as Result;
  }
}
