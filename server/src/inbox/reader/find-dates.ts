import { type Day, parseDay } from '@mohar/domain/india/dates';
import { type Found, gist, type PaperText } from './paper-text';

/** Null for one that is no day when read day first. It still counts against any other with the same label. */
export type FoundDate = Found<Day | null>;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const HINDI_MONTHS =
  'जनवरी फ़?रवरी मार्च अप्रैल मई जून जुलाई अगस्त सित(?:ं|म्)बर अक्[टत]ूबर नव(?:ं|म्)बर दिस(?:ं|म्)बर'.split(' ');
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  );
const DAY_WORDS = [
  ...ORDINALS,
  ...ORDINALS.slice(0, 9).map((unit) => `twenty ${unit}`),
  'thirtieth',
  'thirty first',
];

export const MONTH = [...MONTHS, 'sept', ...MONTHS.map((name) => name.slice(0, 3)), ...HINDI_MONTHS]
  .join('|')
  .replace(/[il]/g, '[il1]')
  .replaceAll('o', '[o0]');
// Scans give O for 0, and I or l for 1.
const DIGIT = String.raw`[\dOoIl]`;
const GAP = String.raw`[\s,._…/'’"”-]{0,40}`;
const DAY = String.raw`(?<!\d:?)(?:[0-3]|\b[OIl])?\d|${DAY_WORDS.toReversed().join('|').replaceAll(' ', GAP)}`;
const ENDING = String.raw`(?:\s?(?:st|nd|rd|th))?`;
const YEAR = String.raw`(?:19|2[0O])${DIGIT}{2}`;

const IN_FIGURES = new RegExp(
  String.raw`(?<!\d[/-]?)((?:\d|(?<![A-Za-z])[OIl])?\d|\d[OIl]) ?[/.-]\s?(${DIGIT}{1,2}) ?[/.-]\s?(${YEAR}(?=\d\d?[:.]\d\d|\D)|(?<! )\d\d(?![\d:]|[./-]\d| ?[ap]\.?m))`,
  'g',
);
const YEAR_FIRST = /(?<![\d/-])(20\d\d)[/.-](\d\d)[/.-](\d\d)(?!\d)/g;
const DAY_THEN_MONTH = new RegExp(
  String.raw`(${DAY})${ENDING}${GAP}(?:day${GAP})?(?:of${GAP})?(${MONTH})(?:${GAP}(?:in the year )?(${YEAR})(?=\d\d?:|\D)|[/'’-](\d\d)(?![\d:]))`,
  'gi',
);
const MONTH_THEN_DAY = new RegExp(
  String.raw`(${MONTH})[\s.-]{0,2}(\d\d?)${ENDING}[\s,.-]{1,3}(${YEAR})(?!\d)`,
  'gi',
);

/** A scan can lose a digit with no doubt shown, most often one of a pair: 1/03/2026 or "1th" for the 11th. */
const LOST_DIGIT = /^(\w\W+\w\w|\w\w\W+\w)\W+\w+$|^[123] ?th/;

export function asDigits(scanned: string): string {
  return scanned.replace(/o/gi, '0').replace(/[il]/gi, '1');
}

function monthNumber(month: string): number {
  const isNamed = (name: string, at: number): boolean =>
    (month.length > 2 &&
      gist(month.replaceAll('1', 'i').replaceAll('0', 'o')).startsWith(gist(name.slice(0, 3)))) ||
    new RegExp(`^${HINDI_MONTHS[at]}$`).test(month);
  return MONTHS.findIndex(isNamed) + 1 || Number(asDigits(month));
}

export function dayFrom(day: string = '', month: string = '', year: string = ''): Day | null {
  const dayNumber = Number(asDigits(day)) || DAY_WORDS.findIndex((words) => gist(words) === gist(day)) + 1;
  return parseDay(`${dayNumber} ${monthNumber(month)} ${asDigits(year).padStart(4, '20')}`);
}

/** Every date on the paper, in reading order. */
export function findDates(paper: PaperText): FoundDate[] {
  const read = (pattern: RegExp, toDay: (parts: string[]) => Day | null): FoundDate[] =>
    paper.findAll(pattern).map((found) => {
      const [written, ...parts] = found.value;
      return {
        ...found,
        value: paper.cellOf(found).chances && LOST_DIGIT.test(written) ? null : toDay(parts),
      };
    });
  return [
    ...read(IN_FIGURES, ([day, month, year]) => dayFrom(day, month, year)),
    ...read(YEAR_FIRST, ([year, month, day]) => dayFrom(day, month, year)),
    ...read(DAY_THEN_MONTH, ([day, month, year, shortYear]) => dayFrom(day, month, year ?? shortYear)),
    ...read(MONTH_THEN_DAY, ([month, day, year]) => dayFrom(day, month, year)),
  ]
    .sort((a, b) => a.start - b.start)
    .filter(({ start }, at, all) => start >= (all[at - 1]?.end ?? 0));
}
