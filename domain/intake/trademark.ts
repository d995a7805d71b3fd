import type { InferType } from 'yup';
import { choice, id, line, optional, paragraph, shape, wholeNumber } from '../contract/fields';
import { askedWhen, labelledChoice, pastDay } from './fields';
import { organisationFields, ownerFields, TRADEMARK_APPLICANTS } from './owner';

const DESCRIBE_GOODS = 'Describe the goods or services in at least 10 characters';
const OTHER_SCRIPT = /(?![\p{Script=Latin}\p{Script=Devanagari}])\p{Letter}/u;

export const MARK_USES = { proposed: 'Proposed to be used', in_use: 'Already in use' } as const;

export const niceClassField = wholeNumber('Class must be 1–45', 1, 45);
const markTextField = line('Enter the words of your mark', 100);

/** The Registry wants words in scripts other than Hindi's and English's spelt out and translated. */
export function needsTranslation(markText: unknown): boolean {
  return typeof markText === 'string' && OTHER_SCRIPT.test(markText);
}

export const trademarkIntake = shape({
  type: choice(['trademark']).default('trademark'),
  markText: markTextField,
  language: askedWhen('markText', needsTranslation, line('Enter the language', 50)),
  transliteration: askedWhen('markText', needsTranslation, line('Spell the mark in English letters')),
  translation: askedWhen('markText', needsTranslation, optional(line('Enter what it means in English'))),
  logoDocumentId: optional(id()),
  niceClass: niceClassField,
  description: paragraph(DESCRIBE_GOODS).min(10, DESCRIBE_GOODS),
  use: labelledChoice(MARK_USES, 'Say whether the mark is in use'),
  firstUsedOn: askedWhen('use', (use) => use === 'in_use', pastDay('Enter the date of first use')),
  applicantType: labelledChoice(TRADEMARK_APPLICANTS, 'Choose the applicant type'),
  ...organisationFields,
  ...ownerFields,
});
export type TrademarkIntake = InferType<typeof trademarkIntake>;
