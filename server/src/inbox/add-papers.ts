import { hash } from 'node:crypto';
import { Refusal } from '@mohar/domain/contract/refusal';
import { MAX_PAPERS_BEING_READ } from '@mohar/domain/inbox/limits';
import { say } from '@mohar/domain/wording/phrase';
import type { FileStore } from '../files/file-store';
import { visibleTo } from '../platform/access/visible-to';
import { enqueue, type Job } from '../platform/jobs';
import { markStale } from '../platform/realtime';
import { inTransaction, takeLock, type Work } from '../platform/work';
import type { PaperFile } from './reader/paper-file';
import { unpackPapers } from './reader/read-paper';

export const readPaperJob: Job<{ paperId: string }> = { name: 'inbox.read' };

/** Reading takes this many of the queue's workers at most, however many papers wait. */
const READING_QUEUES = 2;
let turn = 0;

export async function countBeingRead({ db }: Work, personId: string): Promise<number> {
  const { count } = await db
    .selectFrom('inboxPapers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(visibleTo(personId, 'inboxPapers'))
    .where('slants', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

async function isWaiting({ db }: Work, deskId: string, sha256: string): Promise<boolean> {
  const copy = await db
    .selectFrom('inboxPapers')
    .leftJoin('inboxProposals', 'paperId', 'inboxPapers.id')
    .select('inboxPapers.id')
    .where((where) => where.and({ deskId, sha256 }))
    .where('outcome', 'is', null)
    .where('fault', 'is', null)
    .executeTakeFirst();
  return copy !== undefined;
}

async function addPaper(
  work: Work,
  files: FileStore,
  deskId: string,
  { name, format, bytes }: PaperFile,
): Promise<boolean> {
  const sha256 = hash('sha256', bytes);
  const fileId = await files.save(work, Buffer.from(bytes));
  return inTransaction(work, async (work) => {
    await takeLock(work, `inbox:${deskId}`);
    if (await isWaiting(work, deskId, sha256)) return false;
    const { id: paperId } = await work.db
      .insertInto('inboxPapers')
      .values({
        deskId,
        fileId,
        name: name.replace(/\p{C}/gu, '').slice(-255),
        format,
        sha256,
        addedAt: work.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueue(
      work,
      readPaperJob,
      { paperId },
      { queue: `inbox:${turn++ % READING_QUEUES}`, priority: 5 },
    );
    return true;
  });
}

export async function addPapers(
  work: Work,
  files: FileStore,
  deskId: string,
  file: { name: string; bytes: Uint8Array },
): Promise<{ added: number; repeats: number; skipped: string[] }> {
  if ((await countBeingRead(work, deskId)) >= MAX_PAPERS_BEING_READ)
    throw new Refusal(429, {
      code: 'inbox_busy',
      message: say('inbox.busy', { most: MAX_PAPERS_BEING_READ }),
    });
  const { papers, skipped } = await unpackPapers(file.name, file.bytes);
  let added = 0;
  for (const paper of papers) if (await addPaper(work, files, deskId, paper)) added++;
  await markStale(work, [deskId], 'inbox');
  return { added, repeats: papers.length - added, skipped };
}
