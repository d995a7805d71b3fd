import type { InferType } from 'yup';
import type { Package } from '../catalogue/contract';
import { GRANT_VARIANTS, isAmong, type WorkKind } from '../catalogue/kinds';
import { pickPackage, type WantedPackage } from '../catalogue/pick-package';
import { choice, id, optional, shape } from '../contract/fields';
import { invalidFields } from '../contract/refusal';
import type { Day } from '../india/dates';
import { isSameName } from '../india/names';
import { askedWhen, labelledChoice } from '../intake/fields';
import { packageNeededBy } from '../intake/intake';
import { feeTierOf } from '../intake/needed-package';
import {
  type KnownOwner,
  organisationFields,
  ownerFields,
  PATENT_APPLICANTS,
  postalAddressOf,
} from '../intake/owner';
import { intakeOf, type MatterWithIntake } from '../matters/intake-of';
import { isRight, RIGHT_NAMES } from '../rights/names';
import { RIGHTS } from '../rights/rights';
import { phrase, type Phrase } from '../wording/phrase';
import { type Renewable, renewalStanding } from './standing';

export const CHANGES = {
  name_or_address: phrase('renewals.change.name_or_address'),
  name: phrase('renewals.change.name'),
  owner: phrase('renewals.change.owner'),
} as const;
type Change = keyof typeof CHANGES;

export const WORK_KINDS: Record<WorkKind, Phrase> = {
  work: phrase('renewals.work.work'),
  goods_artwork: phrase('renewals.work.goods_artwork'),
  sound_recording: phrase('renewals.work.sound_recording'),
  film: phrase('renewals.work.film'),
};

const CHOOSE_APPLICANT = phrase('renewals.choose.applicantType');
const applicantsFor = (type: unknown): object | null =>
  isRight(type) ? RIGHTS[type].application.applicants : null;

export function asksKindOfWork(type: unknown): boolean {
  return type === 'copyright';
}

export const changeRequest = shape({
  registrationId: id(),
  type: choice(RIGHT_NAMES).default('trademark'),
  change: labelledChoice(CHANGES, phrase('renewals.choose.change')),
  workKind: askedWhen('type', asksKindOfWork, labelledChoice(WORK_KINDS, phrase('renewals.choose.workKind'))),
  applicantType: askedWhen(
    'type',
    (type) => applicantsFor(type) !== null,
    labelledChoice(PATENT_APPLICANTS, CHOOSE_APPLICANT).test(
      'fits-right',
      CHOOSE_APPLICANT,
      (chosen, { parent }) => !chosen || chosen in { ...applicantsFor(parent.type) },
    ),
  ),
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
export function workKindOnRecord(matter: MatterWithIntake): WorkKind | undefined {
  const intake = intakeOf(matter, 'application');
  return intake?.type === 'copyright' ? (packageNeededBy(intake).variant as WorkKind) : undefined;
}

/** Each office has its own fees. Until the kind of work or the applicant is chosen, this gives the lowest. */
export function packageForChange({
  type,
  change,
  workKind,
  applicantType,
}: Pick<ChangeRequest, 'type' | 'change' | 'workKind' | 'applicantType'>): WantedPackage {
  const subject = asksKindOfWork(type) ? (workKind ?? 'work') : type;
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

/**
 * The change that these details amount to. Where a new name has its own fee, the name on record decides which is
 * due, whatever was chosen. Refuses details that change nothing.
 */
export function changeMadeBy(request: ChangeRequest, former: KnownOwner | null): Change {
  const isNewName = former
    ? !isSameName(former.ownerName, request.ownerName)
    : request.change !== 'name_or_address';
  if (request.change === 'owner') {
    if (!isNewName) throw invalidFields({ ownerName: phrase('renewals.enter.newOwner') });
    return 'owner';
  }
  if (former && !isNewName && postalAddressOf(former) === postalAddressOf(request))
    throw invalidFields({ ownerName: phrase('renewals.enter.change') });
  const { variant } = packageForChange({ ...request, change: 'name' });
  return isNewName && isAmong(GRANT_VARIANTS.maintenance, variant) ? 'name' : 'name_or_address';
}

/** Only a right that is in force, or can still be brought back. */
export function canBeMaintained(registration: Renewable, today: Day): boolean {
  const standing = renewalStanding(registration, today);
  return standing ? standing.period !== 'lapsed' : (registration.expiresOn ?? today) >= today;
}
