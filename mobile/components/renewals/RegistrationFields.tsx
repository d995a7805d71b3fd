import { dayInIndia, formatDay, parseDay } from '@mohar/domain/india/dates';
import { recordLabels, TRACK_NAMES } from '@mohar/domain/matters/wording';
import {
  expiryDoubt,
  REGISTRATION_TYPES,
  type RegistrationDetails,
} from '@mohar/domain/renewals/registration';
import { PAID_UNTIL_HINT, PAID_UNTIL_LABEL, TERM_HINTS } from '@mohar/domain/renewals/wording';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid, Notice } from '@/components/common';
import { type AppForm, ChipsField, DateField, TextField } from '@/components/form';
import { OfficeNumberField } from '@/components/matters/OfficeNumberField';
import { useNow } from '@/hooks/useNow';

const TYPES = REGISTRATION_TYPES.map((value) => ({ value, label: TRACK_NAMES[value] }));

export function RegistrationFields({ form }: { form: AppForm<RegistrationDetails> }): ReactNode {
  const today = dayInIndia(useNow());
  const [chosen, ...typedDates] = useWatch({
    control: form.control,
    name: ['type', 'filedOn', 'registeredOn', 'expiresOn'],
  });
  const type = REGISTRATION_TYPES.find((known) => known === chosen) ?? 'trademark';
  const [filedOn, registeredOn, expiresOn] = typedDates.map((typed) => parseDay(typed ?? ''));
  const doubt = expiryDoubt({ type, filedOn, registeredOn, expiresOn }, today);
  const nature = { type, kind: 'application' } as const;
  const labels = recordLabels(nature);
  const takeLikely = (): void =>
    form.setValue('expiresOn', doubt?.likely, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <ChipsField form={form} name="type" label="Type" options={TYPES} />
      <OfficeNumberField form={form} name="registrationNo" matter={nature} />
      <Grid minWidth={240} gap="lg">
        <TextField
          form={form}
          name="title"
          label={type === 'trademark' ? 'Mark' : 'Title'}
          autoCorrect={false}
          optional
        />
        {type === 'trademark' && (
          <TextField
            form={form}
            name="niceClass"
            label="Class"
            hint="Each class is renewed on its own, so add one for each."
            inputMode="numeric"
            optional
          />
        )}
      </Grid>
      <Grid minWidth={240} gap="lg">
        <DateField
          form={form}
          name="filedOn"
          label={labels.filedOn}
          max={today}
          optional={type !== 'patent'}
        />
        <DateField form={form} name="registeredOn" label={labels.registeredOn} max={today} />
      </Grid>
      <DateField
        form={form}
        name="expiresOn"
        label="Expiry date"
        hint={TERM_HINTS[type]}
        optional={type !== 'trademark'}
      />
      {doubt && (
        <Notice
          tone="amber"
          title="Check the expiry date"
          message={doubt.message}
          action={doubt.likely ? { label: `Use ${formatDay(doubt.likely)}`, onPress: takeLikely } : undefined}
        />
      )}
      {type === 'patent' && (
        <DateField form={form} name="paidUntil" label={PAID_UNTIL_LABEL} hint={PAID_UNTIL_HINT} />
      )}
    </>
  );
}
