import type { InferType } from 'yup';
import type { Package } from '../catalogue/contract';
import type { WorkKind } from '../catalogue/kinds';
import { pickPackage, type WantedPackage } from '../catalogue/pick-package';
import { choice, id, optional, shape } from '../contract/fields';
import { invalidFields } from '../contract/refusal';
import type { Day } from '../india/dates';
import { askedWhen, labelledChoice } from '../intake/fields';
import { isIntake } from '../intake/intake';
import { feeTierOf, packageNeededBy } from '../intake/needed-package';
import {
  type KnownOwner,
  organisationFields,
  ownerFields,
  PATENT_APPLICANTS,
  postalAddressOf,
  TRADEMARK_APPLICANTS,
} from '../intake/owner';
import { REGISTRATION_TYPES } from './registration';
import { type Renewable, renewalStanding } from './standing';

export const CHANGES = {
  name_or_address: 'Change of name or address',
  owner: 'Change of owner',
} as const;
type Change = keyof typeof CHANGES;

export const WORK_KINDS: Record<WorkKind, string> = {
  work: 'Writing, music, art or software',
  goods_artwork: 'Logo or label used on goods',
  sound_recording: 'Sound recording',
  film: 'Film or video',
};

export const PROOF_HINT = 'A deed, a new certificate or an address proof. You can also send it later.';

export const changeRequest = shape({
  registrationId: id(),
  type: choice(REGISTRATION_TYPES).default('trademark'),
  change: labelledChoice(CHANGES, 'Choose what has changed'),
  workKind: askedWhen(
    'type',
    (type) => type === 'copyright',
    labelledChoice(WORK_KINDS, 'Choose the kind of work'),
  ),
  applicantType: askedWhen(
    'type',
    (type) => type !== 'copyright',
    labelledChoice(PATENT_APPLICANTS, 'Choose the applicant type'),
  ).when('type', {
    is: 'trademark',
    then: () => labelledChoice(TRADEMARK_APPLICANTS, 'Choose the applicant type'),
  }),
  ...ownerFields,
  ...organisationFields,
  proofDocumentId: optional(id()),
});
export type ChangeRequest = InferType<typeof changeRequest>;

/** What a maintenance order and matter keep. */
export interface ChangeIntake extends ChangeRequest {
  registrationNo: string | null;
  formerOwner: KnownOwner | null;
}

/** Known only for a copyright that was filed through Mohar. */
export function workKindOnRecord(intake: unknown): WorkKind | undefined {
  return isIntake(intake) && intake.type === 'copyright'
    ? (packageNeededBy(intake).variant as WorkKind)
    : undefined;
}

/** Each office has its own fees. Until the kind of work or the applicant is chosen, this gives the lowest. */
export function packageForChange({
  type,
  change,
  workKind,
  applicantType,
}: Pick<Renewable, 'type'> & Pick<ChangeRequest, 'change' | 'workKind' | 'applicantType'>): WantedPackage {
  const subject = type === 'copyright' ? (workKind ?? 'work') : type;
  return {
    grants: 'maintenance',
    variant: subject === 'trademark' ? change : `${subject}_${change}`,
    feeTier: applicantType && feeTierOf(applicantType),
  };
}

/** Each change that is on sale, with its package. */
export function changesOnSale(
  catalogue: Package[],
  answers: Omit<Parameters<typeof packageForChange>[0], 'change'>,
): { change: Change; offer: Package }[] {
  return (Object.keys(CHANGES) as Change[]).flatMap((change) => {
    const offer = pickPackage(catalogue, packageForChange({ ...answers, change }));
    return offer ? { change, offer } : [];
  });
}

/** Refuses details that do not amount to the change being bought. */
export function checkChange(request: ChangeRequest, former: KnownOwner | null): void {
  if (former?.ownerName !== request.ownerName) return;
  if (request.change === 'owner') throw invalidFields({ ownerName: 'Enter the new owner’s name' });
  if (postalAddressOf(former) === postalAddressOf(request))
    throw invalidFields({ ownerName: 'Change the name or the address' });
}

/** Only a right that is in force, or can still be brought back. */
export function canBeMaintained(registration: Renewable, today: Day): boolean {
  const standing = renewalStanding(registration, today);
  return standing ? standing.period !== 'lapsed' : (registration.expiresOn ?? today) >= today;
}
