import { counted } from '@mohar/domain/wording/counted';
import type { ReactNode } from 'react';
import { HelpBanner, ListRow, RowGroup } from '@/components/common';
import { useCallAllowance } from '@/hooks/useConsultations';
import { navigate, replace } from '@/lib/navigation/navigate';

export function BookingBanner(): ReactNode {
  const credits = useCallAllowance().data?.credits;
  return (
    <HelpBanner
      icon="videocam"
      title={credits ? `You have ${counted(credits, 'call')} to book` : 'Talk to an expert'}
      message={
        credits
          ? 'Already paid for. Choose a time that suits you.'
          : 'Calls about an active matter are included in it.'
      }
      action={{ label: 'Book a call', onPress: () => navigate('BookCall') }}
    />
  );
}

/** So that nobody pays for a call that a matter of theirs includes. */
export function IncludedCalls(): ReactNode {
  const matters = useCallAllowance().data?.matters ?? [];
  if (matters.length === 0) return null;
  return (
    <RowGroup title="Included with your matters">
      {matters.map(({ id, title, expertName }) => (
        <ListRow
          key={id}
          icon="briefcase"
          tone="blue"
          title={title}
          hint={`No charge, with ${expertName}`}
          onPress={() => replace('BookCall', { matterId: id })}
        />
      ))}
    </RowGroup>
  );
}
