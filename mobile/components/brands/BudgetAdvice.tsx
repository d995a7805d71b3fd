import { tickedIn } from '@mohar/domain/brands/brand-form';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Fold } from '@/components/checkout/Fold';
import { AppText, Button } from '@/components/common';
import { type BrandFormProps, useClassRows } from './useClassRows';

export function BudgetAdvice({ form, price }: BrandFormProps & { price: number }): ReactNode {
  const rows = useClassRows(form);
  const [first, ...later] = tickedIn(rows);
  if (!first || later.length === 0) return null;

  function keepFirst(): void {
    for (const tick of later) form.setValue(`classes.${rows.indexOf(tick.row)}.${tick.form}`, false);
  }

  return (
    <Fold title={say('brands.budget')}>
      <AppText color="body">{say('brands.budget.advice', { form: first.form, price })}</AppText>
      <Button
        label={say('brands.budget.keep', { form: first.form, niceClass: first.row.niceClass })}
        variant="outlined"
        compact
        onPress={keepFirst}
      />
    </Fold>
  );
}
