import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { watch } from 'chokidar';

const WATCHED = ['domain', 'server/src', 'server/adapters', 'server/environment', 'dev/stand-ins'];
const SETTLING_MS = 300;

export interface Addresses {
  host: string;
  port: number;
  publicUrl: string;
  webUrl: string;
}

/** Disconnecting lets the server close in good order on Windows too, where a signal would kill it. */
async function stop(server: ChildProcess): Promise<void> {
  if (!server.connected) return;
  server.disconnect();
  await once(server, 'exit');
}

/** Runs the server in a process of its own, and again whenever its code changes. Gives the function that stops it. */
export async function keepServing(addresses: Addresses): Promise<() => Promise<void>> {
  const start = (): ChildProcess => fork(new URL('serve.ts', import.meta.url), [JSON.stringify(addresses)]);
  let server = start();
  const [outcome] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (outcome !== 'listening') process.exit(1);

  let restarts = Promise.resolve();
  async function restart(): Promise<void> {
    await stop(server);
    server = start().once('message', () => console.log('The server has reloaded.'));
  }

  let settling: NodeJS.Timeout | undefined;
  watch(WATCHED, { cwd: dirname(import.meta.dirname), ignoreInitial: true }).on('all', (_change, file) => {
    if (!file.endsWith('.ts') || file.endsWith('.test.ts')) return;
    clearTimeout(settling);
    settling = setTimeout(() => (restarts = restarts.then(restart)), SETTLING_MS);
  });
  return () => restarts.then(() => stop(server));
}
