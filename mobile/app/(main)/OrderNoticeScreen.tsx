import { obstacleTo } from '@mohar/domain/copies/choices';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { EmptyState, QueryState, Screen } from '@/components/common';
import { NoticeForm } from '@/components/copies/NoticeForm';
import { useCopy } from '@/hooks/useCopies';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function OrderNoticeScreen({ route: { params } }: ScreenProps<'OrderNotice'>): ReactNode {
  const { copyId } = params;
  const kind = params.kind === 'takedown' ? params.kind : 'legal_notice';
  return (
    <Screen title={say(`${kind}.name`)} subtitle={say('copies.order.subtitle')} narrow>
      <QueryState query={useCopy(copyId)}>
        {(copy) => {
          const obstacle = obstacleTo(kind, copy);
          return obstacle ? (
            <EmptyState
              icon={TRACK_LOOKS[kind].icon}
              title={say('copies.obstacle.title')}
              message={say(`copies.obstacle.${obstacle}`)}
              action={{ label: say('copies.view'), onPress: () => replace('Copy', { copyId }) }}
            />
          ) : (
            <NoticeForm copy={copy} kind={kind} />
          );
        }}
      </QueryState>
    </Screen>
  );
}
