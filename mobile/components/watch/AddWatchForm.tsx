import { ownerOnRecord } from '@mohar/domain/matters/intake-of';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { WATCH_KINDS, watchesApi, type WatchKind } from '@mohar/domain/watch/contract';
import { subjectToWatch, watchKindOf } from '@mohar/domain/watch/matter-part';
import { TERM_MONTHS } from '@mohar/domain/watch/term';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SectionCard } from '@/components/common';
import { ChipsField, FormError, SubmitButton, useAppForm, useConfirmLeaving } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { useAddWatch } from '@/hooks/useWatches';
import { replace } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';
import { WatchFields } from './WatchFields';
import { say } from '@mohar/domain/wording/phrase';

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
      subject: subjectToWatch(matter),
      classes,
      ownerName: (matter && ownerOnRecord(matter)?.ownerName) ?? user.businessName ?? user.name,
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
        title={say('watch.add.question')}
        hint={say('watch.add.paid', { months: TERM_MONTHS })}
      >
        {!matter && (
          <ChipsField
            form={form}
            name="kind"
            label={say('watch.kind')}
            options={WATCH_KINDS.map((value) => ({ value, label: say(`watch.kind.${value}`) }))}
            hint={say(`watch.how.${kind}`)}
          />
        )}
        <WatchFields form={form} kind={kind} />
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label={say('watch.add.submit')} />
    </>
  );
}
