import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../platform/work';
import type { Thread } from '../threads/threads';

const CLIENT = { person: 'clientId', readTo: 'clientReadTo', unread: 'clientUnread' } as const;
const EXPERT = { person: 'expertId', readTo: 'expertReadTo', unread: 'expertUnread' } as const;

/** One side's columns of a thread. A new expert takes over the expert's side as it stands. */
export type Side = typeof CLIENT | typeof EXPERT;

export function sideOf({ role }: Pick<Actor, 'role'>): Side {
  return role === 'expert' ? EXPERT : CLIENT;
}

export function sideIn(thread: Thread, userId: string): Side | undefined {
  return [CLIENT, EXPERT].find(({ person }) => thread[person] === userId);
}

export function receivingSide(thread: Thread, senderId: string): Side {
  return senderId === thread.clientId ? EXPERT : CLIENT;
}

/** A condition on messages: those of this thread that the other side wrote. */
export function sentTo({ id, clientId }: Thread, side: Side): RawBuilder<boolean> {
  return sql`thread_id = ${id} and (sender_id = ${clientId}) = ${side === EXPERT}`;
}
