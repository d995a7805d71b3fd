import { isIntake } from '@mohar/domain/intake/intake';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { watchesApi, type WatchKind } from '@mohar/domain/watch/contract';
import { watchKindOf } from '@mohar/domain/watch/matter-part';
import { TERM_MONTHS } from '@mohar/domain/watch/term';
import { HOW_WATCHED, WATCH_KIND_LABELS } from '@mohar/domain/watch/wording';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SectionCard } from '@/components/common';
import { ChipsField, FormError, SubmitButton, useAppForm, useConfirmLeaving } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { useAddWatch } from '@/hooks/useWatches';
import { optionsOf } from '@/lib/intake/options';
import { replace } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { WatchFields } from './WatchFields';

export interface WatchStart {
  matter?: MatterDetail;
  classes?: number[];
}

export function AddWatchForm({ matter, classes = [] }: WatchStart): ReactNode {
  const user = useUser();
  const add = useAddWatch();
  const form = useAppForm({
    schema: watchesApi.add.body,
    defaultValues: {
      matterId: matter?.id,
      kind: matter ? watchKindOf(matter) : 'trademark',
      subject: matter?.title ?? '',
      classes,
      ownerName: isIntake(matter?.intake) ? matter.intake.ownerName : (user.businessName ?? user.name),
    },
    onSubmit: async (body) => replace('Watch', { watchId: (await add.mutateAsync({ body })).id }),
  });
  useConfirmLeaving(form);
  const kind = useWatch({ control: form.control, name: 'kind' }) as WatchKind;
  return (
    <>
      <SectionCard
        stripe
        {...SERVICE_LOOKS.watch}
        title="What should we watch?"
        hint={`Paid for. Its ${TERM_MONTHS} months start when you add it.`}
      >
        {!matter && (
          <ChipsField
            form={form}
            name="kind"
            label="Kind"
            options={optionsOf(WATCH_KIND_LABELS)}
            hint={HOW_WATCHED[kind]}
          />
        )}
        <WatchFields form={form} kind={kind} />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label="Start watching" />
    </>
  );
}
