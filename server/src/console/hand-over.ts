import type { consoleApi } from '@mohar/domain/console/contract';
import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { credentialPhrase, type Expert } from '@mohar/domain/experts/contract';
import { matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { findExpert } from '../experts/find-experts';
import { barsAtDesk } from '../experts/may-act';
import { changeExpert } from '../experts/save-expert';
import { transferMatters } from '../matters/assign-matter';
import { type Notice, notifyAll } from '../notifications/notify';
import { logChange } from '../platform/admin-log';
import { markStale } from '../platform/realtime';
import { inBatches, type Work } from '../platform/work';
import { assignThreads } from '../threads/threads';

const BATCH = 500;

interface HandOver {
  adminId: string;
  former: Expert;
  successor: Expert;
  onceKey: string;
  /** Threads that stay. Found once, since that reads the whole desk; each batch is still checked as it moves. */
  heldBack: string[];
}

/** A matter or another thread that has moved. */
interface Piece {
  userId: string;
  link: string;
}

/** Moves a batch of the pieces that nobody has locked or, with `waits`, one piece whoever has. */
type Mover = (work: Work, handOver: HandOver, waits: boolean) => Promise<Piece[]>;

/** What the successor may not hold stays. So does a dispute with both sides on the former's desk, to be placed by hand. */
async function findHeldBack({ db }: Work, former: Expert, successor: Expert): Promise<string[]> {
  const barred = barsAtDesk(former.id)
    .select('threadId')
    .where((where) =>
      where('expertId', '=', successor.id).or(where.and({ expertId: former.id, reason: 'conflict' })),
    );
  return (await db.selectFrom(barred.as('barred')).selectAll().execute()).map(({ threadId }) => threadId);
}

const moveMatters: Mover = async (work, handOver, waits) => {
  const { adminId, former, successor } = handOver;
  const held = work.db
    .selectFrom('matters')
    .select(['id', 'threadId', 'userId', 'expertId'])
    .where('expertId', '=', former.id)
    .where(sql<boolean>`thread_id <> all (${handOver.heldBack}::uuid[])`)
    // Parents go first, or a renewal would wait for its registration while holding the whole batch.
    .where(
      sql<boolean>`(parent_id is null
        or (select expert_id from matters as parent where parent.id = matters.parent_id) is distinct from ${former.id})`,
    )
    .forNoKeyUpdate();
  const matters = await (waits ? held.limit(1) : held.limit(BATCH).skipLocked()).execute();
  if (matters.length > 0) await transferMatters(work, matters, successor, adminId);
  return matters.map(({ id, userId }) => ({ userId, link: matterLink(id) }));
};

const moveOtherThreads: Mover = async (work, handOver, waits) => {
  const { former, successor } = handOver;
  const held = work.db
    .selectFrom('threads')
    .select(['id', 'clientId as userId', 'link'])
    .where('expertId', '=', former.id)
    .where('kind', '<>', 'matter')
    .where(sql<boolean>`id <> all (${handOver.heldBack}::uuid[])`)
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
  const names = { former: former.name, successor: successor.name };
  const firstOfEach = new Map(pieces.toReversed().map(({ userId, link }) => [userId, link]));
  return [
    {
      ...onceEach,
      userId: successor.id,
      title: phrase('assignment.handOver.successor.title', names),
      body: phrase('assignment.handOver.successor.body'),
      link: '/console',
    },
    {
      ...onceEach,
      userId: former.id,
      title: phrase('assignment.handOver.former.title', names),
      body: phrase('assignment.handOver.former.body'),
      link: '/console',
    },
    ...[...firstOfEach].map(([userId, link]) => ({
      ...onceEach,
      userId,
      title: phrase('assignment.handOver.client.title', names),
      body: phrase('assignment.handOver.client.body', { ...names, credential: credentialPhrase(successor) }),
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
    const moved = pieces.map(({ link }) => link);
    await logChange(work, { expertId: handOver.former.id }, { expertId: handOver.successor.id, moved });
    left -= pieces.length;
    // One round more than the count catches a piece that arrived meanwhile. No more, or two opposite hand-overs never end.
    return left >= 0;
  });
}

function countWork({ db }: Work, expertId: string): Promise<{ matters: number; otherThreads: number }> {
  return db
    .selectFrom('threads')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('kind', '=', 'matter').as('matters'),
      fn.countAll<number>().filterWhere('kind', '<>', 'matter').as('otherThreads'),
    ])
    .where('expertId', '=', expertId)
    .executeTakeFirstOrThrow();
}

export async function handOverWork(
  work: Work,
  adminId: string,
  { params: { expertId }, body: { toExpertId } }: InputOf<typeof consoleApi.handOver>,
): Promise<ReplyOf<typeof consoleApi.handOver>> {
  if (expertId === toExpertId) throw invalidFields({ toExpertId: 'Choose a different expert' });
  const [former, successor] = await Promise.all([findExpert(work, expertId), findExpert(work, toExpertId)]);
  // With nothing left they would be the least loaded, and get every new matter.
  await changeExpert(work, expertId, { takesNewWork: false });

  const heldBack = await findHeldBack(work, former, successor);
  const handOver = { adminId, former, successor, heldBack, onceKey: `handover:${crypto.randomUUID()}` };
  const counts = await countWork(work, expertId);
  await moveAll(work, handOver, moveMatters, counts.matters);
  await moveAll(work, handOver, moveOtherThreads, counts.otherThreads);
  for (const table of ['inboxPapers', 'firmClients'] as const)
    await work.db.updateTable(table).set({ deskId: toExpertId }).where('deskId', '=', expertId).execute();
  const left = await countWork(work, expertId);
  return {
    matters: Math.max(0, counts.matters - left.matters),
    otherThreads: Math.max(0, counts.otherThreads - left.otherThreads),
    left: left.matters + left.otherThreads,
  };
}
