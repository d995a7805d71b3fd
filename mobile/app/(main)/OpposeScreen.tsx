import { classesToOppose } from '@mohar/domain/watch/opposition';
import type { ReactNode } from 'react';
import { EmptyState, QueryState, Screen } from '@/components/common';
import { OppositionForm } from '@/components/watch/OppositionForm';
import { useAlert } from '@/hooks/useAlerts';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';
import { say } from '@mohar/domain/wording/phrase';

export default function OpposeScreen({ route: { params } }: ScreenProps<'Oppose'>): ReactNode {
  const query = useAlert(params.alertId);
  const opposeBy = query.data?.opposeBy;
  return (
    <Screen
      title={say('opposing.title')}
      subtitle={opposeBy ? say('opposing.until', { opposeBy }) : undefined}
      narrow
    >
      <QueryState query={query}>
        {(alert) =>
          classesToOppose(alert).length > 0 ? (
            <OppositionForm alert={alert} />
          ) : (
            <EmptyState
              icon="hand-left-outline"
              title={alert.isOpposed ? say('opposing.ordered') : say('opposing.closed')}
              message={say('opposing.closedHint')}
              action={{ label: say('alerts.view'), onPress: () => replace('Alert', params) }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
