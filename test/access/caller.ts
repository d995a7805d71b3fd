import { once } from 'node:events';
import { type Endpoint, pathOf } from '@mohar/domain/contract/endpoint';
import { type ClientEvent, connectionEvents, SOCKET_SIGNED_OUT } from '@mohar/domain/contract/socket';
import WebSocket from 'ws';
import { type Client, type Input, Person, type TestSocket } from '../support/client';

export type Target = Endpoint | ClientEvent;

export interface Answer {
  status: number;
  text: string;
}

const LONGEST_WAIT_MS = 20_000;

export function isEndpoint(target: Target): target is Endpoint {
  return 'path' in target;
}

export function nameOf(target: Target) {
  return isEndpoint(target) ? `${target.method} ${target.path}` : `socket ${target.name}`;
}

/** Someone who tries endpoints and socket events alike. An event's data is the input's `body`. */
export class Caller {
  constructor(
    readonly name: string,
    readonly client: Client,
    private socket?: TestSocket,
  ) {}

  get role() {
    return this.client instanceof Person ? this.client.user.role : undefined;
  }

  /** `write` is for a body that `JSON.stringify` cannot make. */
  async try(
    target: Target,
    input: Input,
    write: (value: unknown) => string = JSON.stringify,
  ): Promise<Answer> {
    if (!isEndpoint(target)) return this.sendFrame(write({ event: target.name, data: input.body }));
    if (input.file) return answerOf(await this.client.fetch(target, input));
    const body = input.body === undefined ? undefined : write(input.body);
    return this.request(target.method, pathOf(target, input), body);
  }

  async request(method: string, path: string, body?: string, type = 'application/json') {
    const { url, token } = this.client;
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    if (body !== undefined) headers.set('content-type', type);
    const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
    return answerOf(await fetch(url + path, { method, headers, body, signal, redirect: 'manual' }));
  }

  /** 200 stands for a frame that was not refused. */
  async sendFrame(frame: string | Uint8Array): Promise<Answer> {
    if (this.socket?.raw.readyState !== WebSocket.OPEN) this.socket = await this.connect();
    const { socket } = this;
    if (!socket) return { status: 401, text: '' };
    // A socket's frames are handled in order, so the refusal of a second one shows that the first is done.
    const marker = crypto.randomUUID();
    socket.frames.length = 0;
    socket.raw.send(frame);
    socket.raw.send(JSON.stringify({ event: marker }));
    const first = await socket.next(connectionEvents.refused);
    if (first.event === marker) return { status: 200, text: '' };
    await socket.next(connectionEvents.refused, ({ event }) => event === marker);
    return { status: first.status, text: JSON.stringify(first.refusal) };
  }

  private async connect() {
    const socket = this.client.openSocket();
    const outcome = await Promise.race([socket.closed, once(socket.raw, 'message')]);
    return outcome === SOCKET_SIGNED_OUT ? undefined : socket;
  }
}

async function answerOf(response: Response): Promise<Answer> {
  return { status: response.status, text: await response.text() };
}
