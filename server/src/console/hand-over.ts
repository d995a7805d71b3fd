import type { consoleApi } from '@mohar/domain/console/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { describeCredential, type Expert } from '@mohar/domain/experts/contract';
import { matterLink } from '@mohar/domain/matters/status';
import { sql } from 'kysely';
import { findExpert } from '../experts/find-experts';
import { transferMatters } from '../matters/assign-matter';
import { type Notice, notifyAll } from '../notifications/notify';
import { markStale } from '../platform/realtime';
import { inBatches, type Work } from '../platform/work';
import { assignThreads } from '../threads/threads';

const BATCH = 200;

interface HandOver {
  adminId: string;
  former: Expert;
  successor: Expert;
  onceKey: string;
}

/** A matter or another thread that has moved. */
interface Piece {
  userId: string;
  link: string;
}

/** Moves a batch of the pieces that nobody has locked or, with `waits`, one piece whoever has. */
type Mover = (work: Work, handOver: HandOver, waits: boolean) => Promise<Piece[]>;

const moveMatters: Mover = async (work, { adminId, former, successor }, waits) => {
  const held = work.db
    .selectFrom('matters')
    .select(['id', 'threadId', 'userId', 'expertId'])
    .where('expertId', '=', former.id)
    // Parents go first, or a renewal would wait for its registration while holding the whole batch.
    .where(
      sql<boolean>`(parent_id is null
        or (select expert_id from matters as parent where parent.id = matters.parent_id) is distinct from ${former.id})`,
    )
    .orderBy('updatedAt', 'desc')
    .forNoKeyUpdate();
  const matters = await (waits ? held.limit(1) : held.limit(BATCH).skipLocked()).execute();
  if (matters.length > 0) await transferMatters(work, matters, successor, adminId);
  return matters.map(({ id, userId }) => ({ userId, link: matterLink(id) }));
};

const moveOtherThreads: Mover = async (work, { former, successor }, waits) => {
  const held = work.db
    .selectFrom('threads')
    .select(['id', 'clientId as userId', 'link'])
    .where('expertId', '=', former.id)
    .where('kind', '<>', 'matter')
    .forNoKeyUpdate();
  const threads = await (waits ? held.limit(1) : held.limit(BATCH).skipLocked()).execute();
  if (threads.length === 0) return [];
  await assignThreads(
    work,
    threads.map(({ id }) => id),
    successor.id,
  );
  await markStale(
    work,
    [...threads.map(({ userId }) => userId), former.id, successor.id],
    'watches',
    'logos',
  );
  return threads;
};

/** The key lets each person hear once, however many of the pieces are theirs. */
function noticesOf({ former, successor, onceKey }: HandOver, pieces: Piece[]): Notice[] {
  const onceEach = { topic: 'matters', onceKey, mail: true } as const;
  const firstOfEach = new Map(pieces.toReversed().map(({ userId, link }) => [userId, link]));
  return [
    {
      ...onceEach,
      userId: successor.id,
      title: `You have taken over from ${former.name}`,
      body: 'Their matters, watches and chats are now yours. Check what is due first.',
      link: '/console',
    },
    ...[...firstOfEach].map(([userId, link]) => ({
      ...onceEach,
      userId,
      title: `Your expert is now ${successor.name}`,
      body: `${successor.name}, ${describeCredential(successor)}, has taken over your work from ${former.name}.`,
      link,
    })),
  ];
}

/** Each batch is a transaction of its own, so nobody is locked out meanwhile and a repeat finishes the job. */
async function moveAll(work: Work, handOver: HandOver, move: Mover, count: number): Promise<void> {
  let left = count;
  await inBatches(work, async (work) => {
    // Waiting for one piece while holding others could deadlock.
    const unlocked = await move(work, handOver, false);
    const pieces = unlocked.length > 0 ? unlocked : await move(work, handOver, true);
    if (pieces.length === 0) return false;
    await notifyAll(work, noticesOf(handOver, pieces));
    left -= pieces.length;
    // One round more than the count catches a piece that arrived meanwhile. No more, or two opposite hand-overs never end.
    return left >= 0;
  });
}

export async function handOverWork(
  work: Work,
  adminId: string,
  { params: { expertId }, body: { toExpertId } }: InputOf<typeof consoleApi.handOver>,
): Promise<ReplyOf<typeof consoleApi.handOver>> {
  if (expertId === toExpertId) throw invalidFields({ toExpertId: 'Choose a different expert' });
  const [former, successor] = await Promise.all([findExpert(work, expertId), findExpert(work, toExpertId)]);
  // With nothing left they would be the least loaded, and get every new matter.
  await work.db.updateTable('experts').set({ takesNewWork: false }).where('userId', '=', expertId).execute();

  const handOver = { adminId, former, successor, onceKey: `handover:${crypto.randomUUID()}` };
  const counts = await work.db
    .selectFrom('threads')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('kind', '=', 'matter').as('matters'),
      fn.countAll<number>().filterWhere('kind', '<>', 'matter').as('otherThreads'),
    ])
    .where('expertId', '=', expertId)
    .executeTakeFirstOrThrow();
  await moveAll(work, handOver, moveMatters, counts.matters);
  await moveAll(work, handOver, moveOtherThreads, counts.otherThreads);
  return counts;
}
