import { type AlertDetail, alertsApi, type Finding } from '@mohar/domain/watch/alerts-contract';
import type { Watch } from '@mohar/domain/watch/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Grid, SectionCard } from '@/components/common';
import {
  DateField,
  FormError,
  SelectField,
  SubmitButton,
  SwitchField,
  TextField,
  useAppForm,
  useConfirmLeaving,
} from '@/components/form';
import { useCorrectAlert, useLogAlert } from '@/hooks/useAlerts';
import { useWatchDetail } from '@/hooks/useWatches';
import { goBack, replace } from '@/lib/navigation/navigate';
import { ClassesField } from './ClassesField';
import { WatchHeading } from './WatchHeading';

interface Props {
  watches: Pick<Watch, 'id' | 'subject'>[];
  correcting?: AlertDetail;
}

function findingIn(alert: AlertDetail): Finding {
  const { conflictingName, source, similarity, note, applicationNo, advertisedOn, classes } = alert;
  return {
    conflictingName,
    source,
    similarity,
    note,
    applicationNo,
    advertisedOn,
    classes,
    isAdvertised: advertisedOn !== null,
  };
}

export function LogAlertForm({ watches, correcting }: Props): ReactNode {
  const log = useLogAlert();
  const correct = useCorrectAlert();
  const form = useAppForm({
    schema: alertsApi.log.body,
    defaultValues: {
      watchId: watches[0]?.id,
      ...(correcting ? findingIn(correcting) : { isAdvertised: false, classes: [] }),
    },
    onSubmit: async ({ watchId, ...finding }) => {
      if (!correcting)
        return replace('Alert', { alertId: (await log.mutateAsync({ body: { watchId, ...finding } })).id });
      await correct.mutateAsync({ params: { alertId: correcting.id }, body: finding });
      goBack();
    },
  });
  useConfirmLeaving(form);
  const [watchId, isAdvertised] = useWatch({ control: form.control, name: ['watchId', 'isAdvertised'] });
  const watch = useWatchDetail(watchId).data;
  const isWork = watch?.kind === 'copyright';
  const { setValue } = form;
  useEffect(() => {
    if (isWork) setValue('isAdvertised', false);
  }, [isWork, setValue]);
  return (
    <>
      <Card>
        {watches.length > 1 && (
          <SelectField
            form={form}
            name="watchId"
            label="Watch"
            options={watches.map(({ id, subject }) => ({ value: id, label: subject }))}
          />
        )}
        {watch && <WatchHeading watch={watch} />}
      </Card>
      <SectionCard
        stripe
        icon="flag-outline"
        tone="orange"
        title="What you found"
        hint="The client is told at once"
      >
        <TextField form={form} name="conflictingName" label="Conflicting name or title" autoCorrect={false} />
        <TextField
          form={form}
          name="source"
          label="Source"
          placeholder="A shop, website or Journal"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="similarity"
          label="Similarity"
          hint="From 0 (unlike) to 1 (identical), such as 0.85"
          inputMode="decimal"
        />
        <TextField form={form} name="note" label="Note to the client" multiline optional />
        {watch && !isWork && (
          <SwitchField
            form={form}
            name="isAdvertised"
            label="Advertised in the Trade Marks Journal"
            hint="Gives the client the last day to oppose"
          />
        )}
        {isAdvertised && (
          <>
            <Grid minWidth={240} gap="lg">
              <TextField form={form} name="applicationNo" label="Application number" inputMode="numeric" />
              <DateField form={form} name="advertisedOn" label="Date of the Journal" max={watch?.today} />
            </Grid>
            <ClassesField
              form={form}
              name="classes"
              label="Its classes"
              hint={say('alerts.journalPrevails')}
            />
          </>
        )}
      </SectionCard>
      <FormError form={form} />
      <SubmitButton form={form} label="Send alert" />
    </>
  );
}
