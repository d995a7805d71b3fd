import { program } from 'commander';
import { createAdminCommand } from './commands/create-admin';
import { importJournalCommand } from './commands/import-journal';
import { importPortfolioCommand } from './commands/import-portfolio';
import { reEncryptFilesCommand } from './commands/re-encrypt-files';
import { runProgram } from './environment/run-program';

program
  .name('npm run ops --')
  .addCommand(createAdminCommand)
  .addCommand(reEncryptFilesCommand)
  .addCommand(importJournalCommand)
  .addCommand(importPortfolioCommand);

await runProgram(() => program.parseAsync());
