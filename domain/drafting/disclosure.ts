import type { InferType } from 'yup';
import { id, line, listOf, optional, paragraph, shape } from '../contract/fields';
import { MAX_DRAWINGS, type PatentIntake } from '../intake/patent';
import { intakeOf, type MatterWithIntake } from '../matters/intake-of';
import { phrase } from '../wording/phrase';

export const QUESTIONS = ['problem', 'solution', 'novelty', 'examples'] as const;
/** A specification cannot be written without these. */
export const ESSENTIAL_QUESTIONS = ['problem', 'solution', 'novelty'] as const;
export const MAX_ANSWER_LETTERS = 20_000;
export const MAX_CAPTION_LETTERS = 300;

const answer = optional(paragraph(phrase('drafting.disclosure.answer.missing'), MAX_ANSWER_LETTERS));
const figure = shape({
  documentId: id(),
  caption: optional(line(phrase('drafting.figure.caption.missing'), MAX_CAPTION_LETTERS)),
});
export type Figure = InferType<typeof figure>;

/** An invention in its inventor's own words. */
export const disclosure = shape({
  problem: answer,
  solution: answer,
  novelty: answer,
  examples: answer,
  figures: optional(listOf(figure, MAX_DRAWINGS)),
});
export type Disclosure = InferType<typeof disclosure>;

export function patentAppliedFor(matter: MatterWithIntake): PatentIntake | undefined {
  const intake = intakeOf(matter, 'application');
  return intake?.type === 'patent' ? intake : undefined;
}

/** Until the inventor changes them, they are the drawings that came with the order. */
export function figuresOf({ figures }: Disclosure, { drawingDocumentIds }: PatentIntake): Figure[] {
  return figures ?? drawingDocumentIds.map((documentId) => ({ documentId }));
}
