import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { toLatinDigits } from '@mohar/domain/india/digits';
import { withoutNumberLabel } from '@mohar/domain/matters/numbers';
import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase, type Words } from '@mohar/domain/wording/phrase';
import type { TableColumns } from './find-header';

const NOTHING = /^([-–—]+|n\.?\/?a\.?|#n\/a|nil|none|null)$/i;
const SPREADSHEET_NUMBER = /^'?\d[\d,]*(\.0+)?$/;
const WITH_EXPONENT = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i;
const GROUPED_NUMBER = /^\d{1,3}([.\s]\d{3})+$/;
const FORMULA_ERROR = /^#[A-Z\d/]+[!?]$/;
const CLASS_WORD = /\bcl(ass(es)?)?(?![a-z])(\s*nos?\b)?[\s.:–-]*/gi;
// As in "30 (Tea, coffee)" and "30 - Tea".
const GOODS_AFTER_CLASS = /(\d)\s*(\(\p{L}[^)\d]*\)|[:–-]\s*\p{L}\D*([,;\n]|$))/gu;

/** An office's number, without what a spreadsheet has added. A refusal names `column`. */
export function numberIn(cell: string, column: string): string {
  const [, units, decimals = '', exponent] = WITH_EXPONENT.exec(cell) ?? [];
  if (decimals.length === Number(exponent)) return units + decimals;
  if (exponent) throw invalidFields({ [column]: phrase('tables.cell.rounded') });
  if (FORMULA_ERROR.test(cell)) throw invalidFields({ [column]: phrase('tables.cell.formula') });
  const number = withoutNumberLabel(cell);
  if (GROUPED_NUMBER.test(number)) return number.replace(/\D/g, '');
  return SPREADSHEET_NUMBER.test(number) ? number.replace(/\.0+$|\D/g, '') : number;
}

export function classesIn(cell: string, column: string): string[] {
  const classes = toLatinDigits(cell)
    .replace(CLASS_WORD, ' ')
    .replace(GOODS_AFTER_CLASS, '$1 ')
    .replace(/[.,]0+\b/g, ' ')
    .split(/[\s,;&+/|'()[\]]+|and/i)
    .filter(Boolean);
  // The Registry gives a mark in several classes the class 99, at times with the real ones after it.
  if (classes[0] === '99') {
    classes.shift();
    if (classes.length === 0) throw invalidFields({ [column]: phrase('tables.cell.severalClasses') });
  }
  if (/\d\s*([-–]|to)\s*\d/i.test(classes.join(' ')))
    throw invalidFields({ [column]: phrase('tables.cell.classRange') });
  if (classes.length > 45) throw invalidFields({ [column]: phrase('tables.cell.tooManyClasses') });
  return classes;
}

/** People write "N/A" or a dash for an empty cell. A mark, though, may be called anything. */
export function withoutFillers<Key extends string>(
  cells: Record<Key, string>,
  markColumn: NoInfer<Key>,
): Record<Key, string> {
  const emptied = { ...cells };
  for (const key in cells)
    if (cells[key] && key !== markColumn && NOTHING.test(cells[key])) emptied[key] = '';
  return emptied;
}

/** A line for each cell that a refusal names. Any other error is thrown again. */
export function describeFaults<Key extends string>(
  error: unknown,
  cells: Record<Key, string>,
  columns: TableColumns<Key>,
): Phrase {
  if (!(error instanceof Refusal)) throw error;
  const faults = (Object.entries(error.phrased.fields ?? {}) as [Key, Words][]).map(([key, message]) => {
    const [column] = columns[key].headers;
    return cells[key]
      ? phrase('tables.cell.fault', { column, cell: cells[key].slice(0, 40), message })
      : phrase('tables.cell.blankFault', { column, message });
  });
  return lines(...faults);
}
