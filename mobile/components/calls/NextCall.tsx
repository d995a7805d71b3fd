import { formatCallStart } from '@mohar/domain/consultations/wording';
import type { HomeOverview } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';

/** The client's soonest call: of them all, or on one matter. */
export function NextCall({ call }: { call: HomeOverview['nextCall'] }): ReactNode {
  if (!call) return null;
  return (
    <RowGroup>
      <ListRow
        icon="videocam"
        tone="pink"
        title={`Your call with ${call.expertName}`}
        hint={call.expertIsInRoom ? 'Waiting for you now' : formatCallStart(call.startsAt)}
        onPress={() => navigate('Call', { consultationId: call.id })}
      />
    </RowGroup>
  );
}
