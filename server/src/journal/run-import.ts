import { setTimeout as pause } from 'node:timers/promises';
import { Refusal } from '@mohar/domain/contract/refusal';
import { SECOND_MS } from '@mohar/domain/india/dates';
import { whyNothingWasRead } from '@mohar/domain/journal/report';
import { type Selectable, sql } from 'kysely';
import type { FileStore } from '../files/file-store';
import type { JournalImports, RegisterSource } from '../platform/tables';
import { TaskCrash } from '../platform/task-process';
import { inTransaction, type Work } from '../platform/work';
import type { Clock } from '../ports/clock';
import { applyCorrigenda } from '../register/corrigenda';
import { recountUsageIfGrown } from '../register/derive-usage';
import { finishRegisterImport } from '../register/register-imports';
import { markCorrectedAlertsUnread } from '../watch/corrected-alerts';
import { queueMatching } from '../watch/match-entries';
import { readReport } from './find-imports';
import { importEntries } from './import-entries';
import { LOGOS_PER_STEP, nextLogosOf, readLogos, unreadLogos } from './read-logos';
import { tellReviewers } from './tell-reviewers';

type Progress = Selectable<JournalImports> & { source: RegisterSource };

interface Importer {
  files: FileStore;
  /** An import can end an hour after it began. */
  clock: Clock;
  stopping?: AbortSignal;
}

/** In a row, with no progress between them. */
const MOST_CRASHES = 3;

function readProgress({ db }: Work, importId: string): Promise<Progress> {
  return db
    .selectFrom('journalImports')
    .innerJoin('registerImports', 'registerImports.id', 'journalImports.id')
    .selectAll('journalImports')
    .select('source')
    .where('journalImports.id', '=', importId)
    .executeTakeFirstOrThrow();
}

/** Why the file itself stops a stage, if it does. What another try could cure is thrown, for the queue to retry. */
async function failureOf({ db }: Work, importId: string, stage: Promise<void>): Promise<string | null> {
  try {
    await stage;
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    if (!(error instanceof TaskCrash)) throw error;
    const { crashes } = await db
      .updateTable('journalImports')
      .set((row) => ({ crashes: row('crashes', '+', 1) }))
      .where('id', '=', importId)
      .returning('crashes')
      .executeTakeFirstOrThrow();
    if (crashes < MOST_CRASHES) throw error;
    return `Part of this file could not be read in ${MOST_CRASHES} tries. What came before it was imported.`;
  }
}

/** What a failed import did read is on the register, so it is matched too. */
async function finishEntries(work: Work, importId: string, failure: string | null): Promise<void> {
  await recountUsageIfGrown(work.db);
  return inTransaction(work, async (work) => {
    const logos = unreadLogos(work)
      .where('importId', '=', importId)
      .clearSelect()
      .select(({ fn }) => fn.countAll<number>().as('count'));
    await work.db
      .updateTable('journalImports')
      .set({ stage: 'logos', logos, failure, crashes: 0, fileId: null })
      .where('id', '=', importId)
      .execute();
    await applyCorrigenda(work.db, importId);
    await markCorrectedAlertsUnread(work, importId);
    await queueMatching(work, { importId });
  });
}

function finishImport(work: Work, { id, logos }: Progress, stoppedBy: string | null): Promise<void> {
  return inTransaction(work, async (work) => {
    const { db, now } = work;
    const failure = stoppedBy ?? whyNothingWasRead(await readReport(work, id));
    await db.updateTable('journalImports').set({ stage: 'finished', failure }).where('id', '=', id).execute();
    await finishRegisterImport(db, id, failure ? 'failed' : 'done', now);
    if (logos === 0) return;
    await queueMatching(work, { importId: id, onlyLogos: true });
    await tellReviewers(work, id);
  });
}

async function takeStep(
  work: Work,
  importId: string,
  { files, clock, stopping }: Importer,
): Promise<boolean> {
  const { fileId, stage, ...start } = await readProgress(work, importId);
  if (stage === 'finished') return false;
  if (fileId) {
    const reading = importEntries(work, files, { ...start, fileId }, stopping);
    await finishEntries(work, importId, await failureOf(work, importId, reading));
  }
  const progress = await readProgress(work, importId);
  const logos = await nextLogosOf(work, progress);
  if (fileId && logos.length > 0) return true;
  await readLogos(work, files, logos, stopping);
  if (logos.length === LOGOS_PER_STEP) return true;
  await finishImport({ ...work, now: clock.now() }, progress, progress.failure);
  return false;
}

/**
 * Reads an import's entries, or else its next few logos, and tells whether more remains. A job and the command line
 * may both call this: one works while the other waits, and takes over if the first dies.
 */
export function advanceImport(work: Work, importId: string, importer: Importer): Promise<boolean> {
  const lock = sql`hashtextextended(${`journal-import:${importId}`}, 0)`;
  const tryLock = sql`select where pg_try_advisory_lock(${lock})`;
  return work.db.connection().execute(async (session) => {
    while ((await tryLock.execute(session)).rows.length === 0)
      await pause(SECOND_MS, undefined, { signal: importer.stopping });
    try {
      return await takeStep(work, importId, importer);
    } finally {
      await sql`select pg_advisory_unlock(${lock})`.execute(session);
    }
  });
}
