import { addMilliseconds, DAY_MS, dayInIndia, startOfDayInIndia } from '@mohar/domain/india/dates';
import type { WaitingNeed } from '@mohar/domain/notifications/needs';
import { chaseAfter, isDaytime } from '@mohar/domain/notifications/reminder-days';
import { type Expression, sql } from 'kysely';
import { toJson } from '../platform/database';
import type { FeatureHost } from '../platform/feature-host';
import { inTransaction, takeLock, type Work } from '../platform/work';
import { type Notice, notifyAll } from './notify';
import { followNeeds } from './open-needs';

export interface Waiting {
  /** The id of the record that waits. Its first notice has the same key in its need. */
  key: string;
  about: string;
  userId: string;
  /** A later time starts the chasing afresh. */
  since: Date;
}

/** Something that waits for a person until they act. */
export interface Chase<Row extends Waiting = Waiting> {
  kind: WaitingNeed['kind'];
  /** Once, after a whole day, instead of on days 1, 3 and 7 and then weekly. */
  onlyOnce?: true;
  /** A query for all that waits now. Whatever leaves it is no longer chased. */
  waiting(work: Work): Expression<Row>;
  write(waiting: Row): Pick<Notice, 'topic' | 'title' | 'body' | 'link'>;
}

/** Leaves out what the person was told of today anyway, such as an old request that was just reopened. */
async function findDue(work: Work, { kind, onlyOnce, waiting }: Chase): Promise<Waiting[]> {
  const today = dayInIndia(work.now);
  const askedBefore = onlyOnce ? addMilliseconds(work.now, -DAY_MS) : startOfDayInIndia(today);
  const { rows } = await sql<Waiting>`
    select waiting.* from ${waiting(work)} as waiting
    left join chases on (chases.user_id, chases.kind, chases.key) = (waiting.user_id, ${kind}, waiting.key)
    where since < ${askedBefore} and (chased_at is null or chased_at < since or next_on <= ${today})
      and not exists (
        select from notifications where user_id = waiting.user_id and created_at >= ${askedBefore}
          and needs -> 0 ->> 'kind' = ${kind} and needs -> 0 ->> 'key' = waiting.key::text)
    order by since`.execute(work.db);
  return rows;
}

/** After downtime each is chased once, however many of its days were missed. */
export async function chaseWaiting(work: Work, chase: Chase): Promise<void> {
  const { kind, onlyOnce } = chase;
  await inTransaction(work, async (work) => {
    await takeLock(work, `chase ${kind}`);
    const due = await findDue(work, chase);
    if (due.length === 0) return;
    await notifyAll(
      work,
      due.map((each) => ({
        ...chase.write(each),
        userId: each.userId,
        needs: [{ kind, key: each.key, about: each.about }],
      })),
    );
    const chased = due.map(({ userId, key, since }) => ({
      userId,
      key,
      nextOn: onlyOnce ? null : chaseAfter(dayInIndia(work.now), dayInIndia(since)),
    }));
    await sql`
      insert into chases (user_id, kind, key, chased_at, next_on)
      select "userId", ${kind}, key, ${work.now}, "nextOn"
      from jsonb_to_recordset(${toJson(chased)}) as chased ("userId" uuid, key uuid, "nextOn" date)
      on conflict (user_id, kind, key) do update set chased_at = excluded.chased_at, next_on = excluded.next_on`.execute(
      work.db,
    );
  });
}

export function keepChasing({ jobs, hooks }: Pick<FeatureHost, 'jobs' | 'hooks'>, chase: Chase): void {
  jobs.sweep(`chase.${chase.kind}`, async (work) => {
    if (isDaytime(work.now)) await chaseWaiting(work, chase);
  });
  followNeeds(hooks, chase.kind, async (work, keys) => {
    const open = sql<Waiting>`select key from ${chase.waiting(work)} as waiting where key = any (${keys})`;
    return (await open.execute(work.db)).rows.map(({ key }) => key);
  });
}
