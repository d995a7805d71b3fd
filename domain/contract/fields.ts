import * as yup from 'yup';
import { type Day, parseDay } from '../india/dates';
import { toLatinDigits } from '../india/digits';
import { parseMobileNumber } from '../india/phone';
import { phrase, type Words } from '../wording/phrase';

// Fields for what people type. One schema serves the form and the server, so each field replaces yup's
// loose casting (it reads "2 9" as 29) with tidying that cannot change the meaning.

// These arrive unseen by paste, and PostgreSQL refuses some of them.
const UNPRINTABLE =
  /[\u0000-\u0008\u000b-\u001f\u007f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;
const SHORT_YEAR = /^\d\d?[ ./-]\w{1,9}[ ./-]\d\d$/;

function typedText(message: Words, tidy: (typed: string) => string): yup.StringSchema<string> {
  return yup
    .string()
    .transform((_cast, typed: unknown) =>
      typeof typed === 'string' ? tidy(typed.replace(UNPRINTABLE, '').normalize().trim()) : typed,
    )
    .typeError(message)
    .required(message);
}

/** What the API page shows for a field. */
function example(value: string): yup.SchemaMetadata {
  return { jsonSchema: { examples: [value] } };
}

function tooLong({ max }: { max: number }): Words {
  return phrase('input.tooLong', { max });
}

/** One line of text. `message` says what to enter. */
export function line(message: Words, max: number = 200): yup.StringSchema<string> {
  return typedText(message, (typed) => typed.replace(/\s+/g, ' ')).max(max, tooLong);
}

/** Text that keeps its line breaks. */
export function paragraph(message: Words, max: number = 2000): yup.StringSchema<string> {
  return typedText(message, (typed) => typed).max(max, tooLong);
}

/** A code or number that people space out as they copy it. */
export function digits(message: Words, pattern: RegExp = /^\d{1,20}$/): yup.StringSchema<string> {
  return typedText(message, (typed) => toLatinDigits(typed).replace(/[\s-]/g, '')).matches(pattern, {
    message,
  });
}

/** Taken exactly as sent: passwords and tokens. */
export function verbatim(message: Words, max: number = 200): yup.StringSchema<string> {
  return yup.string().strict().typeError(message).required(message).max(max, tooLong);
}

export function decimal(message: Words, min: number, max: number): yup.NumberSchema<number> {
  return yup
    .number()
    .transform((_cast, typed: unknown) => {
      const figure = typeof typed === 'string' ? toLatinDigits(typed).trim() : '';
      return DECIMAL.test(figure) ? Number(figure) : typed;
    })
    .typeError(message)
    .required(message)
    .min(min, message)
    .max(max, message);
}

/** Takes `₹1,25,000.50` and `Rs. 500/-`. A comma before the last two digits could be a decimal point, and is refused. */
export function rupees(message: Words): yup.NumberSchema<number> {
  const plain = decimal(message, 0, 1e7);
  return plain.transform((value: unknown) =>
    typeof value === 'string'
      ? plain.cast(toLatinDigits(value).replace(/^\s*(₹|rs\.?|inr|रु\.?)|,(?=(\d\d,)*\d{3})|\/-\s*$/gi, ''), {
          assert: false,
        })
      : value,
  );
}

export function wholeNumber(message: Words, min: number, max: number): yup.NumberSchema<number> {
  return decimal(message, min, max).integer(message);
}

export function yesOrNo(message: Words = phrase('input.yesOrNo')): yup.BooleanSchema<boolean> {
  return yup.boolean().typeError(message).required(message);
}

export function choice<const Option extends string>(
  options: readonly Option[],
  message: Words = phrase('input.oneOf', { options: options.join(', ') }),
): yup.StringSchema<Option> {
  return typedText(message, (typed) => typed).oneOf(options, message) as yup.StringSchema<Option>;
}

export function id(message: Words = phrase('input.id')): yup.StringSchema<string> {
  return typedText(message, (typed) => typed.toLowerCase()).matches(UUID, { message });
}

export function day(message: Words = phrase('input.day')): yup.StringSchema<Day> {
  return typedText(message, (typed) => parseDay(typed) ?? typed)
    .meta(example('2027-03-05'))
    .test(
      'day',
      ({ value }) =>
        phrase(SHORT_YEAR.test(toLatinDigits(String(value))) ? 'input.day.shortYear' : 'input.day.unreal'),
      (value) => !value || (parseDay(value) === value && value >= '1850' && value < '2200'),
    );
}

export function instant(message: Words = phrase('input.instant')): yup.StringSchema<string> {
  return typedText(message, (typed) => typed)
    .meta(example('2027-03-05T14:30:00+05:30'))
    .datetime({ allowOffset: true, message })
    .test(
      'instant',
      message,
      (value) => !value || (day().isValidSync(value.slice(0, 10)) && !isNaN(Date.parse(value))),
    );
}

export function mobileNumber(): yup.StringSchema<string> {
  const message = phrase('input.mobileNumber');
  return typedText(message, (typed) => parseMobileNumber(typed) ?? typed)
    .meta(example('+919876543210'))
    .matches(/^\+91[6-9]\d{9}$/, {
      message,
    });
}

export function emailAddress(): yup.StringSchema<string> {
  const message = phrase('input.emailAddress');
  return typedText(message, (typed) => typed.toLowerCase())
    .meta(example('name@example.com'))
    .max(254, message)
    .email(message)
    .matches(/\.[a-z]{2,}$/, { message });
}

/** Lets a field be left out or blank. A blank becomes null. */
export function optional<Value>(field: yup.Schema<Value>): yup.Schema<Value | null | undefined> {
  return field
    .transform((value: unknown) => (typeof value === 'string' && value.trim() === '' ? null : value))
    .notRequired();
}

export function listOf<Item>(
  item: yup.Schema<Item>,
  max: number = 100,
): yup.ArraySchema<Item[], yup.AnyObject> {
  return (
    yup
      .array(item)
      // One too many is enough to refuse it, and yup would otherwise check every item.
      .transform((items: unknown) =>
        Array.isArray(items) && items.length > max ? items.slice(0, max + 1) : items,
      )
      .typeError(phrase('input.notList'))
      .required(phrase('input.notList'))
      .max(max, phrase('input.tooMany', { max }))
  );
}

export type Shape<Fields extends yup.ObjectShape> = ReturnType<typeof yup.object<yup.AnyObject, Fields>>;

/** An object with these fields and no others. */
export function shape<Fields extends yup.ObjectShape>(fields: Fields): Shape<Fields> {
  const isKnown = (key: string): boolean => Object.hasOwn(fields, key);
  const isRecord = (value: unknown): value is object =>
    typeof value === 'object' && value !== null && !Array.isArray(value);
  return (
    yup
      .object(fields)
      .typeError(phrase('input.notObject'))
      // yup would take a key such as "constructor" for one of its own fields and throw.
      .transform((value: unknown) =>
        isRecord(value) ? Object.fromEntries(Object.entries(value).filter(([key]) => isKnown(key))) : value,
      )
      .test('known-keys', (_value, { originalValue, path, createError }) => {
        const stray = isRecord(originalValue)
          ? Object.keys(originalValue).find((key) => !isKnown(key))
          : undefined;
        return (
          stray === undefined ||
          createError({ path: path ? `${path}.${stray}` : stray, message: phrase('input.unknownField') })
        );
      })
  );
}
