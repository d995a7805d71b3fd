import { writeDigest } from '@mohar/domain/console/digest';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { lastMorning } from '@mohar/domain/notifications/reminder-days';
import { worded } from '@mohar/domain/wording/worded';
import { listDocket } from '../docket/list-docket';
import { enqueueAll, type Job } from '../platform/jobs';
import { inTransaction, type Work } from '../platform/work';
import type { Mail } from '../ports/mail';
import { countViews } from './read-queue';

const MAX_ENTRIES = 1000;

interface DueDigest {
  expertId: string;
  /** Absent from a job that 0.1.0 queued. */
  queuedFor?: Day;
}

export const digestJob: Job<DueDigest> = { name: 'console.digest', channel: 'mail' };

/** Once a day for each expert, from the morning on. A day spent down is not made up, since today's says it all. */
export async function queueDigests(work: Work): Promise<void> {
  const today = dayInIndia(work.now);
  if (lastMorning(work.now) !== today) return;
  await inTransaction(work, async (work) => {
    const due = work.db.selectFrom('digests').select('expertId').where('queuedFor', '<', today);
    const rows = await work.db
      .updateTable('digests')
      .set({ queuedFor: today })
      .where('expertId', 'in', due.forNoKeyUpdate().skipLocked())
      .returning(['expertId', 'queuedFor'])
      .execute();
    await enqueueAll(work, digestJob, rows);
  });
}

export async function sendDigest(
  work: Work,
  mail: Mail,
  webUrl: string,
  { expertId, queuedFor }: DueDigest,
): Promise<void> {
  if (queuedFor && queuedFor < dayInIndia(work.now)) return;
  const expert = await work.db
    .selectFrom('users')
    .leftJoin('notificationSettings as choice', (join) =>
      join.onRef('choice.userId', '=', 'users.id').on('topic', '=', 'reminders'),
    )
    .select(['id', 'role', 'email', 'choice.mail as wantsMail'])
    .where('id', '=', expertId)
    .executeTakeFirst();
  if (!expert?.email || expert.wantsMail === false) return;
  const { items, today } = await listDocket(work, expert, { limit: MAX_ENTRIES });
  const digest = writeDigest(
    { today, entries: worded(items), counts: await countViews(work, expertId) },
    webUrl,
  );
  if (digest) await mail.send({ to: expert.email, ...digest });
}
