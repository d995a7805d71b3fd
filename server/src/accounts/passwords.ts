import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { forgetTries, limitTries } from '../platform/rate-limits';
import type { Work } from '../platform/work';

const MAX_WRONG_PASSWORDS = 10;
const LOCKOUT_MS = 15 * MINUTE_MS;

// Keyboards differ in how they compose the same letters.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export function forgetWrongPasswords(work: Work, email: string): Promise<void> {
  return forgetTries(work, `passwords for ${email}`);
}

/** Takes as long, and is limited alike, whether or not there is a password to match. */
export async function passwordMatches(
  work: Work,
  email: string,
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  await limitTries(work, `passwords for ${email}`, MAX_WRONG_PASSWORDS, LOCKOUT_MS);
  const matches = passwordHash
    ? await verify(passwordHash, password.normalize())
    : await hashPassword(password).then(() => false);
  if (matches) await forgetWrongPasswords(work, email);
  return matches;
}
