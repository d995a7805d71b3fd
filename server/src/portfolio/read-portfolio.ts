import { setImmediate as nextTurn } from 'node:timers/promises';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { MAX_PORTFOLIO_BYTES, MAX_PORTFOLIO_ROWS } from '@mohar/domain/portfolio/contract';
import {
  completeRegistration,
  DATE_FIELDS,
  type Registration,
  registrationDetails,
} from '@mohar/domain/renewals/registration';
import { classesIn, describeFaults, numberIn, withoutFillers } from '../tables/cells';
import { headerKey } from '../tables/find-header';
import { readTable, type TableRow } from '../tables/read-table';
import { tableTooLarge, unreadableTable } from '../tables/table-refusals';
import { PORTFOLIO_COLUMNS, type PortfolioColumn } from './columns';
import { readDate, refuseMonthFirst } from './read-dates';

interface LeftOutRow {
  line: number;
  title: string;
  message: string;
}

export interface Portfolio {
  /** A row that names several classes gives one for each. */
  entries: { line: number; registration: Registration }[];
  faults: LeftOutRow[];
  /** Pending or closed applications, in which there is nothing to fix. */
  unregistered: LeftOutRow[];
}

type Cells = TableRow<PortfolioColumn>['cells'];

const ROWS_PER_TURN = 100;
const MARK_TYPES =
  /marks?$|^(tm|brand|word|device|logo|label|service|colou?r|sound|shapeofgoods|threedimensional|3d|and)+$/;
const NOT_REGISTERED =
  /new application|send (back )?to|formalit|exam|object|hearing|accepted|advertised|opposed|refus|abandon|withdraw|invalid|cancel|pending|applied|unregistered|not (yet )?(registered|granted)|^(filed|published)$/i;
const AWAITED = /^(pending|applied|not (yet )?(registered|granted))$/i;

function typeOf({ type, patentNo, copyrightNo, ofMark, niceClass }: Cells): string {
  const named = headerKey(type.replace(/^©$/, 'copyright').replace(/^[™®]$/, 'trademark'));
  if (named) return MARK_TYPES.test(named) ? 'trademark' : named.replace(/s$/, '');
  if (patentNo) return 'patent';
  if (copyrightNo) return 'copyright';
  return (ofMark || niceClass) && 'trademark';
}

/** Why a row is not of a registered right, in its own words. */
function whyUnregistered({ status, registeredOn }: Cells): string | null {
  const isUnregistered = status
    ? NOT_REGISTERED.test(status) && !/renew/i.test(status)
    : AWAITED.test(registeredOn);
  return isUnregistered
    ? `The file says “${(status || registeredOn).slice(0, 40)}”. Only a registered right can be added.`
    : null;
}

/** Trade Marks Act s.23(1): a mark is registered as of its application date. */
function isDatedByFiling(cells: Cells): boolean {
  return typeOf(cells) === 'trademark' && !cells.registeredOn && cells.filedOn !== '';
}

/** A filing date that stands in for the registration date is at fault only once. */
function withoutEchoedFault(error: unknown, cells: Cells): unknown {
  if (!(error instanceof Refusal) || !isDatedByFiling(cells)) return error;
  const { registeredOn, ...fields } = error.body.fields ?? {};
  return invalidFields(fields);
}

function registrationsIn(cells: Cells, now: Date): Registration[] {
  const type = typeOf(cells);
  const today = dayInIndia(now);
  const dates = Object.fromEntries(DATE_FIELDS.map((field) => [field, readDate(cells[field], field, today)]));
  if (isDatedByFiling(cells)) dates.registeredOn = dates.filedOn ?? '';
  const details = {
    ...dates,
    type,
    title: cells.title,
    registrationNo: numberIn(cells.registrationNo, 'registrationNo'),
  };
  const classes = type === 'trademark' ? classesIn(cells.niceClass, 'niceClass') : [];
  return (classes.length > 0 ? classes : ['']).map((niceClass) =>
    completeRegistration(parseInput(registrationDetails, { ...details, niceClass }, { now })),
  );
}

export async function readPortfolio(file: Uint8Array, now: Date): Promise<Portfolio> {
  const rows = await readTable(file, {
    columns: PORTFOLIO_COLUMNS,
    maxRows: MAX_PORTFOLIO_ROWS,
    maxBytes: MAX_PORTFOLIO_BYTES,
  });
  if (rows.length === 0) throw unreadableTable('This file has no rows below its header.');
  refuseMonthFirst(rows);

  const { entries, faults, unregistered }: Portfolio = { entries: [], faults: [], unregistered: [] };
  for (const [index, { line, cells }] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) await nextTurn();
    const title = (cells.title || cells.registrationNo || 'No title').slice(0, 100);
    const filled = withoutFillers(cells, 'title');
    const message = whyUnregistered(filled);
    if (message) {
      unregistered.push({ line, title, message });
      continue;
    }
    try {
      for (const registration of registrationsIn(filled, now)) entries.push({ line, registration });
    } catch (error) {
      faults.push({
        line,
        title,
        message: describeFaults(withoutEchoedFault(error, filled), cells, PORTFOLIO_COLUMNS),
      });
    }
    if (entries.length > MAX_PORTFOLIO_ROWS) {
      throw tableTooLarge(
        `Max ${MAX_PORTFOLIO_ROWS.toLocaleString('en-IN')} rows, counting one for each class. This file has more.`,
      );
    }
  }
  return { entries, faults, unregistered };
}
