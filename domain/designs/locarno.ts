import type { StringSchema } from 'yup';
import { line } from '../contract/fields';
import { toLatinDigits } from '../india/digits';
import { type MessageId, phrase, type Phrase } from '../wording/phrase';

const CODE = /^(0[1-9]|[12]\d|3[0-2])-([01]\d|99)$/;
const AS_TYPED = /^(?:(?:locarno|loc|class|cl)\b[\s.:]*)*(?:(\d\d?)[\s./–—-]+(\d\d?)|(\d\d)(\d\d))$/i;

/** "9-1", "09.01" and "Class 0901" are all 09-01. Null for anything that is not a class and subclass. */
export function parseLocarno(typed: string): string | null {
  const parts = AS_TYPED.exec(toLatinDigits(typed).trim())?.slice(1) ?? [];
  const code = parts.flatMap((part) => (part ? part.padStart(2, '0') : [])).join('-');
  return CODE.test(code) ? code : null;
}

/** Each edition adds subclasses, so they are not checked against a list. */
export function locarnoField(): StringSchema<string> {
  const message = phrase('design.locarno.wrong');
  return line(message, 30)
    .transform((typed: unknown) => (typeof typed === 'string' ? (parseLocarno(typed) ?? typed) : typed))
    .matches(CODE, { message });
}

/** For a design that began elsewhere, whose records often give the class alone. */
export function enteredLocarnoField(): StringSchema<string> {
  const message = phrase('tracking.locarno.wrong');
  return line(message, 30)
    .transform((typed: unknown) => {
      // A spreadsheet saves 09.10 as 9.1.
      if (typeof typed !== 'string' || typed.endsWith('.1')) return typed;
      return parseLocarno(typed) ?? parseLocarno(`${typed}-99`)?.slice(0, 2) ?? typed;
    })
    .test('locarno', message, (code) => !code || CODE.test(code) || CODE.test(`${code}-99`));
}

export function describeLocarno(code: string): Phrase {
  return phrase('design.locarno.named', {
    code,
    name: { id: `design.class.${code.slice(0, 2)}` as MessageId },
  });
}
