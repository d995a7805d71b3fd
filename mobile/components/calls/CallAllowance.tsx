import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { HelpBanner, ListRow, RowGroup } from '@/components/common';
import { useCallAllowance } from '@/hooks/useConsultations';
import { navigate, replace } from '@/lib/navigation/navigate';

export function BookingBanner(): ReactNode {
  const credits = useCallAllowance().data?.credits;
  return (
    <HelpBanner
      icon="videocam"
      title={credits ? say('calls.credits', { credits }) : say('calls.credits.none')}
      message={credits ? say('calls.credits.message') : say('calls.credits.none.message')}
      action={{ label: say('screens.BookCall'), onPress: () => navigate('BookCall') }}
    />
  );
}

/** So that nobody pays for a call that a matter of theirs includes. */
export function IncludedCalls(): ReactNode {
  const matters = useCallAllowance().data?.matters ?? [];
  if (matters.length === 0) return null;
  return (
    <RowGroup title={say('calls.included')}>
      {matters.map(({ id, title, expertName }) => (
        <ListRow
          key={id}
          icon="briefcase"
          tone="blue"
          title={title}
          hint={say('calls.included.with', { name: expertName })}
          onPress={() => replace('BookCall', { matterId: id })}
        />
      ))}
    </RowGroup>
  );
}
