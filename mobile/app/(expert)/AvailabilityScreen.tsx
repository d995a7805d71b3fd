import type { Availability } from '@mohar/domain/consultations/availability-contract';
import { NOTICE_CHOICES } from '@mohar/domain/consultations/hours-wording';
import { counted } from '@mohar/domain/wording/counted';
import type { ReactNode } from 'react';
import { DaysOffCard } from '@/components/calls/DaysOffCard';
import { WeeklyHoursCard } from '@/components/calls/WeeklyHoursCard';
import { Columns, Notice, Pills, QueryState, Screen, SectionCard } from '@/components/common';
import { useAvailability, useSetHours } from '@/hooks/useAvailability';
import { navigate } from '@/lib/navigation/navigate';

export default function AvailabilityScreen(): ReactNode {
  const availability = useAvailability();
  return (
    <Screen title="Hours" subtitle="When clients can book you" onRefresh={availability.refetch}>
      <QueryState query={availability}>{(data) => <AvailabilityCards {...data} />}</QueryState>
    </Screen>
  );
}

function AvailabilityCards({
  hours,
  noticeMinutes,
  isOwn,
  daysOff,
  callsOutsideHours,
}: Availability): ReactNode {
  const save = useSetHours();
  return (
    <>
      {!isOwn && (
        <Notice
          title="You are on the usual office hours"
          message="Clients can book these until you change them. Choose a day to set your own."
        />
      )}
      {callsOutsideHours > 0 && (
        <Notice
          tone="amber"
          title={`${counted(callsOutsideHours, 'call')} booked outside these hours`}
          message="A call that is already booked stands unless you cancel it."
          action={{ label: 'View calls', onPress: () => navigate('Calls') }}
        />
      )}
      <Columns
        main={<WeeklyHoursCard schedule={{ hours, noticeMinutes }} />}
        side={
          <>
            <DaysOffCard daysOff={daysOff} />
            <SectionCard title="Notice" icon="alarm" tone="violet" hint="How far ahead a call must be booked">
              <Pills
                label="Notice"
                options={NOTICE_CHOICES}
                value={noticeMinutes}
                onChange={(chosen) => save.mutate({ body: { noticeMinutes: chosen } })}
                wrap
              />
            </SectionCard>
          </>
        }
      />
    </>
  );
}
