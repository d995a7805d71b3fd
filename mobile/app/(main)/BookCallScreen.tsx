import { consultationsApi } from '@mohar/domain/consultations/contract';
import { describeCredential, type ExpertCard } from '@mohar/domain/experts/contract';
import { say } from '@mohar/domain/wording/phrase';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { BookingObstacle } from '@/components/calls/BookingObstacle';
import { IncludedCalls } from '@/components/calls/CallAllowance';
import { SlotPicker } from '@/components/calls/SlotPicker';
import { TakeSlot } from '@/components/calls/TakeSlot';
import {
  AppText,
  Avatar,
  Card,
  IconSquare,
  QueryState,
  Screen,
  SplitRow,
  Stack,
  StatusChip,
} from '@/components/common';
import { TextField, useAppForm } from '@/components/form';
import { useBookCall, useConsultations, useOpenings } from '@/hooks/useConsultations';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function BookCallScreen({ route }: ScreenProps<'BookCall'>): ReactNode {
  const matterId = route.params?.matterId;
  const openings = useOpenings(matterId);
  const book = useBookCall();
  const isFocused = useIsFocused();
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

  // The matter's call, or a booking whose reply was lost. Someone who did not see it might buy another.
  const bookedId = useConsultations('upcoming').items.find((call) =>
    matterId ? call.id === openings.data?.upcomingId : call.startsAt === wanted,
  )?.id;
  useEffect(() => {
    if (bookedId && isFocused) replace('Call', { consultationId: bookedId });
  }, [bookedId, isFocused]);

  return (
    <Screen
      title={say('screens.BookCall')}
      subtitle={openings.data?.matterTitle ?? say('calls.book.subtitle')}
      narrow
      onRefresh={openings.refetch}
      overlap={canBook && <Host expert={openings.data?.expert} />}
      footer={canBook && <TakeSlot form={form} purpose="book" wanted={wanted} free={slots} />}
    >
      {!matterId && <IncludedCalls />}
      <QueryState query={openings}>
        {(data) =>
          canBook ? (
            <>
              <SlotPicker
                days={data.days}
                value={wanted ?? null}
                onChange={(slot) => form.setValue('startsAt', slot)}
              />
              <Card>
                <TextField
                  form={form}
                  name="topic"
                  label={say('calls.book.topic')}
                  hint={say('calls.book.topic.hint')}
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
    <SplitRow
      minWidth={160}
      end={<StatusChip label={expert ? say('calls.book.included') : say('calls.book.paid')} tone="green" />}
    >
      {expert ? (
        <Avatar name={expert.name} size={48} />
      ) : (
        <IconSquare icon="videocam" tone="pink" size={48} round />
      )}
      <Stack gap="xxs" grow>
        <AppText variant="subheading">{expert?.name ?? say('calls.book.yours')}</AppText>
        <AppText variant="caption">
          {expert ? describeCredential(expert) : say('calls.book.anyExpert')}
        </AppText>
      </Stack>
    </SplitRow>
  );
}
