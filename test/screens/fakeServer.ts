import { accountsApi } from '@mohar/domain/accounts/contract';
import { API_PREFIX, type Endpoint } from '@mohar/domain/contract/endpoint';
import { Refusal } from '@mohar/domain/contract/refusal';
import {
  connectionEvents,
  type DataOf,
  type ServerEvent,
  type SocketFrame,
} from '@mohar/domain/contract/socket';
import { act } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { currentSession } from '@/lib/api/session';
import { checkedReply } from './replies';

interface Request {
  params: Record<string, string>;
  query: Record<string, string>;
  body: any;
}

const replies = new Map<Endpoint, (request: Request) => unknown>();
const sockets = new Set<FakeWebSocket>();
let requests: [Endpoint, Request][] = [];
let frames: SocketFrame[] = [];
let reachable = true;
const breaches: string[] = [];

// The app would swallow an error thrown here, so it fails the test at its end.
function byContract(name: string, schema: Endpoint['response'], stub: unknown) {
  try {
    return typeof schema === 'string' ? stub : checkedReply(schema, stub);
  } catch (error) {
    breaches.push(`${name}, at ${error.path}: ${error.message}`);
    return stub;
  }
}

afterEach(() => expect([...new Set(breaches.splice(0))]).toEqual([]));

export class FakeWebSocket extends EventTarget {
  readyState = 0;

  constructor() {
    super();
    setTimeout(() => {
      if (this.readyState !== 0) return;
      if (!reachable) return this.close(1006);
      this.readyState = 1;
      sockets.add(this);
      this.dispatchEvent(new Event('open'));
      this.receive({ event: connectionEvents.ready.name, data: {} });
    });
  }

  receive(frame: SocketFrame) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(frame) }));
  }

  send(text: string) {
    frames.push(JSON.parse(text));
  }

  close(code = 1000) {
    this.readyState = 3;
    sockets.delete(this);
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }
}

function route(method: string, pathname: string) {
  const matches = [...replies].flatMap(([endpoint, reply]) => {
    const found = new RegExp(`^${API_PREFIX}${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
      pathname,
    );
    return found && endpoint.method === method ? [{ endpoint, reply, params: { ...found.groups } }] : [];
  });
  const match = matches.find(({ endpoint }) => !endpoint.path.includes(':')) ?? matches[0];
  if (!match)
    throw new Refusal(501, { code: 'no_reply', message: `No reply was set for ${method} ${pathname}` });
  return match;
}

/** Takes the place of axios's network adapter, so that the app's own client still runs. */
export async function fakeAdapter(config: InternalAxiosRequestConfig) {
  if (!reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const [pathname, search] = String(config.url).split('?');
  const response = { config, headers: {}, statusText: '' };
  try {
    const { endpoint, reply, params } = route(String(config.method).toUpperCase(), pathname);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { params, query: Object.fromEntries(new URLSearchParams(search)), body };
    requests.push([endpoint, request]);
    return {
      ...response,
      status: 200,
      data: JSON.stringify(byContract(endpoint.path, endpoint.response, await reply(request))),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new AxiosError(error.message, undefined, config, null, {
      ...response,
      status: error.status,
      data: error.body,
    });
  }
}

export const fakeServer = {
  on(endpoint: Endpoint, reply: object | ((request: Request) => unknown)) {
    replies.set(endpoint, typeof reply === 'function' ? (request) => reply(request) : () => reply);
  },
  requests: (endpoint: Endpoint) =>
    requests.filter(([called]) => called === endpoint).map(([, request]) => request),
  emit: <E extends ServerEvent>(event: E, data: DataOf<E>) =>
    void act(() =>
      sockets.forEach((socket) =>
        socket.receive({ event: event.name, data: byContract(event.name, event.data, data) }),
      ),
    ),
  sent: (event: ServerEvent) => frames.filter((frame) => frame.event === event.name).map(({ data }) => data),
  closeSockets: (code: number) => void act(() => sockets.forEach((socket) => socket.close(code))),
  setReachable(isReachable: boolean) {
    reachable = isReachable;
    if (!reachable) fakeServer.closeSockets(1006);
  },
  reset() {
    replies.clear();
    requests = [];
    frames = [];
    reachable = true;
    fakeServer.on(accountsApi.me, () => currentSession.get()?.user);
  },
};
