import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { withoutNumberLabel } from '@mohar/domain/matters/numbers';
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
  if (exponent)
    throw invalidFields({ [column]: 'The spreadsheet has rounded it. Format the column as text' });
  if (FORMULA_ERROR.test(cell)) throw invalidFields({ [column]: 'Its formula has failed. Type the number' });
  const number = withoutNumberLabel(cell);
  if (GROUPED_NUMBER.test(number)) return number.replace(/\D/g, '');
  return SPREADSHEET_NUMBER.test(number) ? number.replace(/\.0+$|\D/g, '') : number;
}

export function classesIn(cell: string, column: string): string[] {
  const classes = cell
    .replace(CLASS_WORD, ' ')
    .replace(GOODS_AFTER_CLASS, '$1 ')
    .replace(/[.,]0+\b/g, ' ')
    .split(/[\s,;&+/|'()[\]]+|and/i)
    .filter(Boolean);
  // The Registry gives a mark in several classes the class 99, at times with the real ones after it.
  if (classes[0] === '99') {
    classes.shift();
    if (classes.length === 0)
      throw invalidFields({ [column]: '99 stands for several classes. List them, such as 9, 35' });
  }
  if (/\d\s*([-–]|to)\s*\d/i.test(classes.join(' ')))
    throw invalidFields({ [column]: 'List each class, such as 29, 30, 31' });
  if (classes.length > 45) throw invalidFields({ [column]: 'There are only 45 classes' });
  return classes;
}

/** People write "N/A" or a dash for an empty cell. A mark, though, may be called anything. */
export function withoutFillers<Key extends string>(
  cells: Record<Key, string>,
  markColumn: NoInfer<Key>,
): Record<Key, string> {
  const emptied = Object.entries<string>(cells).map(([key, cell]) => [
    key,
    key !== markColumn && NOTHING.test(cell) ? '' : cell,
  ]);
  return Object.fromEntries(emptied);
}

/** A line for each cell that a refusal names. Any other error is thrown again. */
export function describeFaults<Key extends string>(
  error: unknown,
  cells: Record<Key, string>,
  columns: TableColumns<Key>,
): string {
  if (!(error instanceof Refusal)) throw error;
  return (Object.entries(error.body.fields ?? {}) as [Key, string][])
    .map(([column, message]) => {
      const quoted = cells[column] && ` “${cells[column].slice(0, 40)}”`;
      return `${columns[column].headers[0]}${quoted}: ${message}`;
    })
    .join('\n');
}
