import { conflict, invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import type { ContactKind } from '@mohar/domain/profile/contacts';
import { phrase } from '@mohar/domain/wording/phrase';
import type { CodeTarget } from '../accounts/one-time-codes';
import { passwordMatches } from '../accounts/passwords';
import { findTicket, issueTicket } from '../accounts/tickets';
import { findUserBy } from '../accounts/users';
import type { Actor, Work } from '../platform/work';

// A session shows only that someone has the device. Changing how the account is reached takes more.

export async function contactOf(work: Work, userId: string, kind: ContactKind): Promise<string> {
  const address = (await findUserBy(work, 'id', userId))?.[kind];
  if (!address) throw conflict('no_email', phrase('profile.refused.noEmail'));
  return address;
}

export async function proofCodeTarget(work: Work, userId: string, via: ContactKind): Promise<CodeTarget> {
  return { purpose: 'proof', address: await contactOf(work, userId, via) };
}

export async function requirePassword(work: Work, userId: string, typed: string): Promise<void> {
  const email = await contactOf(work, userId, 'email');
  const user = await findUserBy(work, 'id', userId);
  if (!(await passwordMatches(work, email, user?.passwordHash, typed)))
    throw invalidFields({ currentPassword: phrase('profile.refused.wrongPassword') });
}

export async function issueProof(work: Work, { id, sessionId }: Actor): Promise<{ proof: string }> {
  return { proof: await issueTicket(work, 'new_contact', { userId: id, sessionId }) };
}

export async function requireProof(
  work: Work,
  actor: Actor,
  proof: string | null | undefined,
): Promise<void> {
  const proved = proof ? await findTicket(work, 'new_contact', proof) : undefined;
  if (proved?.sessionId !== actor.sessionId)
    throw new Refusal(400, { code: 'proof_needed', message: phrase('account.proof.needed') });
}
