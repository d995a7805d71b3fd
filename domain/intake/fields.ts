import * as yup from 'yup';
import { choice, day, optional } from '../contract/fields';
import type { InputContext } from '../contract/parse-input';
import { type Day, dayInIndia } from '../india/dates';

/** One of the keys of a table of labels. */
export function labelledChoice<Key extends string>(
  labels: Record<Key, unknown>,
  message: string,
): yup.StringSchema<Key> {
  return choice(Object.keys(labels) as Key[], message);
}

export function todayOf(context: unknown): Day {
  return dayInIndia((context as InputContext).now);
}

export function pastDay(message: string): yup.StringSchema<Day> {
  return day(message).test(
    'past',
    'This date cannot be in the future',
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
