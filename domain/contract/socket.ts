import type { InferType, Schema } from 'yup';
import type { Role } from '../accounts/roles';
import { shape } from './fields';
import type { RefusalBody } from './refusal';
import { reply } from './reply';
import type { Resource } from './resources';

export const SOCKET_PATH = '/api/socket';
/** The handshake offers two subprotocols: this name, then the session token. */
export const SOCKET_PROTOCOL = 'mohar.v1';
/** The close code for a session that is unknown, expired or revoked. */
export const SOCKET_SIGNED_OUT = 4401;
export const HEARTBEAT_MS = 20_000;

export interface SocketFrame {
  event: string;
  data: unknown;
}

export interface ServerEvent {
  name: string;
  data: Schema;
}

export interface ClientEvent extends ServerEvent {
  roles: readonly Role[];
}

export type DataOf<E extends ServerEvent> = InferType<E['data']>;

export function serverEvent<const E extends ServerEvent>(declaration: E): E {
  return declaration;
}

export function clientEvent<const E extends ClientEvent>(declaration: E): E {
  return declaration;
}

export const connectionEvents = {
  /** Sent when events start to flow. The app refetches what it shows. */
  ready: serverEvent({ name: 'ready', data: reply.nothing }),
  /** Browsers hide protocol pings, so the app watches for this to notice a dead connection. */
  heartbeat: serverEvent({ name: 'heartbeat', data: reply.nothing }),
  /** A client event was turned down. `clientId` repeats the one that it carried. */
  refused: serverEvent({
    name: 'refused',
    data: shape({
      event: reply.text,
      clientId: reply.text.nullable(),
      status: reply.number,
      refusal: reply.json<RefusalBody>(),
    }),
  }),
  /** Something changed under these first path segments, such as `matters`. The app refetches them. */
  stale: serverEvent({
    name: 'data.stale',
    data: shape({ resources: reply.list(reply.text as Schema<Resource>) }),
  }),
};
