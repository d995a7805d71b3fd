import { chatEvents, type Message } from '@mohar/domain/chat/contract';
import { Refusal } from '@mohar/domain/contract/refusal';
import { connectionEvents, type DataOf } from '@mohar/domain/contract/socket';
import { chatService } from '@/services/chatApi';
import { isRefusal, OfflineError } from '../api/errors';
import { onSocketEvent, sendSocketEvent } from '../api/socket';
import type { Outgoing } from './outbox';

export const ACK_WAIT_MS = 8000;
const MAX_SERVER_FAULTS = 3;

/** Sends now if it can, and again on each reconnection. Undefined when no verdict comes in time. */
function sendBySocket(
  data: DataOf<typeof chatEvents.send>,
  signal: AbortSignal,
): Promise<Message | undefined> {
  const cleanUps: (() => void)[] = [];
  return new Promise<Message | undefined>((resolve, reject) => {
    const send = (): boolean => sendSocketEvent(chatEvents.send, data);
    const giveUp = (): void => resolve(undefined);
    const timer = setTimeout(giveUp, ACK_WAIT_MS);
    signal.addEventListener('abort', giveUp);
    cleanUps.push(
      () => clearTimeout(timer),
      () => signal.removeEventListener('abort', giveUp),
      onSocketEvent(connectionEvents.ready, send),
      onSocketEvent(chatEvents.ack, (stored) => {
        if (stored.clientId === data.clientId) resolve(stored);
      }),
      onSocketEvent(connectionEvents.refused, ({ clientId, status, refusal }) => {
        if (clientId === data.clientId && status < 500) reject(new Refusal(status, refusal));
      }),
    );
    send();
  }).finally(() => cleanUps.forEach((cleanUp) => cleanUp()));
}

/** Keeps sending until the server stores the message or refuses it. Undefined once `signal` aborts. */
export async function deliver(
  { threadId, clientId, body, attachment }: Outgoing,
  signal: AbortSignal,
): Promise<Message | undefined> {
  const content = { clientId, body, attachmentId: attachment?.id };
  let serverFaults = 0;
  while (!signal.aborted) {
    const stored = await sendBySocket({ threadId, ...content }, signal);
    if (stored || signal.aborted) return stored;
    try {
      // Some networks block sockets, and a dead one takes most of a minute to be noticed.
      return await chatService.send({ params: { threadId }, body: content }, { signal });
    } catch (error) {
      const mayPass =
        error instanceof OfflineError ||
        isRefusal(error, 'signed_out') ||
        (isRefusal(error) && error.status >= 500 && ++serverFaults < MAX_SERVER_FAULTS);
      if (!mayPass) throw error;
    }
  }
  return undefined;
}
