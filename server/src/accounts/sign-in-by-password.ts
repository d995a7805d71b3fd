import type { accountsApi } from '@mohar/domain/accounts/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { limitTries } from '../platform/rate-limits';
import { inTransaction, type Work } from '../platform/work';
import type { OneTimeCodes } from './one-time-codes';
import { forgetWrongPasswords, hashPassword, passwordMatches } from './passwords';
import { endSessions, type NewSession, startSession } from './sessions';
import { changeUser, findUserBy } from './users';

const TRIES_PER_CLIENT_MINUTE = 120;

export async function signInWithPassword(
  work: Work,
  { email, password, device }: InputOf<typeof accountsApi.signInWithPassword>['body'],
  clientAddress: string,
): Promise<NewSession> {
  await limitTries(work, `passwords from ${clientAddress}`, TRIES_PER_CLIENT_MINUTE, MINUTE_MS);
  const user = await findUserBy(work, 'email', email);
  const matches = await passwordMatches(work, email, user?.passwordHash, password);
  if (!user || !matches) throw invalidFields({ password: 'The e-mail address or password is not right' });
  return startSession(work, user.id, device);
}

export async function resetPassword(
  work: Work,
  codes: OneTimeCodes,
  { email, code, password, device }: InputOf<typeof accountsApi.resetPassword>['body'],
): Promise<NewSession> {
  await codes.spend(work, { purpose: 'reset', address: email }, code);
  // Every address is sent a code, so only its owner learns whether it has an account.
  const user = await findUserBy(work, 'email', email);
  if (!user) throw invalidFields({ email: 'No account uses this address. Sign in with your mobile number.' });
  const passwordHash = await hashPassword(password);
  return inTransaction(work, async (work) => {
    await changeUser(work, user.id, { passwordHash });
    await forgetWrongPasswords(work, email);
    await endSessions(work, user.id);
    return startSession(work, user.id, device);
  });
}
