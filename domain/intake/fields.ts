import * as yup from 'yup';
import { choice, day, line, optional } from '../contract/fields';
import type { InputContext } from '../contract/parse-input';
import { type Day, dayInIndia } from '../india/dates';
import { phrase, type Words } from '../wording/phrase';
import { toLatinDigits } from '../india/digits';

/** One of the keys of a table of labels. */
export function labelledChoice<Key extends string>(
  labels: Record<Key, unknown>,
  message: Words,
): yup.StringSchema<Key> {
  return choice(Object.keys(labels) as Key[], message);
}

/** A foreign number or code, whose letters and spacing are kept. */
export function foreignCode(message: Words, max: number): yup.StringSchema<string> {
  return line(message, max).transform((code: unknown) =>
    typeof code === 'string' ? toLatinDigits(code) : code,
  );
}

/** The offices' online forms are filled in English letters. */
export function isInOtherScript(answer: unknown): boolean {
  return (
    typeof answer === 'string' &&
    /(?![\p{Script=Latin}\p{Script=Greek}\p{Script=Common}])\p{Letter}/u.test(answer)
  );
}

export function todayOf(context: unknown): Day {
  return dayInIndia((context as InputContext).now);
}

export function pastDay(message: Words): yup.StringSchema<Day> {
  return day(message).test(
    'past',
    phrase('intake.futureDay'),
    (value, { options }) => !value || value <= todayOf(options.context),
  );
}

const notAsked = yup
  .mixed()
  .nullable()
  .transform(() => null)
  .default(null);

/** A follow-up question. Once it no longer applies, whatever was answered earlier becomes null. */
export function askedWhen<Value>(
  sibling: string,
  applies: (answer: unknown) => boolean,
  field: yup.Schema<Value>,
): yup.Schema<Value | null | undefined> {
  return optional(field).when(sibling, ([answer]) => (applies(answer) ? field : notAsked));
}

const leftOut = yup.mixed().nullable().strip();

/** The follow-up to a box that few tick. Unticked, it is left out of the answers altogether. */
export function askedIf<Value>(box: string, field: yup.Schema<Value>): yup.Schema<Value | null | undefined> {
  return optional(field).when(box, ([isTicked]) => (isTicked ? field : leftOut));
}

export function foreignCountry(): yup.StringSchema<string> {
  return line(phrase('intake.country.missing'), 60).test(
    'foreign',
    phrase('owners.country.notIndia'),
    (country) => !isIndia(country ?? ''),
  );
}

export function isIndia(country: string): boolean {
  return /^(india|bharat|भारत)$/i.test(country);
}
