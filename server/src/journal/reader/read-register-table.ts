import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { day, digits, line, optional, shape, wholeNumber } from '@mohar/domain/contract/fields';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { dayInIndia } from '@mohar/domain/india/dates';
import { niceClassField } from '@mohar/domain/intake/trademark';
import {
  MAX_MARK_LENGTH,
  MAX_REGISTER_TABLE_BYTES,
  MAX_REGISTER_TABLE_ROWS,
} from '@mohar/domain/journal/limits';
import { remembering } from '@mohar/domain/similarity/remembering';
import { distinctClasses } from '@mohar/domain/watch/contract';
import { word } from '@mohar/domain/wording/phrase';
import { PORTFOLIO_COLUMNS } from '../../portfolio/columns';
import { readDate, refuseMonthFirst } from '../../portfolio/read-dates';
import { classesIn, describeFaults, numberIn, withoutFillers } from '../../tables/cells';
import type { TableColumns } from '../../tables/find-header';
import { readTable } from '../../tables/read-table';
import { type Batch, type ReadEntry, unreadableFile } from './batch';

const COLUMNS = {
  applicationNo: {
    headers: [
      'Application number',
      'Application no',
      'TM Application No',
      'TM Application Number',
      'App no',
      'Appl no',
      'TM no',
      'Trademark no',
      'Trademark number',
      'Number',
    ],
  },
  mark: {
    headers: [
      'Mark',
      'Wordmark',
      'TM Applied For',
      'Trademark',
      'Trademark name',
      'Mark name',
      'Brand',
      'Brand name',
      'Name',
    ],
  },
  classes: { headers: PORTFOLIO_COLUMNS.niceClass.headers },
  filedOn: { headers: [...PORTFOLIO_COLUMNS.filedOn.headers, 'Appl date', 'Filed'], optional: true },
  proprietor: {
    headers: [
      'Proprietor',
      'Proprietor name',
      'Proprietor/Applicant',
      'Applicant',
      'Applicant name',
      'Owner',
    ],
    optional: true,
  },
  goods: {
    headers: [
      'Goods',
      'Goods & Service Details',
      'Goods/Services',
      'Goods and services',
      'Description of Goods/Services',
      'Description',
    ],
    optional: true,
  },
  status: PORTFOLIO_COLUMNS.status,
  journalNo: { headers: ['Journal number', 'Journal no', 'Journal'], optional: true },
  publishedOn: {
    headers: [
      'Journal date',
      'Journal Publication Date',
      'Publication date',
      'Published on',
      'Advertised on',
    ],
    optional: true,
  },
} satisfies TableColumns<string>;

type Cells = Record<keyof typeof COLUMNS, string>;

const BATCH_ROWS = 500;
// As in "Cl.9;", "Class 9:" and "[CLASS : 9]".
const CLASS_IN_GOODS = /(?<=\bcl(?:ass)?[ .:]{0,3})\d{1,2}(?= ?[:\]])|(?<=\bCl\.)\d{1,2}(?=;)/gi;

const APPLICATION_NO = /^\d{1,9}$/;
/** A mark that its field would leave as it is. */
const TIDY_MARK = /^[!-~]+( [!-~]+)*$/;

const identity = shape({
  applicationNo: digits('Give the application number in figures', APPLICATION_NO),
  mark: optional(line('Give the mark', MAX_MARK_LENGTH)),
});
const filing = shape({ filedOn: optional(day()) });
const advertisement = shape({
  journalNo: optional(wholeNumber('Give the Journal’s number in figures', 1, 99_999)),
  publishedOn: optional(day()),
});
const oneClass = shape({ classes: niceClassField });

function identityIn({ applicationNo, mark }: Cells, now: Date): Pick<ReadEntry, 'applicationNo' | 'mark'> {
  const isTidy = APPLICATION_NO.test(applicationNo) && mark.length <= MAX_MARK_LENGTH && TIDY_MARK.test(mark);
  const checked = isTidy
    ? { applicationNo, mark }
    : parseInput(
        identity,
        { applicationNo: numberIn(applicationNo.replace(/^IRDI\W*/i, ''), 'applicationNo'), mark },
        { now },
      );
  return { applicationNo: String(Number(checked.applicationNo)), mark: checked.mark ?? '' };
}

/** A register repeats a few classes and dates in thousands of rows, so each is checked once. */
function entryReader(now: Date): (cells: Cells) => ReadEntry {
  const today = dayInIndia(now);
  const filingIn = remembering((cell) =>
    parseInput(filing, { filedOn: readDate(cell, 'filedOn', today) }, { now }),
  );
  const advertisementIn = remembering((number) =>
    remembering((date) => {
      const cells = {
        journalNo: numberIn(number, 'journalNo'),
        publishedOn: readDate(date, 'filedOn', today),
      };
      const { journalNo, publishedOn } = parseInput(advertisement, cells, { now });
      // Without its date an advertisement has no last day to oppose, so the Journal's own entry stays apart.
      return { journalNo: publishedOn ? journalNo : null, publishedOn };
    }),
  );
  const classesOf = remembering((cell) => {
    const [first = '', ...rest] = classesIn(cell, 'classes');
    return distinctClasses(
      [first, ...rest].map((classes) => parseInput(oneClass, { classes }, { now }).classes),
    );
  });
  return (cells) => {
    const { classes, goods } = cells;
    return {
      ...cells,
      ...identityIn(cells, now),
      ...filingIn(cells.filedOn),
      ...advertisementIn(cells.journalNo)(cells.publishedOn),
      classes: classesOf(
        classes === '99' ? [classes, ...(goods.match(CLASS_IN_GOODS) ?? [])].join(' ') : classes,
      ),
    };
  };
}

export async function* readRegisterTable(
  descriptor: number,
  readTo: number,
  now: Date,
): AsyncGenerator<Batch, undefined> {
  // One byte past the limit is enough to refuse a larger file.
  const file = await buffer(
    createReadStream('', { fd: descriptor, start: 0, end: MAX_REGISTER_TABLE_BYTES, autoClose: false }),
  );
  const rows = await readTable(file, {
    columns: COLUMNS,
    maxRows: MAX_REGISTER_TABLE_ROWS,
    maxBytes: MAX_REGISTER_TABLE_BYTES,
  });
  const total = rows.at(-1)?.line;
  if (!total) throw unreadableFile('This file has no rows below its header.');
  refuseMonthFirst(
    rows.map((row) => ({
      ...row,
      cells: {
        filedOn: row.cells.filedOn,
        registeredOn: row.cells.publishedOn,
        expiresOn: '',
        paidUntil: '',
      },
    })),
  );

  const entryIn = entryReader(now);
  let batch: Batch = { readTo, total, entries: [], remarks: [] };
  for (const { line: position, cells } of rows.filter((row) => row.line > readTo)) {
    try {
      batch.entries.push(entryIn(withoutFillers(cells, 'mark')));
    } catch (error) {
      batch.remarks.push({
        position,
        kind: 'unread',
        reason: word(describeFaults(error, cells, COLUMNS)).replaceAll('\n', '; '),
      });
    }
    if (position - batch.readTo < BATCH_ROWS && position < total) continue;
    yield { ...batch, readTo: position };
    batch = { readTo: position, total, entries: [], remarks: [] };
  }
}
