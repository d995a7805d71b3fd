import { Refusal } from '@mohar/domain/contract/refusal';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type RawBuilder,
  sql,
} from 'kysely';
import pg from 'pg';
import type { DB, Json } from './tables';

export type Database = Kysely<DB>;

// By default pg makes a date a local-midnight Date, which is a day early in JSON, and a bigint a string.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

type OnConnect = (
  error: Error | undefined,
  client: pg.PoolClient | undefined,
  release: (failure?: Error) => void,
) => void;

/** The queue releases its listening connection twice if that is cut as a worker stops, and pg would end the process. */
class SingleReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(onConnect: OnConnect): void;
  override connect(onConnect?: OnConnect): Promise<pg.PoolClient> | void {
    if (!onConnect) return super.connect();
    let released = false;
    super.connect((error, client, release) =>
      onConnect(error, client, (failure) => {
        if (!released) release(failure);
        released = true;
      }),
    );
  }
}

export function openPool(
  connectionString: string,
  max: number,
  onError: (error: Error) => void,
  settings: string[] = [],
): pg.Pool {
  // Compiling a plan to machine code takes longer than any statement here runs.
  const options = ['jit=off', ...settings].map((setting) => `-c ${setting}`).join(' ');
  // A cut connection emits on the pool when idle and on the client when in use; unheard, either ends the process.
  return new SingleReleasePool({
    connectionString,
    max,
    types,
    options,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
  })
    .on('error', onError)
    .on('connect', (client) => client.on('error', onError));
}

export function databaseUnreachable(cause: unknown): Refusal {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Refusal(503, {
    code: 'database_unreachable',
    message: `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL in .env to postgres://USER:PASSWORD@HOST:5432/mohar.`,
  });
}

const statementNames = new Map<string, string>();

/** Has each connection parse and plan this statement once, and keep it for as long as it is open. */
export function keepPlanOf(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `kept_${statementNames.size}`);
}

// pg keeps a statement only if it has a name, and Kysely gives none.
function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  return {
    query: (text: string, values: unknown[]): unknown =>
      client.query({ text, values, name: statementNames.get(text) }),
    release: (destroy) => client.release(destroy),
  } as PostgresPoolClient;
}

export function openDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({
    pool: { connect: () => pool.connect().then(namingStatements), end: () => pool.end() },
  });
  return new Kysely<DB>({ dialect, plugins: [new CamelCasePlugin()] });
}

/** A value for a jsonb column. Its keys must be camelCase, because that is how they are read back. */
export function toJson(value: unknown): RawBuilder<Json> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** A LIKE pattern that finds the text as typed, wildcards included. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
