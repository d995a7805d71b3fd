import type { accountsApi } from '@mohar/domain/accounts/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { limitTries } from '../platform/rate-limits';
import type { Work } from '../platform/work';
import type { OneTimeCodes } from './one-time-codes';
import { passwordMatches } from './passwords';
import { replacePassword } from './replace-password';
import { type NewSession, startSession } from './sessions';
import { findUserBy } from './users';
import { phrase } from '@mohar/domain/wording/phrase';

const TRIES_PER_CLIENT_MINUTE = 120;

export async function signInWithPassword(
  work: Work,
  { email, password, device }: InputOf<typeof accountsApi.signInWithPassword>['body'],
  clientAddress: string,
): Promise<NewSession> {
  await limitTries(work, `passwords from ${clientAddress}`, TRIES_PER_CLIENT_MINUTE, MINUTE_MS);
  const user = await findUserBy(work, 'email', email);
  const matches = await passwordMatches(work, email, user?.passwordHash, password);
  if (!user || !matches) throw invalidFields({ password: phrase('signIn.refused.wrongPassword') });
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
  if (!user) throw invalidFields({ email: phrase('signIn.refused.noAccount') });
  await replacePassword(work, { id: user.id, email }, password);
  return startSession(work, user.id, device);
}
