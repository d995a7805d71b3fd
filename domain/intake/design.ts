import type { InferType, Schema } from 'yup';
import { choice, id, line, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { locarnoField } from '../designs/locarno';
import { fieldOf, hasPattern, isEssential, NOVELTIES, type View, VIEWS, viewsFor } from '../designs/views';
import type { Day } from '../india/dates';
import { phrase } from '../wording/phrase';
import { askedWhen, labelledChoice, pastDay } from './fields';
import { organisationFields, ownerFields, TRADEMARK_APPLICANTS } from './owner';
import { priorityFields } from './priority';

function viewField(view: View): Schema<string | null | undefined> {
  const picture = id(phrase('design.view.missing')).test('its-own', (documentId, { parent, createError }) => {
    const first = documentId && viewsFor(parent.novelty).find((each) => parent[fieldOf(each)] === documentId);
    return (
      !first ||
      first === view ||
      createError({ message: phrase('design.view.repeated', { view: phrase(`design.view.${first}`) }) })
    );
  });
  return askedWhen(
    'novelty',
    (novelty) => viewsFor(novelty).includes(view),
    isEssential(view) ? picture : optional(picture),
  );
}

const viewFields = Object.fromEntries(VIEWS.map((view) => [fieldOf(view), viewField(view)])) as Record<
  `${View}DocumentId`,
  ReturnType<typeof viewField>
>;

const wasDisclosed = (answer: unknown): boolean => answer === true;

export const designIntake = shape({
  type: choice(['design']).default('design'),
  article: line(phrase('design.article.missing'), 100),
  /** Left to the expert when the applicant is unsure. */
  locarno: optional(locarnoField()),
  novelty: choice(NOVELTIES, phrase('design.novelty.missing')),
  claimsColours: askedWhen('novelty', hasPattern, optional(yesOrNo())),
  ...viewFields,
  disclosed: yesOrNo(),
  disclosedOn: askedWhen('disclosed', wasDisclosed, pastDay(phrase('design.disclosedOn.missing'))),
  disclosedHow: askedWhen('disclosed', wasDisclosed, paragraph(phrase('design.disclosedHow.missing'), 1000)),
  ...priorityFields,
  applicantType: labelledChoice(TRADEMARK_APPLICANTS, phrase('owners.type.missing')),
  ...organisationFields,
  ...ownerFields,
});
export type DesignIntake = InferType<typeof designIntake>;

/** Designs Act s.4(b). Showing it after a foreign filing whose date is claimed does no harm (s.44). */
export function mayBeBarred({
  disclosed,
  disclosedOn,
  priorityOn,
}: {
  disclosed?: boolean;
  disclosedOn?: Day | null;
  priorityOn?: Day | null;
}): boolean {
  return disclosed === true && !(priorityOn && disclosedOn && priorityOn <= disclosedOn);
}
