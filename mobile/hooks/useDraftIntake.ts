import { type BrandForm, brandForm } from '@mohar/domain/brands/brand-form';
import { filesOf, type Intake, titleOf } from '@mohar/domain/intake/intake';
import { answersFor, startingValues } from '@mohar/domain/intake/starting-values';
import type { Right } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { say } from '@mohar/domain/wording/phrase';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AnyObjectSchema } from 'yup';
import { editDraft } from '@/lib/drafts/brandDrafts';
import { toast } from '@/lib/toast';
import { useAppForm } from './useAppForm';
import { requireOnline } from '@/lib/api/connectivity';
import type { Draft } from '@/lib/drafts/drafts';
import { splitByClass } from '@/lib/drafts/splitByClass';
import { failedUploads } from '@/lib/files/keptFiles';
import { isKept } from '@/lib/files/pickedFile';
import { type IntakeSectionProps } from '@/lib/intake/intakeForm';
import { navigate } from '@/lib/navigation/navigate';
import { createStore } from '@/lib/store';
import { reviewBrand } from './useBrands';
import { useOwnerPrefill } from './useOwnerPrefill';
import { useUser } from './useSession';

export type SaveState = 'saving' | 'saved' | 'failed';

/** A draft's form. Every change is saved on the device, and submitting leads to Checkout. */
export function useDraftIntake(draft: Draft, type: Right): IntakeSectionProps & { saveState: SaveState } {
  const user = useUser();
  const [starting] = useState(() => startingValues(type, draft.feeTier, user));
  const [defaultValues] = useState(() => ({
    ...starting,
    ...(draft.isBrand ? draft.intake : answersFor(type, draft.intake)),
  }));
  const [files] = useState(() => ({ chosen: createStore(draft.files) }));
  const [saveState, setSaveState] = useState<SaveState>('saved');
  const latestSave = useRef<Promise<void>>(null);
  const awaitedFiles = useRef<number | null>(null);
  const form = useAppForm<Intake>({
    schema: draft.isBrand ? (brandForm as AnyObjectSchema) : RIGHTS[type].application.schema,
    defaultValues,
    onSubmit: goToCheckout,
  });

  function save(): Promise<void> {
    const intake = structuredClone(form.getValues());
    const title = titleOf(intake as Intake)?.trim() || null;
    const saving = editDraft(draft, { intake, title, files: files.chosen.get() });
    const report = (outcome: SaveState) => () => latestSave.current === saving && setSaveState(outcome);
    latestSave.current = saving;
    setSaveState('saving');
    saving.then(report('saved'), report('failed'));
    return saving;
  }

  async function goToCheckout(intake: Intake): Promise<void> {
    const chosen = files.chosen.get();
    const unsent = chosen.find(isKept);
    if (unsent) {
      requireOnline();
      awaitedFiles.current = chosen.length;
      const waiting = filesOf({ ...intake, type } as Intake).find(
        ({ documentId }) => documentId === unsent.keptId,
      );
      if (waiting) form.fieldsShown.get(waiting.field)?.();
      const failure = failedUploads.get(unsent.keptId);
      if (failure) return toast.error(failure, say('uploads.failed', { name: unsent.name }));
      return toast.info(say('intake.uploading'), say('intake.uploading.message'));
    }
    await save();
    if (draft.isBrand) return reviewBrand(draft, intake as unknown as BrandForm);
    const kept = intake.type === 'trademark' && (await splitByClass(draft.id, intake));
    if (kept) {
      form.setValue('niceClass', kept.niceClass);
      form.setValue('description', kept.goods);
      await save();
      if (!(await form.trigger('description'))) return form.fieldsShown.get('description')?.();
    }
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

  useOwnerPrefill(form, type, starting, {
    feeTier: draft.isBrand ? null : draft.feeTier,
    mayBeJointOrAbroad: type === 'trademark',
  });

  useEffect(() => {
    if (type === 'patent' && getValues('specification') !== draft.variant)
      setValue('specification', draft.variant);
  }, [type, draft.variant, getValues, setValue]);

  return { form, files, saveState };
}
