import type { User } from '@mohar/domain/accounts/fields';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import type { profileApi } from '@mohar/domain/profile/contract';
import type { OneTimeCodes } from '../accounts/one-time-codes';
import { forgetWrongPasswords, hashPassword, passwordMatches } from '../accounts/passwords';
import { endSessions } from '../accounts/sessions';
import { findUserBy } from '../accounts/users';
import type { Sendable } from '../platform/sendable';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { mailAccountNotice } from './account-notices';
import { updateProfile } from './update-profile';

async function readCredentials(
  work: Work,
  userId: string,
): Promise<{ email: string; passwordHash: string | null }> {
  const user = await findUserBy(work, 'id', userId);
  if (!user?.email) throw conflict('no_email', 'Add an e-mail address first. A password is used with it.');
  return { email: user.email, passwordHash: user.passwordHash };
}

async function replacePassword(
  work: Work,
  { id, sessionId }: Actor,
  email: string,
  password: string,
): Promise<Sendable<User>> {
  const passwordHash = await hashPassword(password);
  return inTransaction(work, async (work) => {
    const user = await updateProfile(work, id, { passwordHash });
    await forgetWrongPasswords(work, email);
    await endSessions(work, id, { except: sessionId });
    await mailAccountNotice(
      work,
      { id, email },
      'Your Mohar password was changed',
      'Your account has a new password, and your other devices were signed out.',
    );
    return user;
  });
}

export async function changePassword(
  work: Work,
  actor: Actor,
  { currentPassword, password }: InputOf<typeof profileApi.changePassword>['body'],
): Promise<Sendable<User>> {
  const { email, passwordHash } = await readCredentials(work, actor.id);
  if (!(await passwordMatches(work, email, passwordHash, currentPassword)))
    throw invalidFields({ currentPassword: 'That is not your current password' });
  return replacePassword(work, actor, email, password);
}

export async function setPassword(
  work: Work,
  codes: OneTimeCodes,
  actor: Actor,
  { code, password }: InputOf<typeof profileApi.setPassword>['body'],
): Promise<Sendable<User>> {
  const { email } = await readCredentials(work, actor.id);
  await codes.spend(work, { purpose: 'reset', address: email }, code);
  return replacePassword(work, actor, email, password);
}
