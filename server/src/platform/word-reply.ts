import { KEEPS_REPLIES_HEADER } from '@mohar/domain/contract/release';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { type Language, preferredLanguage } from '@mohar/domain/wording/languages';
import { worded, wordedToKeep } from '@mohar/domain/wording/worded';
import type { FastifyRequest } from 'fastify';

export function languageOf({ headers }: FastifyRequest): Language {
  return preferredLanguage(headers['accept-language']?.split(',') ?? []);
}

/** Words the phrases of a JSON reply in the caller's language. */
export function wordReply(request: FastifyRequest, reply: object): object {
  const isKept = request.method === 'GET' && KEEPS_REPLIES_HEADER in request.headers;
  return inLanguage(languageOf(request), () => (isKept ? wordedToKeep(reply) : worded(reply)));
}
