import { tickedIn } from '@mohar/domain/brands/brand-form';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid, SectionCard } from '@/components/common';
import { CheckboxField } from '@/components/form';
import { type BrandFormProps, useClassRows } from './useClassRows';

export function PriorityCover({ form }: BrandFormProps): ReactNode {
  const rows = useClassRows(form);
  if (!useWatch({ control: form.control, name: 'claimsPriority' })) return null;
  return (
    <SectionCard
      stripe
      icon="globe-outline"
      tone="teal"
      title={say('brands.form.priority')}
      hint={say('brands.form.priority.hint')}
    >
      <Grid minWidth={200}>
        {tickedIn(rows).map(({ form: markForm, row }) => (
          <CheckboxField
            key={`${markForm} ${row.niceClass}`}
            form={form}
            name={`classes.${rows.indexOf(row)}.priority.${markForm}`}
            label={say('brands.form.priority.mark', { form: markForm, niceClass: row.niceClass })}
          />
        ))}
      </Grid>
    </SectionCard>
  );
}
