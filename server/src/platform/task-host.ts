import { type PhrasedRefusal, Refusal } from '@mohar/domain/contract/refusal';
import { createBirpc } from 'birpc';

// The program that a TaskProcess runs. It loads only the tasks that it is asked for.

type Outcome = { result: unknown } | { status: number; body: PhrasedRefusal };

async function run(file: string, input: unknown[]): Promise<Outcome> {
  const task = (await import(file)) as { default: (...input: unknown[]) => unknown };
  try {
    return { result: await task.default(...input) };
  } catch (error) {
    // Between processes an error keeps only its message and stack.
    if (error instanceof Refusal) return { status: error.status, body: error.phrased };
    throw error;
  }
}

const host = { run };
export type TaskHost = typeof host;

createBirpc(host, {
  post: (message) => process.send?.(message),
  on: (receive) => process.on('message', receive),
});
process.on('disconnect', () => process.exit());
