import { Refusal } from '@mohar/domain/contract/refusal';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { hashToken, newToken } from './tokens';

const TICKET_LIFE_MS = 30 * MINUTE_MS;

export interface Credentials {
  email: string;
  passwordHash: string;
}

/** What has been proved when each step of signing in is still to come. */
interface Proofs {
  phone: Credentials;
  profile: { phone: string } & Partial<Credentials>;
  email_code: { userId: string; email: string };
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

export async function readTicket<Step extends keyof Proofs>(
  { db, now }: Work,
  step: Step,
  ticket: string,
): Promise<Proofs[Step]> {
  const { proof } = await db
    .selectFrom('signInTickets')
    .select('proof')
    .where('tokenHash', '=', hashToken(ticket))
    .where('step', '=', step)
    .where('expiresAt', '>', now)
    .$castTo<{ proof: Proofs[Step] }>()
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(400, {
          code: 'ticket_expired',
          message: 'This sign-in was interrupted or took too long. Start again.',
        }),
    );
  return proof;
}

export async function discardTicket({ db }: Work, ticket: string): Promise<void> {
  await db.deleteFrom('signInTickets').where('tokenHash', '=', hashToken(ticket)).execute();
}
