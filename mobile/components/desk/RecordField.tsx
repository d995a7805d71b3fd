import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  Checkbox,
  CheckboxField,
  ChipsField,
  DateField,
  FieldFrame,
  type FieldProps,
  Grid,
  SelectField,
  TextField,
  useField,
} from './kit';
import type { Option } from '@/lib/controls';
import type { Kind } from './typedValues';

export type ControlProps = FieldProps<FieldValues>;

const MOST_CHIPS = 3;

function ChoicesField({
  form,
  name,
  options,
  ...frame
}: ControlProps & { options: Option<string>[] }): ReactNode {
  const { value, onChange, error, anchor } = useField(form, name);
  const chosen = value as string[];
  return (
    <FieldFrame {...frame} error={error} anchor={anchor}>
      <Grid maxColumns={2} gap={0}>
        {options.map(({ value: option, label }) => (
          <Checkbox
            key={option}
            label={label}
            checked={chosen.includes(option)}
            onChange={(checked) =>
              onChange(checked ? [...chosen, option] : chosen.filter((one) => one !== option))
            }
          />
        ))}
      </Grid>
    </FieldFrame>
  );
}

export function RecordField({
  kind,
  options,
  ...field
}: ControlProps & { kind: Kind; options: Option<string>[] }): ReactNode {
  switch (kind) {
    case 'flag':
      return <CheckboxField {...field} />;
    case 'choices':
      return <ChoicesField {...field} options={options} />;
    case 'choice':
      return options.length > MOST_CHIPS || field.optional ? (
        <SelectField {...field} options={options} />
      ) : (
        <ChipsField {...field} options={options} />
      );
    case 'day':
      return <DateField {...field} />;
    case 'instant':
      return <TextField {...field} placeholder="DD/MM/YYYY HH:MM" />;
    case 'rupees':
      return <TextField {...field} prefix="₹" inputMode="decimal" />;
    default:
      return <TextField {...field} multiline={kind !== 'line'} autoComplete="off" />;
  }
}
