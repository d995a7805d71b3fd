import type { Day } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import { type Database, toJson } from '../platform/database';
import { fileApplications, lockRegister } from './derive-search-keys';

export interface NewRegisterEntry {
  applicationNo: string;
  /** Empty for a logo with no readable words. */
  mark: string;
  classes: readonly number[];
  readFromPicture?: boolean;
  filedOn?: Day | null;
  proprietor?: string;
  goods?: string;
  office?: string | null;
  status?: string | null;
  /** With `publishedOn`, taken from the import when left out. */
  journalNo?: number | null;
  publishedOn?: Day | null;
  journalPage?: number | null;
  pictureId?: string | null;
}

const BATCH_ENTRIES = 250;
// Words read from a picture replace an earlier reading, but never words that were printed or typed.
const REPLACES_MARK = sql`excluded.mark <> '' and (known.mark = '' or known.read_from_picture or not excluded.read_from_picture)`;
// Such an entry passes to the import that dates it, so that watches hear of its last day to oppose.
const IS_NEWLY_ADVERTISED = sql`excluded.published_on > coalesce(known.published_on, '-infinity')`;

function atomically<Result>(db: Database, change: (db: Database) => Promise<Result>): Promise<Result> {
  return db.isTransaction ? change(db) : db.transaction().execute(change);
}

async function addBatch(
  db: Database,
  importId: string,
  entries: readonly NewRegisterEntry[],
): Promise<number> {
  await lockRegister(db);
  const { rows } = await sql<{ added: boolean }>`
    insert into register_entries as known (
      import_id, application_no, mark, read_from_picture, classes, filed_on, proprietor, goods, office, status,
      journal_no, published_on, journal_page, picture_id, as_of)
    select
      file.id, "applicationNo", mark, coalesce("readFromPicture", false), array(select distinct unnest(classes) order by 1),
      "filedOn", coalesce(proprietor, ''), coalesce(goods, ''), office, nullif(status, ''),
      coalesce("journalNo", file.journal_no), coalesce("publishedOn", file.published_on), "journalPage", "pictureId",
      coalesce(case file.source when 'journal' then coalesce("publishedOn", file.published_on) end, file.started_at)
    from jsonb_to_recordset(${toJson(entries)}) as given (
      "applicationNo" text, mark text, "readFromPicture" boolean, classes smallint[], "filedOn" date, proprietor text,
      goods text, office text, status text, "journalNo" integer, "publishedOn" date, "journalPage" integer, "pictureId" uuid)
    left join register_imports file on file.id = ${importId}
    on conflict (application_no, coalesce(journal_no, 0)) do update set
      import_id = case when ${IS_NEWLY_ADVERTISED} then excluded.import_id else known.import_id end,
      mark = case when ${REPLACES_MARK} then excluded.mark else known.mark end,
      read_from_picture = case when ${REPLACES_MARK} then excluded.read_from_picture else known.read_from_picture end,
      classes = array(select distinct unnest(known.classes || excluded.classes) order by 1),
      goods = case
        when strpos(known.goods, excluded.goods) > 0 then known.goods
        when excluded.classes @> known.classes then excluded.goods
        else concat_ws('; ', nullif(known.goods, ''), excluded.goods) end,
      proprietor = coalesce(nullif(excluded.proprietor, ''), known.proprietor),
      office = coalesce(excluded.office, known.office),
      status = coalesce(excluded.status, known.status),
      filed_on = coalesce(excluded.filed_on, known.filed_on),
      published_on = coalesce(excluded.published_on, known.published_on),
      journal_page = coalesce(excluded.journal_page, known.journal_page),
      picture_id = coalesce(known.picture_id, excluded.picture_id),
      as_of = greatest(known.as_of, excluded.as_of)
    returning xmax = 0 as added`.execute(db);
  await fileApplications(
    db,
    entries.map(({ applicationNo }) => applicationNo),
  );
  const added = rows.filter((row) => row.added).length;
  await db
    .updateTable('registerImports')
    .set((row) => ({ entriesAdded: row('entriesAdded', '+', added) }))
    .where('id', '=', importId)
    .execute();
  return added;
}

/** One statement cannot change a row twice, so an application that comes again waits for a later batch. */
function* batchesOf(entries: readonly NewRegisterEntry[]): Generator<NewRegisterEntry[]> {
  for (let start = 0; start < entries.length; start += BATCH_ENTRIES) {
    const timesSeen = new Map<string, number>();
    const rounds: NewRegisterEntry[][] = [];
    for (const entry of entries.slice(start, start + BATCH_ENTRIES)) {
      const round = timesSeen.get(entry.applicationNo) ?? 0;
      timesSeen.set(entry.applicationNo, round + 1);
      (rounds[round] ??= []).push(entry);
    }
    yield* rounds;
  }
}

/**
 * Stores entries, makes them searchable and returns how many were new. An application already known in the same
 * issue, or in none, is brought up to date instead: it gains any new class and takes every value that is given.
 */
export async function addRegisterEntries(
  db: Database,
  importId: string,
  entries: readonly NewRegisterEntry[],
): Promise<number> {
  let added = 0;
  for (const batch of batchesOf(entries)) {
    added += await atomically(db, (transaction) => addBatch(transaction, importId, batch));
  }
  return added;
}
