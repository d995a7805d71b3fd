import { once } from 'node:events';
import type { User } from '@mohar/domain/accounts/fields';
import { type Endpoint, pathOf, type ReplyOf } from '@mohar/domain/contract/endpoint';
import { Refusal, type RefusalBody } from '@mohar/domain/contract/refusal';
import {
  connectionEvents,
  type DataOf,
  type ServerEvent,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  type SocketFrame,
} from '@mohar/domain/contract/socket';
import WebSocket from 'ws';

export interface Input {
  params?: object;
  query?: object;
  body?: unknown;
  file?: File;
}

/** Calls the API over real HTTP, and holds every reply to its contract. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly language?: string,
  ) {}

  fetch(endpoint: Endpoint, input: Input = {}) {
    const headers = new Headers(this.token ? { authorization: `Bearer ${this.token}` } : {});
    if (this.language) headers.set('accept-language', this.language);
    let body;
    if (input.file) {
      body = new FormData();
      body.set('file', input.file);
    } else if (input.body !== undefined) {
      body = JSON.stringify(input.body);
      headers.set('content-type', 'application/json');
    }
    return fetch(this.url + pathOf(endpoint, input), { method: endpoint.method, headers, body });
  }

  async call<E extends Endpoint>(endpoint: E, input?: Input): Promise<ReplyOf<E>> {
    const response = await this.fetch(endpoint, input);
    if (!response.ok) throw new Refusal(response.status, (await response.json()) as RefusalBody);
    if (typeof endpoint.response === 'string') return Buffer.from(await response.arrayBuffer()) as ReplyOf<E>;
    return endpoint.response.validate(await response.json(), { strict: true }).catch(({ path, message }) => {
      throw new Error(
        `The reply of ${endpoint.method} ${endpoint.path} breaks its contract at ${path}: ${message}`,
      );
    });
  }

  /** For a call that should be refused. */
  async refusal(endpoint: Endpoint, input?: Input) {
    const response = await this.fetch(endpoint, input);
    if (response.ok) throw new Error(`${endpoint.method} ${endpoint.path} was not refused`);
    return { status: response.status, ...((await response.json()) as RefusalBody) };
  }

  openSocket() {
    return new TestSocket(new WebSocket(this.url + SOCKET_PATH, [SOCKET_PROTOCOL, this.token ?? 'none']));
  }

  /** A socket that is ready for events. */
  async socket() {
    const socket = this.openSocket();
    await socket.next(connectionEvents.ready);
    return socket;
  }
}

export class Person extends Client {
  constructor(
    url: string,
    token: string,
    readonly user: User,
    language?: string,
  ) {
    super(url, token, language);
  }

  get id() {
    return this.user.id;
  }

  /** The same session, in an app set to this language. */
  speaking(language: string) {
    return new Person(this.url, this.token as string, this.user, language);
  }

  /** The same session, through another server. */
  via({ url }: { url: string }) {
    return new Person(url, this.token as string, this.user);
  }
}

export class TestSocket {
  /** Frames that `next` has not taken. */
  readonly frames: SocketFrame[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  constructor(readonly raw: WebSocket) {
    raw.on('message', (text) => this.frames.push(JSON.parse(String(text))));
    this.closed = new Promise((resolve) => raw.on('close', resolve));
  }

  send(event: ServerEvent, data: unknown) {
    this.raw.send(JSON.stringify({ event: event.name, data }));
  }

  async next<E extends ServerEvent>(
    event: E,
    matches: (data: DataOf<E>) => boolean = () => true,
  ): Promise<DataOf<E>> {
    const signal = AbortSignal.timeout(20_000);
    for (;;) {
      const index = this.frames.findIndex((frame) => frame.event === event.name && matches(frame.data));
      if (index >= 0) return event.data.validate(this.frames.splice(index, 1)[0]?.data, { strict: true });
      await once(this.raw, 'message', { signal }).catch(() => {
        throw new Error(`No ${event.name} came. Got: ${JSON.stringify(this.frames)}`);
      });
    }
  }

  close() {
    this.raw.close();
    return this.closed;
  }
}
