import type { Finding } from '@mohar/domain/inbox/finding';
import { monthFirstDates } from '../../tables/table-refusals';
import { findDates, type FoundDate } from './find-dates';
import { findNumbers } from './find-numbers';
import {
  agreed,
  cue,
  type Found,
  gist,
  label,
  overlap,
  type PaperText,
  type PlacedCell,
  textOfRow,
} from './paper-text';
import { readHearingDetails } from './read-particulars';

const TITLE = cue(
  'cause list',
  'hearing (?:list|board|schedule)',
  'list of (?:the)? (?:hearings|matters|cases)',
);
const NUMBER_HEADING = /app[l1i]\w*ion(?! ?date)|app[ln]*\.? ?no|(tm|trade ?mark) ?(no|number)/i;
const DATE_HEADING = /hearing ?date|date ?of ?hearing|^(hearing|date)$/i;
const LISTED_FOR = label(
  '(?:list|hearings?|board|fixed|scheduled|listed) (?:for|on|of) (?:the)?',
  'hearing date',
  'date of hearing',
);
const HEADER_WITHIN_ROWS = 25;
const MONTH_FIRST = /^(0?\d|1[0-2])\D(1[3-9]|[23]\d)\D/;

/** The part of a cell that these words take up, since neighbouring columns can run together. */
function areaOf(paper: PaperText, found: Found<unknown>): PlacedCell {
  return { ...paper.cellOf(found), ...paper.highlights(found)[0]?.area };
}

function headingIn(paper: PaperText, header: PlacedCell[], pattern: RegExp): PlacedCell | undefined {
  const cell = header.find(({ text }) => pattern.test(text));
  const match = cell && pattern.exec(cell.text);
  if (!match) return undefined;
  const start = cell.start + match.index;
  return areaOf(paper, { value: null, start, end: start + match[0].length });
}

function nearest<Value>(paper: PaperText, founds: Found<Value>[], heading?: PlacedCell): Found<Value>[] {
  if (!heading) return founds;
  const closeness = (found: Found<Value>): number => overlap(areaOf(paper, found), heading);
  return founds.toSorted((a, b) => closeness(b) - closeness(a)).slice(0, 1);
}

function byRow<Value>(paper: PaperText, founds: Found<Value>[]): Map<PlacedCell[], Found<Value>[]> {
  const rows = new Map<PlacedCell[], Found<Value>[]>();
  for (const found of founds) {
    const { neighbours } = paper.cellOf(found);
    rows.set(neighbours, [...(rows.get(neighbours) ?? []), found]);
  }
  return rows;
}

/** A hearing for each row, or nothing if this is no cause list. */
export function readCauseList(paper: PaperText): Finding[] {
  const top = paper.rows.slice(0, HEADER_WITHIN_ROWS);
  const headerAt = top.findIndex((row) => {
    const text = textOfRow(row);
    return (
      NUMBER_HEADING.test(text) && !/\d{4}/.test(text) && (row.length > 2 || /hearing ?date/i.test(text))
    );
  });
  const header = top[headerAt] ?? [];
  const dateHeading = headingIn(paper, header, DATE_HEADING);
  const isTitled = TITLE.test(gist(top.slice(0, headerAt).map(textOfRow).join('')));
  if (!header[0] || !(isTitled || (dateHeading && /hearing/i.test(textOfRow(header))))) return [];

  const bodyFrom = header[0].start;
  const numberHeading = headingIn(paper, header, NUMBER_HEADING);
  const dates = findDates(paper);
  const monthFirst = dates
    .filter((date) => date.start > bodyFrom && paper.cellOf(date).neighbours.length > 3)
    .map(({ start, end }) => paper.text.slice(start, end))
    .find((written) => MONTH_FIRST.test(written));
  if (monthFirst) throw monthFirstDates('example', monthFirst);
  const datesByRow = byRow(paper, dates);
  const headings = dates.filter((date) => LISTED_FOR.test(gist(paper.before(date).split('\n').at(-1) ?? '')));
  const right =
    findNumbers(paper, 'patent').length > findNumbers(paper, 'trademark').length ? 'patent' : 'trademark';
  const numbers = findNumbers(paper, right).filter((found) => {
    const area = areaOf(paper, found);
    return (
      found.start > bodyFrom && (found.value.length > 6 || !numberHeading || overlap(area, numberHeading) > 0)
    );
  });
  const numbersByRow = byRow(paper, numbers);

  /** In a row of wrapped cells, the date can stand a line above or below the number. */
  function datesFor(row: PlacedCell[], start: number): FoundDate[] {
    if (!dateHeading) return headings.filter((date) => date.start < start).slice(-1);
    if (datesByRow.has(row))
      return nearest(paper, datesByRow.get(row) ?? [], dateHeading).filter(
        (date) => row.length < 3 || overlap(areaOf(paper, date), dateHeading) > -dateHeading.width,
      );
    const at = paper.rows.indexOf(row);
    return [paper.rows[at - 1], paper.rows[at + 1]]
      .flatMap((beside) => (beside && !numbersByRow.has(beside) && datesByRow.get(beside)) || [])
      .filter((date) => overlap(areaOf(paper, date), dateHeading) > 0);
  }

  return [...numbersByRow].map(([row, inRow]) => {
    const { page, start, chances } = row[0] as PlacedCell;
    const number = agreed(paper, nearest(paper, inRow, numberHeading));
    const hearing = agreed(paper, datesFor(row, start));
    const rest = hearing ? (paper.after(hearing, 600).split('\n')[0] ?? '') : '';
    return {
      kind: 'hearing_notice',
      right,
      applicationNo: number?.value ?? null,
      datedOn: null,
      hearingOn: hearing?.value ?? null,
      details: readHearingDetails(rest, chances ? '' : rest),
      isListed: true,
      pages: [page],
      highlights: paper.highlights(number, hearing),
    };
  });
}
