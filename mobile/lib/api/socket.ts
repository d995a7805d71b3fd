import {
  type ClientEvent,
  connectionEvents,
  type DataOf,
  HEARTBEAT_MS,
  type ServerEvent,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  SOCKET_SIGNED_OUT,
  type SocketFrame,
} from '@mohar/domain/contract/socket';
import ReconnectingWebSocket from 'partysocket/ws';
import { createStore } from '../store';
import { absoluteUrl } from './address';
import { online } from './connectivity';
import './messageEvent';
import { expireToken } from './session';

const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;

/** True from the server's `ready` until the connection drops. */
export const socketReady = createStore(false);

const listeners = new Set<(frame: SocketFrame) => void>();
let current: ReconnectingWebSocket | null = null;

export function onSocketEvent<E extends ServerEvent>(
  event: E,
  handler: (data: DataOf<E>) => void,
): () => void {
  const listener = (frame: SocketFrame): void => {
    if (frame.event === event.name) handler(frame.data as DataOf<E>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** False when there is no connection. Nothing is queued: what must arrive belongs in the outbox. */
export function sendSocketEvent<E extends ClientEvent>(event: E, data: DataOf<E>): boolean {
  if (!current || !socketReady.get() || !online.get()) return false;
  return current.send(JSON.stringify({ event: event.name, data }));
}

/** Connects, and goes on reconnecting until the returned function is called. */
export function openSocket(token: string, onDrop: () => void): () => void {
  // Each device waits its own time, so that a restarted server is not met by all of them at once.
  const jitter = 1 + Math.random();
  const socket = new ReconnectingWebSocket(
    absoluteUrl(SOCKET_PATH).replace(/^http/, 'ws'),
    [SOCKET_PROTOCOL, token],
    {
      minReconnectionDelay: 500 * jitter,
      maxReconnectionDelay: 15_000 * jitter,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: 15_000,
      maxEnqueuedMessages: 0,
      shouldReconnectOnClose: ({ code }) => code !== SOCKET_SIGNED_OUT,
    },
  );
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const expectHeartbeat = (): void => {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => socket.reconnect(), SILENCE_LIMIT_MS);
  };
  const markDown = (): void => {
    clearTimeout(watchdog);
    socketReady.set(false);
  };

  socket.onopen = expectHeartbeat;
  socket.onmessage = ({ data }) => {
    expectHeartbeat();
    const frame: SocketFrame = JSON.parse(data);
    if (frame.event === connectionEvents.ready.name) socketReady.set(true);
    [...listeners].forEach((listener) => listener(frame));
  };
  socket.onclose = ({ code }) => {
    markDown();
    if (code === SOCKET_SIGNED_OUT) void expireToken(token);
    else onDrop();
  };
  current = socket;

  return () => {
    socket.onclose = null;
    socket.close();
    current = null;
    markDown();
  };
}
