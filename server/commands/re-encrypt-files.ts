import { Command } from 'commander';
import { reEncryptFiles } from '../src/files/re-encrypt-files';
import { openFileStore } from './open-file-store';
import { withDatabase } from './with-database';

export const reEncryptFilesCommand = new Command('re-encrypt-files')
  .description('bring every stored file under the first of FILE_KEYS')
  .action(async () => {
    const files = openFileStore();
    const { rewritten, failures } = await withDatabase((work) => reEncryptFiles(work, files));
    for (const { fileId, reason } of failures) console.error(`${fileId}: ${reason}`);
    console.log(
      `Re-encrypted ${rewritten} files. ${failures.length > 0 ? 'Keep the older keys and run this again.' : 'No file in use needs an older key.'}`,
    );
    process.exitCode = failures.length > 0 ? 1 : 0;
  });
