import { parseInput } from '@mohar/domain/contract/parse-input';
import { operationsApi } from '@mohar/domain/operations/contract';
import { Command } from 'commander';
import { addAdmin } from '../src/operations/manage-users';
import { withDatabase } from './with-database';

export const createAdminCommand = new Command('create-admin')
  .description('make an admin, who then signs in by SMS code or by resetting the password')
  .requiredOption('--name <name>')
  .requiredOption('--phone <number>')
  .requiredOption('--email <address>')
  .option('--state <state>', 'state or union territory', 'Delhi')
  .action((options: object) =>
    withDatabase(async (work) => {
      const { name } = await addAdmin(work, parseInput(operationsApi.addAdmin.body, options, work));
      console.log(`${name} is now an admin, and can sign in from a browser with a code sent by SMS.`);
    }),
  );
