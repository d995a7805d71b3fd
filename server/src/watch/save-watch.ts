import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { distinctClasses, type watchesApi, type WatchKind, watchLink } from '@mohar/domain/watch/contract';
import { watchKindOf } from '@mohar/domain/watch/matter-part';
import { canRename, RENAMING_DAYS } from '@mohar/domain/watch/term';
import { findMatterFor } from '../matters/find-matter';
import { violates } from '../platform/database';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { openThread } from '../threads/threads';
import { findWatchAnExpert } from './assign-watch';
import { lockWatchFor, markWatchStale, type WatchRow } from './find-watches';
import { queueCatchUp } from './match-entries';
import { spendTerm } from './terms';

type Particulars = InputOf<typeof watchesApi.change>['body'];

function columnsOf(
  kind: WatchKind,
  { subject, classes, ownerName = null }: Particulars,
): Pick<WatchRow, keyof Particulars> {
  return kind === 'trademark'
    ? { subject, classes: distinctClasses(classes), ownerName }
    : { subject, classes: [], ownerName: null };
}

function threadTitle(subject: string): string {
  return `Watch: ${subject}`;
}

function refuseRepeat(error: unknown): never {
  if (!violates(error, 'watches_once')) throw error;
  throw invalidFields({ subject: 'You already have a watch on this. Open that one to change or renew it.' });
}

/** Returns the watch's id. */
export function addWatch(
  work: Work,
  userId: string,
  body: InputOf<typeof watchesApi.add>['body'],
): Promise<string> {
  return inTransaction(work, async (work) => {
    const { kind, matterId, subject } = body;
    const matter = matterId ? await findMatterFor(work, userId, matterId) : undefined;
    if (matter && watchKindOf(matter) !== kind)
      throw invalidFields({ kind: 'This does not match the matter that you started from' });
    const id = crypto.randomUUID();
    const thread = await openThread(work, {
      kind: 'watch',
      clientId: userId,
      expertId: null,
      title: threadTitle(subject),
      link: watchLink(id),
    });
    const unpaid = await work.db
      .insertInto('watches')
      .values({
        ...columnsOf(kind, body),
        id,
        userId,
        kind,
        matterId,
        threadId: thread.id,
        endsOn: addDays(dayInIndia(work.now), -1),
        createdAt: work.now,
        activeAt: work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(refuseRepeat);
    const watch = { ...unpaid, expertId: null };
    await spendTerm(work, watch);
    await findWatchAnExpert(work, watch, matter?.expertId);
    return id;
  });
}

async function followRenaming(work: Work, watch: WatchRow, subject: string): Promise<void> {
  if (!canRename(dayInIndia(watch.createdAt), dayInIndia(work.now)))
    throw invalidFields({
      subject: `This can be corrected only in the first ${RENAMING_DAYS} days. Add a new watch instead.`,
    });
  await work.db
    .updateTable('threads')
    .set({ title: threadTitle(subject) })
    .where('id', '=', watch.threadId)
    .execute();
  await markStale(work, [watch.userId, watch.expertId], 'threads');
  // Their scores and reasons were about the old words. Those that still apply are found again.
  await work.db
    .deleteFrom('alerts')
    .where((where) => where.and({ watchId: watch.id, status: 'new' }))
    .where('runId', 'is not', null)
    .where('opposeBy', '>=', dayInIndia(work.now))
    .execute();
}

export function changeWatch(work: Work, userId: string, watchId: string, body: Particulars): Promise<void> {
  return inTransaction(work, async (work) => {
    const watch = await lockWatchFor(work, userId, watchId);
    if (body.subject !== watch.subject) await followRenaming(work, watch, body.subject);
    await work.db
      .updateTable('watches')
      .set(columnsOf(watch.kind, body))
      .where('id', '=', watchId)
      .execute()
      .catch(refuseRepeat);
    await queueCatchUp(work, watchId);
    await markWatchStale(work, watch);
  });
}
