import { ACCOUNT_CHANGED, ACCOUNT_HEADER } from '@mohar/domain/access/account-header';
import { may } from '@mohar/domain/access/permissions';
import {
  API_PREFIX,
  type Endpoint,
  INPUT_PARTS,
  type InputOf,
  pathOf,
  type ReplyOf,
} from '@mohar/domain/contract/endpoint';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict, Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { type AdminWork, logChange } from './admin-log';
import { requireRole } from './refusals';
import type { Sendable } from './sendable';
import { type SignedLinks, withoutProof } from './signed-links';
import type { Actor, Authenticate, Work } from './work';
import { wordReply } from './word-reply';

const ABOUT_THE_PERSON = /^\/(me|auth)\b/;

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
    : Sendable<ReplyOf<E>>;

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
        const work: AdminWork = this.beginWork();
        const actor = await this.admit(work, endpoint, request);
        work.caller = actor;
        const input: { params?: object; query?: object; body?: object } = {};
        for (const part of INPUT_PARTS) {
          const schema = endpoint[part];
          const hasProof = part === 'query' && endpoint.roles === 'signed_link';
          if (schema)
            input[part] = parseInput(schema, hasProof ? withoutProof(request.query) : request[part], work);
        }
        reply.header('cache-control', 'no-store');
        if (typeof endpoint.response === 'string') reply.type(endpoint.response);
        if (actor && (may(actor, 'operate') || may(actor, 'keepBooks')) && endpoint.method !== 'GET')
          work.adminRequest = { adminId: actor.id, action: endpoint.summary, path: pathOf(endpoint, input) };
        const result = await handler({ ...input, work, actor, request, reply } as Call<E>);
        // A request that changed no record, such as a repeat, is still listed.
        if (work.adminRequest && !work.adminRequest.isLogged) await logChange(work, null, null);
        return typeof endpoint.response === 'string' ? (result ?? {}) : wordReply(request, result ?? {});
      },
    });
  }

  private async admit(work: Work, endpoint: Endpoint, request: FastifyRequest): Promise<Actor | undefined> {
    if (endpoint.roles === 'signed_link') {
      await this.links.check(
        endpoint,
        request.params as object,
        request.query as Record<string, unknown>,
        work,
      );
    }
    if (typeof endpoint.roles === 'string') return undefined;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token && (await this.authenticate(work, token));
    if (!actor) throw new Refusal(401, { code: 'signed_out', message: phrase('refusals.signedOut') });
    const shown = request.headers[ACCOUNT_HEADER];
    if (shown && shown !== actor.accountId && !ABOUT_THE_PERSON.test(endpoint.path))
      throw conflict(ACCOUNT_CHANGED, phrase('people.accountChanged'));
    requireRole(actor, endpoint.roles);
    return actor;
  }
}
