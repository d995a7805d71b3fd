import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { TLSSocket } from 'node:tls';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { documentsApi } from '@mohar/domain/documents/contract';
import { Client } from '@mohar/test/support/client';
import { samplePdf } from '@mohar/test/support/documents';
import { serverForFile } from '@mohar/test/support/server-for-file';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { migrate } from './migrate';
import { openPool } from './pool';

const server = await serverForFile({ settings: { logLevel: 'silent' } });
const owner = await server.applicant();
const database = new URL(server.settings.databaseUrl);

/** The database's address, with this listener in its place. */
async function standingIn(onConnection) {
  const listener = createServer((socket) => onConnection(socket.on('error', () => undefined)));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return Object.assign(new URL(database), { host: `127.0.0.1:${listener.address().port}` });
}

/** Its patience is the real one, cut down so that the test need not wait it out. */
async function impatientServer(settings) {
  const added = await server.addServer({ settings });
  onTestFinished(() => added.close());
  added.http.server.timeout /= 7.5;
  return added;
}

async function readiness({ url }) {
  const response = await fetch(`${url}/ready`, { signal: AbortSignal.timeout(20_000) });
  return [response.status, (await response.json()).status];
}

test('while PostgreSQL is frozen, /ready and requests answer 503, and afterwards all is well', async () => {
  const sockets = [];
  let isFrozen = false;
  const proxy = await standingIn((near) => {
    const far = connect(Number(database.port || 5432), database.hostname).on('error', () => near.destroy());
    near.pipe(far).pipe(near);
    sockets.push(near);
    if (isFrozen) near.pause();
  });
  const behind = await impatientServer({ databaseUrl: proxy.href });
  const caller = new Client(behind.url, owner.token);

  isFrozen = true;
  for (const socket of sockets) socket.pause();
  try {
    const [ready, refusal] = await Promise.all([readiness(behind), caller.refusal(documentsApi.list)]);
    expect(ready).toEqual([503, 'database unreachable']);
    expect(refusal).toMatchObject({ status: 503, code: 'unavailable' });
  } finally {
    isFrozen = false;
    for (const socket of sockets) socket.resume();
  }
  await expect.poll(() => readiness(behind), { timeout: 20_000 }).toEqual([200, 'ok']);
});

test('an upload that stalls is cut off, and one that is only slow is not', async () => {
  const { url } = await impatientServer();
  function startUpload() {
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    };
    const sending = request(url + pathOf(documentsApi.upload), { method: 'POST', headers });
    sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-');
    return sending;
  }
  const stalled = once(startUpload(), 'error', { signal: AbortSignal.timeout(20_000) });
  const slow = startUpload();
  for (let piece = 0; piece < 25; piece++) await pause(200).then(() => slow.write('x'));
  const [response] = await once(slow.end('\r\n--b--\r\n'), 'response');
  expect(response.statusCode).toBe(200);
  expect(await stalled).toMatchObject([{ code: 'ECONNRESET' }]);
});

test('while storage is read-only, /ready and uploads answer 503', async () => {
  const put = vi.spyOn(server.storage, 'put').mockRejectedValue(new Error('EROFS: read-only file system'));
  expect(await readiness(server)).toEqual([503, 'storage unusable']);
  await readiness(server);
  expect(put).toHaveBeenCalledOnce();
  expect((await owner.refusal(documentsApi.upload, { file: samplePdf() })).status).toBe(503);

  put.mockRestore();
  server.clock.set(new Date(Date.now() + 11_000).toISOString());
  expect(await readiness(server)).toEqual([200, 'ok']);
});

test('when its connections are cut one after another, the job queue prints nothing outside the log', async () => {
  const trace = vi.spyOn(console, 'trace').mockImplementation(() => undefined);
  const blocker = new pg.Client(database.href);
  await blocker.connect();
  const waiting = `from pg_locks where not granted and relation = 'graphile_worker._private_jobs'::regclass
    and database = (select oid from pg_database where datname = current_database()) and mode <> 'AccessShareLock'`;
  try {
    await blocker.query('begin; lock graphile_worker._private_jobs');
    await expect
      .poll(async () => (await blocker.query(`select ${waiting}`)).rowCount, { timeout: 20_000 })
      .toBeGreaterThan(3);
    const { rows } = await blocker.query(`select pid ${waiting}`);
    for (const { pid } of rows) await blocker.query('select pg_terminate_backend($1), pg_sleep(0.4)', [pid]);
  } finally {
    await blocker.end();
  }
  expect(trace).not.toHaveBeenCalled();
});

async function refusalToStart(url) {
  const pool = openPool(url.href, 1, () => undefined);
  onTestFinished(() => pool.end());
  return migrate(pool).catch(({ message }) => message);
}

test.runIf(which.sync('openssl', { nothrow: true }))(
  'an untrusted certificate is named at the start',
  async () => {
    const options = 'req -x509 -newkey ed25519 -nodes -keyout - -subj /CN=localhost'.split(' ');
    const pem = execFileSync('openssl', options, { stdio: 'pipe' });
    const url = await standingIn((socket) =>
      socket.once('data', () => {
        socket.write('S');
        new TLSSocket(socket, { isServer: true, key: pem, cert: pem }).on('error', () => undefined);
      }),
    );
    url.searchParams.set('sslmode', 'require');
    expect(await refusalToStart(url)).toMatch(/certificate is not trusted.*sslrootcert/);
  },
);

test('a database that answers with a refusal is not said to need starting', async () => {
  const message = await refusalToStart(Object.assign(new URL(database), { pathname: '/no_such_database' }));
  expect(message).toMatch(/does not exist\)\. Set DATABASE_URL/);
});
