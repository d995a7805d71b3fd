import { conflict } from '@mohar/domain/contract/refusal';
import type { Server } from '../src/build-server';
import { DERIVATIONS } from '../src/derivations';
import { type Fingerprints, rebuildChanged } from '../src/platform/derivations';
import { checkStorage } from './check-storage';

/** Listens before it starts the jobs, so that a server which cannot has taken no job when it exits. */
export async function startServing(
  server: Server,
  { host, port }: { host: string; port: number },
  fingerprints: Fingerprints,
): Promise<void> {
  const { http, jobs, beginWork } = server;
  const closing = new AbortController();
  http.addHook('preClose', async () => closing.abort());
  await checkStorage(server);
  await http.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw conflict(
      'cannot_listen',
      `Cannot listen on ${host}, port ${port} (${code}). Stop what uses it, or set PORT in .env.`,
    );
  });
  await jobs.start({ scheduleSweeps: true });
  void rebuildChanged({ beginWork, log: http.log, signal: closing.signal }, DERIVATIONS, fingerprints);
}
