import type { Page } from '@mohar/domain/contract/paging';
import { dayInIndia } from '@mohar/domain/india/dates';
import { earliestOpposable, isPastOpposition } from '@mohar/domain/watch/opposition';
import { raisesAlert } from '@mohar/domain/watch/raises-alert';
import { sql } from 'kysely';
import { notifyAll } from '../notifications/notify';
import { withdrawOutdated } from '../notifications/withdraw-outdated';
import { enqueue, type Job } from '../platform/jobs';
import { readPage } from '../platform/paging';
import type { Work } from '../platform/work';
import { correctedBy } from '../register/corrigenda';
import { joinAlertsToJournal } from './correct-alert';
import { findCorrectedAlerts } from './corrected-alerts';
import { selectAlerts } from './find-alerts';
import {
  type Entry,
  findConflicts,
  type Match,
  selectEntries,
  selectWatched,
  type Watched,
} from './find-conflicts';
import { noteConcerns } from './note-concerns';
import { alertNotices, corrigendumNotices, NOTICE_COLUMNS } from './notices';
import { CONFLICT_COLUMNS, conflictWith, raiseAlerts } from './raise-alerts';

type NewEntries = { importId: string; onlyLogos?: boolean } | { entryIds: string[] };

interface Run {
  runId: string;
  /** New entries against every active watch, or new watches against all that can still be opposed. */
  scope: NewEntries | 'catch_up';
  cursor?: string;
}

export const matchJob: Job<Run> = { name: 'watch.match' };

const ENTRIES_PER_JOB = 10_000;
const ROWS_PER_WRITE = 250;
// Two runs at once would lock the same watches in different orders, and take every worker.
const ONE_AT_A_TIME = { queue: matchJob.name };

/**
 * Starts once the transaction commits. Each owner gets one notification, and none if nothing was new. An import's
 * typed marks and its logos are one run, so later alerts only bring that notification up to date.
 */
export function queueMatching(work: Work, scope: NewEntries): Promise<void> {
  const runId = 'importId' in scope ? scope.importId : crypto.randomUUID();
  return enqueue(work, matchJob, { runId, scope }, ONE_AT_A_TIME);
}

/** Waits behind the runs under way, so that one pass over the open entries serves every watch added meanwhile. */
export async function queueCatchUp(work: Work, watchIds: string | string[] | 'all'): Promise<void> {
  const waiting = work.db.updateTable('watches').set({ caughtUpBy: null });
  const chosen = sql<string>`any(${[watchIds].flat()})`;
  await (watchIds === 'all' ? waiting : waiting.where('id', '=', chosen)).execute();
  await enqueue(
    work,
    matchJob,
    { runId: crypto.randomUUID(), scope: 'catch_up' },
    { ...ONE_AT_A_TIME, priority: 1 },
  );
}

async function claimWaitingWatches({ db }: Work, runId: string): Promise<void> {
  await db.updateTable('watches').set({ caughtUpBy: runId }).where('caughtUpBy', 'is', null).execute();
}

function readWatches(work: Work, { scope, runId }: Run): Promise<Watched[]> {
  const active = selectWatched(work)
    .where('kind', '=', 'trademark')
    .where('endsOn', '>=', dayInIndia(work.now));
  return (scope === 'catch_up' ? active.where('caughtUpBy', '=', runId) : active).execute();
}

function readEntries(work: Work, { scope, cursor }: Run): Promise<Page<Entry>> {
  const entries = selectEntries(work);
  const page = { cursor, limit: ENTRIES_PER_JOB };
  const isOpen = sql<boolean>`published_on >= ${earliestOpposable(dayInIndia(work.now))}`;
  if (scope === 'catch_up')
    return readPage(entries.where(isOpen), page, { by: ['publishedOn', 'id'], direction: 'asc' });
  const chosen =
    'importId' in scope
      ? sql<boolean>`(import_id = ${scope.importId} or application_no = any (${correctedBy(scope.importId)}) and ${isOpen})
          and (picture_id is not null or ${!scope.onlyLogos})`
      : sql<boolean>`id = any (${scope.entryIds})`;
  return readPage(entries.where(chosen), page, { by: ['id'], direction: 'asc' });
}

/** The users who have this `register_entries` row among their own matters. */
const holders = sql<string[]>`array(
  select user_id from matters where type = 'trademark' and kind = 'application'
    and register_entries.application_no collate "default" in (matters.application_no, matters.registration_no))`;

const isFromList = sql<boolean>`exists (select from register_imports where id = import_id and source = 'csv')`;

async function storeMatches(work: Work, runId: string, matches: Match[]): Promise<void> {
  const entries = await work.db
    .selectFrom('registerEntries')
    .select([...CONFLICT_COLUMNS, 'proprietor', 'status', holders.as('holders'), isFromList.as('isFromList')])
    .where(
      'id',
      'in',
      matches.map(({ entry }) => entry.id),
    )
    .execute();
  const news = entries.filter(
    (entry) => !(entry.isFromList && isPastOpposition(entry, dayInIndia(work.now))),
  );
  const byId = new Map(news.map((entry) => [entry.id, entry]));
  const alerts = matches.flatMap(({ watch, entry: { id }, score, reasons }) => {
    const entry = byId.get(id);
    return entry && raisesAlert(entry, { ...watch, holdsNumber: entry.holders.includes(watch.userId) })
      ? { ...conflictWith(entry), watchId: watch.id, runId, similarity: score, reasons }
      : [];
  });
  await raiseAlerts(work, alerts);
}

async function tellOwners(work: Work, runId: string): Promise<void> {
  const alerts = await selectAlerts(work)
    .select(NOTICE_COLUMNS)
    .where('runId', '=', runId)
    .orderBy('similarity', 'desc')
    .execute();
  const notices = alertNotices(alerts, dayInIndia(work.now)).map((notice) => ({
    ...notice,
    onceKey: `alerts:${runId}`,
  }));
  await withdrawOutdated(work, notices);
  while (notices.length > 0) await notifyAll(work, notices.splice(0, ROWS_PER_WRITE));
  const corrections = corrigendumNotices(await findCorrectedAlerts(work, runId));
  await notifyAll(
    work,
    corrections.map((notice) => ({ ...notice, onceKey: `corrigenda:${runId}` })),
  );
}

/** Matches one page of entries and queues the next, so a crash repeats one page at most. Safe to run twice. */
export async function matchNextEntries(work: Work, run: Run, stopping: AbortSignal): Promise<void> {
  if (!run.cursor) await joinAlertsToJournal(work);
  if (run.scope === 'catch_up' && !run.cursor) await claimWaitingWatches(work, run.runId);
  const watches = await readWatches(work, run);
  const { items, next } = watches.length > 0 ? await readEntries(work, run) : { items: [], next: null };
  const { matches, lookalikes } = await findConflicts(work, watches, items, stopping);
  while (matches.length > 0) await storeMatches(work, run.runId, matches.splice(0, ROWS_PER_WRITE));
  await noteConcerns(work, watches, items, lookalikes);
  if (next) await enqueue(work, matchJob, { ...run, cursor: next }, ONE_AT_A_TIME);
  else await tellOwners(work, run.runId);
}
