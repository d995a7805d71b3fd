import type { Role } from '@mohar/domain/accounts/roles';
import { Refusal } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { LostFile } from '../ports/storage';
import { Outage } from './outage';
import type { Actor } from './work';

export function requireRole(actor: Actor, roles: readonly Role[]): void {
  if (!roles.includes(actor.role))
    throw new Refusal(403, { code: 'forbidden', message: phrase('refusals.forbidden') });
}

/** What to tell the caller about anything thrown. A fault of ours is logged, and its text stays here. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode >= 400 && statusCode < 500) return new Refusal(statusCode, { code: 'bad_request', message });
  log.error({ err: error }, 'request failed');
  if (error instanceof LostFile)
    return new Refusal(410, { code: 'file_lost', message: phrase('files.lost') });
  if (error instanceof Outage)
    return new Refusal(503, { code: 'unavailable', message: phrase('files.outage') });
  return new Refusal(500, { code: 'server_error', message: phrase('refusals.ourFault') });
}
