import type { User } from '@mohar/domain/accounts/fields';
import { CONTACT_NAMES, type ContactKind, formatContact } from '@mohar/domain/profile/contacts';
import type { OneTimeCodes } from '../accounts/one-time-codes';
import { toJson } from '../platform/database';
import { enqueue } from '../platform/jobs';
import type { Sendable } from '../platform/sendable';
import { inTransaction, type Work } from '../platform/work';
import { mailAccountNotice, numberChangedJob } from './account-notices';
import { lockUser, updateProfile } from './update-profile';

export async function changeContact(
  work: Work,
  codes: OneTimeCodes,
  userId: string,
  kind: ContactKind,
  { address, code }: { address: string; code: string },
): Promise<Sendable<User>> {
  // First, so that only someone who holds the address can learn that it has an account.
  await codes.spend(work, { purpose: 'new_contact', address }, code);
  return inTransaction(work, async (work) => {
    const before = await lockUser(work, userId);
    const user = await updateProfile(work, userId, { [kind]: address });
    if (before[kind] === address) return user;

    // A sign-in begun with the old number or address must not be finished.
    await work.db.deleteFrom('signInTickets').where('proof', '@>', toJson({ userId })).execute();
    await mailAccountNotice(
      work,
      before,
      `Your Mohar ${CONTACT_NAMES[kind]} was changed`,
      `Your account now uses ${formatContact(kind, address)}.`,
    );
    if (kind === 'phone')
      await enqueue(work, numberChangedJob, { userId, to: before.phone, newEnding: address.slice(-4) });
    return user;
  });
}
