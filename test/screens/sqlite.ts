import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

/** Real SQLite behind the part of expo-sqlite's API that the app uses. */
let database = new Database(':memory:');

function bind(values: unknown[] = []) {
  return values.map((value) => (ArrayBuffer.isView(value) ? Buffer.from(value as Uint8Array) : value));
}

function withPlainBytes(row: object) {
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      Buffer.isBuffer(value) ? new Uint8Array(value) : value,
    ]),
  );
}

async function getAllAsync(sql: string, values?: unknown[]) {
  return database.prepare(sql).all(bind(values)).map(withPlainBytes);
}

export async function openDatabaseAsync() {
  return {
    execAsync: async (sql: string) => void database.exec(sql),
    runAsync: async (sql: string, values?: unknown[]) => database.prepare(sql).run(bind(values)),
    getFirstAsync: async (sql: string, values?: unknown[]) => (await getAllAsync(sql, values))[0] ?? null,
    getAllAsync,
  };
}

/** Swaps the device's database for a copy of this file, whose path starts from this folder. */
export function loadDatabaseFile(path: string) {
  database = new Database(readFileSync(join(__dirname, path)));
}

export function emptyEveryTable() {
  const tables = database.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
  for (const table of tables) database.exec(`DELETE FROM ${table}`);
}
