import type { StringSchema } from 'yup';
import { line } from '../contract/fields';
import { toLatinDigits } from '../india/digits';
import { RIGHT_NAMES } from '../rights/names';
import { RIGHTS } from '../rights/rights';
import { phrase, type Phrase, type Words } from '../wording/phrase';
import type { MatterNature } from './status';

export type NumberField = 'applicationNo' | 'registrationNo';

const HINDI_LABEL = /ट्रेडमार्क|कॉपीराइट|पेटेंट|डिज\u093c?ाइन|आवेदन|रजिस्ट्रेशन|नंबर|नम्बर|संख्या|नं/;
const SAYS_NUMBER = /\b(no|number)\b|नं|नम्बर|संख्या/i;
const NUMBER_WORD = new RegExp(
  `^((${RIGHT_NAMES.join('|')}|tm|trade mark|app(l|lication)?|reg(n|istration)?|number|no)\\b[\\s.:#-]*|(${HINDI_LABEL.source})[\\s.:-]+|#[\\s:]*)+(?=\\d)`,
  'i',
);
// As in IRDI-1234567, L-123456/2023, 12/CHE/2015 and IN412345B.
const OFFICE_LETTERS =
  /^(IRDI|[a-z]{1,2})(?=[\s–-]*\p{Nd})|[a-z]{1,5} ?(?=\/)|\/[a-z]{1,5}|(?<=\d ?)[a-z]\d?$/giu;
const REMARK = /[\p{L}?~&]/u;

/** Drops a leading "No." or "Regn. No.". */
export function withoutNumberLabel(typed: string): string {
  return toLatinDigits(typed.normalize('NFKC')).replace(NUMBER_WORD, '');
}

/** "Design No." is plainly a label, while a bare "TM-" may be part of a receipt's number. */
export function tidyOfficeNumber(typed: string): string {
  const number = SAYS_NUMBER.test(typed) ? withoutNumberLabel(typed.trim()) : toLatinDigits(typed);
  return number.replace(/\s/g, '').toUpperCase();
}

/** What to look for among numbers when someone searches for "No. 93 35554". */
export function searchedNumber(search: string): string {
  return tidyOfficeNumber(withoutNumberLabel(search));
}

/** A number that a government office gave. Their styles change, so any text with a digit is taken. */
export function officeNumber(
  message: Words,
  tidy: (typed: string) => string = tidyOfficeNumber,
): StringSchema<string> {
  return line(message, 40)
    .transform((value: unknown) => (typeof value === 'string' ? tidy(value) : value))
    .matches(/\d/, { message });
}

/** As an owner types or imports it. Words left beside it would be stored as part of it. */
export function certificateNumber(): StringSchema<string> {
  const tidy = (typed: string): string => tidyOfficeNumber(withoutNumberLabel(typed));
  return officeNumber(phrase('matters.enter.registrationNo'), tidy).test(
    'number-alone',
    phrase('matters.enter.numberAlone'),
    (number) => !number || !REMARK.test(number.replace(OFFICE_LETTERS, '')),
  );
}

/** A doubt to show beside the field. It never stops a save. */
export function numberWarning(
  { right, kind }: MatterNature,
  field: NumberField,
  typed: string,
): Phrase | null {
  const number = tidyOfficeNumber(typed);
  if (kind !== 'application' || number === '' || RIGHTS[right].numbers[field].test(number)) return null;
  return phrase('track.unusualNumber', { form: phrase(`${right}.usual.${field}`) });
}
