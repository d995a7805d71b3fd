import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { titleSounds } from '@mohar/domain/similarity/title-sounds';
import { distinctClasses, type watchesApi, type WatchKind, watchLink } from '@mohar/domain/watch/contract';
import { watchKindOf } from '@mohar/domain/watch/matter-part';
import { canRename, RENAMING_DAYS } from '@mohar/domain/watch/term';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { findMatterFor } from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import { violates } from '../platform/database';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { openThread, renameThread } from '../threads/threads';
import { findWatchAnExpert } from './assign-watch';
import { lockWatchFor, markWatchStale, type WatchRow } from './find-watches';
import { queueCatchUp } from './match-entries';
import { rescoreWatch } from './rescore-alerts';
import { spendTerm } from './terms';
import { requireOwnPicture } from './watched-logo';

type Particulars = Pick<
  InputOf<typeof watchesApi.add>['body'],
  'subject' | 'classes' | 'ownerName' | 'logoDocumentId'
>;

function columnsOf(
  kind: WatchKind,
  { subject, classes, ownerName = null, logoDocumentId = null }: Particulars,
): Pick<WatchRow, keyof Particulars> & { subjectSounds: string } {
  const named = { subject, subjectSounds: titleSounds(subject) };
  return kind === 'trademark'
    ? { ...named, classes: distinctClasses(classes), ownerName, logoDocumentId }
    : { ...named, classes: [], ownerName: null, logoDocumentId: null };
}

function threadTitle(subject: string): string {
  return say('watch.thread', { subject });
}

function refuseRepeat(error: unknown): never {
  if (!violates(error, 'watches_once')) throw error;
  throw invalidFields({ subject: phrase('watch.repeated') });
}

/** Returns the watch's id. */
export function addWatch(
  work: Work,
  userId: string,
  body: InputOf<typeof watchesApi.add>['body'],
): Promise<string> {
  return inTransaction(work, async (work) => {
    const { kind, matterId, subject } = body;
    const matter = matterId ? await findMatterFor(work, asAccount(userId), matterId) : undefined;
    if (matter && watchKindOf(matter) !== kind) throw invalidFields({ kind: phrase('watch.wrongKind') });
    await requireOwnPicture(work, userId, body.logoDocumentId);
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
      subject: phrase('watch.renameTooLate', { days: RENAMING_DAYS }),
    });
  await renameThread(work, watch.threadId, { title: threadTitle(subject) });
  await markStale(work, [watch.userId, watch.expertId], 'threads');
}

export function changeWatch(
  work: Work,
  userId: string,
  watchId: string,
  edited: Partial<Particulars>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const watch = await lockWatchFor(work, userId, watchId);
    const body = { ...watch, ...edited };
    const isRenamed = body.subject !== watch.subject;
    if (isRenamed) await followRenaming(work, watch, body.subject);
    await requireOwnPicture(work, watch.userId, edited.logoDocumentId);
    await work.db
      .updateTable('watches')
      .set(columnsOf(watch.kind, body))
      .where('id', '=', watchId)
      .execute()
      .catch(refuseRepeat);
    if (isRenamed) await rescoreWatch(work, watchId);
    await queueCatchUp(work, watchId);
    await markWatchStale(work, watch);
  });
}
