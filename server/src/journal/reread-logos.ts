import { dayInIndia } from '@mohar/domain/india/dates';
import { earliestOpposable } from '@mohar/domain/watch/opposition';
import type { FileStore } from '../files/file-store';
import { readPage } from '../platform/paging';
import { inTransaction, type Work } from '../platform/work';
import type { NewRegisterEntry } from '../register/add-register-entries';
import { queueCatchUp } from '../watch/match-entries';
import { queueRereading, type Rereading } from './derive-logo-readings';
import { LOGOS_PER_STEP, readLogos, unreadLogos } from './read-logos';

/**
 * Reads the next few logos that today's reader has not, newest first. Once those that can be opposed are done, every
 * watch catches up, so an owner is told once.
 */
export async function rereadLogos(
  work: Work,
  files: FileStore,
  { cursor, isMatched }: Rereading,
  stopping: AbortSignal,
): Promise<void> {
  const running = work.db.selectFrom('registerImports').select('id').where('state', '=', 'running');
  const { items, next } = await readPage(
    unreadLogos(work).where('publishedOn', 'is not', null).where('importId', 'not in', running),
    { cursor, limit: LOGOS_PER_STEP },
    { by: ['publishedOn', 'id'], direction: 'desc' },
  );
  await readLogos(work, files, items, stopping);
  const areOpenOnesRead =
    !next || (items.at(-1)?.publishedOn ?? '') < earliestOpposable(dayInIndia(work.now));
  await inTransaction(work, async (work) => {
    if (areOpenOnesRead && !isMatched) await queueCatchUp(work, 'all');
    if (next) await queueRereading(work, { cursor: next, isMatched: areOpenOnesRead });
  });
}

/** For a Journal imported again: a logo whose file was lost, or could not be read, takes the new copy. */
export async function repairLogos(
  work: Work,
  files: FileStore,
  entries: readonly NewRegisterEntry[],
): Promise<void> {
  for (const { applicationNo, journalNo, pictureId } of entries) {
    if (!pictureId || !journalNo) continue;
    const known = await work.db
      .selectFrom('registerEntries')
      .leftJoin('logoReadings', 'entryId', 'id')
      .select(['id', 'pictureId', 'problem'])
      .where((where) => where.and({ applicationNo, journalNo }))
      .executeTakeFirst();
    if (!known?.pictureId || (!known.problem && (await files.isWhole(work, known.pictureId)))) continue;
    await inTransaction(work, async (work) => {
      await work.db.updateTable('registerEntries').set({ pictureId }).where('id', '=', known.id).execute();
      if (!known.problem) return;
      await work.db.deleteFrom('logoReadings').where('entryId', '=', known.id).execute();
      await queueRereading(work);
    });
  }
}
