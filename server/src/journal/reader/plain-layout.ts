import { parseDay } from '@mohar/domain/india/dates';
import { trademarkOfficeIn } from '@mohar/domain/paperwork/offices';
import {
  type Advertisement,
  anyOf,
  classesAndGoods,
  JOURNAL_TITLE,
  type Layout,
  type Pages,
  PRINTED_DAY,
} from './layout';
import {
  findLine,
  haveSameSize,
  isFull,
  type Line,
  linesAfter,
  linesBefore,
  type PageText,
  startsParagraph,
  textOf,
} from './page-text';

// The older layout: unlabelled paragraphs under a heading that names the issue and the class.

const HEADING = new RegExp(
  String.raw`${JOURNAL_TITLE.source}\W*(\d{1,5})\W+(${PRINTED_DAY})\W*${anyOf('Class')}\W*(\d{1,2})\b`,
  'i',
);
const NUMBER_AND_DAY = new RegExp(String.raw`^(\d(?: ?\d){3,8}) (${PRINTED_DAY})$`);
// The Journal's typeface joins "ti" into one glyph, which is lost in extraction.
const NOTE_UNDER_MARK = new RegExp(
  `^(${anyOf('Priority claimed', 'Series trade mark')}|(re-?)?adver.{0,3}sed ?(before|under|as)|(cer.{0,5}ca.{0,3}on|collec.{0,3}ve) (trade ?)?mark)`,
  'i',
);
const INTERNATIONAL_NUMBER = /^\W*International ?Reg\w* ?No/i;
const USE = new RegExp(`^${anyOf('Proposed to be Used', 'Used Since')}`, 'i');
const ASSOCIATION = new RegExp(String.raw`^(${anyOf('To be associated with')}.*|[\d, ]+)$`, 'i');
const OFFICE = /^(MUMBAI|(NEW)?DELHI|KOLKATA|CHENNAI|AHMEDABAD|IRDIVISION)$/i;
const CLASS_MARKER = /\bCl ?\. ?(\d{1,2}) ?[;:] ?/gi;
const CONDITION =
  /^((nil|n\/?a|none)\W*$|registration of this trade ?mark|this is (subject to|(a )?condition)|(mark |it is )?subject to (association|(the )?(condition|mark)|no exclusive|use|restrict|disclaim)|(the |this )?(trade ?)?(mark|label)s? (shall|should|is to|to be|will be|must|be) |no exclusive right|to be (used as|associated)|(the )?applicants? (shall|will) |disclaimer\b|(the )?(goods|services)\S* (for sale|to be sold|restricted) |associated? with (application|\d)|(for sale in|accepted for) the states?\b)/i;
const SECTION_TITLE =
  /^(index|corrigend\w+|(public |official )?(notices?|notes)|advertised applications|applications? advertised.*|international registrations? designating.*|(list of |following )?(trade ?marks? )?(registered|renewed|removed)( trade ?marks?)?|post registration.*|class\W*\d+(\W+\d+)?)\W*$/i;

const MARK_ENLARGEMENT = 1.2;
// In type this much larger, even COLLECTIVE MARKET is a mark and no note.
const SURE_MARK_ENLARGEMENT = 1.8;
// A line that ends short of this share of the page's width did not wrap.
const WRAPS_FROM = 0.75;

function headingOf({ lines }: PageText): { parts: RegExpExecArray; lines: Line[] } | undefined {
  for (let count = 1; count <= 3; count++) {
    const parts = HEADING.exec(textOf(lines.slice(0, count)));
    if (parts) return { parts, lines: lines.slice(0, count) };
  }
  return undefined;
}

function bodyOf(page: PageText): Line[] {
  return page.lines.slice(headingOf(page)?.lines.length);
}

function wrapsFrom(line: Line, above: Line, pageWidth: number): boolean {
  return above.x + above.width >= WRAPS_FROM * pageWidth && !startsParagraph(line, above);
}

function markIn(above: Line[], numberLine: Line): string {
  const note = findLine(
    above.filter(({ size }) => size < SURE_MARK_ENLARGEMENT * numberLine.size),
    NOTE_UNDER_MARK,
  );
  const large = above.filter((line) => line !== note && line.size > MARK_ENLARGEMENT * numberLine.size);
  return textOf(large.length > 0 ? large : linesBefore(above, note));
}

