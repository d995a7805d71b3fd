import type { User } from '../accounts/fields';
import type { FeeTier } from '../catalogue/kinds';
import { isSameName, isSamePerson } from '../india/names';
import type { Right } from '../rights/names';
import { RIGHTS } from '../rights/rights';
import { feeBasisOf } from './needed-package';
import { addressOf, type KnownOwner, soleOwnerOf } from './owner';

export const NEW_INVENTOR = { name: '', nationality: 'Indian' };

/** Leaves out whatever this type of intake does not ask. */
export function answersFor(type: Right, values: object): Record<string, unknown> {
  const { fields } = RIGHTS[type].application.schema;
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => Object.hasOwn(fields, key) && value !== undefined),
  );
}

/** A new form's answers. Statements with legal weight, such as use and disclosure, are never guessed. */
export function startingValues(
  type: Right,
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

function paysFeeOf({ applicantType, jointOwners }: Partial<KnownOwner>, feeTier?: FeeTier | null): boolean {
  return (
    !applicantType || !feeTier || feeBasisOf(applicantType, Boolean(jointOwners?.length)).feeTier === feeTier
  );
}

/** What is already known of the owner whom a form is for. */
export interface WantedOwner {
  feeTier?: FeeTier | null;
  name?: string | null;
  /** Only the application for a mark asks about these. */
  mayBeJointOrAbroad?: boolean;
}

/** The latest owner who fits. When none does, only the latest address carries over. */
export function ownerAnswers(
  type: Right,
  recent: KnownOwner[],
  userName: string,
  { feeTier, name, mayBeJointOrAbroad }: WantedOwner,
): Record<string, unknown> {
  const usable = mayBeJointOrAbroad ? recent : recent.filter(({ isAbroad }) => !isAbroad).map(soleOwnerOf);
  const fitting = usable
    // A copyright's owner comes with no applicant type, so anyone but the user is not taken for an individual.
    .map((owner): KnownOwner => ({
      applicantType: isSameName(owner.ownerName, userName) ? 'individual' : null,
      ...owner,
    }))
    .find((owner) => paysFeeOf(owner, feeTier) && (!name || isSamePerson(name, owner.ownerName)));
  return answersFor(type, fitting ?? (usable[0] ? addressOf(usable[0]) : {}));
}

/**
 * A draft's answers once a package for the other kind of applicant is chosen. A name that came from the profile is
 * filled in afresh; one that was typed stays, and its applicant type is asked again.
 */
export function answersForFeeTier(
  answers: Record<string, unknown>,
  feeTier: FeeTier | null,
  { name, businessName }: Pick<User, 'name' | 'businessName'>,
): Record<string, unknown> {
  const { ownerName, applicantType, ...rest } = answers as Partial<KnownOwner>;
  if (paysFeeOf(answers, feeTier) || (answers as KnownOwner).jointOwners?.length) return answers;
  const wasTyped = ownerName && ownerName !== name && ownerName !== businessName;
  return wasTyped ? { ...answers, applicantType: null } : rest;
}
