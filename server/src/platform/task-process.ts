import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Socket } from 'node:net';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Refusal } from '@mohar/domain/contract/refusal';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { type BirpcReturn, createBirpc } from 'birpc';
import type { TaskHost } from './task-host';

// The build puts every file in one folder, so files that are neighbours as source stay neighbours.
const EXTENSION = extname(new URL(import.meta.url).pathname);
const HOST = new URL(`task-host${EXTENSION}`, import.meta.url);
const LONGEST_IDLE_MS = 10 * MINUTE_MS;
const KEPT_ERROR_LENGTH = 2000;

/** The default export of a `*.task.ts` file. What it takes and gives must be plain data, dates or bytes. */
export type Task = (...input: never[]) => unknown;

export function taskFile(besideUrl: string, name: string): string {
  return new URL(`${name}.task${EXTENSION}`, besideUrl).href;
}

/** The process ended before it answered. */
export class TaskCrash extends Error {}
export class TaskOverLimit extends TaskCrash {}

interface ProcessOptions {
  heapMb: number;
  nodeFlags?: string[];
  /** An open file, which becomes its standard input. */
  descriptor?: number;
  stopping?: AbortSignal;
}

interface Running {
  child: ChildProcess;
  host: BirpcReturn<TaskHost>;
}

function loaderFlags(): string[] {
  if (EXTENSION !== '.ts') return [];
  return ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href];
}

/** Runs tasks, one at a time, where they can neither stall the server nor bring it down. It starts when needed. */
export class TaskProcess {
  private running?: Running;
  private idle?: NodeJS.Timeout;

  constructor(private readonly options: ProcessOptions) {}

  async run<T extends Task>(
    file: string,
    input: Parameters<T>,
    limitMs: number,
  ): Promise<Awaited<ReturnType<T>>> {
    clearTimeout(this.idle);
    const running = (this.running ??= this.start());
    // This timer is also all that keeps a script alive while it waits.
    const watchdog = setTimeout(
      () => this.end(running, new TaskOverLimit('The task ran out of time')),
      limitMs,
    );
    const outcome = await running.host.run(file, input).finally(() => {
      clearTimeout(watchdog);
      this.idle = setTimeout(() => this.stop(), LONGEST_IDLE_MS).unref();
    });
    if ('body' in outcome) throw new Refusal(outcome.status, outcome.body);
    return outcome.result as Awaited<ReturnType<T>>;
  }

  stop(): void {
    clearTimeout(this.idle);
    if (this.running) this.end(this.running, new TaskCrash('The task was stopped'));
  }

  private end(running: Running, cause: Error): void {
    if (this.running === running) this.running = undefined;
    running.child.kill('SIGKILL');
    running.host.$close(this.options.stopping?.reason ?? cause);
  }

  private start(): Running {
    const { heapMb, nodeFlags = [], descriptor, stopping } = this.options;
    const child = fork(HOST, {
      execArgv: [`--max-old-space-size=${heapMb}`, ...nodeFlags, ...loaderFlags()],
      // As sharp advises, against the fragmenting of glibc's heap.
      env: { ...process.env, MALLOC_ARENA_MAX: '2' },
      serialization: 'advanced',
      stdio: [descriptor ?? 'ignore', 'ignore', 'pipe', 'ipc'],
      signal: stopping,
    });
    const host = createBirpc<TaskHost>(
      {},
      { post: (message) => child.send(message), on: (receive) => child.on('message', receive), timeout: -1 },
    );
    const running = { child, host };
    let errorOutput = '';
    let Crash = TaskCrash;
    child.stderr?.on('data', (output: Buffer) => {
      if (output.includes('heap out of memory')) Crash = TaskOverLimit;
      errorOutput = (errorOutput + output).slice(-KEPT_ERROR_LENGTH);
    });
    const fail = (cause: string): void =>
      this.end(running, new Crash(`The task's process stopped (${cause}). ${errorOutput}`));
    child.on('error', ({ message }) => fail(message));
    child.on('close', (code, signal) => fail(signal ?? `exit code ${code}`));
    for (const handle of [child, child.channel, child.stderr as Socket | null]) handle?.unref();
    return running;
  }
}
