import { dayInIndia, parseDay } from '@mohar/domain/india/dates';
import { recordLabels, trackName } from '@mohar/domain/matters/wording';
import { meaningOf } from '@mohar/domain/portfolio/register-status';
import { type RegistrationDetails } from '@mohar/domain/renewals/registration';
import { isRight, RIGHT_NAMES } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid, Notice } from '@/components/common';
import { type AppForm, ChipsField, DateField, TextField } from '@/components/form';
import { OfficeNumberField } from '@/components/matters/OfficeNumberField';
import { useIsStaff } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { ProgressFields } from './ProgressFields';

export function RegistrationFields({ form }: { form: AppForm<RegistrationDetails> }): ReactNode {
  const isStaff = useIsStaff();
  const today = dayInIndia(useNow());
  const [chosen, entered, ...typedDates] = useWatch({
    control: form.control,
    name: ['type', 'status', 'filedOn', 'registeredOn', 'expiresOn'],
  });
  const right = isRight(chosen) ? chosen : 'trademark';
  const { term, hasNiceClass } = RIGHTS[right];
  const [filedOn, registeredOn, expiresOn] = typedDates.map((typed) => parseDay(typed ?? ''));
  const { status } = meaningOf(entered);
  const isRegistered = status === 'registered';
  const doubt = term?.expiryDoubt({ filedOn, registeredOn, expiresOn }, today);
  const nature = { right, kind: 'application' } as const;
  const labels = recordLabels(nature);
  const takeLikely = (): void =>
    form.setValue('expiresOn', doubt?.likely, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <ChipsField
        form={form}
        name="type"
        label={say('matters.field.right')}
        options={RIGHT_NAMES.map((value) => ({ value, label: trackName(value) }))}
      />
      <OfficeNumberField
        form={form}
        name="registrationNo"
        holds={isRegistered ? 'registrationNo' : 'applicationNo'}
        matter={nature}
      />
      <ProgressFields form={form} right={right} today={today} />
      <Grid minWidth={240} gap="lg">
        <TextField form={form} name="title" label={say(`${right}.title`)} autoCorrect={false} optional />
        {right === 'design' && (
          <TextField
            form={form}
            name="locarno"
            label={say('design.locarno')}
            placeholder={say('design.locarno.placeholder')}
            optional
          />
        )}
        {hasNiceClass && (
          <TextField
            form={form}
            name="niceClass"
            label={say('common.class')}
            hint={say('renewals.oneForEachClass')}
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
          optional={!isRegistered || term?.askedDate !== 'filedOn'}
        />
        {isRegistered && (
          <DateField
            form={form}
            name="registeredOn"
            label={labels.registeredOn}
            max={today}
            optional={Boolean(entered)}
          />
        )}
        {isStaff && (
          <TextField
            form={form}
            name="reference"
            label={say('tracking.field.reference')}
            autoCorrect={false}
            optional
          />
        )}
      </Grid>
      {isRegistered && (
        <DateField
          form={form}
          name="expiresOn"
          label={say('renewals.expiry')}
          hint={say(`${right}.termHint`)}
          optional={term?.askedDate !== 'expiresOn'}
        />
      )}
      {isRegistered && doubt && (
        <Notice
          tone="amber"
          title={say('renewals.expiry.check')}
          message={word(doubt.message)}
          action={
            doubt.likely
              ? { label: say('renewals.expiry.use', { day: doubt.likely }), onPress: takeLikely }
              : undefined
          }
        />
      )}
      {isRegistered && term?.hasYearlyFees && (
        <DateField
          form={form}
          name="paidUntil"
          label={say('matters.field.paidUntil')}
          hint={say('renewals.paidUntil.hint')}
        />
      )}
    </>
  );
}
