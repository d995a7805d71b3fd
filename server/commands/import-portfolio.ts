import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { emailAddress, mobileNumber, shape } from '@mohar/domain/contract/fields';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { countToAdd, isSampled, MAX_PORTFOLIO_BYTES, type RowPlace } from '@mohar/domain/portfolio/contract';
import { meaningOf } from '@mohar/domain/portfolio/register-status';
import { describePlace } from '@mohar/domain/portfolio/wording';
import { counted } from '@mohar/domain/wording/counted';
import { word, type Words } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import { Command } from 'commander';
import { systemClock } from '../adapters/system-clock';
import { findUserBy } from '../src/accounts/users';
import { followMatter as followDocket } from '../src/docket/follow-matter';
import { matterMoved } from '../src/matters/move-matter';
import { Hooks } from '../src/platform/hooks';
import type { Work } from '../src/platform/work';
import { followEntries } from '../src/portfolio/enter-progress';
import { type ImportOptions, importPortfolio } from '../src/portfolio/import-portfolio';
import type { Importer } from '../src/portfolio/place-entries';
import { readChoices } from '../src/portfolio/read-choices';
import readPortfolio, { type Portfolio } from '../src/portfolio/read-portfolio.task';
import { followMatter as followRenewals } from '../src/renewals/follow-matters';
import { unreadableTable } from '../src/tables/table-refusals';
import { withDatabase } from './with-database';

function printRemarks(rows: (RowPlace & { message: Words })[]): void {
  for (const row of rows)
    console.error(`${word(describePlace(row))}: ${word(row.message).replaceAll('\n', '; ')}`);
}

interface Options {
  client?: string;
  expert?: string;
  choices?: string;
  update?: boolean;
  dryRun?: boolean;
}

function printRows({ entries, faults, queried }: Portfolio): void {
  const lines = entries.map(({ registration, client }) => {
    const { title, right: type, registrationNo, niceClass, registeredOn, expiresOn, progress } = registration;
    const row = { title, type, number: registrationNo, class: niceClass, registeredOn, expiresOn };
    return JSON.stringify({
      ...row,
      status: meaningOf(progress.status).status,
      client: client?.name ?? null,
    });
  });
  if (lines.length > 0) console.log(lines.join('\n'));
  printRemarks([...faults, ...queried]);
  if (faults.length + queried.length > 0) process.exitCode = 1;
}

async function findImporter(work: Work, { client, expert }: Options): Promise<Importer & { name: string }> {
  const [option, typed = ''] = expert ? ['expert', expert] : ['client', client];
  const isEmail = typed.includes('@');
  const contact = parseInput(
    shape({ [option]: isEmail ? emailAddress() : mobileNumber() }),
    { [option]: typed },
    work,
  );
  const user = await findUserBy(work, isEmail ? 'email' : 'phone', String(contact[option]));
  if (user?.role !== (expert ? 'expert' : 'applicant')) throw notFound(option);
  return { actorId: null, holderId: user.id, deskIds: expert ? [user.id] : undefined, name: user.name };
}

/** A command runs no server, so nothing else would count the deadlines and renewals. */
function hooksOfImport(): Hooks {
  const hooks = new Hooks();
  followEntries(hooks);
  hooks.on(matterMoved, followRenewals);
  hooks.on(matterMoved, followDocket);
  return hooks;
}

async function importFor(
  work: Work,
  who: Options,
  portfolio: Portfolio,
  options: ImportOptions,
): Promise<void> {
  const importer = await findImporter(work, who);
  const report = worded(
    await importPortfolio({ ...work, hooks: hooksOfImport() }, importer, portfolio, options),
  );
  const { known, differs, faulty, queried, undated } = report.counts;
  printRemarks(report.rows.filter(({ outcome }) => !isSampled(outcome)));
  for (const { key, name, message } of report.questions)
    console.error(`Question ${key}, about ${name}: ${message}`);
  console.log(
    `Added ${counted(countToAdd(report), 'matter')} for ${importer.name}. Missing a date: ${undated}. Already there: ${known}. There with other details, and ${options.update ? 'updated' : 'left as they are'}: ${differs}. To answer: ${queried}. To fix: ${faulty}.`,
  );
  if (faulty + queried > 0) process.exitCode = 1;
}

export const importPortfolioCommand = new Command('import-portfolio')
  .description("add the applications and registrations in a CSV or XLSX file: one client's, or the firm's")
  .argument('<file>')
  .option('--client <number or address>', "the client's mobile number or e-mail address")
  .option(
    '--expert <number or address>',
    "for the firm's sheet: the expert who gets rows that name no attorney",
  )
  .option('--choices <json>', 'answers about columns, statuses, attorneys and clients, as the API takes them')
  .option('--update', "take the file's details where they differ")
  .option('--dry-run', 'print each row as JSON and add nothing; needs no database')
  .action(async (path: string, options: Options) => {
    // One byte past the limit is enough to refuse a larger file.
    const file = await buffer(createReadStream(path, { end: MAX_PORTFOLIO_BYTES })).catch(
      ({ message }: Error) => {
        throw unreadableTable(`Cannot read the file (${message}).`);
      },
    );
    const now = systemClock.now();
    const choices = readChoices(options.choices, { now });
    const portfolio = await readPortfolio(file, now, choices);
    if (options.dryRun) return printRows(portfolio);
    if (!options.client === !options.expert)
      throw invalidFields({
        '--client': "Give the client's mobile number or e-mail address, or else --expert",
      });
    await withDatabase((work) =>
      importFor(work, options, portfolio, { fileName: basename(path), choices, update: options.update }),
    );
  });
