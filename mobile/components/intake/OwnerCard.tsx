import { feeBasisOf } from '@mohar/domain/intake/needed-package';
import type { ApplicantType } from '@mohar/domain/intake/owner';
import type { Right } from '@mohar/domain/rights/names';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SectionCard } from '@/components/common';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { EnglishHint } from './EnglishHint';
import { OwnerFields } from './OwnerFields';

interface Props {
  form: IntakeForm;
  type: Right;
  title?: string;
  hint?: string;
  /** The government fee is the same for every type of applicant. */
  isFeeFlat?: boolean;
}

export function OwnerCard({
  form,
  type,
  title = say('owners.card'),
  hint = say('owners.card.hint'),
  isFeeFlat,
}: Props): ReactNode {
  const [applicantType, jointOwners] = useWatch({
    control: form.control,
    name: ['applicantType', 'jointOwners'],
  });
  const decidesFee = applicantType && !isFeeFlat && !jointOwners?.length;
  return (
    <SectionCard stripe icon="person-outline" tone="green" title={title} hint={hint}>
      <OwnerFields
        form={form}
        type={type}
        feeHint={decidesFee ? word(feeBasisOf(applicantType as ApplicantType).reason) : undefined}
      />
      <EnglishHint form={form} answers={['ownerName', 'address', 'city']} about="owner" />
    </SectionCard>
  );
}
