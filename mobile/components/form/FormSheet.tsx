import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { SheetKeys } from './SheetKeys';
import { FormError, SubmitButton } from './Submit';
import type { AppForm } from '@/lib/form/appForm';
import { type AppFormOptions, useAppForm } from '@/hooks/useAppForm';
import { confirmDiscarding, useHasUnsavedChanges } from './useConfirmLeaving';

interface Props<Values extends FieldValues> extends AppFormOptions<Values> {
  title: string;
  message?: string;
  submitLabel: string;
  destructive?: boolean;
  onClose: () => void;
  children: (form: AppForm<NoInfer<Values>>) => ReactNode;
}

/** Closes once `onSubmit` succeeds, and asks before throwing away anything typed. */
export function FormSheet<Values extends FieldValues>({
  title,
  message,
  submitLabel,
  destructive,
  onClose,
  children,
  onSubmit,
  ...options
}: Props<Values>): ReactNode {
  const form = useAppForm<Values>({
    ...options,
    onSubmit: async (tidied) => {
      await onSubmit(tidied);
      onClose();
    },
  });
  const unsaved = useHasUnsavedChanges(form);

  async function askToClose(): Promise<void> {
    if (form.submitting) return;
    if (!unsaved || (await confirmDiscarding())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={askToClose}
      footer={
        <>
          <SheetKeys onSubmit={() => form.submitting || form.submit()} />
          <FormError form={form} />
          <SubmitButton form={form} label={submitLabel} variant={destructive ? 'danger' : 'primary'} />
        </>
      }
    >
      {message ? <AppText color="body">{message}</AppText> : null}
      {children(form)}
    </Sheet>
  );
}
