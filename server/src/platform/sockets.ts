import { randomUUID } from 'node:crypto';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields } from '@mohar/domain/contract/refusal';
import {
  type ClientEvent,
  connectionEvents,
  type DataOf,
  type ServerEvent,
  SOCKET_SIGNED_OUT,
} from '@mohar/domain/contract/socket';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { phrase } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';
import type { Broadcast } from './realtime';
import { refusalFor, requireRole } from './refusals';
import type { Sendable } from './sendable';
import type { Actor, SignedIn, Work } from './work';

const RECONNECT = 1012;
const MAX_UNSENT_BYTES = 1024 * 1024;

interface Connection {
  id: string;
  socket: WebSocket;
  actor: SignedIn;
  answeredPing: boolean;
  /** Chains keep each direction in order while handlers and loaders wait on the database. */
  incoming: Promise<unknown>;
  outgoing: Promise<unknown>;
}

export interface SocketCaller {
  work: Work;
  actor: Actor;
  connectionId: string;
  /** To this socket only. */
  send<E extends ServerEvent>(event: E, data: Sendable<DataOf<E>>): void;
}

type Handler<Data> = (caller: SocketCaller & { data: Data }) => Promise<unknown>;

/** This server's open sockets, and what to do with events in either direction. */
export class Sockets {
  readonly handlers = new Map<string, { event: ClientEvent; handler: Handler<never> }>();
  private readonly loaders = new Map<string, (work: Work, id: string) => Promise<unknown>>();
  private readonly closeHandlers: ((caller: SocketCaller) => Promise<unknown>)[] = [];
  private readonly byUser = new Map<string, Set<Connection>>();

  constructor(
    private readonly beginWork: () => Work,
    private readonly log: FastifyBaseLogger,
  ) {}

  on<E extends ClientEvent>(event: E, handler: Handler<DataOf<E>>): void {
    this.handlers.set(event.name, { event, handler });
  }

  onClose(handler: (caller: SocketCaller) => Promise<unknown>): void {
    this.closeHandlers.push(handler);
  }

  /** How to turn the id given to `publishById` into the event's data. Undefined drops the event. */
  load<E extends ServerEvent>(
    event: E,
    loader: (work: Work, id: string) => Promise<Sendable<DataOf<E>> | undefined>,
  ): void {
    this.loaders.set(event.name, loader);
  }

  admit(socket: WebSocket, actor: Connection['actor']): void {
    const idle = Promise.resolve();
    const connection: Connection = {
      id: randomUUID(),
      socket,
      actor,
      answeredPing: true,
      incoming: idle,
      outgoing: idle,
    };
    const siblings = this.byUser.get(actor.id) ?? new Set();
    this.byUser.set(actor.id, siblings.add(connection));

    let waiting = 0;
    socket.on('message', (frame) => {
      // Reading stops while frames wait, so a fast sender cannot fill the memory.
      waiting += 1;
      socket.pause();
      connection.incoming = connection.incoming
        .then(() => this.receive(connection, String(frame)))
        .then(() => --waiting === 0 && socket.resume());
    });
    socket.on('close', () => {
      siblings.delete(connection);
      if (siblings.size === 0) this.byUser.delete(actor.id);
      connection.incoming
        .then(() => Promise.all(this.closeHandlers.map((handler) => handler(this.callerOf(connection)))))
        .catch((err: unknown) => this.log.warn({ err }, 'socket clean-up failed'));
    });
    this.send(connection, connectionEvents.ready.name, {});
  }

  deliver(broadcast: Broadcast): void {
    if ('endSession' in broadcast) {
      for (const { actor, socket } of this.connections()) {
        if (actor.sessionId === broadcast.endSession) socket.close(SOCKET_SIGNED_OUT);
      }
      return;
    }
    if ('reconnect' in broadcast) {
      for (const { socket } of this.byUser.get(broadcast.reconnect) ?? []) socket.close(RECONNECT);
      return;
    }
    const { to, event, id } = broadcast;
    const recipients = to.flatMap((userId) => [...(this.byUser.get(userId) ?? [])]);
    if (recipients.length === 0) return;
    const loading = Promise.resolve(
      id ? this.loaders.get(event)?.(this.beginWork(), id) : broadcast.data,
    ).catch((err: unknown) => {
      this.log.warn({ err, event }, 'event could not be loaded');
      for (const { socket } of recipients) socket.close(RECONNECT);
    });
    for (const connection of recipients) {
      connection.outgoing = connection.outgoing
        .then(() => loading)
        .then((data) => data && this.send(connection, event, data));
    }
  }

  /** Drops sockets that are dead or whose session has expired, and shows the rest that the server is alive. */
  beat(): void {
    const { now } = this.beginWork();
    for (const connection of this.connections()) {
      if (!connection.answeredPing) connection.socket.terminate();
      else if (connection.actor.expiresAt <= now) connection.socket.close(RECONNECT);
      else {
        connection.answeredPing = false;
        connection.socket.once('pong', () => (connection.answeredPing = true)).ping();
        this.send(connection, connectionEvents.heartbeat.name, {});
      }
    }
  }

  /** Clients come back, are checked again and refetch, which covers whatever they missed. */
  reconnectAll(): void {
    for (const { socket } of this.connections()) socket.close(RECONNECT);
  }

  private *connections(): Iterable<Connection> {
    for (const connections of this.byUser.values()) yield* connections;
  }

  private send({ socket, actor }: Connection, event: string, data: unknown): void {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(inLanguage(actor.language, () => worded({ event, data }))));
  }

  private callerOf(connection: Connection): SocketCaller {
    return {
      work: this.beginWork(),
      actor: connection.actor,
      connectionId: connection.id,
      send: (event, data) => this.send(connection, event.name, data),
    };
  }

  private async receive(connection: Connection, text: string): Promise<void> {
    if (connection.socket.readyState === connection.socket.CLOSING) return;
    const caller = this.callerOf(connection);
    const frame = readFrame(text);
    try {
      const registered = this.handlers.get(frame.event);
      if (!registered) throw invalidFields({ event: phrase('refusals.unknownEvent') });
      requireRole(caller.actor, registered.event.roles);
      await registered.handler({
        ...caller,
        data: parseInput(registered.event.data, frame.data, caller.work) as never,
      });
    } catch (error) {
      const { status, phrased } = refusalFor(error, this.log);
      caller.send(connectionEvents.refused, {
        event: frame.event,
        clientId: frame.clientId,
        status,
        refusal: phrased,
      });
    }
  }
}

function readFrame(text: string): { event: string; data?: unknown; clientId: string | null } {
  const textOrNull = (value: unknown): string | null => (typeof value === 'string' ? value : null);
  try {
    const { event, data } = JSON.parse(text) as { event?: unknown; data?: { clientId?: unknown } };
    return { event: textOrNull(event) ?? '', data, clientId: textOrNull(data?.clientId) };
  } catch {
    return { event: '', clientId: null };
  }
}
