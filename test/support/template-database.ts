import { createThrowAwayDatabase } from '@mohar/dev/database';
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
