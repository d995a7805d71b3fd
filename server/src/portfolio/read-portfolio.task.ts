import { tidyOfficeNumber } from '@mohar/domain/matters/numbers';
import {
  type ImportChoices,
  type ImportReport,
  MAX_PORTFOLIO_BYTES,
  MAX_PORTFOLIO_ROWS,
  MAX_QUESTIONS,
  type RowPlace,
  SHEET_FIELDS,
} from '@mohar/domain/portfolio/contract';
import type { Registration } from '@mohar/domain/renewals/registration';
import { phrase, type Phrase, type Words } from '@mohar/domain/wording/phrase';
import { withoutFillers } from '../tables/cells';
import { headerKey } from '../tables/find-header';
import { readTables, type Table } from '../tables/read-table';
import { inSheet, tableTooLarge, unreadableTable } from '../tables/table-refusals';
import { remembering } from './check-details';
import { columnsAsChosen } from './chosen-columns';
import type { PortfolioColumn } from './columns';
import { type ListedClient, readClient } from './read-client';
import { refuseMonthFirst } from './read-dates';
import { type Cells, contextOf, readRow } from './read-row';
import { meaningOfStatus, type StatusMeaning } from './read-status';

interface LeftOutRow extends RowPlace {
  title: Words;
  message: Phrase;
}

export interface Entry extends RowPlace {
  registration: Registration;
  /** A granted patent was entered under this while it was pending. */
  applicationNo: string;
  client: ListedClient | null;
  attorney: string;
}

export interface Portfolio extends Pick<ImportReport, 'columns' | 'statuses'> {
  /** A row that names several classes gives one for each. */
  entries: Entry[];
  faults: LeftOutRow[];
  /** Rows whose status nobody has explained yet. */
  queried: LeftOutRow[];
}

const TOTAL = /^((grand|sub) ?)?total\b/i;

function isTotal({
  title,
  client,
  registrationNo,
  reference,
  status,
  filedOn,
  registeredOn,
  expiresOn,
}: Cells): boolean {
  const isDescribed = status || filedOn || registeredOn || expiresOn || /\p{Nd}{6}/u.test(registrationNo);
  return !isDescribed && [title, client, registrationNo, reference].some((cell) => TOTAL.test(cell));
}

function describeColumns(tables: Table<PortfolioColumn>[]): Portfolio['columns'] {
  const columns = tables
    .flatMap(({ filled }) => filled)
    .map(({ header, sample, keys }) => ({
      header: header.slice(0, 300),
      sample: sample.slice(0, 60),
      field:
        SHEET_FIELDS.find(
          (field) => keys.includes(field) && !(field === 'contactName' && /\p{Nd}/u.test(sample)),
        ) ?? null,
    }));
  return [...new Map(columns.map((column) => [headerKey(column.header), column])).values()].slice(
    0,
    MAX_QUESTIONS,
  );
}

export default async function readPortfolio(
  file: Uint8Array,
  now: Date,
  choices: ImportChoices = {},
): Promise<Portfolio> {
  const tables = await readTables(file, {
    columns: columnsAsChosen(choices.columns),
    maxRows: MAX_PORTFOLIO_ROWS,
    maxBytes: MAX_PORTFOLIO_BYTES,
  });
  if (tables.length === 0) throw unreadableTable(phrase('tables.noRows'));

  const explained = new Map(choices.statuses?.map(({ words, status }) => [words.toLowerCase(), status]));
  const unknown = new Map<string, Portfolio['statuses'][number]>();
  const clients = new Map<string, ListedClient>();
  const { entries, faults, queried }: Omit<Portfolio, 'columns' | 'statuses'> = {
    entries: [],
    faults: [],
    queried: [],
  };

  const knownStatus = remembering<StatusMeaning>();
  function statusIn({ status, registeredOn }: Cells): StatusMeaning | undefined {
    const words = status.slice(0, 300);
    const meaning = words
      ? knownStatus(`${!registeredOn} ${words}`, () => meaningOfStatus(words, registeredOn !== ''))
      : undefined;
    if (meaning !== 'unclear') return meaning;
    const key = words.toLowerCase();
    unknown.set(key, { words, rows: (unknown.get(key)?.rows ?? 0) + 1 });
    return explained.get(key) ?? meaning;
  }

  function clientIn(cells: Cells): ListedClient | null {
    const key = [cells.client, cells.contactName, cells.phone, cells.email].join('\n');
    if (headerKey(cells.client) && !clients.has(key)) clients.set(key, readClient(cells));
    return clients.get(key) ?? null;
  }

  for (const { name, rows } of tables) {
    const sheet = tables.length > 1 ? name : null;
    const context = contextOf(name, now);
    inSheet(sheet, () => refuseMonthFirst(rows));
    for (const { line, cells: typed } of rows.filter(({ cells }) => !isTotal(cells))) {
      const cells = withoutFillers(typed, 'title');
      const title =
        (cells.title || cells.registrationNo || cells.applicationNo).slice(0, 100) ||
        phrase('portfolio.noTitle');
      const status = statusIn(cells);
      const reading = status !== 'unclear' && readRow(cells, status, context);
      if (reading === false)
        queried.push({
          line,
          sheet,
          title,
          message: phrase('portfolio.unknownStatus', { words: cells.status.slice(0, 60) }),
        });
      else if (!Array.isArray(reading)) faults.push({ line, sheet, title, message: reading });
      else {
        const applicationNo = tidyOfficeNumber(cells.applicationNo.slice(0, 40));
        const rest = {
          line,
          sheet,
          applicationNo,
          client: clientIn(cells),
          attorney: cells.attorney.slice(0, 100),
        };
        for (const registration of reading) entries.push({ ...rest, registration });
      }
      if (entries.length > MAX_PORTFOLIO_ROWS)
        throw tableTooLarge(phrase('portfolio.tooManyClasses', { most: MAX_PORTFOLIO_ROWS }));
    }
  }
  const statuses = [...unknown.values()].sort((a, b) => b.rows - a.rows).slice(0, MAX_QUESTIONS);
  return { entries, faults, queried, statuses, columns: describeColumns(tables) };
}
