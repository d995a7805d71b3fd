import { type Consultation, consultationsApi } from '@mohar/domain/consultations/contract';
import { BOOKING_DAYS } from '@mohar/domain/consultations/slots';
import { formatCallStart } from '@mohar/domain/consultations/wording';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Notice, QueryState, Sheet } from '@/components/common';
import { useAppForm } from '@/components/form';
import { useMoveCall, useOtherSlots } from '@/hooks/useConsultations';
import { SlotPicker } from './SlotPicker';
import { TakeSlot } from './TakeSlot';

export function MoveCallSheet({ call, onClose }: { call: Consultation; onClose: () => void }): ReactNode {
  const openings = useOtherSlots(call.id);
  const move = useMoveCall();
  const form = useAppForm({
    schema: consultationsApi.move.body,
    onSubmit: (body) =>
      move.mutateAsync(
        { params: { consultationId: call.id }, body },
        { onSuccess: onClose, onError: () => openings.refetch() },
      ),
  });
  const wanted = useWatch({ control: form.control, name: 'startsAt' });
  const free = openings.data?.days.flatMap(({ slots }) => slots) ?? [];

  // The move may have worked though its reply was lost.
  useEffect(() => {
    if (wanted === call.startsAt) onClose();
  }, [wanted, call.startsAt, onClose]);

  return (
    <Sheet
      title={say('calls.move')}
      onClose={onClose}
      footer={free.length > 0 && <TakeSlot form={form} purpose="move" wanted={wanted} free={free} />}
    >
      <AppText color="body">{say('calls.move.kept', { when: formatCallStart(call.startsAt) })}</AppText>
      <QueryState query={openings}>
        {({ days }) =>
          free.length > 0 ? (
            <SlotPicker
              days={days}
              value={wanted ?? null}
              onChange={(slot) => form.setValue('startsAt', slot)}
            />
          ) : (
            <Notice message={say('calls.move.noneFree', { name: call.expert.name, days: BOOKING_DAYS })} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
