import type { Openings } from '@mohar/domain/consultations/contract';
import { BOOKING_DAYS } from '@mohar/domain/consultations/slots';
import { formatCallStart, OBSTACLE_WORDING } from '@mohar/domain/consultations/wording';
import type { ReactNode } from 'react';
import { type Action, AppText, EmptyState, Facts, SectionCard } from '@/components/common';
import { goBack, navigate, replace } from '@/lib/navigation/navigate';
import { BuyCallButton } from './BuyCallButton';

/** Why there is no slot to choose, and where to go instead. */
export function BookingObstacle({
  openings: { obstacle, upcomingId, days },
}: {
  openings: Openings;
}): ReactNode {
  if (obstacle === 'no_credit') {
    const [earliest] = days.flatMap(({ slots }) => slots);
    return (
      <SectionCard title="Consult an expert" hint="A 30-minute video call" icon="videocam" tone="pink">
        <AppText color="body">
          Ask a lawyer or agent about any trademark, copyright or patent question. You choose the time after
          paying.
        </AppText>
        <Facts
          facts={[
            {
              label: 'Earliest free time',
              value: earliest ? formatCallStart(earliest) : `None in the next ${BOOKING_DAYS} days`,
            },
          ]}
        />
        <BuyCallButton />
      </SectionCard>
    );
  }
  if (!obstacle) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={`No free time in the next ${BOOKING_DAYS} days`}
        message="A new day opens for booking every night, so look again tomorrow."
        action={{ label: 'Open chat', onPress: () => navigate('Chat') }}
      />
    );
  }

  function wayOn(): Action {
    if (upcomingId)
      return { label: 'View your call', onPress: () => replace('Call', { consultationId: upcomingId }) };
    return obstacle === 'matter_closed'
      ? { label: 'Consult an expert', onPress: () => replace('BookCall') }
      : { label: 'Go back', onPress: goBack };
  }
  return <EmptyState icon="videocam-outline" {...OBSTACLE_WORDING[obstacle]} action={wayOn()} />;
}
