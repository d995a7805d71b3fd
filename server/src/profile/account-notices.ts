import { enqueue, type Job } from '../platform/jobs';
import type { Work } from '../platform/work';

// These carry the address, since the account may no longer have it, and the user's id, by which a purge finds them.
export const accountMailJob: Job<{ userId: string; to: string; subject: string; text: string }> = {
  name: 'profile.mail',
};
export const numberChangedJob: Job<{ userId: string; to: string; newEnding: string }> = {
  name: 'profile.number-changed',
};

/** Word of a change to the account itself, which no notification setting silences. */
export async function mailAccountNotice(
  work: Work,
  { id, email }: { id: string; email: string | null },
  subject: string,
  text: string,
): Promise<void> {
  if (email) await enqueue(work, accountMailJob, { userId: id, to: email, subject, text });
}
