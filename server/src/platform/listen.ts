import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { type Broadcast, REALTIME_CHANNEL } from './realtime';

const RETRY_MS = 1000;

interface Listener {
  onBroadcast(broadcast: Broadcast): void;
  /** Listening has resumed, and broadcasts may have been missed. */
  onGap(): void;
}

/** Keeps one connection listening. Resolves to the function that stops it. */
export async function listenForBroadcasts(
  connectionString: string,
  log: FastifyBaseLogger,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString, keepAlive: true, keepAliveInitialDelayMillis: 10_000 });
    client.on(
      'notification',
      ({ payload }) => payload && listener.onBroadcast(JSON.parse(payload) as Broadcast),
    );
    client.on('error', (err) => log.warn({ err }, 'realtime connection lost'));
    // A connection that fails to open ends too, so this also retries while the database is down.
    client.once('end', () => {
      if (!stopped) retry = setTimeout(() => connect().then(listener.onGap, () => undefined), RETRY_MS);
    });
    await client.connect();
    await client.query(`listen ${REALTIME_CHANNEL}`);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
