import type { SelectQueryBuilder } from 'kysely';
import { NIL } from 'uuid';
import type { FileStore } from '../files/file-store';
import type { DB } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { addRegisterEntries, type NewRegisterEntry } from '../register/add-register-entries';
import { ReaderProcess } from './reader/reader-process';

type UnreadLogo = Omit<NewRegisterEntry, 'mark'> & { id: string; pictureId: string };

// Tesseract's memory never shrinks, so each process reads only so many.
export const LOGOS_PER_STEP = 100;

export function wordlessLogosOf(
  { db }: Work,
  importId: string,
): SelectQueryBuilder<DB, 'registerEntries', object> {
  return db
    .selectFrom('registerEntries')
    .where('importId', '=', importId)
    .where('mark', '=', '')
    .where('pictureId', 'is not', null);
}

/** Onwards from the last one that was tried. */
export function nextLogosOf(
  work: Work,
  { id: importId, lastLogoId }: { id: string; lastLogoId: string | null },
): Promise<UnreadLogo[]> {
  return wordlessLogosOf(work, importId)
    .select(['id', 'pictureId', 'applicationNo', 'journalNo', 'publishedOn', 'classes'])
    .where('id', '>', lastLogoId ?? NIL)
    .orderBy('id')
    .limit(LOGOS_PER_STEP)
    .$narrowType<{ pictureId: string }>()
    .execute();
}

export async function importLogoWords(
  work: Work,
  files: FileStore,
  importId: string,
  logos: readonly UnreadLogo[],
  stopping?: AbortSignal,
): Promise<void> {
  const reader = new ReaderProcess({ stopping });
  try {
    for (const { id, pictureId, ...entry } of logos) {
      const mark = await reader.readLogo(await files.read(work, pictureId));
      await inTransaction(work, async ({ db }) => {
        await db
          .updateTable('journalImports')
          .set((row) => ({
            lastLogoId: id,
            logosTried: row('logosTried', '+', 1),
            logosWithWords: row('logosWithWords', '+', mark ? 1 : 0),
            crashes: 0,
          }))
          .where('id', '=', importId)
          .execute();
        if (mark) await addRegisterEntries(db, importId, [{ ...entry, mark, readFromPicture: true }]);
      });
    }
  } finally {
    reader.stop();
  }
}
