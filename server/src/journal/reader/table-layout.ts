import { type Day, parseDay } from '@mohar/domain/india/dates';
import { trademarkOfficeIn } from '@mohar/domain/paperwork/offices';
import {
  type Advertisement,
  anyOf,
  classesAndGoods,
  JOURNAL_TITLE,
  type Layout,
  type Pages,
  type PictureCheck,
  type Place,
  PRINTED_DAY,
} from './layout';
import {
  findLine,
  haveSameSize,
  isFull,
  type Line,
  linesAfter,
  linesBefore,
  linesOf,
  type PageText,
  textOf,
} from './page-text';

// The newer layout: a bilingual table. Its Hindi extracts garbled, so only the English labels count.
// A label is centred in its row, and so stands in the middle of a long value.

const APPLICATION_LABEL = new RegExp(anyOf('Application Number:'), 'i');
const APPLICATION_NO = new RegExp(String.raw`${APPLICATION_LABEL.source} ?(?:IRDI\W*)?(\d{4,9})\b`, 'i');
const JOURNAL_NO = new RegExp(String.raw`${anyOf('Journal Number:')} ?(\d{1,5})\b`, 'i');
const HEAD = new RegExp(
  anyOf(
    'Journal Number',
    'Date of Filing',
    'Intellectual Property INDIA',
    'PUBLICATION DETAILS',
    'Application Details',
  ),
);
const PROPRIETOR = new RegExp(anyOf('Proprietor/Applicant'), 'i');
const CLASS_ROW = new RegExp(`(?:^|/ ?)${anyOf('Class')}$`);
const USED_SINCE = new RegExp(anyOf('Used Since', 'Jurisdiction'));
const JURISDICTION = new RegExp(`(?:^|/ ?)${anyOf('Jurisdiction')}`);
const MARK_LABEL = new RegExp(String.raw`${anyOf('Advertised Trade Mark')}\W*$`, 'i');
const GOODS_START = /^Class ?\d{1,2} ?:/i;
const USE = new RegExp(String.raw`^(Class ?\d+ ?: ?)?(${PRINTED_DAY}|Proposed to be Used)\W*$`, 'i');
const ONLY_DAYS = new RegExp(`^(${PRINTED_DAY} ?)+$`);
// A mark proposed as well known is printed in a like table, under a number that is no application's.
const WELL_KNOWN = /well\W{0,3}known/i;
const DIVIDER = /ADVERTISED APPLICATIONS/;

// Where the values usually start, as a share of the page's width.
const USUAL_VALUE_EDGE = 0.35;
const MOST_HEAD_LINES = 10;
const MOST_MARK_LINES = 12;

function headOf({ lines }: PageText): Line[] {
  const top = linesBefore(lines, findLine(lines, PROPRIETOR)).slice(0, MOST_HEAD_LINES);
  if (!findLine(top, APPLICATION_LABEL)) return [];
  const end = top.findLastIndex(({ text }) => HEAD.test(text)) + 1;
  return top.slice(0, ONLY_DAYS.test(top[end]?.text ?? '') ? end + 1 : end);
}

function bodyOf(page: PageText): Line[] {
  return page.lines.slice(headOf(page).length);
}

function isAbove(line: Place, place: Place): boolean {
  return line.page < place.page || (line.page === place.page && line.y < place.y);
}

function columnOf(lines: Line[], from: number, to: number): Line[] {
  return [...new Set(lines.map(({ page }) => page))].flatMap((page) => {
    const pieces = lines.filter((line) => line.page === page).flatMap((line) => line.pieces);
    return linesOf(
      page,
      pieces.filter(({ x }) => from <= x && x < to),
    );
  });
}

function valueEdgeOf(table: Line[], pageWidth: number): number {
  const goods = table.flatMap(({ pieces }) => pieces).find(({ text }) => GOODS_START.test(text));
  return goods ? goods.x - goods.size / 2 : USUAL_VALUE_EDGE * pageWidth;
}

