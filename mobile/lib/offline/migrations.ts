import type { SQLiteDatabase } from 'expo-sqlite';

const recordTable = (name: string): string => `
  CREATE TABLE ${name} (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (account_id, id)
  );`;

/**
 * Only ever add to the end: a device's `user_version` counts those that it has run. When a draft or a message changes
 * shape, rewrite its `body` here with SQLite's JSON functions. The cache needs nothing.
 */
const MIGRATIONS = [
  `${recordTable('cache')}
   ${recordTable('drafts')}
   ${recordTable('outbox')}
   ${recordTable('composer')}
   CREATE TABLE files (
     account_id TEXT NOT NULL,
     id TEXT NOT NULL,
     bytes BLOB NOT NULL,
     PRIMARY KEY (account_id, id)
   );`,
  recordTable('cancellations'),
  recordTable('forms'),
];

export async function migrate(database: SQLiteDatabase): Promise<void> {
  const stored = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const pending = MIGRATIONS.slice(stored?.user_version);
  if (pending.length > 0) {
    await database.execAsync(
      `BEGIN; ${pending.join('\n')} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`,
    );
  }
}
