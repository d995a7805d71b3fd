import { type Day, formatDay, parseDay } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CalendarButton } from './CalendarButton';
import { FieldFrame } from './FieldFrame';
import { Input } from '../common/Input';
import { type FieldProps, useField } from './useField';

/** Holds whatever is typed. The schema's `day` field turns it into a Day. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  min,
  max,
  ...frame
}: FieldProps<Values> & { min?: Day; max?: Day }): ReactNode {
  const { value, onChange, error, anchor, focusTarget } = useField(form, name);
  const text = String(value ?? '');
  const day = parseDay(text);
  return (
    <FieldFrame {...frame} error={error} anchor={anchor}>
      <Input
        ref={focusTarget}
        label={frame.label}
        placeholder="DD/MM/YYYY"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        invalid={Boolean(error)}
        value={day === text ? formatDay(text, 'DD/MM/YYYY') : text}
        onChangeText={onChange}
        trailing={<CalendarButton title={frame.label} day={day} min={min} max={max} onPick={onChange} />}
      />
    </FieldFrame>
  );
}
