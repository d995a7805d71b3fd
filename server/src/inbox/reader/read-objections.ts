import { type Objection, OBJECTION_NAMES, OBJECTIONS } from '@mohar/domain/docket/objections';
import { type CitedMark, MAX_CITED_GOODS_LETTERS, MAX_CITED_MARKS } from '@mohar/domain/docket/step-details';
import type { Right } from '@mohar/domain/rights/names';
import { asDigits, findDates, type FoundDate } from './find-dates';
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

// A report may give a ground in the Act's words, with no number.
const GROUNDS: Partial<Record<Objection, RegExp>> = {
  not_distinctive: cue(
    '(?:section|sec|s) 91a(?!nd)',
    'devoid of (?:any)? distinctive',
    '(?:non|not|lacks?) distinctive',
    '(?:not |in)capable of distinguishing',
  ),
  descriptive: cue(
    '(?:section|sec|s|and) 91b',
    'designate the kind',
    'kind quality',
    'descriptive',
    'intended purpose',
  ),
  customary: cue('(?:section|sec|s|and) 91c', 'customary in the'),
  prohibited: cue(
    'section 92',
    'deceive the public',
    'religious susceptib',
    'scandalous',
    'emblems and names',
  ),
  shape: cue('section 93', 'shape of (?:the)? goods'),
  similar_mark: cue(
    '(?:section|sec|under s|us) 11(?![02-9])',
    'relative grounds',
    '(?:similar|identical) (?:to|with)? (?:an|the)? earlier',
    'likelihood of confusion',
    'similar (?:trade)? marks? (?:is|are)* already',
  ),
  well_known_mark: cue('section 112', 'well known (?:trade)? mark'),
  specification: cue(
    'specification [a-z]{0,40} (?:vague|wide|broad)',
    'not (?:fall|falling) (?:in|under) class',
  ),
  not_new: cue('lacks?(?:ing|s)? (?:of|in)? novelty', 'not (?:novel|new)', 'anticipated by'),
  obvious: cue(
    'lacks?(?:ing|s)? (?:of|in|an)? inventive',
    'not (?:involve|constitute) (?:an|any)? inventive',
    'obvious to a',
    'novelty and inventive step',
  ),
  not_patentable: cue('not patentable', '(?:within|under) (?:the scope of)? section 3[a-p]'),
  unclear: cue('not (?:clear|sufficiently|fully)', 'unclear', 'section 10[45]'),
};

const CITATIONS_START =
  /search ?report *$|conflict|relative ?grounds|similar|identical|resembl|(?:earlier|prior|existing) ?(?:trade ?)?(?:marks?|registrations?|applications?)|cited|citation|\bs(?:ection|ec)?\.? ?11\b/im;
// The class can touch the number, and the mark the class.
const CITED_NUMBER = /(?<![\d/]|\d-)(\d[\dOIl]{5}\d(?=\d{0,2}(?![\d/]))|\d{5,6}(?![\d/]))/g;
const NAMES_A_MARK = label('(?:application|appl?n?|mark|tm|registration|regn?)s? (?:nos?|numbers?)', 'nos?');
const NAMES_SOMETHING_ELSE = label(
  '(?:ph|phone|tel|fax|(?<!ap)pin|code|receipt|certificate|ref|plot|box|survey|user|id|letter|dispatch) (?:no)?',
);
const ENDS_ROW = cue('^(?:application date|goods|user date|class \\d)');
const STATUS =
  /\b(registered|objected|opposed|advertised|accepted|abandoned|refused|withdrawn|removed|cancelled)\b(?! office)/gi;
const CLASS_AND_MARK =
  /^[\s,(:-]*(?:(?:in )?class ?)?(\d\d?)(?![\d/.-])[\s,):-]*(\p{Lu}[\p{Lu}\d&'. -]*?(?= \d{4}\b| *[\t\n,;()]))?/u;
const COLUMNS = {
  mark: cue('conflicting', '^(?:trade|cited)? mark$'),
  proprietor: cue('^(?:proprietor|owner) (?:name)?$'),
};
const MOST_WRAPPED_ROWS = 4;
const OPENS_ENTRY = /^(\d\d?[.)]?\s)?\d[\dOIl]{3,7}\d\b/;
const FILING_DATE = label('application date', 'date of application', 'filing date');
const GOODS = /^goods ?(?:\/|&|and|or)? ?(?:services?)?(?: details)?[\s:-]*(?:\[class ?: ?\d+\])?/im;
const ENDS_GOODS =
  /\n(?:appl(?:ication)?\.? ?(?:no|number|date)|user? (?:date|detail)|valid up|page \d|note\b|https?:|.*(?:search ?report|registrar|examiner)|\d+[.)] )/i;

export function readGrounds(paper: PaperText, right: Right): Objection[] {
  const words = gist(paper.text.split(/search ?report *$/im)[0] ?? '');
  return OBJECTION_NAMES.filter(
    (ground) => OBJECTIONS[ground].track === right && GROUNDS[ground]?.test(words),
  );
}

