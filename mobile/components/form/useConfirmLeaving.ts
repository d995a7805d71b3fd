import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FieldValues, useFormState } from 'react-hook-form';
import { confirm } from '@/lib/confirm';
import type { AppForm } from '@/lib/form/appForm';
import { say } from '@mohar/domain/wording/phrase';

export function confirmDiscarding(): Promise<boolean> {
  return confirm({
    title: say('shell.form.discard.title'),
    message: say('shell.form.discard.message'),
    confirmLabel: say('common.discard'),
    cancelLabel: say('shell.form.keepEditing'),
    destructive: true,
  });
}

export function useHasUnsavedChanges<Values extends FieldValues>({ control }: AppForm<Values>): boolean {
  // `dirtyFields` changes in place, so React Compiler would keep its first, empty reading for good.
  'use no memo';
  // `isDirty` is also true of a field that merely has no default.
  const { dirtyFields } = useFormState({ control });
  return Object.keys(dirtyFields).length > 0;
}

export function useConfirmLeavingWhile(unsaved: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  usePreventRemove(unsaved && isFocused, async ({ data }) => {
    if (await confirmDiscarding()) navigation.dispatch(data.action);
  });
}

/** Asks before Back throws away what was typed. A screen that stays open after saving resets its form. */
export function useConfirmLeaving<Values extends FieldValues>(form: AppForm<Values>): void {
  useConfirmLeavingWhile(useHasUnsavedChanges(form) && !form.submitting);
}
