import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '@/lib/controls';
import { Pills } from '../common/Pills';
import { SwitchRow } from '../common/Rows';
import { Checkbox } from './Checkbox';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function ChipsField<Values extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: FieldProps<Values> & { options: readonly Option<unknown>[] }): ReactNode {
  const { value, onChange, error, anchor } = useField(form, name);
  return (
    <FieldFrame {...frame} error={error} anchor={anchor}>
      <Pills label={frame.label} options={options} value={value} onChange={onChange} wrap />
    </FieldFrame>
  );
}

export function CheckboxField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { value, onChange, error, anchor } = useField(form, name);
  return (
    <FieldFrame hint={hint} error={error} anchor={anchor}>
      <Checkbox label={label} checked={value === true} onChange={onChange} />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { value, onChange, error, anchor } = useField(form, name);
  return (
    <FieldFrame error={error} anchor={anchor}>
      <SwitchRow title={label} hint={hint} value={value === true} onChange={onChange} />
    </FieldFrame>
  );
}
