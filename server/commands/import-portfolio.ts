import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { emailAddress, mobileNumber, shape } from '@mohar/domain/contract/fields';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { countToAdd, isSampled, MAX_PORTFOLIO_BYTES } from '@mohar/domain/portfolio/contract';
import { counted } from '@mohar/domain/wording/counted';
import { Command } from 'commander';
import { systemClock } from '../adapters/system-clock';
import { findUserBy } from '../src/accounts/users';
import type { Work } from '../src/platform/work';
import { importPortfolio } from '../src/portfolio/import-portfolio';
import { type Portfolio, readPortfolio } from '../src/portfolio/read-portfolio';
import { unreadableTable } from '../src/tables/table-refusals';
import { withDatabase } from './with-database';

function printRemarks(rows: Portfolio['faults']): void {
  for (const { line, message } of rows) console.error(`Line ${line}: ${message.replaceAll('\n', '; ')}`);
}

function printRows({ entries, faults, unregistered }: Portfolio): void {
  for (const { registration } of entries) {
    const { title, type, registrationNo, niceClass, registeredOn, expiresOn } = registration;
    console.log(
      JSON.stringify({ title, type, number: registrationNo, class: niceClass, registeredOn, expiresOn }),
    );
  }
  printRemarks([...faults, ...unregistered]);
  if (faults.length > 0) process.exitCode = 1;
}

async function importFor(work: Work, typed: string, portfolio: Portfolio): Promise<void> {
  const isEmail = typed.includes('@');
  const { client } = parseInput(
    shape({ client: isEmail ? emailAddress() : mobileNumber() }),
    { client: typed },
    work,
  );
  const owner = await findUserBy(work, isEmail ? 'email' : 'phone', client);
  if (owner?.role !== 'applicant') throw notFound('client');
  const report = await importPortfolio(work, owner.id, portfolio);
  const { known, faulty, unregistered } = report.counts;
  printRemarks(report.rows.filter(({ outcome }) => !isSampled(outcome)));
  console.log(
    `Added ${counted(countToAdd(report), 'registration')} for ${owner.name}. Already there: ${known}. Not registered: ${unregistered}. To fix: ${faulty}.`,
  );
  if (faulty > 0) process.exitCode = 1;
}

export const importPortfolioCommand = new Command('import-portfolio')
  .description("add the registrations in a CSV or XLSX file to a client's portfolio")
  .argument('<file>')
  .option('--client <number or address>', "the client's mobile number or e-mail address")
  .option('--dry-run', 'print each row as JSON and add nothing; needs no database')
  .action(async (path: string, { client, dryRun }: { client?: string; dryRun?: boolean }) => {
    // One byte past the limit is enough to refuse a larger file.
    const file = await buffer(createReadStream(path, { end: MAX_PORTFOLIO_BYTES })).catch(
      ({ message }: Error) => {
        throw unreadableTable(`Cannot read the file (${message}).`);
      },
    );
    const portfolio = await readPortfolio(file, systemClock.now());
    if (dryRun) return printRows(portfolio);
    if (!client) throw invalidFields({ '--client': "Give the client's mobile number or e-mail address" });
    await withDatabase((work) => importFor(work, client, portfolio));
  });
