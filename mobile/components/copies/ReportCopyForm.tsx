import { invalidFields } from '@mohar/domain/contract/refusal';
import { copiesApi, type Sighting } from '@mohar/domain/copies/contract';
import { dayInIndia, type Instant } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Notice, SectionCard } from '@/components/common';
import { type AppForm, FormError, SubmitButton, useAppForm } from '@/components/form';
import { confirmDiscarding, useConfirmLeavingWhile } from '@/components/form/useConfirmLeaving';
import { useReportCopy } from '@/hooks/useCopies';
import { useNow } from '@/hooks/useNow';
import { type UnsentReport, useUnsentReport } from '@/hooks/useUnsentReport';
import { useUploads } from '@/hooks/useUploads';
import { createUploadQueue } from '@/lib/files/uploadQueue';
import { replace } from '@/lib/navigation/navigate';
import { createStore } from '@/lib/store';
import { COPY_LOOK } from './looks';
import { OriginalCard } from './OriginalCard';
import type { Original } from './reportForm';
import { ScreenshotsField } from './ScreenshotsField';
import { SightingFields } from './SightingFields';

interface Props {
  original?: Original;
  seenAt?: Instant;
}

export function ReportCopyForm({ original, seenAt }: Props): ReactNode {
  const unsent = useUnsentReport(original?.alertId ?? original?.watchId ?? original?.matterId ?? undefined);
  if (unsent.begun === undefined) return null;
  return <ReportCards key={String(unsent.begun === null)} original={original} seenAt={seenAt} {...unsent} />;
}

function ReportCards({ original, seenAt, begun, keep, forget, startAgain }: Props & UnsentReport): ReactNode {
  const report = useReportCopy();
  const now = useNow();
  const [queue] = useState(createUploadQueue);
  // A store, because files that were picked together arrive between renders.
  const [gathered] = useState(() => createStore(begun?.files ?? []));
  const form = useAppForm({
    schema: copiesApi.report.body,
    defaultValues: { seenOn: dayInIndia(seenAt ?? now), documentIds: [], ...begun?.values, ...original },
    async onSubmit(body) {
      if (queue.get().length > 0) throw invalidFields({ documentIds: say('copies.evidence.uploading') });
      const { id: copyId } = await report.mutateAsync({ body });
      await forget();
      replace('Copy', { copyId });
    },
  });
  const { subscribe, getValues } = form;
  const keepTyped = useEffectEvent(() => keep({ values: getValues(), files: gathered.get() }));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ name }) => name && keepTyped() }),
    [subscribe],
  );
  useConfirmLeavingWhile(useUploads(queue).uploads.length > 0);
  const discard = {
    label: say('common.discard'),
    onPress: async () => (await confirmDiscarding()) && startAgain(),
  };
  return (
    <>
      {begun && <Notice message={say('copies.report.begun')} action={discard} />}
      {!original && <OriginalCard form={form} />}
      <SectionCard
        stripe
        {...COPY_LOOK}
        title={original ? say('copies.of', { subject: original.subject }) : say('copies.theCopy')}
      >
        <SightingFields form={form as unknown as AppForm<Sighting>} />
      </SectionCard>
      <SectionCard
        stripe
        icon="images-outline"
        tone="blue"
        title={say('copies.evidence')}
        hint={say('copies.evidence.ask')}
      >
        <ScreenshotsField form={form} queue={queue} gathered={gathered} />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label={say('copies.report.submit')} />
    </>
  );
}
