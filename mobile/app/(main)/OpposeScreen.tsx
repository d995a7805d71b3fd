import { formatDay } from '@mohar/domain/india/dates';
import { classesToOppose } from '@mohar/domain/watch/opposition';
import type { ReactNode } from 'react';
import { EmptyState, QueryState, Screen } from '@/components/common';
import { OppositionForm } from '@/components/watch/OppositionForm';
import { useAlert } from '@/hooks/useAlerts';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function OpposeScreen({ route: { params } }: ScreenProps<'Oppose'>): ReactNode {
  const query = useAlert(params.alertId);
  const opposeBy = query.data?.opposeBy;
  return (
    <Screen title="Oppose a mark" subtitle={opposeBy ? `Last day: ${formatDay(opposeBy)}` : undefined} narrow>
      <QueryState query={query}>
        {(alert) =>
          classesToOppose(alert).length > 0 ? (
            <OppositionForm alert={alert} />
          ) : (
            <EmptyState
              icon="hand-left-outline"
              title={
                alert.isOpposed ? 'You have already ordered this opposition' : 'This cannot be opposed now'
              }
              message="The alert shows where things stand, and lets you ask your expert."
              action={{ label: 'View alert', onPress: () => replace('Alert', params) }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
