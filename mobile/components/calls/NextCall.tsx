import { formatCallStart } from '@mohar/domain/consultations/wording';
import type { HomeOverview } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { useIsOutdatedCall } from '@/hooks/useConsultations';
import { navigate } from '@/lib/navigation/navigate';

/** The client's soonest call: of them all, or on one matter. */
export function NextCall({ call }: { call: HomeOverview['nextCall'] }): ReactNode {
  if (useIsOutdatedCall(call) || !call) return null;
  return (
    <RowGroup>
      <ListRow
        icon="videocam"
        tone="pink"
        title={say('calls.next', { name: call.expertName })}
        hint={call.expertIsInRoom ? say('calls.next.waiting') : formatCallStart(call.startsAt)}
        onPress={() => navigate('Call', { consultationId: call.id })}
      />
    </RowGroup>
  );
}
