import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { LostFile, type Storage } from '../src/ports/storage';

export function createDiskStorage(folder: string): Storage {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  const unfinishedPathOf = (key: string): string => `${pathOf(key)}.part`;

  return {
    async put(key, content) {
      const unfinished = unfinishedPathOf(key);
      await mkdir(dirname(unfinished), { recursive: true, mode: 0o700 });
      try {
        await writeFile(unfinished, content, { mode: 0o600, flush: true });
        await rename(unfinished, pathOf(key));
      } finally {
        await rm(unfinished, { force: true });
      }
    },

    async get(key) {
      const file = await open(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? new LostFile(`Object ${key} is missing from storage`) : error;
      });
      return file.createReadStream();
    },

    async delete(key) {
      await rm(unfinishedPathOf(key), { force: true });
      await rm(pathOf(key), { force: true });
    },
  };
}
