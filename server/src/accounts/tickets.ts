import { Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { hashToken, newToken } from './tokens';
import { phrase } from '@mohar/domain/wording/phrase';

const TICKET_LIFE_MS = 30 * MINUTE_MS;

export interface Credentials {
  email: string;
  passwordHash: string;
}

/** What has been proved when each step of signing in, or of changing how, is still to come. */
interface Proofs {
  phone: Credentials;
  profile: { phone: string } & Partial<Credentials>;
  email_code: { userId: string; email: string };
  new_contact: { userId: string; sessionId: string };
}

export async function issueTicket<Step extends keyof Proofs>(
  { db, now }: Work,
  step: Step,
  proof: Proofs[Step],
): Promise<string> {
  const ticket = newToken();
  await db
    .insertInto('signInTickets')
    .values({
      tokenHash: hashToken(ticket),
      step,
      proof: toJson(proof),
      expiresAt: addMilliseconds(now, TICKET_LIFE_MS),
    })
    .execute();
  return ticket;
}

export async function findTicket<Step extends keyof Proofs>(
  { db, now }: Work,
  step: Step,
  ticket: string,
): Promise<Proofs[Step] | undefined> {
  const found = await db
    .selectFrom('signInTickets')
    .select('proof')
    .where('tokenHash', '=', hashToken(ticket))
    .where('step', '=', step)
    .where('expiresAt', '>', now)
    .$castTo<{ proof: Proofs[Step] }>()
    .executeTakeFirst();
  return found?.proof;
}

export async function readTicket<Step extends keyof Proofs>(
  work: Work,
  step: Step,
  ticket: string,
): Promise<Proofs[Step]> {
  const proof = await findTicket(work, step, ticket);
  if (proof) return proof;
  throw new Refusal(400, {
    code: 'ticket_expired',
    message: phrase('signIn.refused.interrupted'),
  });
}

export async function discardTicket({ db }: Work, ticket: string): Promise<void> {
  await db.deleteFrom('signInTickets').where('tokenHash', '=', hashToken(ticket)).execute();
}
