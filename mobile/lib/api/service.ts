import type { Endpoint, ReplyOf } from '@mohar/domain/contract/endpoint';
import { call, type CallArguments } from './client';

export interface Operation<E extends Endpoint> {
  (...rest: CallArguments<E>): Promise<ReplyOf<E>>;
  endpoint: E;
}

export type Service<Api extends Record<string, Endpoint>> = { [Name in keyof Api]: Operation<Api[Name]> };

function operationFor<E extends Endpoint>(endpoint: E): Operation<E> {
  return Object.assign((...rest: CallArguments<E>) => call(endpoint, ...rest), { endpoint });
}

/** One typed function for each endpoint of a contract. */
export function serviceFor<Api extends Record<string, Endpoint>>(api: Api): Service<Api> {
  return Object.fromEntries(
    Object.entries(api).map(([name, endpoint]) => [name, operationFor(endpoint)]),
  ) as unknown as Service<Api>;
}
