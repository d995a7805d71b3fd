import type { InferType } from 'yup';
import { choice, id, line, listOf, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { askedWhen, labelledChoice, pastDay } from './fields';
import { organisationFields, ownerFields, PATENT_APPLICANTS } from './owner';

export const MAX_ABSTRACT_WORDS = 150;
export const MAX_INVENTORS = 20;
export const MAX_DRAWINGS = 20;

export const SPECIFICATIONS = {
  provisional: { label: 'Provisional', hint: 'Secures your date now. The complete one is due in 12 months' },
  complete: { label: 'Complete', hint: 'The full description and claims, sent for examination' },
} as const;

export const DISCLOSURE_WARNING = {
  title: 'India has no general grace period',
  message:
    'An invention made public before filing usually cannot be patented. Narrow exceptions, such as a notified exhibition or a paper read before a learned society, last 12 months. An expert can judge whether one applies. Disclose nothing more until it is filed.',
} as const;

/** A dash or bullet standing alone is not a word. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => /[\p{Letter}\p{Number}]/u.test(word)).length;
}

const inventor = shape({
  name: line("Enter the inventor's name", 150),
  nationality: line('Enter the nationality', 50),
  /** Null when it is the owner's address. */
  address: optional(line('Enter the address', 400)),
});
export type Inventor = InferType<typeof inventor>;

const wasDisclosed = (answer: unknown): boolean => answer === true;

export const patentIntake = shape({
  type: choice(['patent']).default('patent'),
  specification: labelledChoice(SPECIFICATIONS, 'Choose provisional or complete'),
  /** The buyer's own provisional application, which this completes. */
  provisionalMatterId: askedWhen('specification', (stage) => stage === 'complete', optional(id())),
  title: line('Enter the title of the invention'),
  abstract: paragraph('Sum up the invention', 5000).test(
    'words',
    `Abstract must be at most ${MAX_ABSTRACT_WORDS} words`,
    (abstract) => !abstract || countWords(abstract) <= MAX_ABSTRACT_WORDS,
  ),
  drawingDocumentIds: listOf(id(), MAX_DRAWINGS).default([]),
  inventors: listOf(inventor, MAX_INVENTORS).min(1, 'Name at least one inventor'),
  disclosed: yesOrNo(),
  disclosedOn: askedWhen('disclosed', wasDisclosed, pastDay('Enter when it was first disclosed')),
  disclosedHow: askedWhen('disclosed', wasDisclosed, paragraph('Say where and to whom', 1000)),
  applicantType: labelledChoice(PATENT_APPLICANTS, 'Choose the applicant type'),
  ...organisationFields,
  ...ownerFields,
});
export type PatentIntake = InferType<typeof patentIntake>;
