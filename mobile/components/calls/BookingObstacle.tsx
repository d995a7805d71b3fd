import type { Openings } from '@mohar/domain/consultations/contract';
import { BOOKING_DAYS } from '@mohar/domain/consultations/slots';
import { formatCallStart } from '@mohar/domain/consultations/wording';
import { say } from '@mohar/domain/wording/phrase';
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
      <SectionCard title={say('calls.buy.title')} hint={say('calls.buy.hint')} icon="videocam" tone="pink">
        <AppText color="body">{say('calls.buy.message')}</AppText>
        <Facts
          facts={[
            {
              label: say('calls.buy.earliest'),
              value: earliest ? formatCallStart(earliest) : say('calls.buy.noneFree', { days: BOOKING_DAYS }),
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
        title={say('calls.book.noneFree', { days: BOOKING_DAYS })}
        message={say('calls.book.noneFree.message')}
        action={{ label: say('calls.openChat'), onPress: () => navigate('Chat') }}
      />
    );
  }

  function wayOn(): Action {
    if (upcomingId)
      return {
        label: say('calls.book.viewYours'),
        onPress: () => replace('Call', { consultationId: upcomingId }),
      };
    return obstacle === 'matter_closed'
      ? { label: say('calls.buy.title'), onPress: () => replace('BookCall') }
      : { label: say('common.goBack'), onPress: goBack };
  }
  return (
    <EmptyState
      icon="videocam-outline"
      title={say(`calls.obstacle.${obstacle}.title`)}
      message={say(`calls.obstacle.${obstacle}`)}
      action={wayOn()}
    />
  );
}
