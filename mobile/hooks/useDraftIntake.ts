import { INTAKE_SCHEMAS, type Intake, type IntakeType, titleOf } from '@mohar/domain/intake/intake';
import { answersFor, startingValues } from '@mohar/domain/intake/starting-values';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toast } from '@/components/common';
import { useAppForm } from '@/components/form';
import { requireOnline } from '@/lib/api/connectivity';
import { type Draft, saveDraft } from '@/lib/drafts/drafts';
import { isKept } from '@/lib/files/pickedFile';
import { FILE_FIELDS, type IntakeSectionProps } from '@/lib/intake/intakeForm';
import { navigate } from '@/lib/navigation/navigate';
import { createStore } from '@/lib/store';
import { useOwnerPrefill } from './useOwnerPrefill';
import { useUser } from './useSession';

type SaveState = 'saving' | 'saved' | 'failed';

/** A draft's form. Every change is saved on the device, and submitting leads to Checkout. */
export function useDraftIntake(
  draft: Draft,
  type: IntakeType,
): IntakeSectionProps & { saveState: SaveState } {
  const user = useUser();
  const [starting] = useState(() => startingValues(type, draft.feeTier, user));
  const [defaultValues] = useState(() => ({ ...starting, ...answersFor(type, draft.intake) }));
  const [files] = useState(() => ({ chosen: createStore(draft.files) }));
  const [saveState, setSaveState] = useState<SaveState>('saved');
  const latestSave = useRef<Promise<void>>(null);
  const awaitedFiles = useRef<number | null>(null);
  const form = useAppForm<Intake>({ schema: INTAKE_SCHEMAS[type], defaultValues, onSubmit: goToCheckout });

  function save(): Promise<void> {
    const intake = structuredClone(form.getValues());
    const title = titleOf(intake as Intake)?.trim() || null;
    const saving = saveDraft(draft.id, { intake, title, files: files.chosen.get() });
    const report = (outcome: SaveState) => () => latestSave.current === saving && setSaveState(outcome);
    latestSave.current = saving;
    setSaveState('saving');
    saving.then(report('saved'), report('failed'));
    return saving;
  }

  async function goToCheckout(): Promise<void> {
    const chosen = files.chosen.get();
    if (chosen.some(isKept)) {
      requireOnline();
      awaitedFiles.current = chosen.length;
      form.fieldsShown.get(FILE_FIELDS[type])?.();
      return toast.info('Waiting for your upload', 'Checkout opens as soon as it is done.');
    }
    await save();
    navigate('Checkout', { draftId: draft.id });
  }

  const onChange = useEffectEvent((wasTyped: boolean) => {
    void save();
    const chosen = files.chosen.get();
    // Someone who edits on, or drops a file, is no longer waiting for Checkout.
    if (wasTyped || chosen.length !== awaitedFiles.current) awaitedFiles.current = null;
    if (awaitedFiles.current === null || chosen.some(isKept)) return;
    awaitedFiles.current = null;
    form.submit();
  });
  const { subscribe, getValues, setValue } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (event) => onChange(event.type === 'change') }),
    [subscribe],
  );

  useOwnerPrefill(form, type, starting);

  useEffect(() => {
    if (type === 'patent' && getValues('specification') !== draft.variant)
      setValue('specification', draft.variant);
  }, [type, draft.variant, getValues, setValue]);

  return { form, files, saveState };
}
