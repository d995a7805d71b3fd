import { consultationsApi } from '@mohar/domain/consultations/contract';
import { describeCancelling, formatCallStart } from '@mohar/domain/consultations/wording';
import { describeCredential, type ExpertCard } from '@mohar/domain/experts/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { BookingObstacle } from '@/components/calls/BookingObstacle';
import { IncludedCalls } from '@/components/calls/CallAllowance';
import { SlotPicker } from '@/components/calls/SlotPicker';
import {
  AppText,
  Avatar,
  Button,
  Card,
  IconSquare,
  QueryState,
  Row,
  Screen,
  Stack,
  StatusChip,
} from '@/components/common';
import { FormError, TextField, useAppForm } from '@/components/form';
import { useBookCall, useOpenings } from '@/hooks/useConsultations';
import { useServerNow } from '@/hooks/useServerNow';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function BookCallScreen({ route }: ScreenProps<'BookCall'>): ReactNode {
  const matterId = route.params?.matterId;
  const openings = useOpenings(matterId);
  const book = useBookCall();
  const now = useServerNow();
  const form = useAppForm({
    schema: consultationsApi.book.body,
    onSubmit: async (body) => {
      const { id } = await book.mutateAsync(
        { body: { ...body, matterId } },
        { onError: () => openings.refetch() },
      );
      replace('Call', { consultationId: id });
    },
  });
  const wanted = useWatch({ control: form.control, name: 'startsAt' });

  const slots = openings.data?.obstacle === null ? openings.data.days.flatMap((day) => day.slots) : [];
  const canBook = slots.length > 0;
  // A chosen slot that somebody else takes drops out of the list.
  const startsAt = slots.find((slot) => slot === wanted) ?? null;

  return (
    <Screen
      title="Book a call"
      subtitle={openings.data?.matterTitle ?? '30 minutes, by video'}
      narrow
      onRefresh={openings.refetch}
      overlap={canBook && <Host expert={openings.data?.expert} />}
      footer={
        canBook && (
          <>
            <FormError form={form} />
            {Boolean(wanted) && !startsAt && !form.failure && !form.submitting && (
              <AppText role="alert" variant="caption" color="danger" center>
                The time that you chose has gone. Choose another.
              </AppText>
            )}
            {startsAt && now && (
              <AppText variant="caption" center>
                {describeCancelling({ startsAt }, now)}
              </AppText>
            )}
            <Button
              label={startsAt ? `Book ${formatCallStart(startsAt)}` : 'Choose a time to book'}
              disabled={!startsAt}
              loading={form.submitting}
              onPress={form.submit}
            />
          </>
        )
      }
    >
      {!matterId && <IncludedCalls />}
      <QueryState query={openings}>
        {(data) =>
          canBook ? (
            <>
              <SlotPicker
                days={data.days}
                value={startsAt}
                onChange={(slot) => form.setValue('startsAt', slot)}
              />
              <Card>
                <TextField
                  form={form}
                  name="topic"
                  label="What is it about?"
                  hint="A line helps your expert to prepare"
                  optional
                />
              </Card>
            </>
          ) : (
            <BookingObstacle openings={data} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function Host({ expert }: { expert?: ExpertCard | null }): ReactNode {
  return (
    <Row>
      {expert ? (
        <Avatar name={expert.name} size={48} />
      ) : (
        <IconSquare icon="videocam" tone="pink" size={48} round />
      )}
      <Stack gap="xxs" grow>
        <AppText variant="subheading">{expert?.name ?? 'Your consultation'}</AppText>
        <AppText variant="caption">
          {expert ? describeCredential(expert) : 'With an expert who is free at your time'}
        </AppText>
      </Stack>
      <StatusChip label={expert ? 'Included' : 'Paid'} tone="green" />
    </Row>
  );
}
