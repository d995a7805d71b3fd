import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { storageKey } from '../api/session';
import { beginWork } from '../unfinishedWork';
import { migrate } from './migrations';

export const ACCOUNT_TABLES = [
  'cache',
  'drafts',
  'outbox',
  'composer',
  'cancellations',
  'forms',
  'files',
] as const;
export type AccountTable = (typeof ACCOUNT_TABLES)[number];

let opening: Promise<SQLiteDatabase> | undefined;
let queue: Promise<unknown> = Promise.resolve();
/** The last thing in the queue, if it is a save that has not begun. */
let waitingSave: { row: string; body: string; done: Promise<unknown> } | undefined;

async function openAndMigrate(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('mohar.db');
  await migrate(database);
  return database;
}

/** Runs work in the order asked, so an earlier keystroke's save never overwrites a later one. */
export function withDatabase<Result>(work: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  waitingSave = undefined;
  const result = queue.then(() => (opening ??= openAndMigrate())).then(work);
  queue = Promise.allSettled([result]).then(beginWork());
  return result;
}

/** Resolves once the database is open and all earlier work is done. */
export function databaseIdle(): Promise<void> {
  return withDatabase(async () => undefined);
}

/** Work on the signed-in account's rows. It is skipped when nobody is signed in. */
export async function withAccount<Result>(
  work: (database: SQLiteDatabase, accountId: string) => Promise<Result>,
): Promise<Result | null> {
  const accountId = storageKey();
  return accountId ? withDatabase((database) => work(database, accountId)) : null;
}

/** A person's own id covers every account that they have worked in. */
export function eraseAccountRows(accountId: string, tables: readonly AccountTable[]): Promise<void> {
  return withDatabase(async (database) => {
    for (const table of tables)
      await database.runAsync(`DELETE FROM ${table} WHERE account_id LIKE ?`, [`${accountId}%`]);
  });
}

/** Keystrokes that outrun a slow disk become one save, so that the last of them is never far behind. */
export async function saveRow(table: AccountTable, id: string, body: string): Promise<void> {
  const row = JSON.stringify([table, storageKey(), id]);
  if (waitingSave?.row !== row) {
    const save: NonNullable<typeof waitingSave> = {
      row,
      body,
      done: withAccount((database, accountId) => {
        if (waitingSave === save) waitingSave = undefined;
        return database.runAsync(
          `INSERT INTO ${table} (account_id, id, body) VALUES (?, ?, ?)
           ON CONFLICT (account_id, id) DO UPDATE SET body = excluded.body`,
          [accountId, id, save.body],
        );
      }),
    };
    waitingSave = save;
  }
  waitingSave.body = body;
  await waitingSave.done;
}

export async function removeRow(table: AccountTable, id: string): Promise<void> {
  await withAccount((database, accountId) =>
    database.runAsync(`DELETE FROM ${table} WHERE account_id = ? AND id = ?`, [accountId, id]),
  );
}
