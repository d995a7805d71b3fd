import type { InferType } from 'yup';
import { choice, id, line, optional, paragraph, shape, wholeNumber } from '../contract/fields';
import { phrase } from '../wording/phrase';
import { askedWhen, labelledChoice, pastDay } from './fields';
import { jointOwnersField, markOwnerFields } from './owner';
import { priorityFields } from './priority';

export const SHORTEST_GOODS = 10;
const DESCRIBE_GOODS = phrase('intake.goods.missing', { least: SHORTEST_GOODS });
const OTHER_SCRIPT = /(?![\p{Script=Latin}\p{Script=Devanagari}])\p{Letter}/u;

export const MARK_USES = {
  proposed: phrase('intake.use.proposed'),
  in_use: phrase('intake.use.in_use'),
} as const;

export const niceClassField = wholeNumber(phrase('intake.class.wrong'), 1, 45);
const markTextField = line(phrase('intake.markText.missing'), 100);

/** The Registry wants words in scripts other than Hindi's and English's spelt out and translated. */
export function needsTranslation(markText: unknown): boolean {
  return typeof markText === 'string' && OTHER_SCRIPT.test(markText);
}

export const trademarkFields = {
  type: choice(['trademark']).default('trademark'),
  markText: markTextField,
  language: askedWhen('markText', needsTranslation, line(phrase('intake.language.missing'), 50)),
  transliteration: askedWhen('markText', needsTranslation, line(phrase('intake.transliteration.missing'))),
  translation: askedWhen('markText', needsTranslation, optional(line(phrase('intake.translation.missing')))),
  logoDocumentId: optional(id()),
  niceClass: niceClassField,
  description: paragraph(DESCRIBE_GOODS).min(SHORTEST_GOODS, DESCRIBE_GOODS),
  use: labelledChoice(MARK_USES, phrase('intake.use.missing')),
  firstUsedOn: askedWhen('use', (use) => use === 'in_use', pastDay(phrase('intake.firstUsedOn.missing'))),
  ...priorityFields,
  ...markOwnerFields,
  jointOwners: jointOwnersField,
};

export const trademarkIntake = shape(trademarkFields);
export type TrademarkIntake = InferType<typeof trademarkIntake>;
