import { Command } from 'commander';
import { readAllPages } from '../src/platform/paging';
import { openFileStore } from './open-file-store';
import { withDatabase } from './with-database';

export const checkStorageCommand = new Command('check-storage')
  .description('read every file that the database names, and list those that are missing or damaged')
  .action(() =>
    withDatabase(async (work) => {
      const files = openFileStore();
      const inUse = work.db
        .selectFrom('files')
        .leftJoin('documents', 'documents.fileId', 'files.id')
        .select(['files.id', 'storageKey', 'name', 'userId'])
        .where('holders', '>', 0);
      const counts = { whole: 0, lost: 0 };
      for await (const page of readAllPages(inUse, { by: ['files.id'], direction: 'asc' })) {
        for (const { id, storageKey, name, userId } of page) {
          const isWhole = await files.isWhole(work, id);
          counts[isWhole ? 'whole' : 'lost'] += 1;
          if (!isWhole) console.error(name ? `${storageKey}: “${name}”, of user ${userId}` : storageKey);
        }
      }
      console.log(
        `Whole: ${counts.whole}. Missing, damaged or under a key not in FILE_KEYS: ${counts.lost}.`,
      );
      process.exitCode = counts.lost > 0 ? 1 : 0;
    }),
  );
