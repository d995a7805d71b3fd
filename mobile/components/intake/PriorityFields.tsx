import { dayInIndia } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid } from '@/components/common';
import { CheckboxField, DateField, TextField } from '@/components/form';
import { useNow } from '@/hooks/useNow';
import type { IntakeForm } from '@/lib/intake/intakeForm';

export function PriorityFields({ form, label }: { form: IntakeForm; label: string }): ReactNode {
  const isClaimed = useWatch({ control: form.control, name: 'claimsPriority' });
  const today = dayInIndia(useNow());
  return (
    <>
      <CheckboxField form={form} name="claimsPriority" label={label} />
      {isClaimed ? (
        <>
          <Grid minWidth={240} gap="lg">
            <TextField
              form={form}
              name="priorityCountry"
              label={say('owners.priority.country')}
              autoCapitalize="words"
            />
            <TextField
              form={form}
              name="priorityNo"
              label={say('owners.priority.number')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Grid>
          <DateField
            form={form}
            name="priorityOn"
            label={say('owners.priority.day')}
            hint={say('owners.priority.effect')}
            max={today}
          />
        </>
      ) : null}
    </>
  );
}
