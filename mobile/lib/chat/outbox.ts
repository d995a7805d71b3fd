import type { VaultDocument } from '@mohar/domain/documents/contract';
import { newId } from '../newId';
import { databaseIdle } from '../offline/database';
import { recordStore } from '../offline/records';
import { createStore } from '../store';

/** A message that the server has not confirmed. */
export interface Outgoing {
  clientId: string;
  threadId: string;
  body: string;
  attachment: VaultDocument | null;
  writtenAt: string;
  /** Why it was turned down. It then waits for its writer to retry or discard it. */
  failure: string | null;
}

export const outbox = recordStore<Outgoing>('outbox');

/** On their way into the outbox, which can take a busy device a second. */
export const beingQueued = createStore<Outgoing[]>([]);

export async function queueMessage(
  content: Pick<Outgoing, 'threadId' | 'body' | 'attachment'>,
): Promise<void> {
  const message = { ...content, clientId: newId(), writtenAt: new Date().toISOString(), failure: null };
  beingQueued.set([...beingQueued.get(), message]);
  try {
    await outbox.put(message.clientId, message);
    // By then the screens have read the outbox again.
    await databaseIdle();
  } finally {
    beingQueued.set(beingQueued.get().filter((other) => other !== message));
  }
}

export function retryMessage(message: Outgoing): Promise<void> {
  return outbox.put(message.clientId, { ...message, failure: null });
}
