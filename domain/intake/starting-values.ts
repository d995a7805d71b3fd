import type { User } from '../accounts/fields';
import type { FeeTier } from '../catalogue/kinds';
import { INTAKE_SCHEMAS, type IntakeType } from './intake';
import type { KnownOwner } from './owner';

export const NEW_INVENTOR = { name: '', nationality: 'Indian' };

/** Leaves out whatever this type of intake does not ask. */
export function answersFor(type: IntakeType, values: object): Record<string, unknown> {
  const { fields } = INTAKE_SCHEMAS[type];
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => Object.hasOwn(fields, key) && value !== undefined),
  );
}

/** A new form's answers. Statements with legal weight, such as use and disclosure, are never guessed. */
export function startingValues(
  type: IntakeType,
  feeTier: FeeTier | null,
  { name, state, businessName }: Pick<User, 'name' | 'state' | 'businessName'>,
): Record<string, unknown> {
  const isCompany = feeTier === 'other';
  return answersFor(type, {
    type,
    ownerName: isCompany ? (businessName ?? '') : name,
    applicantType: isCompany ? 'other' : 'individual',
    state,
    author: name,
    publishedCountry: 'India',
    inventors: [{ ...NEW_INVENTOR, name }],
    drawingDocumentIds: [],
  });
}

/** A copyright's owner comes with no applicant type, so anyone but the user is not taken for an individual. */
export function ownerAnswers(
  type: IntakeType,
  lastOwner: KnownOwner,
  userName: string,
): Record<string, unknown> {
  return answersFor(type, {
    applicantType: lastOwner.ownerName === userName ? 'individual' : null,
    ...lastOwner,
  });
}
