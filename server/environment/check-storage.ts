import type { Server } from '../src/build-server';
import { keyIdOf } from '../src/files/encryption';
import { probeStorage } from '../src/platform/health';
import type { Work } from '../src/platform/work';
import { LostFile, type Storage } from '../src/ports/storage';

const SAMPLE = 25;

/** An old copy of storage lacks the newest files. Ids are random, so the first few stand for all the rest. */
async function countMissingInSample({ db }: Work, storage: Storage): Promise<number> {
  const held = db.selectFrom('files').where('holders', '>', 0);
  const newest = db.selectFrom('documents').select('fileId as id').orderBy('position', 'desc').limit(SAMPLE);
  const sample = await Promise.all([
    held.select('storageKey').where('id', 'in', newest).execute(),
    held.select('storageKey').where('id', 'not in', newest).orderBy('id').limit(SAMPLE).execute(),
  ]);
  const openings = await Promise.allSettled(
    sample.flat().map(async ({ storageKey }) => (await storage.get(storageKey)).destroy()),
  );
  return openings.filter((opening) => opening.status === 'rejected' && opening.reason instanceof LostFile)
    .length;
}

/** Logs what would otherwise show at a client's upload or download. The server runs on, for reminders' sake. */
export async function checkStorage({ ports: { storage }, settings, http, beginWork }: Server): Promise<void> {
  await probeStorage(storage, http.log);

  const missing = await countMissingInSample(beginWork(), storage);
  if (missing > 0)
    http.log.error({ atLeast: missing }, 'stored files are missing: run `npm run ops -- check-storage`');

  const locked = await beginWork()
    .db.selectFrom('files')
    .select('id')
    .where('holders', '>', 0)
    .where('keyId', 'not in', settings.fileKeys.map(keyIdOf))
    .limit(1)
    .executeTakeFirst();
  if (locked) http.log.error('FILE_KEYS lacks a key that stored files need');
}
