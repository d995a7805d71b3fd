import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import pLimit from 'p-limit';
import { type Task, taskFile, TaskOverLimit, TaskProcess } from './task-process';

const PROCESSES = 3;
const HEAP_MB = 384;
/** Less than a request may stay silent. */
const LIMIT_MS = 25_000;
const MOST_WAITING = 100;

const turns = pLimit(PROCESSES);
// The one last used goes next, so a quiet server keeps a single process.
const free: TaskProcess[] = [];

function inFreeProcess<Result>(run: (process: TaskProcess) => Promise<Result>): Promise<Result> {
  return turns(() => {
    const process = free.pop() ?? new TaskProcess({ heapMb: HEAP_MB });
    return run(process).finally(() => free.push(process));
  });
}

/**
 * The default export of `<name>.task.ts`, run in another process with limits on time and memory:
 * `const renderPdf = isolated<typeof drawPdf>(import.meta.url, 'draw-pdf')`, in a file of the same folder.
 */
export function isolated<T extends Task>(
  besideUrl: string,
  name: string,
  limitMs: number = LIMIT_MS,
): (...input: Parameters<T>) => Promise<Awaited<ReturnType<T>>> {
  const file = taskFile(besideUrl, name);
  // However many slow spreadsheets come, a process is left for the other kinds of task.
  const ownTurns = pLimit(PROCESSES - 1);
  return async (...input): Promise<Awaited<ReturnType<T>>> => {
    if (ownTurns.pendingCount >= MOST_WAITING)
      throw new Refusal(429, { code: 'server_busy', message: phrase('files.busy') });
    try {
      return await ownTurns(() => inFreeProcess((process) => process.run<T>(file, input, limitMs)));
    } catch (error) {
      if (!(error instanceof TaskOverLimit)) throw error;
      throw new Refusal(413, { code: 'too_heavy', message: phrase('files.tooHeavy') });
    }
  };
}
