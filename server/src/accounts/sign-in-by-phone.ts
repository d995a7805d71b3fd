import type { accountsApi } from '@mohar/domain/accounts/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { addMilliseconds, DAY_MS } from '@mohar/domain/india/dates';
import type { Sendable } from '../platform/sendable';
import type { Work } from '../platform/work';
import type { OneTimeCodes } from './one-time-codes';
import { type NewSession, startSession } from './sessions';
import { discardTicket, issueTicket, readTicket } from './tickets';
import { changeUser, findUserBy } from './users';
import { phrase } from '@mohar/domain/wording/phrase';
import type { FastifyRequest } from 'fastify';

// Carriers give an unused number to someone else after this long.
const NUMBER_RECYCLING_MS = 90 * DAY_MS;

type Verify = typeof accountsApi.verifyPhoneCode;

export async function verifyPhoneCode(
  work: Work,
  codes: OneTimeCodes,
  { phone, code, emailTicket, device }: InputOf<Verify>['body'],
  request: FastifyRequest,
): Promise<Sendable<ReplyOf<Verify>>> {
  const credentials = emailTicket ? await readTicket(work, 'phone', emailTicket) : undefined;
  await codes.spend(work, { purpose: 'sign_in', address: phone }, code);
  const blank = { session: null, ticket: null, emailHint: null };

  const user = await findUserBy(work, 'phone', phone);
  if (!user)
    return {
      ...blank,
      next: 'profile',
      ticket: await issueTicket(work, 'profile', { phone, ...credentials }),
    };

  if (credentials && user.email) {
    throw invalidFields({
      phone: phrase('signIn.refused.otherEmail'),
    });
  }
  if (user.email && addMilliseconds(user.lastActiveAt, NUMBER_RECYCLING_MS) <= work.now) {
    await codes.send(work, { purpose: 'return', address: user.email }, request);
    const ticket = await issueTicket(work, 'email_code', { userId: user.id, email: user.email });
    return { ...blank, next: 'email_code', ticket, emailHint: user.email.replace(/(?<=.).*(?=@)/, '•••') };
  }
  if (credentials) await changeUser(work, user.id, credentials);
  if (emailTicket) await discardTicket(work, emailTicket);
  return { ...blank, next: 'home', session: await startSession(work, user.id, device) };
}

export async function confirmReturn(
  work: Work,
  codes: OneTimeCodes,
  { ticket, code, device }: InputOf<typeof accountsApi.confirmReturn>['body'],
): Promise<NewSession> {
  const { userId, email } = await readTicket(work, 'email_code', ticket);
  await codes.spend(work, { purpose: 'return', address: email }, code);
  await discardTicket(work, ticket);
  return startSession(work, userId, device);
}
