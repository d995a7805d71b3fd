import { Refusal } from '@mohar/domain/contract/refusal';
import type { SelectQueryBuilder } from 'kysely';
import { NIL } from 'uuid';
import { type FileStore, unlessLost } from '../files/file-store';
import type { LogoReading } from '../pictures/read-logo';
import { READER_EDITION } from '../pictures/shape';
import type { DB, LogoProblem } from '../platform/tables';
import { TaskCrash } from '../platform/task-process';
import { inTransaction, type Work } from '../platform/work';
import { addRegisterEntries, type NewRegisterEntry } from '../register/add-register-entries';
import { ReaderProcess } from './reader/reader-process';

type UnreadLogo = NewRegisterEntry & { id: string; importId: string; pictureId: string };
type Outcome = LogoReading & { problem?: LogoProblem };

// The reader's memory never shrinks, so each process reads only so many.
export const LOGOS_PER_STEP = 100;
const NOTHING: LogoReading = { mark: '', lines: [], isUnsure: true, shape: Buffer.alloc(0) };

export function unreadLogos({ db }: Work): SelectQueryBuilder<DB, 'registerEntries', UnreadLogo> {
  return db
    .selectFrom('registerEntries')
    .select(['id', 'importId', 'pictureId', 'applicationNo', 'mark', 'journalNo', 'publishedOn', 'classes'])
    .where('pictureId', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('logoReadings').whereRef('entryId', '=', 'id').where('edition', '=', READER_EDITION),
        ),
      ),
    )
    .$narrowType<{ pictureId: string }>();
}

/** Onwards from the last one that was tried. */
export function nextLogosOf(
  work: Work,
  { id: importId, lastLogoId }: { id: string; lastLogoId: string | null },
): Promise<UnreadLogo[]> {
  return unreadLogos(work)
    .where('importId', '=', importId)
    .where('id', '>', lastLogoId ?? NIL)
    .orderBy('id')
    .limit(LOGOS_PER_STEP)
    .execute();
}

/** The reader may have died of something else, so a picture is blamed only the second time. */
async function outcomeOf(reader: ReaderProcess, picture: Buffer, isRetry = false): Promise<Outcome> {
  try {
    return await reader.readLogo(picture);
  } catch (error) {
    if (!(error instanceof TaskCrash || error instanceof Refusal)) throw error;
    return isRetry ? { ...NOTHING, problem: 'damaged' } : outcomeOf(reader, picture, true);
  }
}

async function store({ db }: Work, logo: UnreadLogo, { mark, problem, ...found }: Outcome): Promise<void> {
  const reading = { ...found, entryId: logo.id, edition: READER_EDITION, problem: problem ?? null };
  await db
    .updateTable('journalImports')
    .set((row) => ({
      lastLogoId: logo.id,
      logosTried: row('logosTried', '+', 1),
      logosWithWords: row('logosWithWords', '+', mark ? 1 : 0),
    }))
    .where((where) => where.and({ id: logo.importId, stage: 'logos' }))
    .execute();
  if (mark) await addRegisterEntries(db, logo.importId, [{ ...logo, mark, readFromPicture: true }]);
  await db
    .insertInto('logoReadings')
    .values(reading)
    .onConflict((known) => known.column('entryId').doUpdateSet(reading))
    .execute();
}

/** One that cannot be read is left to the experts, and stops nothing. */
export async function readLogos(
  work: Work,
  files: FileStore,
  logos: readonly UnreadLogo[],
  stopping?: AbortSignal,
): Promise<void> {
  const reader = new ReaderProcess({ stopping });
  try {
    for (const logo of logos) {
      const picture = await unlessLost(files.read(work, logo.pictureId));
      const outcome: Outcome = picture ? await outcomeOf(reader, picture) : { ...NOTHING, problem: 'lost' };
      await inTransaction(work, (work) => store(work, logo, outcome));
    }
  } finally {
    reader.stop();
  }
}
