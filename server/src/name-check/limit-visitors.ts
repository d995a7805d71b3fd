import { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '@mohar/domain/contract/refusal';
import { HOUR_MS, MINUTE_MS } from '@mohar/domain/india/dates';
import { VISITOR_CHECKS_PER_HOUR } from '@mohar/domain/name-check/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { limitTries } from '../platform/rate-limits';
import type { Work } from '../platform/work';

function tooManyChecks(waitMs: number): Refusal {
  const values = { most: VISITOR_CHECKS_PER_HOUR, minutes: Math.ceil(waitMs / MINUTE_MS) };
  return new Refusal(429, { code: 'too_many_checks', message: phrase('door.tooManyChecks', values) });
}

/** One IPv6 subscriber holds a whole block of addresses, so the block counts as one. */
export function limitVisitor(work: Work, address: string): Promise<void> {
  const subject = `name-checks:${normalizeIP(address)}`;
  return limitTries(work, subject, VISITOR_CHECKS_PER_HOUR, HOUR_MS, tooManyChecks);
}
