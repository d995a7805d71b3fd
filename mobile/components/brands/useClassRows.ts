import type { BrandForm } from '@mohar/domain/brands/brand-form';
import type { ClassRow } from '@mohar/domain/brands/fill-classes';
import { useWatch } from 'react-hook-form';
import type { AppForm } from '@/components/form';

export interface BrandFormProps {
  form: AppForm<BrandForm>;
}

/** The grid's rows as they stand. They are copied, because the form changes them in place. */
export function useClassRows({ control }: AppForm<BrandForm>): ClassRow[] {
  'use no memo';
  return structuredClone(useWatch({ control, name: 'classes' }) ?? []) as ClassRow[];
}
