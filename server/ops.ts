import { program } from 'commander';
import { checkStorageCommand } from './commands/check-storage';
import { closeTestLoginsCommand } from './commands/close-test-logins';
import { createAdminCommand } from './commands/create-admin';
import { importJournalCommand } from './commands/import-journal';
import { importPortfolioCommand } from './commands/import-portfolio';
import { readPapersCommand } from './commands/read-papers';
import { reEncryptFilesCommand } from './commands/re-encrypt-files';
import { runProgram } from './environment/run-program';

program
  .name('npm run ops --')
  .addCommand(createAdminCommand)
  .addCommand(closeTestLoginsCommand)
  .addCommand(checkStorageCommand)
  .addCommand(reEncryptFilesCommand)
  .addCommand(readPapersCommand)
  .addCommand(importJournalCommand)
  .addCommand(importPortfolioCommand);

await runProgram(() => program.parseAsync());
