import { Command } from 'commander';
import { closeMadeUpLogins } from '../environment/made-up-logins';
import { withDatabase } from './with-database';

export const closeTestLoginsCommand = new Command('close-test-logins')
  .description('close the accounts that npm run dev added, so that production can use this database')
  .action(async () => console.log(`Closed ${await withDatabase(closeMadeUpLogins)} test logins.`));
