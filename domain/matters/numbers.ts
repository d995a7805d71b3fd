import type { StringSchema } from 'yup';
import { line } from '../contract/fields';
import { toLatinDigits } from '../india/digits';
import type { MatterNature } from './status';
import { type Track, trackOf } from './wording';

export type NumberField = 'applicationNo' | 'registrationNo';

export function tidyOfficeNumber(typed: string): string {
  return toLatinDigits(typed).replace(/\s/g, '').toUpperCase();
}

/** A number that a government office gave. Their styles change, so any text with a digit is taken. */
export function officeNumber(message: string): StringSchema<string> {
  return line(message, 40)
    .transform((value: unknown) => (typeof value === 'string' ? tidyOfficeNumber(value) : value))
    .matches(/\d/, message);
}

const MARK_NUMBER = { pattern: /^\d{5,8}$/, usually: 'seven digits, like 5123456' };

const USUAL_FORMS: Partial<Record<Track, Record<NumberField, { pattern: RegExp; usually: string }>>> = {
  trademark: { applicationNo: MARK_NUMBER, registrationNo: MARK_NUMBER },
  copyright: {
    applicationNo: { pattern: /^\d+\/\d{4}-CO\/[A-Z]+$/, usually: 'written like 12345/2023-CO/L' },
    registrationNo: { pattern: /^[A-Z]+-\d+\/\d{4}$/, usually: 'written like L-123456/2023' },
  },
  patent: {
    applicationNo: { pattern: /^(\d{12}|\d+\/[A-Z]+\/\d{4})$/, usually: 'twelve digits, like 202741012345' },
    registrationNo: { pattern: /^\d{6,7}$/, usually: 'six digits, like 412345' },
  },
};

/** A doubt to show beside the field. It never stops a save. */
export function numberWarning(matter: MatterNature, field: NumberField, typed: string): string | null {
  const form = USUAL_FORMS[trackOf(matter)]?.[field];
  const number = tidyOfficeNumber(typed);
  if (!form || number === '' || form.pattern.test(number)) return null;
  return `This number is usually ${form.usually}. You can still save it if it matches the office’s paper.`;
}
