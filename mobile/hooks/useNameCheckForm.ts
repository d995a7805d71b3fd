import { nameForm, nameToCheck, type NameToCheck } from '@mohar/domain/name-check/contract';
import { hashKey } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { InferType } from 'yup';
import type { AppForm } from '@/lib/form/appForm';
import { useAppForm } from './useAppForm';
import { type LiveAdvice, useClassAdvice } from './useClasses';
import { useLastingState } from './useLastingState';

interface NameCheckForm {
  form: AppForm<InferType<typeof nameForm>>;
  advice: LiveAdvice;
  description: string;
  /** The likeliest class, until one is chosen. */
  niceClass: number | null;
  chooseClass: (niceClass: number) => void;
  /** Set once the check is asked for, and null again after an edit, so that no report outlives its name. */
  name: NameToCheck | null;
  /** What an asked check is waiting for. */
  awaits: 'advice' | 'class' | null;
  cancel: () => void;
}

export function useNameCheckForm(startingClass: number | null): NameCheckForm {
  const [chosenClass, chooseClass] = useLastingState('nameCheck.class', startingClass);
  const [asked, setAsked] = useLastingState<object | null>('nameCheck.asked', null);
  const form = useAppForm({
    schema: nameForm,
    defaultValues: { markText: '', description: '' },
    onSubmit: (tidied) => {
      Keyboard.dismiss();
      setAsked(tidied);
    },
  });
  const typed = useWatch({ control: form.control });
  const description = typed.description ?? '';
  const advice = useClassAdvice(description);
  const niceClass = chosenClass ?? advice.data?.suggestions[0]?.niceClass ?? null;
  const state = { form, advice, description, niceClass, chooseClass, cancel: () => setAsked(null) };

  if (hashKey([asked]) !== hashKey([nameForm.cast(typed)])) return { ...state, name: null, awaits: null };
  if (!chosenClass && advice.isLooking) return { ...state, name: null, awaits: 'advice' };
  if (!niceClass) return { ...state, name: null, awaits: 'class' };
  return { ...state, name: nameToCheck.cast({ ...asked, niceClass }), awaits: null };
}
