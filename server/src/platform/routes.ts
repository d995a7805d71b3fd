import {
  API_PREFIX,
  type Endpoint,
  INPUT_PARTS,
  type InputOf,
  pathOf,
  type ReplyOf,
} from '@mohar/domain/contract/endpoint';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { Refusal } from '@mohar/domain/contract/refusal';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { announce, type Hook } from './hooks';
import { JsonText } from './json-text';
import { requireRole } from './refusals';
import type { Sendable } from './sendable';
import type { SignedLinks } from './signed-links';
import type { Actor, Authenticate, Work } from './work';

export type Call<E extends Endpoint> = InputOf<E> & {
  work: Work;
  actor: E['roles'] extends string ? undefined : Actor;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Result<E extends Endpoint> = E['response'] extends string
  ? unknown
  : keyof ReplyOf<E> extends never
    ? void
    : Sendable<ReplyOf<E>> | JsonText<ReplyOf<E>>;

export interface AdminAction {
  adminId: string;
  action: string;
  path: string;
}

export const adminActed: Hook<AdminAction> = { name: 'admin.acted' };

/** Serves contract endpoints: checks the caller's role and input, then hands over to the use case. */
export class Routes {
  readonly endpoints: Endpoint[] = [];

  constructor(
    private readonly http: FastifyInstance,
    private readonly beginWork: () => Work,
    private readonly authenticate: Authenticate,
    private readonly links: SignedLinks,
  ) {}

  /** `scope` is for a route that needs a Fastify plugin scope of its own, such as one with a raw body parser. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<Result<E>>,
    scope: FastifyInstance = this.http,
  ): void {
    this.endpoints.push(endpoint);
    scope.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      handler: async (request, reply) => {
        const work = this.beginWork();
        const actor = await this.admit(work, endpoint, request);
        const input: { params?: object; query?: object; body?: object } = {};
        for (const part of INPUT_PARTS) {
          const schema = endpoint[part];
          if (schema) input[part] = parseInput(schema, request[part], work);
        }
        reply.header('cache-control', 'no-store');
        if (typeof endpoint.response === 'string') reply.type(endpoint.response);
        const result = await handler({ ...input, work, actor, request, reply } as Call<E>);
        if (actor?.role === 'admin' && endpoint.method !== 'GET') {
          await announce(work, adminActed, {
            adminId: actor.id,
            action: endpoint.summary,
            path: pathOf(endpoint, input),
          });
        }
        if (!(result instanceof JsonText)) return result ?? {};
        reply.type('application/json; charset=utf-8');
        return result.text;
      },
    });
  }

  private async admit(work: Work, endpoint: Endpoint, request: FastifyRequest): Promise<Actor | undefined> {
    if (endpoint.roles === 'signed_link') {
      this.links.check(
        endpoint,
        request.params as object,
        request.query as Record<string, unknown>,
        work.now,
      );
    }
    if (typeof endpoint.roles === 'string') return undefined;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token && (await this.authenticate(work, token));
    if (!actor) throw new Refusal(401, { code: 'signed_out', message: 'Sign in to continue' });
    requireRole(actor, endpoint.roles);
    return actor;
  }
}
