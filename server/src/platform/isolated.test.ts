import { Refusal } from '@mohar/domain/contract/refusal';
import { expect, test } from 'vitest';
import { isolated } from './isolated';
import { TaskCrash } from './task-process';

const TASKS = new URL('../../../test/support/tasks/', import.meta.url).href;
const misbehave = isolated(TASKS, 'misbehave');
const TOO_HEAVY = { status: 413, body: { code: 'too_heavy' } };

test('a task runs in another process, which is kept, and bytes and dates cross whole', async () => {
  const echo = { bytes: Buffer.from('मोहर'), at: new Date(5) };
  const first = await misbehave('not', echo);
  expect(first.echo).toStrictEqual(echo);
  expect(first.processId).not.toBe(process.pid);
  expect((await misbehave('not')).processId).toBe(first.processId);
});

test('a refusal arrives as itself, and a fault as a fault', async () => {
  const refusal = await misbehave('refuse').catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal).toMatchObject({ status: 409, body: { code: 'taken', details: { by: 'Asha' } } });
  await expect(misbehave('throw')).rejects.toThrow('A fault of ours');
});

test('a task that exhausts its memory or dies takes nothing else with it', async () => {
  await expect(misbehave('hoard')).rejects.toMatchObject(TOO_HEAVY);
  await expect(misbehave('die')).rejects.toBeInstanceOf(TaskCrash);
  expect((await misbehave('not', 1)).echo).toBe(1);
});

test('tasks that never end are stopped, and meanwhile other kinds are served', async () => {
  const spin = isolated(TASKS, 'misbehave', 2000);
  const other = isolated(TASKS, 'misbehave');
  // With every process started, the race below is not one against start-up.
  await Promise.all([misbehave('not'), misbehave('not'), other('not')]);
  const stuck = [1, 2, 3].map(() => spin('spin').catch((error) => error));
  expect(await Promise.race([...stuck, other('not', 'served')])).toMatchObject({ echo: 'served' });
  expect(await Promise.all(stuck)).toMatchObject([TOO_HEAVY, TOO_HEAVY, TOO_HEAVY]);
});

test('past a hundred waiting, the next is asked to try again', async () => {
  const calls = await Promise.allSettled(Array.from({ length: 110 }, () => misbehave('not')));
  expect(calls[99].status).toBe('fulfilled');
  expect(calls.at(-1)).toMatchObject({ reason: { status: 429, body: { code: 'server_busy' } } });
});
