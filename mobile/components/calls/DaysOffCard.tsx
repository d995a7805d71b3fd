import { availabilityApi, type Leave } from '@mohar/domain/consultations/availability-contract';
import { describeLeave } from '@mohar/domain/consultations/hours-wording';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { dayInIndia } from '@mohar/domain/india/dates';
import { type ReactNode, useState } from 'react';
import { Button, confirm, IconButton, ListRow, SectionCard } from '@/components/common';
import { DateField, FormSheet } from '@/components/form';
import { useAddDaysOff, useRemoveDaysOff } from '@/hooks/useAvailability';
import { isRefusal } from '@/lib/api/errors';

export function DaysOffCard({ daysOff }: { daysOff: Leave[] }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const remove = useRemoveDaysOff();
  return (
    <SectionCard title="Days off" icon="calendar" tone="orange" hint="Holidays, hearings and leave">
      {daysOff.map((leave) => {
        const { dates, length } = describeLeave(leave);
        return (
          <ListRow
            key={leave.id}
            title={dates}
            hint={length}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove ${dates}`}
                onPress={() => remove.mutate({ params: { leaveId: leave.id } })}
              />
            }
          />
        );
      })}
      <Button label="Add days off" icon="add" variant="outlined" onPress={() => setIsAdding(true)} />
      {isAdding && <DaysOffSheet onClose={() => setIsAdding(false)} />}
    </SectionCard>
  );
}

function DaysOffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const add = useAddDaysOff();
  const today = dayInIndia(new Date());

  function save(body: InputOf<typeof availabilityApi.addDaysOff>['body']): Promise<unknown> {
    return add.mutateAsync({ body }).catch(async (error: unknown) => {
      const cancelCalls =
        isRefusal(error, 'calls_booked') &&
        (await confirm({
          title: 'Cancel booked calls?',
          message: `${error.message} We will tell each client, and they can book again at no charge.`,
          confirmLabel: 'Cancel calls',
          cancelLabel: 'Keep them',
          destructive: true,
        }));
      if (!cancelCalls) throw error;
      return add.mutateAsync({ body: { ...body, cancelCalls } });
    });
  }

  return (
    <FormSheet
      title="Add days off"
      submitLabel="Save days off"
      schema={availabilityApi.addDaysOff.body}
      onSubmit={save}
      onClose={onClose}
    >
      {(form) => (
        <>
          <DateField form={form} name="firstDay" label="First day" min={today} />
          <DateField
            form={form}
            name="lastDay"
            label="Last day"
            hint="Leave empty for a single day"
            min={today}
            optional
          />
        </>
      )}
    </FormSheet>
  );
}
