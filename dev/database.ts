import { randomBytes } from 'node:crypto';
import { databaseUnreachable } from '@mohar/server/src/platform/pool';
import dotenv from 'dotenv';
import pg from 'pg';

dotenv.config({ path: new URL('../.env', import.meta.url), quiet: true });

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/mohar';

const NO_SUCH_DATABASE = '3D000';

function urlOf(database: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: `/${database}` }).href;
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await run(
    urlOf('postgres'),
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  ).catch((error: unknown) => {
    throw databaseUnreachable(error);
  });
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await run(DATABASE_URL, 'select');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw databaseUnreachable(error);
    await createDatabase(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)));
  }
}

export interface ThrowAwayDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** A database on the same server: empty, or a copy of the one named `template`. */
export async function createThrowAwayDatabase(template?: string): Promise<ThrowAwayDatabase> {
  const name = `mohar_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  return { name, url: urlOf(name), drop: () => run(urlOf('postgres'), `drop database ${name} with (force)`) };
}
