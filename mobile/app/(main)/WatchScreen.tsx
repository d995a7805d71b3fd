import { ALERT_STATUSES, type AlertStatus } from '@mohar/domain/watch/contract';
import { type ReactNode, useState } from 'react';
import { Card, CountedTabs, hasUsableData, IconButton, ListScreen, Notice } from '@/components/common';
import { CoverageNotice } from '@/components/register/CoverageNotice';
import { AlertRow } from '@/components/watch/AlertRow';
import { WatchSummary } from '@/components/watch/WatchSummary';
import { useMay } from '@/hooks/useAccess';
import { useAlerts, useReadAllAlerts } from '@/hooks/useAlerts';
import { useCoverage } from '@/hooks/useCoverage';
import { useWatchDetail } from '@/hooks/useWatches';
import type { ScreenProps } from '@/lib/navigation/screens';
import { say } from '@mohar/domain/wording/phrase';

export default function WatchScreen({ route: { params } }: ScreenProps<'Watch'>): ReactNode {
  const [status, setStatus] = useState<AlertStatus>('new');
  const isOwner = useMay('instruct');
  const detail = useWatchDetail(params.watchId);
  const watch = hasUsableData(detail) ? detail.data : undefined;
  const alerts = useAlerts(params.watchId, status);
  const coverage = useCoverage().data;
  const readAll = useReadAllAlerts();
  const tabs = ALERT_STATUSES.map((value) => ({
    value,
    label: say(`alerts.status.${value}`),
    count: watch?.counts[value],
  }));
  const whyNoneNew = say(watch?.active ? `watch.how.${watch.kind}` : 'watch.idle');
  return (
    <ListScreen
      title={say('screens.Watch')}
      subtitle={watch?.subject}
      actions={
        isOwner &&
        Boolean(watch?.counts.unread) && (
          <IconButton
            icon="checkmark-done"
            label={say('alerts.readAll')}
            variant="header"
            onPress={() => readAll.mutate({ params })}
          />
        )
      }
      overlap={watch && <WatchSummary watch={watch} />}
      tabs={
        watch && <CountedTabs label={say('alerts.tabs')} options={tabs} value={status} onChange={setStatus} />
      }
      query={alerts}
      onRefresh={() => Promise.all([detail.refetch(), alerts.refetch()])}
      header={
        watch?.active === false ? (
          <Notice tone="amber" title={say('watch.ended')} message={say('watch.ended.hint')} />
        ) : (
          watch?.kind === 'trademark' &&
          status === 'new' &&
          watch.counts.new === 0 && <CoverageNotice coverage={coverage} />
        )
      }
      empty={{
        icon: 'eye-outline',
        title: say(`alerts.none.${status}`),
        message: status === 'new' ? whyNoneNew : say(`alerts.none.${status}.hint`),
      }}
      renderItem={(alert) =>
        watch && (
          <Card flush style={{ flexGrow: 1 }}>
            <AlertRow alert={alert} today={watch.today} />
          </Card>
        )
      }
    />
  );
}
