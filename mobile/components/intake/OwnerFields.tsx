import { stateOptions } from '@mohar/domain/india/states';
import { isOrganisation, LEGAL_FORMS, type MarkOwner } from '@mohar/domain/intake/owner';
import type { Right } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid } from '@/components/common';
import { SelectField, TextField } from '@/components/form';
import type { IntakeForm } from '@/lib/intake/intakeForm';
import { optionsOf } from '@/lib/intake/options';

interface Props {
  form: IntakeForm;
  type: Right;
  /** Which of the joint owners. Left out for the owner named first. */
  index?: number;
  feeHint?: string;
}

type Question = {
  form: IntakeForm;
  name: keyof MarkOwner | `jointOwners.${number}.${keyof MarkOwner}`;
  label: string;
};

export function OwnerFields({ form, type, index, feeHint }: Props): ReactNode {
  const { applicants } = RIGHTS[type].application;
  const nameOf = (answer: keyof MarkOwner): Question['name'] =>
    index === undefined ? answer : `jointOwners.${index}.${answer}`;
  const ask = (answer: keyof MarkOwner, label: string): Question => ({
    form,
    name: nameOf(answer),
    label: index === undefined ? label : say('owners.nth.field', { number: index + 2, label }),
  });
  const [applicantType, isAbroad] = useWatch({
    control: form.control,
    name: [nameOf('applicantType'), nameOf('isAbroad')],
  });
  return (
    <>
      {applicants && (
        <SelectField
          {...ask('applicantType', say('owners.type'))}
          options={optionsOf(applicants)}
          hint={feeHint}
        />
      )}
      <TextField
        {...ask('ownerName', say('owners.name'))}
        hint={isAbroad ? undefined : say('owners.name.hint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isOrganisation(applicantType) && (
        <Grid minWidth={240} gap="lg">
          <SelectField
            {...ask('legalForm', say('owners.form'))}
            options={optionsOf(LEGAL_FORMS)}
            searchable={false}
          />
          <TextField
            {...ask('signatory', say('owners.signatory.ask'))}
            placeholder={say('owners.signatory.placeholder')}
            autoCapitalize="words"
            optional
          />
        </Grid>
      )}
      <TextField
        {...ask('address', say('owners.address.ask'))}
        placeholder={say('owners.address.placeholder')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <Grid minWidth={index === undefined ? 130 : 200} gap="lg">
        <TextField {...ask('city', say('owners.city'))} autoCapitalize="words" />
        <TextField
          {...ask('pin', isAbroad ? say('owners.postalCode') : say('owners.pin'))}
          inputMode={isAbroad ? 'text' : 'numeric'}
          autoComplete="postal-code"
          optional={Boolean(isAbroad)}
        />
      </Grid>
      {isAbroad ? (
        <TextField
          {...ask('country', say('owners.country'))}
          hint={say('owners.abroad.hint')}
          autoCapitalize="words"
        />
      ) : (
        <SelectField {...ask('state', say('owners.state'))} options={stateOptions()} />
      )}
    </>
  );
}
