import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import type { AppForm } from '@/lib/form/appForm';

export type Submittable = Pick<AppForm<FieldValues>, 'submit' | 'submitting' | 'failure'>;

export function FormError({ form }: { form: Submittable }): ReactNode {
  return form.failure ? <Notice tone="red" message={form.failure} /> : null;
}

export function SubmitButton({
  form,
  ...button
}: { form: Submittable } & Omit<ButtonProps, 'onPress'>): ReactNode {
  return <Button {...button} loading={form.submitting || button.loading} onPress={form.submit} />;
}
