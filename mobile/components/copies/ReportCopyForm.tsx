import { invalidFields } from '@mohar/domain/contract/refusal';
import { copiesApi, type Sighting } from '@mohar/domain/copies/contract';
import { dayInIndia, type Instant } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { SectionCard } from '@/components/common';
import { type AppForm, FormError, SubmitButton, useAppForm, useConfirmLeaving } from '@/components/form';
import { useReportCopy } from '@/hooks/useCopies';
import { useNow } from '@/hooks/useNow';
import { createUploadQueue } from '@/lib/files/uploadQueue';
import { replace } from '@/lib/navigation/navigate';
import { COPY_LOOK } from './looks';
import { OriginalCard } from './OriginalCard';
import type { Original } from './reportForm';
import { ScreenshotsField } from './ScreenshotsField';
import { SightingFields } from './SightingFields';

export function ReportCopyForm({ original, seenAt }: { original?: Original; seenAt?: Instant }): ReactNode {
  const report = useReportCopy();
  const now = useNow();
  const [queue] = useState(createUploadQueue);
  const form = useAppForm({
    schema: copiesApi.report.body,
    defaultValues: { ...original, seenOn: dayInIndia(seenAt ?? now), documentIds: [] },
    async onSubmit(body) {
      if (queue.get().length > 0) throw invalidFields({ documentIds: say('copies.evidence.uploading') });
      replace('Copy', { copyId: (await report.mutateAsync({ body })).id });
    },
  });
  useConfirmLeaving(form);
  return (
    <>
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
        <ScreenshotsField form={form} queue={queue} />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label={say('copies.report.submit')} />
    </>
  );
}
