const recordTable = (name: string): string => `
  CREATE TABLE ${name} (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (account_id, id)
  );`;

/** Only ever add to the end: a device's `user_version` counts those that it has run. */
export const MIGRATIONS = [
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
];
