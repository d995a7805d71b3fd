import { formatCallStart } from '@mohar/domain/consultations/wording';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { useConsultations } from '@/hooks/useConsultations';
import { navigate } from '@/lib/navigation/navigate';

/** The client's soonest call: of them all, or on one matter. */
export function NextCall({ matterId }: { matterId?: string }): ReactNode {
  const call = useConsultations('upcoming').items.find((each) => !matterId || each.matterId === matterId);
  if (!call) return null;
  return (
    <RowGroup>
      <ListRow
        icon="videocam"
        tone="pink"
        title={`Your call with ${call.expert.name}`}
        hint={call.otherIsInRoom ? 'Waiting for you now' : formatCallStart(call.startsAt)}
        onPress={() => navigate('Call', { consultationId: call.id })}
      />
    </RowGroup>
  );
}
