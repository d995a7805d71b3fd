import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Server } from '../src/build-server';
import { keyIdOf } from '../src/files/encryption';

/** Logs what would otherwise show at a client's upload or download. The server runs on, for reminders' sake. */
export async function checkStorage({ ports: { storage }, settings, http, beginWork }: Server): Promise<void> {
  const key = crypto.randomUUID();
  try {
    await storage.put(key, Readable.from(Buffer.from(key)), key.length);
    await buffer(await storage.get(key));
    await storage.delete(key);
  } catch (err) {
    http.log.error({ err }, 'storage failed its check: see STORAGE_DIR or the S3 settings');
  }

  const locked = await beginWork()
    .db.selectFrom('files')
    .select('id')
    .where('holders', '>', 0)
    .where('keyId', 'not in', settings.fileKeys.map(keyIdOf))
    .limit(1)
    .executeTakeFirst();
  if (locked) http.log.error('FILE_KEYS lacks a key that stored files need');
}
