import type { InferType } from 'yup';
import { choice, id, line, listOf, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { phrase } from '../wording/phrase';
import { askedWhen, labelledChoice, pastDay } from './fields';
import { organisationFields, ownerFields, PATENT_APPLICANTS } from './owner';

export const MAX_ABSTRACT_WORDS = 150;
export const MAX_INVENTORS = 20;
export const MAX_DRAWINGS = 20;

/** A dash or bullet standing alone is not a word. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => /[\p{Letter}\p{Number}]/u.test(word)).length;
}

const inventor = shape({
  name: line(phrase('intake.inventor.name.missing'), 150),
  nationality: line(phrase('intake.inventor.nationality.missing'), 50),
  /** Null when it is the owner's address. */
  address: optional(line(phrase('intake.inventor.address.missing'), 400)),
});
export type Inventor = InferType<typeof inventor>;

const wasDisclosed = (answer: unknown): boolean => answer === true;

export const patentIntake = shape({
  type: choice(['patent']).default('patent'),
  specification: choice(['provisional', 'complete'], phrase('intake.specification.missing')),
  /** The buyer's own provisional application, which this completes. */
  provisionalMatterId: askedWhen('specification', (stage) => stage === 'complete', optional(id())),
  title: line(phrase('intake.inventionTitle.missing')),
  abstract: paragraph(phrase('intake.abstract.missing'), 5000).test(
    'words',
    phrase('intake.abstract.tooLong', { most: MAX_ABSTRACT_WORDS }),
    (abstract) => !abstract || countWords(abstract) <= MAX_ABSTRACT_WORDS,
  ),
  drawingDocumentIds: listOf(id(), MAX_DRAWINGS).default([]),
  inventors: listOf(inventor, MAX_INVENTORS).min(1, phrase('intake.inventors.missing')),
  disclosed: yesOrNo(),
  disclosedOn: askedWhen('disclosed', wasDisclosed, pastDay(phrase('intake.disclosedOn.missing'))),
  disclosedHow: askedWhen('disclosed', wasDisclosed, paragraph(phrase('design.disclosedHow.missing'), 1000)),
  applicantType: labelledChoice(PATENT_APPLICANTS, phrase('owners.type.missing')),
  ...organisationFields,
  ...ownerFields,
});
export type PatentIntake = InferType<typeof patentIntake>;
