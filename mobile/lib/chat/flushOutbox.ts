import type { Message } from '@mohar/domain/chat/contract';
import { messageOf } from '../api/errors';
import { deliver } from './deliver';
import { outbox, type Outgoing } from './outbox';

interface Outcomes {
  /** Runs before the message leaves the outbox, so that it is never missing from the screen. */
  onStored: (message: Message) => Promise<void>;
  onRefused: (message: Outgoing, reason: string) => void;
}

/** Sends the outbox one message at a time, oldest first, until the returned function is called. */
export function keepFlushingOutbox({ onStored, onRefused }: Outcomes): () => void {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function settle(message: Outgoing): Promise<void> {
    try {
      const stored = await deliver(message, signal);
      if (!stored) return;
      await onStored(stored);
      await outbox.remove(message.clientId);
    } catch (error) {
      // By now the outbox may be another account's.
      if (signal.aborted) return;
      await outbox.put(message.clientId, { ...message, failure: messageOf(error) });
      onRefused(message, messageOf(error));
    }
  }

  async function sendOldest(): Promise<void> {
    const oldest = (await outbox.list()).find(({ failure }) => failure === null);
    if (oldest) await settle(oldest);
  }

  // Settling a message changes the outbox, which queues the turn of the next.
  let turn = sendOldest();
  const unsubscribe = outbox.subscribe(() => {
    turn = turn.then(sendOldest, sendOldest);
  });
  return () => {
    unsubscribe();
    stopping.abort();
  };
}
