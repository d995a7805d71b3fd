import { notificationEvents } from '@mohar/domain/notifications/contract';
import { goesBySms, type Need } from '@mohar/domain/notifications/needs';
import type { Phrase } from '@mohar/domain/wording/phrase';
import { type Addressed, addressToPeople } from '../platform/access/who-is-told';
import { toJson } from '../platform/database';
import { inTurns } from '../platform/in-turns';
import { enqueueAll } from '../platform/jobs';
import { broadcast } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import type { SmsContent } from '../ports/sms';
import { queueDeliveries } from './deliveries';
import { pushJob } from './jobs';

export interface Notice extends Addressed {
  title: Phrase;
  body: Phrase;
  /** The app path that it opens. */
  link: string;
  /** A user gets one notice with this key, however often it is recorded. */
  onceKey?: string;
  /** What the reader should see to, all of one kind. It goes by e-mail or SMS too, by day and once a day. */
  needs?: Need[];
  /** For a notice with no needs: also by e-mail, at once. */
  mail?: boolean;
  /** For a notice with no needs: by SMS, at once, when no push can reach the user. */
  sms?: SmsContent;
}

/** The one way to tell a user something. Jobs carry it on once the transaction commits. */
export function notify(work: Work, notice: Notice): Promise<void> {
  return notifyAll(work, [notice]);
}

/** Work whose notices are held back, for its caller to join and send. */
export interface GatheringWork extends Work {
  gathered?: Notice[];
}

export async function notifyAll(work: GatheringWork, notices: Notice[]): Promise<void> {
  if (work.gathered) return void work.gathered.push(...notices);
  await inTransaction(work, async (work) => {
    const each = await addressToPeople(work, notices);
    for await (const some of inTurns(each)) await record(work, some);
  });
}

/** A client whom the firm added is sent nothing until they have joined. */
async function withoutUnclaimed({ db }: Work, notices: Notice[]): Promise<Notice[]> {
  const ids = notices.map(({ userId }) => userId);
  const unclaimed = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', ids)
    .where('isUnclaimed', '=', true)
    .execute();
  return notices.filter(({ userId }) => !unclaimed.some(({ id }) => id === userId));
}

async function record(work: Work, addressed: Notice[]): Promise<void> {
  const notices = await withoutUnclaimed(work, addressed);
  if (notices.length === 0) return;
  const identified = notices.map((notice) => ({ ...notice, id: crypto.randomUUID() }));
  const stored = await work.db
    .insertInto('notifications')
    .values(
      identified.map(({ mail, needs, ...row }) => ({
        ...row,
        needs: needs ? toJson(needs).$castTo<Need[]>() : null,
        smsOwed: Boolean(row.sms ?? needs?.some(goesBySms)),
        createdAt: work.now,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  const fresh = identified.filter(({ id }) => storedIds.has(id));

  // News goes to everyone at once, and must not hold up a reminder or a receipt.
  const options = { priority: fresh.every(({ topic }) => topic === 'news') ? 10 : 0 };
  await broadcast(
    work,
    fresh.map(({ id, userId }) => ({ to: [userId], event: notificationEvents.created.name, id })),
  );
  await enqueueAll(
    work,
    pushJob,
    fresh.map(({ id }) => ({ id })),
    options,
  );
  await queueDeliveries(
    work,
    'mail',
    fresh.filter(({ mail, needs }) => mail || needs),
  );
}
