import { Refusal } from '@mohar/domain/contract/refusal';
import { registrationOf } from '@mohar/domain/renewals/particulars';
import { isRegistration, type Registration } from '@mohar/domain/renewals/registration';
import { type Selectable, sql } from 'kysely';
import { lockMatter } from '../matters/find-matter';
import { insertRows } from '../platform/insert-rows';
import { enqueue, type Job } from '../platform/jobs';
import { markStale } from '../platform/realtime';
import type { ImportRows } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { findKnownNumbers, lockPortfolio } from '../renewals/known-numbers';
import { addToPortfolio, overwriteRegistration } from '../renewals/save-registration';
import { scheduleRenewals } from '../renewals/schedule-renewals';
import { lockFirmClients } from './firm-clients';
import type { Importer } from './place-entries';
import { takeOn } from './take-on';

const ADDED_PER_BATCH = 1000;
// Each one counts its matter's docket again.
export const UPDATED_PER_BATCH = 10;

export type RunningImport = Importer & { importId: string };
export const importJob: Job<RunningImport> = { name: 'portfolio.import' };

/** What an import overwrote. */
export interface Former {
  registration: Registration;
  isTracked: boolean;
}

type ImportRow = Omit<Selectable<ImportRows>, 'registration'> & { registration: Registration | null };
type Written = { matterId: string; former: Former | null };

export function lockForImport(work: Work, { deskIds, holderId }: Importer): Promise<void> {
  return deskIds ? lockFirmClients(work) : lockPortfolio(work, holderId);
}

/** Passes over a matter that has changed since the sheet was held against it. */
async function applyUpdates(work: Work, rows: ImportRow[], { actorId }: Importer): Promise<Written[]> {
  const written = [];
  for (const { matterId, matterUpdatedAt, registration, expertId } of rows) {
    const before = matterId && (await lockMatter(work, matterId));
    if (!before || before.updatedAt.getTime() !== matterUpdatedAt?.getTime()) continue;
    if (registration) await overwriteRegistration(work, before, registration, actorId);
    if (expertId) await takeOn(work, before, expertId, { isBilledOutside: true });
    written.push({
      matterId: before.id,
      former: { registration: registrationOf(before), isTracked: before.isTracked },
    });
  }
  return written;
}

/** Passes over a number that somebody has added since. */
async function addFresh(work: Work, rows: ImportRow[], { deskIds }: Importer): Promise<Written[]> {
  const fresh = rows.flatMap(({ matterId, registration, userId, expertId }) =>
    registration && !matterId ? { ...registration, userId, expertId } : [],
  );
  if (fresh.length === 0) return [];
  const known = await findKnownNumbers(
    work,
    [...new Set(fresh.map(({ userId }) => userId))],
    fresh.map(({ registrationNo }) => registrationNo),
    { acrossFirm: deskIds !== undefined },
  );
  const stillFresh = fresh.filter(
    (row) => !known.findAll(row).some(({ matter }) => matter.userId === row.userId || !matter.isTracked),
  );
  return (await addToPortfolio(work, stillFresh, { isQuiet: true })).map(({ id }) => ({
    matterId: id,
    former: null,
  }));
}

async function takeBatch(
  { db }: Work,
  { importId, deskIds }: RunningImport,
): Promise<{ batch: ImportRow[]; hasMore: boolean }> {
  const next = await db
    .selectFrom('importRows')
    .innerJoin('portfolioImports', 'id', 'importId')
    .select(['importId', 'importRows.position', 'expertId', 'registration', 'matterId', 'matterUpdatedAt'])
    // An owner's import goes with their account, should that be handed on meanwhile.
    .select(deskIds ? 'userId' : 'holderId as userId')
    .where('importId', '=', importId)
    .orderBy('importRows.position')
    .limit(ADDED_PER_BATCH + 1)
    .$castTo<ImportRow>()
    .execute();
  const batch = next.slice(0, next[UPDATED_PER_BATCH]?.matterId ? UPDATED_PER_BATCH : ADDED_PER_BATCH);
  await db
    .deleteFrom('importRows')
    .where('importId', '=', importId)
    .where('position', '<=', batch.at(-1)?.position ?? 0)
    .execute();
  return { batch, hasMore: next.length > batch.length };
}

async function recordWritten(work: Work, importId: string, written: Written[]): Promise<void> {
  if (written.length === 0) return;
  const updated = written.filter(({ former }) => former).length;
  const { lastEvent } = await work.db
    .selectFrom('timelineEvents')
    .select(sql<number>`max(position)`.as('lastEvent'))
    .where('matterId', '=', sql<string>`any(${written.map(({ matterId }) => matterId)})`)
    .executeTakeFirstOrThrow();
  await insertRows(
    work,
    'importedMatters',
    written.map((row) => ({ ...row, importId, lastEvent })),
  );
  await work.db
    .updateTable('portfolioImports')
    .set({ added: sql`added + ${written.length - updated}`, updated: sql`updated + ${updated}` })
    .where('id', '=', importId)
    .execute();
}

/** At the end, so that one message counts all that is due. */
async function remindOwner(work: Work, importId: string): Promise<void> {
  const added = await work.db
    .selectFrom('importedMatters')
    .innerJoin('matters', 'id', 'matterId')
    .selectAll('matters')
    .where('importId', '=', importId)
    .where('former', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate('matters')
    .execute();
  await scheduleRenewals(work, added.filter(isRegistration));
}

/** Writes an import's next rows, all or none, and says whether more are waiting. Any server can take the next turn. */
export function writeBatch(work: Work, running: RunningImport): Promise<boolean> {
  return inTransaction(work, async (work) => {
    const { importId, holderId } = running;
    await lockForImport(work, running);
    const { batch, hasMore } = await takeBatch(work, running);
    if (batch.length === 0) return false;
    await recordWritten(work, importId, [
      ...(await applyUpdates(work, batch, running)),
      ...(await addFresh(work, batch, running)),
    ]);
    if (!hasMore && !running.deskIds) await remindOwner(work, importId);
    await markStale(work, [holderId], 'portfolio', 'clients');
    return hasMore;
  });
}

/** A refusal, such as a conflict that has arisen, would come again. The import ends there, and shows what it left out. */
export async function continueImport(work: Work, running: RunningImport): Promise<void> {
  try {
    await inTransaction(work, async (work) => {
      if (await writeBatch(work, running)) await enqueue(work, importJob, running);
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await work.db.deleteFrom('importRows').where('importId', '=', running.importId).execute();
    await markStale(work, [running.holderId], 'portfolio');
  }
}
