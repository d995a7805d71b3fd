import { conflict } from '@mohar/domain/contract/refusal';
import { credentialPhrase, type Expert } from '@mohar/domain/experts/contract';
import { naturePhrase } from '@mohar/domain/matters/wording';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { chooseExpert, findExpert } from '../experts/find-experts';
import { type Notice, notify } from '../notifications/notify';
import { logChange } from '../platform/admin-log';
import { inTransaction, takeLock, type Work } from '../platform/work';
import { assignThread, assignThreads } from '../threads/threads';
import { asOneEvent } from '../notifications/as-one-event';
import { boughtWith } from './bought-together';
import { markMatterStale } from './change-matter';
import { lockMatter, lockMatterFor, type Matter } from './find-matter';
import { matterNotice } from './matter-notice';
import { moveMatter } from './move-matter';
import { keepSummaries } from './keep-summaries';
import { NOTICE_KINDS } from '@mohar/domain/matters/status';

/** The lock that makes assignments take turns. */
export const ASSIGNING = 'assigning';

type Transferable = Pick<Matter, 'id' | 'threadId' | 'userId' | 'expertId'>;

function assignedTo(expert: Expert): Phrase {
  return phrase('matters.assignedTo', { name: expert.name, credential: credentialPhrase(expert) });
}

function transferTitle({ expertId }: Transferable): Phrase {
  return phrase(expertId ? 'matters.expertChanged' : 'matters.expertAssigned');
}

/** A colleague, or the ten minutes running out, may have assigned the work while the admin's form was open. */
export async function requireUnassigned(
  work: Work,
  holderId: string | null,
  expertId: string,
): Promise<void> {
  if (holderId && holderId !== expertId)
    throw conflict('changed', phrase('assignment.taken', { name: (await findExpert(work, holderId)).name }));
}

/** The former expert can no longer open the work. Its id in the key lets a purge find this. */
export function movedAwayNotice(
  { id, title }: { id: string; title: string },
  formerId: string,
  { name }: Expert,
): Notice {
  return {
    userId: formerId,
    topic: 'matters',
    title: phrase('assignment.movedAway.title', { title }),
    body: phrase('assignment.movedAway.body', { name }),
    link: '/console',
    onceKey: `moved:${id}:${crypto.randomUUID()}`,
    mail: true,
  };
}

/** Gives locked matters and their threads to another expert, with their status as it is. It notifies nobody. */
export async function transferMatters(
  work: Work,
  matters: Transferable[],
  expert: Expert,
  actorId: string | null,
): Promise<void> {
  const { db, now } = work;
  const [ids, threadIds] = [matters.map(({ id }) => id), matters.map(({ threadId }) => threadId)];
  await db
    .updateTable('matters')
    .set({ expertId: expert.id, updatedAt: now })
    .where('id', 'in', ids)
    .execute();
  await keepSummaries(work, ids);
  await assignThreads(work, threadIds, expert.id);
  const entry = { kind: 'entry', note: assignedTo(expert), actorId, at: now } as const;
  await db
    .insertInto('timelineEvents')
    .values(matters.map((matter) => ({ ...entry, matterId: matter.id, title: transferTitle(matter) })))
    .execute();
  await markMatterStale(
    work,
    matters.flatMap((matter) => [matter, { ...matter, expertId: expert.id }]),
  );
}

/** Gives a matter and its thread to an expert. A former expert loses sight of both. */
export function assignMatter(
  work: Work,
  matterId: string,
  expertId: string,
  actorId: string | null,
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const before = await lockMatter(work, matterId);
    if (before.expertId === expertId) return before;
    const expert = await findExpert(work, expertId);
    const note = assignedTo(expert);
    await notify(work, matterNotice(before, expertId, phrase('matters.assignedToYou'), naturePhrase(before)));
    await logChange(work, { expertId: before.expertId }, { expertId });
    if (before.expertId) await notify(work, movedAwayNotice(before, before.expertId, expert));
    if (before.status === 'submitted') {
      await assignThread(work, before.threadId, expertId);
      return moveMatter(work, before, {
        to: 'in_review',
        by: 'assignment',
        actorId,
        note,
        changes: { expertId },
      });
    }
    await transferMatters(work, [before], expert, actorId);
    await notify(work, matterNotice(before, before.userId, transferTitle(before), note));
    return lockMatter(work, matterId);
  });
}

/** The same, and whatever was bought with it and still waits goes to that expert too. */
export function assignOrder(
  work: Work,
  matterId: string,
  expertId: string,
  actorId: string | null,
  ifUnassigned?: boolean | null,
): Promise<Matter> {
  return asOneEvent(work, async (work) => {
    await takeLock(work, ASSIGNING);
    if (ifUnassigned) {
      const { expertId: holderId, status } = await lockMatter(work, matterId);
      await requireUnassigned(work, holderId, expertId);
      if (status === 'abandoned') throw conflict('changed', phrase('assignment.ended'));
    }
    const matter = await assignMatter(work, matterId, expertId, actorId);
    const waiting = await work.db
      .selectFrom('matters')
      .innerJoin('matters as other', (join) => join.on(boughtWith('matters', 'other')))
      .select('other.id')
      .where('matters.id', '=', matterId)
      .where('other.status', '=', 'submitted')
      // Each opposition or notice has another other side, against whom this expert may be barred.
      .where('other.kind', 'not in', ['opposition', ...NOTICE_KINDS])
      .forNoKeyUpdate('other')
      .execute();
    for (const { id } of waiting) await assignMatter(work, id, expertId, actorId);
    return matter;
  });
}

/** A registration obtained elsewhere has no expert until its owner wants to talk to one. */
export function askForExpert(work: Work, userId: string, matterId: string): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, userId, matterId);
    if (matter.expertId) return matter;
    if (matter.status !== 'registered' && !matter.isTracked) {
      throw conflict('not_a_registration', phrase('matters.expert.notOnRequest'));
    }
    const expert = await chooseExpert(work, matter.type, matter.threadId);
    if (!expert) throw conflict('no_expert', phrase('matters.expert.noneFree'));
    return assignMatter(work, matterId, expert.id, null);
  });
}
