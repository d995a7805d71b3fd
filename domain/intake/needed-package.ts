import type { FeeTier, Variant } from '../catalogue/kinds';
import type { CopyrightIntake } from './copyright';
import type { Intake } from './intake';
import type { ApplicantType } from './owner';

export interface NeededPackage {
  variant: Variant<'filing'>;
  /** Null when the fee is the same for everyone. */
  feeTier: FeeTier | null;
  /** Why, in words for the applicant. */
  reason: string;
}

export const FEE_REASONS: Record<ApplicantType, string> = {
  individual: 'An individual pays the lower government fee.',
  startup: 'A recognised startup pays the lower government fee.',
  small_enterprise: 'A small enterprise pays the lower government fee.',
  educational_institution: 'An educational institution pays the lower government fee.',
  other: 'An organisation with no startup or Udyam certificate pays the full government fee.',
};

export function feeTierOf(applicantType: ApplicantType): FeeTier {
  return applicantType === 'other' ? 'other' : 'small';
}

function copyrightPackage({ otherWork, usedOnGoods }: CopyrightIntake): Omit<NeededPackage, 'feeTier'> {
  if (otherWork === 'sound_recording') {
    return { variant: otherWork, reason: 'A sound recording has its own government fee.' };
  }
  if (otherWork === 'film') {
    return { variant: otherWork, reason: 'A film or video has its own government fee.' };
  }
  if (usedOnGoods) {
    return {
      variant: 'goods_artwork',
      reason: 'Artwork used on goods first needs a search certificate from the Trade Marks Registry.',
    };
  }
  return { variant: 'work', reason: 'This kind of work carries the lowest government fee.' };
}

/** The package whose government fee fits what is filed, and by whom. */
export function packageNeededBy(intake: Intake): NeededPackage {
  if (intake.type === 'copyright') return { ...copyrightPackage(intake), feeTier: null };
  const feeTier = feeTierOf(intake.applicantType);
  const reason = FEE_REASONS[intake.applicantType];
  if (intake.type === 'trademark') return { variant: 'mark', feeTier, reason };
  const variant = intake.specification;
  return { variant, feeTier, reason: `You are filing a ${variant} specification. ${reason}` };
}
