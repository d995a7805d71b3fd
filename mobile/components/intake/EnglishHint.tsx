import { isInOtherScript } from '@mohar/domain/intake/fields';
import { currentLanguage } from '@mohar/domain/wording/current-language';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { AppText } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import type { AppForm, FieldName } from '@/lib/form/appForm';

interface Props<Values extends FieldValues> {
  form: AppForm<Values>;
  answers: FieldName<Values>[];
  about?: 'owner' | 'wording';
}

/** Says that the office needs English, to an owner who reads or has typed another language. */
export function EnglishHint<Values extends FieldValues>({
  form,
  answers,
  about = 'wording',
}: Props<Values>): ReactNode {
  const typed = useWatch({ control: form.control, name: answers });
  const isStaff = useIsStaff();
  if (isStaff || (currentLanguage() === 'en' && !typed.some(isInOtherScript))) return null;
  return <AppText variant="caption">{say(`intake.english.${about}`)}</AppText>;
}
