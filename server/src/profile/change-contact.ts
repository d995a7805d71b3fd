import { type ContactKind, formatContact } from '@mohar/domain/profile/contacts';
import { phrase } from '@mohar/domain/wording/phrase';
import { mailAccountNotice, numberChangedJob } from '../accounts/account-notices';
import type { OneTimeCodes } from '../accounts/one-time-codes';
import { changeProfile, lockUser, type Profile } from '../accounts/users';
import { toJson } from '../platform/database';
import { enqueue } from '../platform/jobs';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { requireProof } from './prove-identity';

export async function changeContact(
  work: Work,
  codes: OneTimeCodes,
  actor: Actor,
  kind: ContactKind,
  { address, code, proof }: { address: string; code: string; proof?: string | null },
): Promise<Profile> {
  const userId = actor.id;
  await requireProof(work, actor, proof);
  // Before the change, so that only someone who holds the address can learn that it has an account.
  await codes.spend(work, { purpose: 'new_contact', address }, code);
  return inTransaction(work, async (work) => {
    const before = await lockUser(work, userId);
    const user = await changeProfile(work, userId, { [kind]: address });
    if (before[kind] !== address) await leaveContact(work, before, kind, address);
    return user;
  });
}

/** Tells the old number or address that the account has moved to `address`. */
export async function leaveContact(
  work: Work,
  before: Profile,
  kind: ContactKind,
  address: string,
): Promise<void> {
  const userId = before.id;
  // A sign-in begun with the old one must not be finished. This spends any proof too.
  await work.db.deleteFrom('signInTickets').where('proof', '@>', toJson({ userId })).execute();
  await mailAccountNotice(
    work,
    before,
    phrase('mails.contactChanged.subject', { kind }),
    phrase('mails.contactChanged.text', { contact: formatContact(kind, address) }),
  );
  if (kind === 'phone')
    await enqueue(work, numberChangedJob, { userId, to: before.phone, newEnding: address.slice(-4) });
}
