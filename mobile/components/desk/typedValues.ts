import { rupees } from '@mohar/domain/contract/fields';
import { formatInstant, parseDay } from '@mohar/domain/india/dates';
import { toLatinDigits } from '@mohar/domain/india/digits';
import { reach, type Schema, type SchemaDescription, type SchemaInnerTypeDescription } from 'yup';
import { formatRupees, rupeesToPaise } from './kit';

export type Kind =
  'flag' | 'choice' | 'choices' | 'lines' | 'rupees' | 'day' | 'instant' | 'paragraph' | 'line';

/** What a contract says about one field. */
export interface Rules {
  kind: Kind;
  options: string[];
  isOptional: boolean;
  min: number;
  max: number;
}

const LONGEST_LINE = 200;

export function rulesOf(schema: Schema, name: string): Rules {
  const field = reach(schema, name).describe() as SchemaInnerTypeDescription;
  const { type, tests, nullable } = field;
  const options = ((field.innerType as SchemaDescription | undefined) ?? field).oneOf as string[];
  const has = (test: string): boolean => tests.some((each) => each.name === test);
  const limit = (end: 'min' | 'max'): number =>
    Number(tests.find((each) => each.name === end)?.params?.[end] ?? 0);
  const kinds: [Kind, boolean][] = [
    ['flag', type === 'boolean'],
    [type === 'array' ? 'choices' : 'choice', options.length > 0],
    ['lines', type === 'array'],
    ['rupees', name.endsWith('Inr')],
    ['day', has('day')],
    ['instant', has('instant')],
    ['paragraph', limit('max') > LONGEST_LINE && !has('email')],
  ];
  return {
    kind: kinds.find(([, fits]) => fits)?.[0] ?? 'line',
    options,
    isOptional: nullable || (type === 'array' && limit('min') === 0),
    min: limit('min'),
    max: limit('max'),
  };
}

/** A stored value as its control shows it. */
export function toTyped({ kind }: Rules, value: unknown): unknown {
  if (kind === 'flag') return value === true;
  if (value === null || value === undefined) return kind === 'choices' ? [] : '';
  if (kind === 'lines') return (value as string[]).join('\n');
  if (kind === 'rupees') return formatRupees(Number(value)).slice(1);
  return kind === 'instant' ? formatInstant(String(value), 'DD/MM/YYYY HH:mm') : value;
}

/** A day and a time in India, on either clock. */
function parseInstant(text: string): string | null {
  const [, date = '', hour, minute, half] =
    /^(.+?),?\s+([01]?\d|2[0-3])(?:[:.]([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/.exec(
      toLatinDigits(text).toLowerCase(),
    ) ?? [];
  const day = parseDay(date);
  if (!day || !(minute || half) || (half === 'a' && Number(hour) > 12)) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${day}T${String(hours).padStart(2, '0')}:${minute ?? '00'}:00+05:30`;
}

/** What was typed, as the contract takes it. The contract's own messages would speak of paise and ISO times. */
export function fromTyped({ kind, min, max }: Rules, typed: unknown): { value?: unknown; fault?: string } {
  if (typeof typed !== 'string') return { value: typed };
  const text = typed.trim();
  if (kind === 'lines') return { value: text.split('\n').filter((line) => line.trim()) };
  if (!text) return { value: null };
  if (kind === 'rupees') {
    const amount: unknown = rupees('').cast(text, { assert: false });
    const value = typeof amount === 'number' && !/\.\d{3}/.test(String(amount)) ? rupeesToPaise(amount) : NaN;
    return value >= min && value <= max
      ? { value }
      : { fault: `Enter an amount from ${formatRupees(min)} to ${formatRupees(max)}` };
  }
  if (kind !== 'instant') return { value: typed };
  const value = parseInstant(text);
  return value ? { value } : { fault: 'Enter a date and a time, such as 05/03/2027 2:30 pm' };
}
