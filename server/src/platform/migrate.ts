import { readdir, readFile } from 'node:fs/promises';
import { conflict } from '@mohar/domain/contract/refusal';
import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { MIGRATIONS_FOLDER } from '../../migrations/folder';
import { openDatabase } from './database';
import { databaseUnreachable } from './pool';

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(MIGRATIONS_FOLDER)).filter((file) => file.endsWith('.sql'));
  const migrationOf = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(new URL(file, MIGRATIONS_FOLDER), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries(files.map((file) => [file, migrationOf(file)]));
}

/** Safe when several servers start at once. */
export async function migrate(pool: Pool): Promise<void> {
  const lock = await pool.connect().catch((cause: unknown) => {
    throw databaseUnreachable(cause);
  });
  try {
    await lock.query("select pg_advisory_lock(hashtext('migrate'))");
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { error } = await new Migrator({
      db: openDatabase(pool),
      provider: { getMigrations },
    }).migrateToLatest();
    if (/previously executed migration .* is missing/.test(String(error)))
      throw conflict(
        'database_is_newer',
        'A later release of Mohar has upgraded this database. Run that release, or restore a backup from before it.',
      );
    if (error) throw error;
  } finally {
    // Ending the connection frees the lock.
    lock.release(true);
  }
}
