import type { Phrase } from '@mohar/domain/wording/phrase';
import { enqueue, type Job } from '../platform/jobs';
import type { Work } from '../platform/work';

/** A job that 0.1.0 queued holds the sentence itself. */
type Words = Phrase | string;

// These carry the address, since the account may no longer have it, and the user's id, by which a purge finds them.
export const accountMailJob: Job<{ userId: string; to: string; subject: Words; text: Words }> = {
  name: 'profile.mail',
  channel: 'mail',
};
export const numberChangedJob: Job<{ userId: string; to: string; newEnding: string }> = {
  name: 'profile.number-changed',
  channel: 'sms',
};

/** Word of a change to the account itself, which no notification setting silences. */
export async function mailAccountNotice(
  work: Work,
  { id, email }: { id: string; email: string | null },
  subject: Phrase,
  text: Phrase,
): Promise<void> {
  if (email) await enqueue(work, accountMailJob, { userId: id, to: email, subject, text });
}
