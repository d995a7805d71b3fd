import { createThrowAwayDatabase } from '@mohar/dev/database';
import { expect, onTestFinished, test } from 'vitest';
import { openPool } from './pool';

test("a connection released twice neither throws nor leaves its next holder's hands", async () => {
  const database = await createThrowAwayDatabase();
  const pool = openPool(database.url, 1, () => undefined);
  onTestFinished(() => pool.end().then(database.drop));

  const release = await new Promise((resolve) => pool.connect((_error, _client, done) => resolve(done)));
  release();
  const next = await pool.connect();
  release();
  expect(pool.idleCount).toBe(0);
  next.release();
  expect(pool.idleCount).toBe(1);
});
