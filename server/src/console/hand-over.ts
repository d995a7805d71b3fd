import type { consoleApi } from '@mohar/domain/console/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { describeCredential } from '@mohar/domain/experts/contract';
import { findExpert } from '../experts/find-experts';
import { assignMatter } from '../matters/assign-matter';
import { notifyAll } from '../notifications/notify';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { assignThread } from '../threads/threads';

/** Each piece moves in a transaction of its own, so nobody is locked out meanwhile and a repeat finishes the job. */
export async function handOverWork(
  work: Work,
  adminId: string,
  { params: { expertId }, body: { toExpertId } }: InputOf<typeof consoleApi.handOver>,
): Promise<ReplyOf<typeof consoleApi.handOver>> {
  if (expertId === toExpertId) throw invalidFields({ toExpertId: 'Choose a different expert' });
  const [former, successor] = await Promise.all([findExpert(work, expertId), findExpert(work, toExpertId)]);
  // With nothing left they would be the least loaded, and get every new matter.
  await work.db.updateTable('experts').set({ takesNewWork: false }).where('userId', '=', expertId).execute();

  const pieces = await work.db
    .selectFrom('threads')
    .leftJoin('matters', 'matters.threadId', 'threads.id')
    .select(['threads.id as threadId', 'matters.id as matterId', 'clientId', 'link'])
    .where('threads.expertId', '=', expertId)
    .orderBy('matters.updatedAt')
    .execute();
  const latestLinks = new Map(pieces.map(({ clientId, link }) => [clientId, link]));
  const onceEach = { topic: 'matters', onceKey: `handover:${crypto.randomUUID()}`, mail: true } as const;

  for (const { threadId, matterId, clientId, link } of pieces) {
    await inTransaction(work, async (work) => {
      if (matterId) await assignMatter(work, matterId, toExpertId, adminId, { isQuiet: true });
      else await assignThread(work, threadId, toExpertId);
      await notifyAll(work, [
        {
          ...onceEach,
          userId: toExpertId,
          title: `You have taken over from ${former.name}`,
          body: 'Their matters, watches and chats are now yours. Check what is due first.',
          link: '/console',
        },
        {
          ...onceEach,
          userId: clientId,
          title: `Your expert is now ${successor.name}`,
          body: `${successor.name}, ${describeCredential(successor)}, has taken over your work from ${former.name}.`,
          link: latestLinks.get(clientId) ?? link,
        },
      ]);
      if (!matterId) await markStale(work, [clientId, expertId, toExpertId], 'watches');
    });
  }
  const matters = pieces.filter(({ matterId }) => matterId).length;
  return { matters, otherThreads: pieces.length - matters };
}
