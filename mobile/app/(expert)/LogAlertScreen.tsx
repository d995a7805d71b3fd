import type { Day } from '@mohar/domain/india/dates';
import type { Watch } from '@mohar/domain/watch/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { EmptyState, QueryState, Screen } from '@/components/common';
import { LogAlertForm } from '@/components/watch/LogAlertForm';
import { useAlert } from '@/hooks/useAlerts';
import { useMatter } from '@/hooks/useMatters';
import { useWatchDetail } from '@/hooks/useWatches';
import { replace } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

function NoWatchChosen(): ReactNode {
  return (
    <EmptyState
      icon="eye-outline"
      title="Start from an active watch"
      message="An alert is logged against a watch that the client has paid for."
      action={{ label: 'Choose a watch', onPress: () => replace('AssignedWatches') }}
    />
  );
}

function AmongActive({
  watches,
  today,
}: {
  watches: Pick<Watch, 'id' | 'subject' | 'endsOn'>[];
  today: Day;
}): ReactNode {
  const active = watches.filter(({ endsOn }) => endsOn >= today);
  return active.length > 0 ? <LogAlertForm watches={active} /> : <NoWatchChosen />;
}

function FromWatch({ watchId }: { watchId: string }): ReactNode {
  return (
    <QueryState query={useWatchDetail(watchId)}>
      {(watch) => <AmongActive watches={[watch]} today={watch.today} />}
    </QueryState>
  );
}

function FromMatter({ matterId }: { matterId: string }): ReactNode {
  return (
    <QueryState query={useMatter(matterId)}>
      {({ watch, today }) => <AmongActive watches={watch.watches} today={today} />}
    </QueryState>
  );
}

function Correction({ alertId }: { alertId: string }): ReactNode {
  const query = useAlert(alertId);
  return (
    <Screen title={say('alerts.correct')} narrow>
      <QueryState query={query}>
        {(alert) => <LogAlertForm watches={[alert.watch]} correcting={alert} />}
      </QueryState>
    </Screen>
  );
}

export default function LogAlertScreen({ route }: ScreenProps<'LogAlert'>): ReactNode {
  const { watchId, matterId, alertId } = route.params ?? {};
  if (alertId) return <Correction alertId={alertId} />;
  const withoutWatch = matterId ? <FromMatter matterId={matterId} /> : <NoWatchChosen />;
  return (
    <Screen title="Log an alert" subtitle="Tell a client about a conflict" narrow>
      {watchId ? <FromWatch watchId={watchId} /> : withoutWatch}
    </Screen>
  );
}
