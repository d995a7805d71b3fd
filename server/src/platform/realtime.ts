import { connectionEvents, type DataOf, type ServerEvent } from '@mohar/domain/contract/socket';
import { sql } from 'kysely';
import type { Work } from './work';

// Events cross servers by NOTIFY, which PostgreSQL delivers only if the transaction commits.

export const REALTIME_CHANNEL = 'mohar_realtime';
const RECIPIENTS_PER_NOTIFY = 150;

export type Broadcast = { to: string[]; event: string; data?: unknown; id?: string } | { endSession: string };

type Recipients = readonly (string | null)[];

export async function broadcast({ db }: Work, messages: Broadcast[]): Promise<void> {
  if (messages.length === 0) return;
  const payloads = messages.map((message) => JSON.stringify(message));
  await sql`select count(pg_notify(${REALTIME_CHANNEL}, payload)) from unnest(${payloads}::text[]) as payload`.execute(
    db,
  );
}

function present(userIds: Recipients): string[] {
  return [...new Set(userIds)].filter((userId) => userId !== null);
}

/** Sends a small event to every socket of these users. A NOTIFY stops at 8,000 bytes. */
export function publish<E extends ServerEvent>(
  work: Work,
  userIds: Recipients,
  event: E,
  data: DataOf<E>,
): Promise<void> {
  return broadcast(work, [{ to: present(userIds), event: event.name, data }]);
}

/** For events that carry users' text: each server loads the data by id, as set with `sockets.load`. */
export function publishById(work: Work, userIds: Recipients, event: ServerEvent, id: string): Promise<void> {
  return broadcast(work, [{ to: present(userIds), event: event.name, id }]);
}

/** Has these users' open screens refetch whatever is under these first path segments. */
export function markStale(work: Work, userIds: Recipients, ...resources: string[]): Promise<void> {
  const waiting = present(userIds);
  const messages: Broadcast[] = [];
  while (waiting.length > 0)
    messages.push({
      to: waiting.splice(0, RECIPIENTS_PER_NOTIFY),
      event: connectionEvents.stale.name,
      data: { resources },
    });
  return broadcast(work, messages);
}
