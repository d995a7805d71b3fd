import { type NumberField, numberWarning } from '@mohar/domain/matters/numbers';
import type { MatterNature } from '@mohar/domain/matters/status';
import { recordLabels } from '@mohar/domain/matters/wording';
import { worded } from '@mohar/domain/wording/worded';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { AppText, Stack } from '@/components/common';
import { type AppForm, type FieldName, TextField } from '@/components/form';

interface Props<Values extends FieldValues> {
  form: AppForm<Values>;
  name: NoInfer<FieldName<Values>> & NumberField;
  /** Which number it is, where its name does not say. */
  holds?: NumberField;
  matter: MatterNature;
}

/** Doubts a number in an unusual form, and still takes it. */
export function OfficeNumberField<Values extends FieldValues>({
  form,
  name,
  holds = name,
  matter,
}: Props<Values>): ReactNode {
  const typed: unknown = useWatch({ control: form.control, name });
  const warning = worded(numberWarning(matter, holds, String(typed ?? '')));
  return (
    <Stack gap="xs">
      <TextField
        form={form}
        name={name}
        label={recordLabels(matter)[holds]}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {warning && (
        <AppText variant="caption" tone="amber">
          {warning}
        </AppText>
      )}
    </Stack>
  );
}
