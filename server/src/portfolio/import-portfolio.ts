import { conflict } from '@mohar/domain/contract/refusal';
import type { ImportChoices, ImportOutcome } from '@mohar/domain/portfolio/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Phrased } from '@mohar/domain/wording/worded';
import { insertRows } from '../platform/insert-rows';
import { enqueue } from '../platform/jobs';
import { inBatches, inTransaction, type Work } from '../platform/work';
import { addFirmClients } from './firm-clients';
import { learnClients } from './learn-clients';
import { listImports } from './list-imports';
import type { Importer } from './place-entries';
import type { Portfolio } from './read-portfolio.task';
import { type Sorted, sortOut } from './sort-out';
import { importJob, lockForImport, type RunningImport, writeBatch } from './write-import';

export interface ImportOptions {
  fileName: string;
  choices: ImportChoices;
  /** Take the file's details where they differ. */
  update?: boolean | null;
  /** Answer after the first batch, and leave the rest to the job. */
  background?: boolean | null;
}

function queueRows(
  work: Work,
  importId: string,
  { updates, fresh }: Pick<Sorted, 'updates' | 'fresh'>,
): Promise<void> {
  const rows = [
    ...updates.map(({ matter, updated = null, expertId }) => ({
      userId: matter.userId,
      expertId,
      registration: updated,
      matterId: matter.id,
      matterUpdatedAt: matter.updatedAt,
    })),
    ...fresh.map(({ userId, expertId, ...registration }) => ({
      userId,
      expertId,
      registration,
      matterId: null,
      matterUpdatedAt: null,
    })),
  ];
  return insertRows(
    work,
    'importRows',
    rows.map((row, position) => ({ ...row, importId, position })),
  );
}

/** Until this commits nothing has changed, and from then on the import finishes whatever becomes of its caller. */
async function beginImport(
  work: Work,
  running: RunningImport,
  portfolio: Portfolio,
  { fileName, choices, update }: ImportOptions,
): Promise<Phrased<ImportOutcome>> {
  const { importId, holderId } = running;
  await lockForImport(work, running);
  const [latest] = await listImports(work, holderId);
  if (latest?.waiting)
    throw conflict('import_running', phrase('portfolio.stillRunning', { fileName: latest.fileName }));
  const { report, fresh, clients, ...sorted } = await sortOut(work, running, portfolio, choices);
  const updates = update ? sorted.updates : [];
  await learnClients(
    work,
    running,
    clients.filter(({ change }) => change === 'learnt'),
  );
  const total = fresh.length + updates.length;
  if (total === 0) return { ...report, runningId: null };

  await work.db
    .insertInto('portfolioImports')
    .values({
      id: importId,
      holderId,
      fileName: fileName.replaceAll('\0', '').slice(0, 200),
      total,
      added: 0,
      updated: 0,
      importedAt: work.now,
    })
    .execute();
  await addFirmClients(
    work,
    clients.filter(({ change }) => change === 'new'),
    importId,
  );
  await queueRows(work, importId, { updates, fresh });
  const isRunning = await writeBatch(work, running);
  if (isRunning) await enqueue(work, importJob, running);
  return { ...report, runningId: isRunning ? importId : null };
}

/** Adds every good row that Mohar lacks, and keeps what is needed to undo it. */
export async function importPortfolio(
  work: Work,
  importer: Importer,
  portfolio: Portfolio,
  options: ImportOptions,
): Promise<Phrased<ImportOutcome>> {
  const running = { ...importer, importId: crypto.randomUUID() };
  const begun = await inTransaction(work, (work) => beginImport(work, running, portfolio, options));
  if (!begun.runningId || options.background) return begun;
  await inBatches(work, (work) => writeBatch(work, running));
  return { ...begun, runningId: null };
}
