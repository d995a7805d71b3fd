import type { Resource } from '@mohar/domain/contract/resources';
import { connectionEvents, type DataOf, type ServerEvent } from '@mohar/domain/contract/socket';
import { sql } from 'kysely';
import { type Audience, whoIsTold } from './access/who-is-told';
import type { Work } from './work';

// Events cross servers by NOTIFY, which PostgreSQL delivers only if the transaction commits.

export const REALTIME_CHANNEL = 'mohar_realtime';
const RECIPIENTS_PER_NOTIFY = 150;

export type Broadcast =
  | { to: string[]; event: string; data?: unknown; id?: string }
  | { endSession: string }
  /** A person whose sockets must be admitted afresh, since what they act for has changed. */
  | { reconnect: string };

export async function broadcast({ db }: Work, messages: Broadcast[]): Promise<void> {
  if (messages.length === 0) return;
  const payloads = messages.map((message) => JSON.stringify(message));
  await sql`select count(pg_notify(${REALTIME_CHANNEL}, payload)) from unnest(${payloads}::text[]) as payload`.execute(
    db,
  );
}

/** Sends a small event to every socket of these people. A NOTIFY stops at 8,000 bytes. */
export async function publish<E extends ServerEvent>(
  work: Work,
  audience: Audience,
  event: E,
  data: DataOf<E>,
): Promise<void> {
  return broadcast(work, [{ to: await whoIsTold(work, audience), event: event.name, data }]);
}

/** For events that carry users' text: each server loads the data by id, as set with `sockets.load`. */
export async function publishById(
  work: Work,
  audience: Audience,
  event: ServerEvent,
  id: string,
): Promise<void> {
  return broadcast(work, [{ to: await whoIsTold(work, audience), event: event.name, id }]);
}

/** Has these people's open screens refetch whatever is under these first path segments. */
export async function markStale(work: Work, audience: Audience, ...resources: Resource[]): Promise<void> {
  const waiting = await whoIsTold(work, audience, 'signIn');
  const messages: Broadcast[] = [];
  while (waiting.length > 0)
    messages.push({
      to: waiting.splice(0, RECIPIENTS_PER_NOTIFY),
      event: connectionEvents.stale.name,
      data: { resources },
    });
  return broadcast(work, messages);
}
