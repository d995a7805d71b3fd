import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { createThrowAwayDatabase, runSql } from '@mohar/dev/database';
import { fingerprintRules } from '@mohar/server/compile';
import { DERIVATIONS } from '@mohar/server/src/derivations';
import { rebuildChanged } from '@mohar/server/src/platform/derivations';
import { unzipSync } from 'fflate';
import { Person } from '../support/client';
import { startTestServer } from '../support/server';
import facts from './0.1.0/facts.json' with { type: 'json' };

export { facts };

const read = (name: string) => readFileSync(new URL(`0.1.0/${name}`, import.meta.url));

const frozenFiles = () => Object.entries(unzipSync(read('files.zip')));
export const frozenAnswers = () => JSON.parse(gunzipSync(read('answers.json.gz')).toString());

/** Every row, by table. */
export async function readEveryRow(databaseUrl: string): Promise<Record<string, object[]>> {
  const tables = await runSql(databaseUrl, `select tablename from pg_tables where schemaname = 'public'`);
  const columns = tables.map(({ tablename: name }) => `array(select to_jsonb(t) from ${name} t) as ${name}`);
  return (await runSql(databaseUrl, `select ${columns.join()}`))[0];
}

/** The database exactly as release 0.1.0 left it. */
export async function frozenDatabase() {
  const database = await createThrowAwayDatabase();
  await runSql(database.url, gunzipSync(read('database.sql.gz')).toString());
  // The access test's snapshot was dumped with it. No firm's database has that, and it would pin the enum types.
  await runSql(database.url, 'drop schema saved cascade');
  return database;
}

/** Today's server on 0.1.0's database and files, at the moment that they were frozen, with its people signed in. */
export async function upgradedServer() {
  const database = await frozenDatabase();
  const rowsBefore = await readEveryRow(database.url);
  const server = await startTestServer({ existing: { database, now: facts.takenAt } }).catch((error) =>
    database.drop().then(() => Promise.reject(error)),
  );
  for (const [key, bytes] of frozenFiles()) server.storage.objects.set(key, Buffer.from(bytes));
  await rebuildChanged(
    { beginWork: server.beginWork, log: server.http.log },
    DERIVATIONS,
    await fingerprintRules(),
  );
  const signedIn = Object.entries(facts.people).map(([who, { token, user }]) => [
    who,
    new Person(server.url, token, user as Person['user']),
  ]);
  const people = Object.fromEntries(signedIn) as Record<keyof typeof facts.people, Person>;
  return { server, people, rowsBefore };
}
