import type { InferType, Schema } from 'yup';
import type { Role } from '../accounts/roles';
import type { Resource } from './resources';

/** One declaration gives the server's route, the app's call, the OpenAPI page and the access test. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `API_PREFIX`, with `:name` for each key of `params`. */
  path: `/${Resource}` | `/${Resource}/${string}`;
  summary: string;
  /** `signed_link` admits whoever holds an unexpired link that the server made. */
  roles: readonly Role[] | 'public' | 'signed_link';
  params?: Schema;
  query?: Schema;
  body?: Schema;
  /** The request is multipart with one part named `file`. Its other values travel in `query`. */
  upload?: true;
  /** A JSON reply's schema, or the media type of a file or page. */
  response: Schema | `${string}/${string}`;
}

export const API_PREFIX = '/api';

export const INPUT_PARTS = ['params', 'query', 'body'] as const;

export type InputOf<E extends Endpoint> = {
  -readonly [
    Part in (typeof INPUT_PARTS)[number] as E[Part] extends Schema ? Part : never
  ]: E[Part] extends Schema ? InferType<E[Part]> : never;
};

/** Lets a caller leave the input out when the endpoint takes none. */
export type InputArguments<E extends Endpoint> = keyof InputOf<E> extends never
  ? [input?: undefined]
  : [input: InputOf<E>];

export type ReplyOf<E extends Endpoint> = E['response'] extends Schema ? InferType<E['response']> : unknown;

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

/** The endpoint's path and query string, filled in. */
export function pathOf({ path }: Endpoint, input: { params?: object; query?: object } = {}): string {
  const params: Record<string, unknown> = { ...input.params };
  const filled = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const query = new URLSearchParams(
    Object.entries(input.query ?? {})
      .filter(([, value]) => value !== undefined && value !== null && value !== '')
      .map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  return `${API_PREFIX}${filled}${query && `?${query}`}`;
}
