import type { accountsApi } from '@mohar/domain/accounts/contract';
import { TERMS_VERSION } from '@mohar/domain/accounts/terms';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import type { Language } from '@mohar/domain/wording/languages';
import { announce, type Hook } from '../platform/hooks';
import { inTransaction, type Work } from '../platform/work';
import type { OneTimeCodes } from './one-time-codes';
import { hashPassword } from './passwords';
import { type NewSession, startSession } from './sessions';
import { discardTicket, issueTicket, readTicket } from './tickets';
import { addUser, findUserBy, type UserRow } from './users';
import { phrase } from '@mohar/domain/wording/phrase';

export const accountCreated: Hook<UserRow> = { name: 'account.created' };

export async function verifySignUpEmail(
  work: Work,
  codes: OneTimeCodes,
  { email, code, password }: InputOf<typeof accountsApi.verifySignUpEmail>['body'],
): Promise<{ emailTicket: string }> {
  await codes.spend(work, { purpose: 'sign_up', address: email }, code);
  // Only the address's owner gets this far, so this reveals nothing.
  if (await findUserBy(work, 'email', email))
    throw invalidFields({ email: phrase('signIn.refused.signedUpAlready') });
  return {
    emailTicket: await issueTicket(work, 'phone', { email, passwordHash: await hashPassword(password) }),
  };
}

export function createAccount(
  work: Work,
  { ticket, name, state, businessName, device }: InputOf<typeof accountsApi.createAccount>['body'],
  language: Language,
): Promise<NewSession> {
  return inTransaction(work, async (work) => {
    const proved = await readTicket(work, 'profile', ticket);
    const user = await addUser(work, {
      ...proved,
      role: 'applicant',
      name,
      state,
      businessName,
      language,
      termsVersion: TERMS_VERSION,
      termsAcceptedAt: work.now,
    });
    await announce(work, accountCreated, user);
    await discardTicket(work, ticket);
    return startSession(work, user.id, device);
  });
}
