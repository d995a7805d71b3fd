import { conflict } from '@mohar/domain/contract/refusal';
import type { Server } from '../src/build-server';
import { checkStorage } from './check-storage';

/** Listens before it starts the jobs, so that a server which cannot has taken no job when it exits. */
export async function startServing(server: Server, host: string, port: number): Promise<void> {
  await checkStorage(server);
  await server.http.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw conflict(
      'cannot_listen',
      `Cannot listen on ${host}, port ${port} (${code}). Stop what uses it, or set PORT in .env.`,
    );
  });
  await server.jobs.start({ scheduleSweeps: true });
}