/** The first row's value reaches as far below its label as it starts above it. */
function proprietorIn(labels: Line[], values: Line[]): string {
  const [label, first] = [findLine(labels, PROPRIETOR), values[0]];
  if (!label || !first) return '';
  const end = { page: label.page, y: 2 * label.y - first.y + label.size * 0.8 };
  return textOf(values.filter((line) => isAbove(line, end)));
}

function rowTopOf(label: Line): Place {
  return { page: label.page, y: label.y - label.size };
}

function classesAndGoodsIn(labels: Line[], values: Line[]): Pick<Advertisement, 'classes' | 'goods'> {
  const [classLabel, nextLabel] = [findLine(labels, CLASS_ROW), findLine(labels, USED_SINCE)];
  const rows = values.filter(
    (line) =>
      !(classLabel && isAbove(line, rowTopOf(classLabel))) &&
      (!nextLabel || isAbove(line, rowTopOf(nextLabel))),
  );
  const start = findLine(rows, GOODS_START);
  const goods = rows.slice(
    start ? rows.indexOf(start) : 1,
    rows.findLastIndex(({ text }) => !USE.test(text)) + 1,
  );
  return classesAndGoods(classLabel ? parseInt(rows[0]?.text ?? '', 10) : NaN, textOf(goods));
}

function dayIn(lines: Line[]): Day | null {
  return parseDay(new RegExp(PRINTED_DAY).exec(textOf(lines))?.[0] ?? '');
}

function applicationNoOf(page: PageText): string | undefined {
  return APPLICATION_NO.exec(textOf(headOf(page)))?.[1];
}

function starts(page: PageText): boolean {
  return headOf(page).length > 0;
}

async function continues(earlier: Pages, page: PageText, hasPicture: PictureCheck): Promise<boolean> {
  if (starts(page))
    return applicationNoOf(page) === applicationNoOf(earlier[0]) && !findLine(page.lines, PROPRIETOR);
  if (findLine(page.lines.slice(0, 3), JOURNAL_TITLE) || findLine(page.lines, DIVIDER)) return false;
  const lines = earlier.flatMap(bodyOf);
  const label = findLine(lines, MARK_LABEL);
  if (!label) return true;
  const markEnd = linesAfter(lines, label).at(-1);
  if (markEnd) return earlier.slice(-1).every(isFull) && haveSameSize(markEnd, page.lines[0]);
  if (page.number > label.page + 1 || page.lines.length > MOST_MARK_LINES) return false;
  return !(await hasPicture({ from: label, to: { page: label.page, y: Infinity } }));
}

function read(pages: Pages): Advertisement | null {
  const [first] = pages;
  const applicationNo = applicationNoOf(first);
  if (!applicationNo) return null;
  const [head, lines] = [headOf(first), pages.flatMap(bodyOf)];
  const markLabel = findLine(lines, MARK_LABEL);
  const table = linesBefore(lines, markLabel);
  const edge = valueEdgeOf(table, first.width);
  const [labels, values] = [columnOf(table, 0, edge), columnOf(table, edge, Infinity)];
  if (!findLine(labels, CLASS_ROW) && findLine(first.lines, WELL_KNOWN)) return null;
  const end = { page: first.number + pages.length - 1, y: Infinity };
  return {
    applicationNo,
    mark: textOf(linesAfter(lines, markLabel)),
    ...classesAndGoodsIn(labels, values),
    filedOn: dayIn(columnOf(head, 0, first.width / 2)),
    proprietor: proprietorIn(labels, values),
    office: trademarkOfficeIn(findLine(table, JURISDICTION)?.text ?? ''),
    journalNo: Number(JOURNAL_NO.exec(textOf(head))?.[1]) || null,
    publishedOn: dayIn(columnOf(head, first.width / 2, Infinity)),
    markArea: { from: markLabel ?? end, to: end },
    isInternational: textOf(head).includes('IRDI'),
    holdsAnother: findLine(lines, JOURNAL_NO) !== undefined,
  };
}

export const tableLayout: Layout = { starts, continues, read };
