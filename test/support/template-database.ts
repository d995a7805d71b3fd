import { createThrowAwayDatabase, runSql, type ThrowAwayDatabase } from '@mohar/dev/database';
import { openPool } from '@mohar/server/src/platform/pool';
import { migrate } from '@mohar/server/src/platform/migrate';

/** Migrates one database for the whole run, which each test server copies. Gives the function that drops it. */
export default async function makeTemplateDatabase() {
  const template = await createThrowAwayDatabase();
  const pool = openPool(template.url, 4, () => undefined);
  await migrate(pool)
    .finally(() => pool.end())
    .catch((error) => template.drop().then(() => Promise.reject(error)));
  process.env.TEMPLATE_DATABASE = template.name;
  return template.drop;
}

/** A database for one test server. Within a run, neither its commits nor its removal wait for the disk. */
export async function copyTemplateDatabase(): Promise<ThrowAwayDatabase> {
  const template = process.env.TEMPLATE_DATABASE;
  const copy = await createThrowAwayDatabase(template);
  if (!template) return copy;
  await runSql(copy.url, `alter database ${copy.name} set synchronous_commit = off`);
  // A drop that fails or is cut off is made good when the template goes.
  return { ...copy, drop: async () => void copy.drop().catch(() => undefined) };
}
