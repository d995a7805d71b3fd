import type { FeeTier, ServiceType, Variant } from '../catalogue/kinds';
import { phrase, type Phrase } from '../wording/phrase';
import type { ApplicantType, KnownOwner } from './owner';

export interface NeededPackage {
  variant: Variant<'filing'>;
  /** Null when the fee is the same for everyone. */
  feeTier: FeeTier | null;
  /** Why, in words for the applicant. */
  reason: Phrase;
}

export const FEE_REASONS: Record<ApplicantType, Phrase> = {
  individual: phrase('intake.fee.individual'),
  startup: phrase('intake.fee.startup'),
  small_enterprise: phrase('intake.fee.small_enterprise'),
  educational_institution: phrase('intake.fee.educational_institution'),
  other: phrase('intake.fee.other'),
};

export function feeTierOf(applicantType: ApplicantType): FeeTier {
  return applicantType === 'other' ? 'other' : 'small';
}

/** The Schedule's lower fee is for one individual, startup or small enterprise, so joint owners pay in full. */
export function feeBasisOf(
  applicantType: ApplicantType,
  isJoint: boolean = false,
): { feeTier: FeeTier; reason: Phrase } {
  if (isJoint) return { feeTier: 'other', reason: phrase('owners.jointFee') };
  return { feeTier: feeTierOf(applicantType), reason: FEE_REASONS[applicantType] };
}

/** The fee that the first of these owners would pay, passing over any whose type is not known. */
export function likelyFeeTier(
  service: ServiceType,
  owners: Partial<KnownOwner>[],
  otherwise?: FeeTier | null,
): FeeTier {
  const { applicantType, jointOwners } = owners.find((owner) => owner.applicantType) ?? {};
  if (!applicantType) return otherwise ?? 'small';
  return feeBasisOf(applicantType, service === 'trademark' && Boolean(jointOwners?.length)).feeTier;
}
