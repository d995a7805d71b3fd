import { INDIAN_STATES } from '@mohar/domain/india/states';
import type { IntakeType } from '@mohar/domain/intake/intake';
import { FEE_REASONS } from '@mohar/domain/intake/needed-package';
import {
  type ApplicantType,
  isOrganisation,
  LEGAL_FORMS,
  PATENT_APPLICANTS,
  TRADEMARK_APPLICANTS,
} from '@mohar/domain/intake/owner';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid, SectionCard } from '@/components/common';
import { SelectField, TextField } from '@/components/form';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { optionsOf } from '@/lib/intake/options';

const STATES = INDIAN_STATES.map((state) => ({ value: state, label: state }));
const APPLICANTS = { trademark: optionsOf(TRADEMARK_APPLICANTS), patent: optionsOf(PATENT_APPLICANTS) };

interface Props {
  form: IntakeForm;
  type: IntakeType;
  title?: string;
  hint?: string;
  /** The government fee is the same for every type of applicant. */
  isFeeFlat?: boolean;
}

export function OwnerCard({
  form,
  type,
  title = 'The owner',
  hint = 'The certificate is issued in this name',
  isFeeFlat,
}: Props): ReactNode {
  const applicantType = useWatch({ control: form.control, name: 'applicantType' }) as
    ApplicantType | undefined;
  return (
    <SectionCard stripe icon="person-outline" tone="green" title={title} hint={hint}>
      {type !== 'copyright' && (
        <SelectField
          form={form}
          name="applicantType"
          label="Applicant type"
          options={APPLICANTS[type]}
          hint={applicantType && !isFeeFlat ? FEE_REASONS[applicantType] : undefined}
        />
      )}
      <TextField
        form={form}
        name="ownerName"
        label="Legal name"
        hint="Exactly as on the owner's PAN card"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isOrganisation(applicantType) && (
        <Grid minWidth={240} gap="lg">
          <SelectField
            form={form}
            name="legalForm"
            label="Legal form"
            options={optionsOf(LEGAL_FORMS)}
            searchable={false}
          />
          <TextField
            form={form}
            name="signatory"
            label="Who signs"
            placeholder="Name and post"
            autoCapitalize="words"
            optional
          />
        </Grid>
      )}
      <TextField
        form={form}
        name="address"
        label="Postal address"
        placeholder="Building, street and area"
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <Grid minWidth={130} gap="lg">
        <TextField form={form} name="city" label="City or town" autoCapitalize="words" />
        <TextField form={form} name="pin" label="PIN code" inputMode="numeric" autoComplete="postal-code" />
      </Grid>
      <SelectField form={form} name="state" label="State" options={STATES} />
    </SectionCard>
  );
}
