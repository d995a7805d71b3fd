import { Refusal } from '@mohar/domain/contract/refusal';
import pg from 'pg';

// By default pg makes a date a local-midnight Date, which is a day early in JSON, and a bigint a string.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

const ONE_OUTAGE_MS = 5000;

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
  let reportedAt = -Infinity;
  const report = (error: Error): void => {
    // Connections are usually cut all at once.
    if (performance.now() - reportedAt < ONE_OUTAGE_MS) return;
    reportedAt = performance.now();
    onError(error);
  };
  // A cut connection emits on the pool when idle and on the client when in use; unheard, either ends the process.
  return new SingleReleasePool({
    connectionString,
    max,
    types,
    options,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  })
    .on('error', report)
    .on('connect', (client) => client.on('error', report));
}

function adviceOn(cause: unknown): string {
  const address = 'DATABASE_URL in .env to postgres://USER:PASSWORD@HOST:5432/mohar';
  if (cause instanceof pg.DatabaseError) return `Set ${address}`;
  if (/certificate/i.test(String(cause)))
    return "Its certificate is not trusted for this host. Get the issuer's certificate from your provider, and add sslrootcert=/path/to/ca.pem to DATABASE_URL";
  if (/SSL/.test(String(cause))) return 'Turn on SSL in PostgreSQL, or remove sslmode from DATABASE_URL';
  return `Start it, or set ${address}`;
}

export function databaseUnreachable(cause: unknown): Refusal {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Refusal(503, {
    code: 'database_unreachable',
    message: `Cannot use PostgreSQL (${message || code}). ${adviceOn(cause)}.`,
  });
}
