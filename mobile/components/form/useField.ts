import { use, useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { RevealContext } from '../common/frame/ScrollArea';
import type { AppForm, FieldName } from '@/lib/form/appForm';

export interface FieldProps<Values extends FieldValues> {
  form: AppForm<Values>;
  name: NoInfer<FieldName<Values>>;
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface Field {
  value: unknown;
  onChange: (value: unknown) => void;
  error: string | undefined;
  /** The ref of the view to scroll to when this field is at fault. */
  anchor: (view: View | null) => void;
  /** The ref of the input to focus then. */
  focusTarget: (input: TextInput | null) => void;
}

export function useField<Values extends FieldValues>(
  { control, fieldsShown }: AppForm<Values>,
  name: NoInfer<FieldName<Values>>,
): Field {
  const { field, fieldState } = useController({ control, name });
  const reveal = use(RevealContext);
  const [view, setView] = useState<View | null>(null);
  const [input, setInput] = useState<TextInput | null>(null);

  useEffect(() => {
    fieldsShown.set(name, () => {
      input?.focus();
      if (view) reveal(view);
    });
  }, [fieldsShown, name, input, view, reveal]);
  // Apart from the effect above, so that a field keeps its place in the order.
  useEffect(() => () => void fieldsShown.delete(name), [fieldsShown, name]);

  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    anchor: setView,
    focusTarget: setInput,
  };
}
