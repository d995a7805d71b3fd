import { systemClock } from '../adapters/system-clock';
import { databaseVariables, readVariables } from '../environment/variables';
import { openDatabase } from '../src/platform/database';
import { openPool } from '../src/platform/pool';
import { Hooks } from '../src/platform/hooks';
import { migrate } from '../src/platform/migrate';
import type { Work } from '../src/platform/work';

/** For commands that need only the database. Jobs that they queue run on the servers. */
export async function withDatabase<Result>(run: (work: Work) => Promise<Result>): Promise<Result> {
  const pool = openPool(readVariables(databaseVariables, process.env).DATABASE_URL, 4, console.error);
  try {
    await migrate(pool);
    return await run({ db: openDatabase(pool), now: systemClock.now(), hooks: new Hooks() });
  } finally {
    await pool.end();
  }
}
