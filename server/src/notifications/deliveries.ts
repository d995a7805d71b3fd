import { addDays } from '@mohar/domain/india/dates';
import type { NeedKind } from '@mohar/domain/notifications/needs';
import { isDaytime, lastMorning } from '@mohar/domain/notifications/reminder-days';
import { type Expression, sql } from 'kysely';
import { enqueueAll } from '../platform/jobs';
import type { DeliveryState, MessageChannel } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { type Outgoing, findOutgoing } from './outgoing';
import { DELIVERY_JOBS } from './jobs';

type Notices = readonly { id: string }[];

const idsOf = (notices: Notices): string[] => notices.map(({ id }) => id);

export async function queueDeliveries(work: Work, channel: MessageChannel, notices: Notices): Promise<void> {
  if (notices.length === 0) return;
  await sql`
    insert into deliveries (notification_id, channel)
    select unnest(${idsOf(notices)}::uuid[]), ${channel}`.execute(work.db);
  await enqueueAll(
    work,
    DELIVERY_JOBS[channel],
    notices.map(({ id }) => ({ id })),
  );
}

/** Every notice of one kind that a person is still owed on a channel. */
export function findOwed(
  work: Work,
  channel: MessageChannel,
  userId: string,
  kind: NeedKind,
): Promise<Outgoing[]> {
  return findOutgoing(
    work,
    sql`(select id from deliveries join notifications on id = notification_id
      where user_id = ${userId} and channel = ${channel} and state = 'owed' and needs -> 0 ->> 'kind' = ${kind})`,
  );
}

export async function forgetDeliveries(
  { db }: Work,
  channel: MessageChannel,
  notices: Notices,
): Promise<void> {
  if (notices.length === 0) return;
  await db
    .deleteFrom('deliveries')
    .where('channel', '=', channel)
    .where('notificationId', 'in', idsOf(notices))
    .execute();
}

export async function markUndelivered(
  { db, now }: Work,
  channel: MessageChannel,
  notices: Notices,
  state: DeliveryState,
  error: string | null = null,
): Promise<void> {
  if (notices.length === 0) return;
  // A job that 0.1.0 queued has no row yet.
  await sql`
    insert into deliveries (notification_id, channel, state, failing_since, error)
    select id, ${channel}, ${state}, ${now}, ${error} from notifications where id = any (${idsOf(notices)})
    on conflict (notification_id, channel) do update set
      state = excluded.state,
      failing_since = coalesce(deliveries.failing_since, excluded.failing_since),
      error = coalesce(excluded.error, deliveries.error)`.execute(db);
}

export async function holdUntilMorning(
  { db, now }: Work,
  channel: MessageChannel,
  id: string,
): Promise<void> {
  await db
    .updateTable('deliveries')
    .set({ heldUntil: addDays(lastMorning(now), 1) })
    .where((where) => where.and({ channel, notificationId: id, state: 'owed' }))
    .execute();
}

export function requeueDeliveries(work: Work, which: Expression<boolean>): Promise<void> {
  return inTransaction(work, async (work) => {
    const due = await work.db
      .updateTable('deliveries')
      .set({ state: 'owed', heldUntil: null })
      .where(which)
      .returning(['notificationId as id', 'channel'])
      .execute();
    for (const job of Object.values(DELIVERY_JOBS))
      await enqueueAll(
        work,
        job,
        due.flatMap(({ id, channel }) => (channel === job.channel ? { id } : [])),
      );
  });
}

export async function releaseHeld(work: Work): Promise<void> {
  if (isDaytime(work.now))
    await requeueDeliveries(work, sql`state = 'owed' and held_until <= ${lastMorning(work.now)}`);
}
