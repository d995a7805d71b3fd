import type { StringSchema } from 'yup';
import { line } from '../contract/fields';
import { toLatinDigits } from '../india/digits';
import type { MatterNature } from './status';
import { type Track, trackOf } from './wording';

export type NumberField = 'applicationNo' | 'registrationNo';

const NUMBER_WORD =
  /^((tm|trade ?mark|patent|app(l|lication)?|reg(n|istration)?|number|no)\b[\s.:#-]*|#[\s:]*)+(?=\d)/i;
// As in IRDI-1234567, L-123456/2023, 12/CHE/2015 and IN412345B.
const OFFICE_LETTERS =
  /^(IRDI|[a-z]{1,2})(?=[\s–-]*\p{Nd})|[a-z]{1,5} ?(?=\/)|\/[a-z]{1,5}|(?<=\d ?)[a-z]\d?$/giu;
const REMARK = /[\p{L}?~&]/u;

/** Drops a leading "No." or "Regn. No.". */
export function withoutNumberLabel(typed: string): string {
  return typed.normalize('NFKC').replace(NUMBER_WORD, '');
}

export function tidyOfficeNumber(typed: string): string {
  return toLatinDigits(typed).replace(/\s/g, '').toUpperCase();
}

/** A number that a government office gave. Their styles change, so any text with a digit is taken. */
export function officeNumber(
  message: string,
  tidy: (typed: string) => string = tidyOfficeNumber,
): StringSchema<string> {
  return line(message, 40)
    .transform((value: unknown) => (typeof value === 'string' ? tidy(value) : value))
    .matches(/\d/, message);
}

/** As an owner types or imports it. Words left beside it would be stored as part of it. */
export function certificateNumber(): StringSchema<string> {
  const tidy = (typed: string): string => tidyOfficeNumber(withoutNumberLabel(typed));
  return officeNumber('Enter the number on the certificate', tidy).test(
    'number-alone',
    'Enter only the number, exactly as on the certificate',
    (number) => !number || !REMARK.test(number.replace(OFFICE_LETTERS, '')),
  );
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
