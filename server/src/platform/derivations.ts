import type { FastifyBaseLogger } from 'fastify';
import pRetry from 'p-retry';
import { inTransaction, type Work } from './work';

/**
 * Brings one batch of stored data into line with today's rules, and gives the next batch's cursor, or null after the
 * last. Where nothing differs, it must change nothing and tell nobody.
 */
export type Derivation = (work: Work, cursor: string | null) => Promise<string | null>;

/** A hash of all the code behind each derivation, by its name. */
export type Fingerprints = Record<string, string>;

interface Rules {
  name: string;
  fingerprint: string;
}

interface Rebuilding {
  beginWork(): Work;
  log: FastifyBaseLogger;
  signal?: AbortSignal;
}

const LONGEST_RETRY_WAIT_MS = 60_000;

async function restartIfChanged({ db }: Work, rules: Rules): Promise<void> {
  await db
    .insertInto('derivations')
    .values(rules)
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ ...rules, nextCursor: null, finishedAt: null })
        .where('derivations.fingerprint', '!=', rules.fingerprint),
    )
    .execute();
}

/** A batch commits with its cursor, under the row's lock, so servers take turns and a cut-off rebuild resumes. */
async function rebuildBatch(work: Work, rules: Rules, derive: Derivation): Promise<boolean> {
  const progress = await work.db
    .selectFrom('derivations')
    .select('nextCursor')
    .where((where) => where.and({ ...rules }))
    .where('finishedAt', 'is', null)
    .forUpdate()
    .executeTakeFirst();
  if (!progress) return false;
  const nextCursor = await derive(work, progress.nextCursor);
  await work.db
    .updateTable('derivations')
    .set({ nextCursor, finishedAt: nextCursor ? null : work.now })
    .where('name', '=', rules.name)
    .execute();
  return true;
}

async function rebuild(
  { beginWork, log, signal }: Rebuilding,
  rules: Rules,
  derive: Derivation,
): Promise<void> {
  await restartIfChanged(beginWork(), rules);
  let batches = 0;
  while (await inTransaction(beginWork(), (work) => rebuildBatch(work, rules, derive))) {
    signal?.throwIfAborted();
    batches += 1;
  }
  if (batches > 0) log.info({ derivation: rules.name, batches }, 'rebuilt under new rules');
}

/** Rebuilds whatever was derived under other rules. Each keeps trying until it is done or `signal` aborts. */
export async function rebuildChanged(
  rebuilding: Rebuilding,
  derivations: Record<string, Derivation>,
  fingerprints: Fingerprints,
): Promise<void> {
  const rebuilds = Object.entries(derivations).map(([name, derive]) =>
    pRetry(() => rebuild(rebuilding, { name, fingerprint: fingerprints[name] as string }, derive), {
      retries: Infinity,
      maxTimeout: LONGEST_RETRY_WAIT_MS,
      signal: rebuilding.signal,
      onFailedAttempt: ({ error }) => {
        if (!rebuilding.signal?.aborted)
          rebuilding.log.error({ derivation: name, err: error }, 'rebuild failed');
      },
    }),
  );
  await Promise.allSettled(rebuilds);
}
