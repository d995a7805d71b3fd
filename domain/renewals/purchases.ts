import type { InferType } from 'yup';
import { day, id, optional, shape } from '../contract/fields';
import { invalidFields } from '../contract/refusal';
import type { Day } from '../india/dates';
import { labelledChoice } from '../intake/fields';
import {
  type KnownOwner,
  organisationFields,
  ownerFields,
  ownerOf,
  PATENT_APPLICANTS,
  postalAddressOf,
  TRADEMARK_APPLICANTS,
} from '../intake/owner';
import { type Period, type Renewable, renewalStanding } from './standing';

export const renewalRequest = shape({
  registrationId: id(),
  /** Names the term, so that an old draft cannot buy a different one. */
  runsFrom: day(),
  /** Decides a patent's fee. */
  applicantType: optional(labelledChoice(PATENT_APPLICANTS, 'Choose who owns the patent')),
});

/** What a renewal's order and matter keep. */
export interface RenewalIntake extends InferType<typeof renewalRequest> {
  registrationNo: string | null;
  runsTo: Day;
  year: number | null;
  period: Period;
  lastDay: Day;
}

export const CHANGES = {
  name_or_address: 'Change of name or address',
  owner: 'Change of owner',
} as const;

export const PROOF_HINT = 'A deed, a new certificate or an address proof. You can also send it later.';

export const changeRequest = shape({
  registrationId: id(),
  change: labelledChoice(CHANGES, 'Choose what has changed'),
  applicantType: labelledChoice(TRADEMARK_APPLICANTS, 'Choose the applicant type'),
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

/** A registration obtained elsewhere has none until a change is recorded on it. */
export function ownerOnRecord(intake: unknown): KnownOwner | null {
  const stored = intake as KnownOwner;
  return stored.ownerName ? ownerOf(stored) : null;
}

/** Refuses details that do not amount to the change being bought. */
export function checkChange(request: ChangeRequest, former: KnownOwner | null): void {
  if (former?.ownerName !== request.ownerName) return;
  if (request.change === 'owner') throw invalidFields({ ownerName: 'Enter the new owner’s name' });
  if (postalAddressOf(former) === postalAddressOf(request))
    throw invalidFields({ ownerName: 'Change the name or the address' });
}

/** The maintenance packages carry the Trade Marks Registry's fees. */
export function canBeMaintained(registration: Renewable, today: Day): boolean {
  return registration.type === 'trademark' && renewalStanding(registration, today)?.period !== 'lapsed';
}
