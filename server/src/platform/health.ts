import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

/** `/health` says that the process is up; `/ready`, that it can also reach the database. */
export function serveHealth(http: FastifyInstance, pool: Pool): void {
  const quiet = { logLevel: 'warn', config: { rateLimit: false } } as const;
  http.get('/health', quiet, () => ({ status: 'ok' }));
  http.get('/ready', quiet, (_request, reply) =>
    pool.query('select').then(
      () => reply.send({ status: 'ok' }),
      () => reply.status(503).send({ status: 'database unreachable' }),
    ),
  );
}
