import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { ThrowAwayDatabase } from '@mohar/dev/database';
import { localSettings } from '@mohar/dev/settings';
import { createStandIns } from '@mohar/dev/stand-ins/index';
import { MovableClock } from '@mohar/dev/stand-ins/movable-clock';
import { SERVICE_TYPES } from '@mohar/domain/catalogue/kinds';
import { startSession } from '@mohar/server/src/accounts/sessions';
import { hashToken } from '@mohar/server/src/accounts/tokens';
import { addUser } from '@mohar/server/src/accounts/users';
import { buildServer, type Server } from '@mohar/server/src/build-server';
import { addExpert } from '@mohar/server/src/experts/save-expert';
import { prepare } from '@mohar/server/src/platform/prepared';
import type { Settings } from '@mohar/server/src/platform/settings';
import type { Ports } from '@mohar/server/src/ports/index';
import { sql } from 'kysely';
import { Client, Person } from './client';
import { MemoryStorage } from './memory-storage';
import { copyTemplateDatabase } from './template-database';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export function newPhone() {
  return `+919${String(randomInt(1e9)).padStart(9, '0')}`;
}

export function newEmail() {
  return `person${randomInt(1e9)}@example.com`;
}

const findBusyJob = prepare((db) =>
  db
    .selectFrom(sql<{ id: string }>`graphile_worker.jobs`.as('jobs'))
    .select('id')
    .where(sql<boolean>`locked_at is not null or (run_at <= now() and attempts < max_attempts)`)
    .limit(sql.lit(1)),
);

export interface TestServerOptions {
  settings?: Partial<Settings>;
  ports?: Partial<Ports>;
  features?: Parameters<typeof buildServer>[2];
  /** Data that is there already, and its time. Its jobs wait for `server.jobs.start`. */
  existing?: { database: ThrowAwayDatabase; now: string };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a throw-away database, with stand-ins. Jobs run by themselves; sweeps only when asked. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { existing } = options;
  const database = existing?.database ?? (await copyTemplateDatabase());
  const standIns = createStandIns();
  const clock = new MovableClock();
  if (existing) clock.set(existing.now);
  const storage = new MemoryStorage();
  const ports = { ...standIns.ports, clock, storage, ...options.ports };
  const running = new Set<Server>();

  async function stop(server: Server) {
    if (!running.delete(server)) return;
    const closing = server.close();
    server.http.server.closeAllConnections();
    await closing;
  }

  /** One more server on the same database and stand-ins. */
  async function addServer({ port, settings }: { port?: number; settings?: Partial<Settings> } = {}) {
    port ??= await freePort();
    const url = `http://127.0.0.1:${port}`;
    const server = await buildServer(
      { ...localSettings(database.url, url), ...options.settings, ...settings },
      ports,
      options.features,
    );
    running.add(server);
    standIns.servePages(server.http);
    if (!existing) await server.jobs.start({ scheduleSweeps: false });
    await server.http.listen({ host: '127.0.0.1', port });
    return { ...server, url, port, close: () => stop(server) };
  }

  const first = await addServer();
  const { db } = first.beginWork();

  /** A session that outlasts any move of the clock. */
  async function signIn(userId: string) {
    const { token, user } = await startSession(first.beginWork(), userId);
    await db
      .updateTable('sessions')
      .set({ expiresAt: '2199-01-01' })
      .where('tokenHash', '=', hashToken(token))
      .execute();
    return new Person(first.url, token, JSON.parse(JSON.stringify(user)));
  }

  async function addPerson(person: { role: 'applicant' | 'admin'; name: string }) {
    return signIn(
      (await addUser(first.beginWork(), { phone: newPhone(), state: 'Maharashtra', ...person })).id,
    );
  }

  /** Waits until no job is due or running. A failed job that is waiting to be retried does not count. */
  async function settle() {
    while ((await findBusyJob(first.beginWork(), {})).length > 0) await setTimeout(15);
  }

  return {
    ...first,
    db,
    clock,
    storage,
    standIns,
    inbox: standIns.inbox,
    stranger: new Client(first.url),
    addServer,
    signIn,
    settle,
    applicant: (details = {}) => addPerson({ role: 'applicant', name: 'Asha Rao', ...details }),
    admin: (details = {}) => addPerson({ role: 'admin', name: 'Operations', ...details }),
    async expert(details = {}) {
      const { id } = await addExpert(first.beginWork(), {
        name: 'Meera Iyer',
        phone: newPhone(),
        email: newEmail(),
        state: 'Delhi',
        credential: 'advocate',
        credentialNo: 'D/1234/2015',
        services: [...SERVICE_TYPES],
        takesNewWork: true,
        ...details,
      });
      return signIn(id);
    },
    /** What a signed link gives. */
    bytesAt: async (link: string) => Buffer.from(await (await fetch(new URL(link, first.url))).arrayBuffer()),
    /** Runs every sweep at the clock's time, and the jobs that follow. */
    async sweep() {
      await first.jobs.runSweeps();
      await settle();
    },
    /** Runs failed jobs again without waiting out their backoff. */
    async retryFailedJobs() {
      await sql`select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs where attempts > 0`.execute(
        db,
      );
      await settle();
    },
    async close() {
      await Promise.all([...running].map(stop));
      await database.drop();
    },
  };
}