export function citationsStart(paper: PaperText): number {
  return CITATIONS_START.exec(paper.text)?.index ?? Infinity;
}

/** A table's cell under this heading, with the lines that it wraps onto. */
function wrappedCell(paper: PaperText, number: PlacedCell, heading: RegExp): string | undefined {
  const at = paper.rows.indexOf(number.neighbours);
  const head = paper.rows
    .slice(0, at)
    .findLast((row) => row.length > 2 && row.some(({ text }) => heading.test(gist(text))))
    ?.find(({ text }) => heading.test(gist(text)));
  if (!head) return undefined;
  const below = paper.rows.slice(at + 1, at + MOST_WRAPPED_ROWS);
  const next = below.findIndex(
    (row) => row.some((cell) => overlap(cell, number) > 0) || ENDS_ROW.test(gist(textOfRow(row))),
  );
  const parts = [number.neighbours, ...below.slice(0, next < 0 ? undefined : next)].flatMap(
    (row) => row.find((cell) => cell !== number && overlap(cell, head) > 0)?.text ?? [],
  );
  // Cells wrap inside words, which leaves a letter or two on the next line.
  return (
    parts
      .join('\n')
      .replace(/\n(?=\p{L}{1,2}$)/u, '')
      .replaceAll('\n', ' ') || undefined
  );
}

/** A search report gives a mark's filing date and goods on the lines under its row. */
function readUnderRow(
  paper: PaperText,
  number: PlacedCell,
  dates: FoundDate[],
): Pick<CitedMark, 'goods' | 'filedOn'> {
  const below = paper.rows.slice(paper.rows.indexOf(number.neighbours) + 1);
  const next = below.find((row) => OPENS_ENTRY.test(textOfRow(row)));
  const [from = paper.text.length, to = paper.text.length] = [below[0]?.[0]?.start, next?.[0]?.start];
  const [, listed, ...others] = paper.text.slice(from, to).split(GOODS);
  // A second list belongs to a mark whose number was not read, so where the first ends is unknown.
  if (others.length > 0) return {};
  const goods = listed?.split(ENDS_GOODS)[0]?.replace(/\s+/g, ' ').trim();
  const filings = dates.filter(
    (date) => date.start >= from && date.start < to && FILING_DATE.test(gist(paper.before(date))),
  );
  return {
    // Half a list would let a reply say that the goods differ when they may not.
    goods: goods && goods.length <= MAX_CITED_GOODS_LETTERS ? goods : undefined,
    filedOn: agreed(paper, filings)?.value ?? undefined,
  };
}

function describeCited(paper: PaperText, found: Found<string>, dates: FoundDate[]): CitedMark {
  const cell = paper.cellOf(found);
  const [, classText = '', markBeside] =
    CLASS_AND_MARK.exec(paper.after(found, 120).replace(/class/i, 'class')) ?? [];
  const niceClass = Number(classText);
  const mark =
    wrappedCell(paper, cell, COLUMNS.mark)?.replace(new RegExp(`^${classText} ?`), '') ?? markBeside;
  return {
    number: found.value,
    mark: mark?.slice(0, 200),
    niceClass: (niceClass >= 1 && niceClass <= 45) || niceClass === 99 ? niceClass : undefined,
    proprietor: wrappedCell(paper, cell, COLUMNS.proprietor)?.slice(0, 200),
    // The last, since an address may hold "Registered Office".
    status: cell.neighbours.length > 2 ? textOfRow(cell.neighbours).match(STATUS)?.at(-1) : undefined,
    ...readUnderRow(paper, cell, dates),
  };
}

/** The earlier marks, without the application itself, which its own search often finds. */
export function readCited(paper: PaperText, ownNumber: string | undefined): Found<CitedMark>[] {
  const from = citationsStart(paper);
  const dates = findDates(paper);
  const numbers = paper
    .findAll(CITED_NUMBER)
    .map((found) => ({ ...found, value: asDigits(found.value[0]) }))
    .filter((found) => {
      const [before, after] = [paper.before(found), paper.after(found)];
      if (
        found.start < from ||
        found.value === ownNumber ||
        NAMES_SOMETHING_ELSE.test(gist(before.split('\n').at(-1) ?? ''))
      )
        return false;
      const opensRow = /\n(\d\d?[.)]?\s)?$/.test(before) && /^[ \t]?\d\d?(?![\d/])/.test(after);
      // Six digits are more often a postal code, and eight a telephone.
      const isPlain = found.value.length === 7 && !/^\d/.test(after);
      return paper.isLegible(found) && (isPlain || opensRow || NAMES_A_MARK.test(gist(before)));
    });
  return numbers
    .filter(({ value }, at) => numbers.findIndex((other) => other.value === value) === at)
    .slice(0, MAX_CITED_MARKS)
    .map((found) => ({ ...found, value: describeCited(paper, found, dates) }));
}
