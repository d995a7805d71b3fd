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

export async function runSql<Row extends object>(databaseUrl: string, statements: string): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return (await client.query<Row>(statements).finally(() => client.end())).rows;
}

async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await runSql(
    urlOf('postgres'),
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  ).catch((error: unknown) => {
    throw databaseUnreachable(error);
  });
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runSql(DATABASE_URL, 'select');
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

async function dropWithCopies(name: string): Promise<void> {
  const named = `select datname from pg_database where starts_with(datname, '${name}')`;
  for (const { datname } of await runSql<{ datname: string }>(urlOf('postgres'), named))
    await runSql(urlOf('postgres'), `drop database if exists ${datname} with (force)`);
}

/** A database on the same server: empty, or a copy of the throw-away one named `template`, which it cannot outlast. */
export async function createThrowAwayDatabase(template?: string): Promise<ThrowAwayDatabase> {
  const name = `${template ?? 'mohar_scratch'}_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  return { name, url: urlOf(name), drop: () => dropWithCopies(name) };
}
