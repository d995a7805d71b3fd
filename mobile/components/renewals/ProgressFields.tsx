import type { Day } from '@mohar/domain/india/dates';
import { dateAskedFor } from '@mohar/domain/portfolio/progress';
import { meaningOf, REGISTER_STATUS_NAMES } from '@mohar/domain/portfolio/register-status';
import { awaitsHearing, PROGRESS_DATES, type RegistrationDetails } from '@mohar/domain/renewals/registration';
import type { Right } from '@mohar/domain/rights/names';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid } from '@/components/common';
import { type AppForm, DateField, SelectField, TextField } from '@/components/form';
import { statusOptions } from '@/lib/renewals/statusOptions';

interface Props {
  form: AppForm<RegistrationDetails>;
  right: Right;
  today: Day;
}

/** The status on the register, and the date that it makes matter. */
export function ProgressFields({ form, right, today }: Props): ReactNode {
  const [chosen, dueOn] = useWatch({ control: form.control, name: ['status', 'dueOn'] });
  const status = REGISTER_STATUS_NAMES.find((name) => name === chosen) ?? 'registered';
  const { paper } = meaningOf(status);
  const asked = dateAskedFor(right, status);
  const [hadDueDate] = useState(Boolean(dueOn));

  // One paper's date must not pass for another's.
  const datedStatus = useRef(status);
  useEffect(() => {
    if (datedStatus.current !== status)
      for (const field of PROGRESS_DATES) form.setValue(field, null, { shouldDirty: true });
    datedStatus.current = status;
  }, [form, status]);

  return (
    <>
      <SelectField
        form={form}
        name="status"
        label={say('tracking.field.status')}
        hint={say('tracking.meaning', { status })}
        placeholder={say('tracking.status.registered')}
        options={statusOptions(right)}
      />
      {paper && asked === 'noticeOn' && (
        <DateField
          key={status}
          form={form}
          name="noticeOn"
          label={say('tracking.date', { paper })}
          hint={say('tracking.dateHint')}
          max={today}
          optional
        />
      )}
      {awaitsHearing(status) && (
        <DateField
          form={form}
          name="hearingOn"
          label={say('tracking.field.hearingOn')}
          hint={say('tracking.dateHint')}
          optional
        />
      )}
      {(asked === 'dueOn' ||
        hadDueDate ||
        status === 'rectification_filed' ||
        status === 'counter_statement_filed') && (
        <Grid minWidth={240} gap="lg">
          <DateField form={form} name="dueOn" label={say('tracking.field.dueOn')} optional />
          <TextField form={form} name="nextAction" label={say('tracking.field.nextAction')} optional />
        </Grid>
      )}
    </>
  );
}
