import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { MemoryStorage } from '@mohar/test/support/memory-storage';
import { freePort } from '@mohar/test/support/server';
import { afterAll, describe, expect, test, vi } from 'vitest';
import which from 'which';
import { encrypt, encryptedSize } from '../src/files/encryption';
import { createDiskStorage } from './disk-storage';
import { createS3Storage } from './s3-storage';

const folder = await mkdtemp(join(tmpdir(), 'mohar-storage-'));
afterAll(() => rm(folder, { recursive: true }));

async function startS3(rclone) {
  const address = `127.0.0.1:${await freePort()}`;
  const root = join(folder, 's3');
  await mkdir(join(root, 'vault'), { recursive: true });
  const options = [
    '--addr',
    address,
    '--auth-key',
    'mohar,test-secret',
    '--config',
    '',
    '--cache-dir',
    join(folder, 'cache'),
  ];
  const server = spawn(rclone, ['serve', 's3', root, ...options], { stdio: 'ignore' });
  const exited = once(server, 'exit');
  afterAll(() => server.kill() && exited);
  const endpoint = `http://${address}/`;
  await vi.waitFor(() => fetch(endpoint), { timeout: 30_000 });
  return {
    endpoint,
    region: 'ap-south-1',
    bucket: 'vault',
    accessKeyId: 'mohar',
    secretAccessKey: 'test-secret',
  };
}

const rclone = await which('rclone', { nothrow: true });
const s3 = rclone && (await startS3(rclone));
if (!s3) process.stderr.write('Skipping the S3 storage tests: rclone is not on PATH.\n');

const put = (storage, key, content) => storage.put(key, Readable.from(content), content.length);

async function* failingHalfWay() {
  yield randomBytes(100_000);
  throw new Error('The source failed');
}

describe.for([
  ['memory', new MemoryStorage()],
  ['disk', createDiskStorage(join(folder, 'disk'))],
  ['S3', s3 && createS3Storage(s3)],
])('%s storage', ([, storage]) => {
  test.runIf(storage)('gives back what was put, until it is deleted', async () => {
    const [key, content] = [randomUUID(), randomBytes(3_000_000)];
    await put(storage, key, content);
    expect((await buffer(await storage.get(key))).equals(content)).toBe(true);
    await storage.delete(key);
    await expect(storage.get(key)).rejects.toThrow();
    await expect(storage.delete(key)).resolves.toBeUndefined();
  });

  test.runIf(storage)('a failed put leaves no object', async () => {
    const key = randomUUID();
    await expect(storage.put(key, Readable.from(failingHalfWay()), 200_000)).rejects.toThrow();
    await expect(storage.get(key)).rejects.toThrow();
  });
});

test.runIf(s3)('S3 storage says why it was refused', async () => {
  const storage = createS3Storage({ ...s3, secretAccessKey: 'mistyped' });
  await expect(put(storage, randomUUID(), randomBytes(9))).rejects.toThrow('403 SignatureDoesNotMatch');
});

test('disk storage deletes what a killed server left half written', async () => {
  const key = randomUUID();
  const shelf = join(folder, 'killed', key.slice(0, 2));
  await mkdir(shelf, { recursive: true });
  await writeFile(join(shelf, `${key}.part`), 'half');
  await createDiskStorage(join(folder, 'killed')).delete(key);
  expect(await readdir(shelf)).toEqual([]);
});

test.each([0, 1, 65_535, 65_536, 65_537, 131_072])(
  'storage is told the exact size of %i bytes once encrypted',
  async (size) => {
    const stored = await buffer(encrypt(Readable.from(Buffer.alloc(size)), randomBytes(32), randomUUID()));
    expect(stored).toHaveLength(encryptedSize(size));
  },
);
