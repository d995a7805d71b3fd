import { fileURLToPath } from 'node:url';
import { openDatabase } from '@mohar/server/src/platform/database';
import { openPool } from '@mohar/server/src/platform/pool';
import { migrate } from '@mohar/server/src/platform/migrate';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createThrowAwayDatabase } from './database';

const scratch = await createThrowAwayDatabase();
const pool = openPool(scratch.url, 4, () => undefined);
try {
  await migrate(pool);
  await generate({
    db: openDatabase(pool).withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    includePattern: 'public.*',
    typeMapping: { int8: 'number' },
    outFile: fileURLToPath(new URL('../server/src/platform/tables.ts', import.meta.url)),
  });
} finally {
  await pool.end();
  await scratch.drop();
}