function proprietorIn(below: Line[], pageWidth: number): string {
  const lines = linesBefore(below, findLine(below, USE)).filter(
    ({ text }) => !INTERNATIONAL_NUMBER.test(text),
  );
  const address = lines.find((line, at) => {
    const above = lines[at - 1];
    return above && !wrapsFrom(line, above, pageWidth);
  });
  return textOf(linesBefore(lines, address));
}

function officeLineIn(below: Line[]): Line | undefined {
  const isOffice = ({ text }: Line): boolean => OFFICE.test(text.replaceAll(' ', ''));
  // An address can end in a line that says only "MUMBAI" too.
  const use = findLine(below, USE);
  return use ? linesAfter(below, use).find(isOffice) : below.findLast(isOffice);
}

function goodsAndCondition(below: Line[]): Line[] {
  const lines = linesAfter(below, officeLineIn(below) ?? findLine(below, USE));
  const start = lines.findIndex(({ text }) => !ASSOCIATION.test(text));
  return start < 0 ? [] : lines.slice(start);
}

/** No label parts goods from a condition, which shows only by its change of typeface or its stock wording. */
function goodsIn(below: Line[], pageWidth: number): string {
  const lines = goodsAndCondition(below);
  const lastClassAt = lines.findLastIndex(({ text }) => text.search(CLASS_MARKER) === 0);
  const condition = lines.find((line, at) => {
    const above = lines[at - 1];
    if (!above || at <= lastClassAt) return false;
    const changesType = line.pieces.every(({ font }) => font !== above.font);
    if (changesType && startsParagraph(line, above)) return true;
    const runsOn = !changesType && line.page === above.page && wrapsFrom(line, above, pageWidth);
    return !runsOn && CONDITION.test(line.text);
  });
  return textOf(linesBefore(lines, condition)).replace(CLASS_MARKER, 'Class $1: ');
}

function continues(earlier: Pages, page: PageText): boolean {
  const [before, body] = [earlier.flatMap(bodyOf), bodyOf(page)];
  const numberLine = findLine(before, NUMBER_AND_DAY);
  const hasTitle = findLine(page.lines.slice(0, 3), JOURNAL_TITLE) !== undefined;
  // A tall logo pushes itself, or everything under it, on to the next page.
  if (!numberLine) return !hasTitle && earlier.length < 3;
  const [first] = body;
  if (!first || findLine(body, NUMBER_AND_DAY) || (hasTitle && !headingOf(page))) return false;
  if (first.size > MARK_ENLARGEMENT * numberLine.size) return false;
  if (findLine(before, USE) && findLine(body, USE)) return false;
  const overflowed = earlier.slice(-1).every(isFull);
  const looksAlike = haveSameSize(first, before.at(-1));
  if (SECTION_TITLE.test(first.text)) return overflowed && looksAlike;
  return overflowed || looksAlike || goodsIn(linesAfter(before, numberLine), page.width) === '';
}

function read(pages: Pages): Advertisement | null {
  const [first] = pages;
  const [, journalNo, publishedOn = '', declaredClass] = headingOf(first)?.parts ?? [];
  const lines = pages.flatMap(bodyOf);
  const numberLine = findLine(lines, NUMBER_AND_DAY);
  if (!numberLine) return null;
  const [, applicationNo = '', filedOn = ''] = NUMBER_AND_DAY.exec(numberLine.text) ?? [];
  const below = linesAfter(lines, numberLine);
  return {
    applicationNo: applicationNo.replaceAll(' ', ''),
    mark: markIn(linesBefore(lines, numberLine), numberLine),
    ...classesAndGoods(Number(declaredClass), goodsIn(below, first.width)),
    filedOn: parseDay(filedOn),
    proprietor: proprietorIn(below, first.width),
    office: trademarkOfficeIn(officeLineIn(below)?.text ?? ''),
    journalNo: Number(journalNo) || null,
    publishedOn: parseDay(publishedOn),
    markArea: { from: { page: first.number, y: 0 }, to: numberLine },
    isInternational: findLine(lines, INTERNATIONAL_NUMBER) !== undefined,
    holdsAnother: findLine(below, NUMBER_AND_DAY) !== undefined,
  };
}

export const plainLayout: Layout = { starts: (page) => headingOf(page) !== undefined, continues, read };
