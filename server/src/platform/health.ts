import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Ports } from '../ports';
import type { Storage } from '../ports/storage';

const PATIENCE_MS = 3000;
/** Anyone may ask `/ready`, and a bucket charges for each write. */
const PROBE_EVERY_MS = 10_000;

function promptly(check: Promise<unknown>): Promise<unknown> {
  const silence = pause(PATIENCE_MS, undefined, { ref: false });
  return Promise.race([check, silence.then(() => Promise.reject(new Error('No answer')))]);
}

async function writeAndRead(storage: Storage): Promise<void> {
  const key = crypto.randomUUID();
  await storage.put(key, Readable.from(Buffer.from(key)), key.length);
  await storage
    .get(key)
    .then(buffer)
    .finally(() => storage.delete(key));
}

/** Whether storage takes a file and gives it back. If not, the log says why. */
export async function probeStorage(storage: Storage, log: FastifyBaseLogger): Promise<boolean> {
  try {
    await promptly(writeAndRead(storage));
    return true;
  } catch (err) {
    log.error({ err }, 'storage failed its check: see STORAGE_DIR or the S3 settings');
    return false;
  }
}

/** `/health` says that the process is up; `/ready`, that the database and storage answer too. */
export function serveHealth(http: FastifyInstance, pool: Pool, { storage, clock }: Ports): void {
  let probe: { at: number; works: Promise<boolean> } | undefined;

  function storageWorks(): Promise<boolean> {
    const at = clock.now().getTime();
    if (!probe || Math.abs(at - probe.at) >= PROBE_EVERY_MS)
      probe = { at, works: probeStorage(storage, http.log) };
    return probe.works;
  }

  const quiet = { logLevel: 'warn', config: { rateLimit: false } } as const;
  http.get('/health', quiet, () => ({ status: 'ok' }));
  http.get('/ready', quiet, async (_request, reply) => {
    if (!(await promptly(pool.query('select')).catch(() => false)))
      return reply.status(503).send({ status: 'database unreachable' });
    if (!(await storageWorks())) return reply.status(503).send({ status: 'storage unusable' });
    return { status: 'ok' };
  });
}
