import { say } from '@mohar/domain/wording/phrase';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import type { AnyObjectSchema } from 'yup';
import { onReconnect } from '@/lib/api/connectivity';
import { isRefusal, messageOf } from '@/lib/api/errors';
import { resolverFor } from '@/lib/form/resolverFor';
import type { AppForm, FieldName, TypedValues } from '@/lib/form/appForm';
import { carriedOver, nameOfForm, offerToCarry } from '@/lib/language/carryOver';
import { useCarryKey } from './useLastingState';

export interface AppFormOptions<Values extends FieldValues> {
  /** A yup object schema. */
  schema: { __outputType: Values };
  defaultValues?: NoInfer<TypedValues<Values>>;
  onSubmit: (tidied: NoInfer<Values>) => unknown;
}

function messagesByField(errors: object, prefix: string = ''): [string, string][] {
  return Object.entries(errors).flatMap(([key, error]): [string, string][] =>
    typeof error?.message === 'string'
      ? [[`${prefix}${key}`, error.message]]
      : messagesByField(error ?? {}, `${prefix}${key}.`),
  );
}

/** An iPhone has no live regions, so VoiceOver would not notice an error appear. */
function announce(message: string | undefined): void {
  if (message && Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function useAppForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Values>): AppForm<Values> {
  const form = useForm<TypedValues<Values>, unknown, Values>({
    defaultValues: defaultValues as DefaultValues<TypedValues<Values>>,
    resolver: resolverFor(schema as AnyObjectSchema),
    shouldFocusError: false,
  });
  const [fieldsShown] = useState(() => new Map<string, () => void>());
  const [failure, setFailure] = useState<string | null>(null);
  const [submitting, setSubmitting] = useState(false);
  const underWay = useRef(false);
  const { getValues, reset } = form;
  const key = useCarryKey(nameOfForm(schema));
  useEffect(() => {
    const typed = carriedOver.get(key) as TypedValues<Values> | undefined;
    if (typed) reset(typed, { keepDefaultValues: true });
    return offerToCarry(key, getValues);
  }, [key, getValues, reset]);
  useEffect(
    () =>
      onReconnect(() =>
        setFailure((shown) => (shown === say('offline.connect') ? say('offline.backOnline') : shown)),
      ),
    [],
  );

  function pointOut(faults: [field: string, message: string][]): void {
    const first = [...fieldsShown.keys()].find((name) => faults.some(([field]) => field === name));
    if (first) fieldsShown.get(first)?.();
    announce((faults.find(([field]) => field === first) ?? faults[0])?.[1]);
    setFailure(faults.find(([field]) => !fieldsShown.has(field))?.[1] ?? null);
  }

  function showRefusal(error: unknown): void {
    const faults = isRefusal(error) ? Object.entries(error.body.fields ?? {}) : [];
    if (faults.length === 0) {
      announce(messageOf(error));
      return setFailure(messageOf(error));
    }
    for (const [field, message] of faults) {
      if (fieldsShown.has(field)) form.setError(field as FieldName<Values>, { type: 'server', message });
    }
    pointOut(faults);
  }

  function submit(): void {
    if (underWay.current) return;
    underWay.current = true;
    setSubmitting(true);
    setFailure(null);
    void form
      .handleSubmit(
        (tidied) => onSubmit(tidied),
        (errors) => pointOut(messagesByField(errors)),
      )()
      .catch(showRefusal)
      .finally(() => {
        underWay.current = false;
        setSubmitting(false);
      });
  }

  return { ...form, submit, submitting, failure, fieldsShown };
}
