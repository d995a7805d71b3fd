import { ALERT_STATUSES, type AlertStatus } from '@mohar/domain/watch/contract';
import { ALERT_STATUS_LABELS, HOW_WATCHED } from '@mohar/domain/watch/wording';
import { type ReactNode, useState } from 'react';
import { Card, CountedTabs, hasUsableData, IconButton, ListScreen, Notice } from '@/components/common';
import { CoverageNotice } from '@/components/register/CoverageNotice';
import { AlertRow } from '@/components/watch/AlertRow';
import { WatchSummary } from '@/components/watch/WatchSummary';
import { useAlerts, useReadAllAlerts } from '@/hooks/useAlerts';
import { useCoverage } from '@/hooks/useCoverage';
import { useUser } from '@/hooks/useSession';
import { useWatchDetail } from '@/hooks/useWatches';
import type { ScreenProps } from '@/lib/navigation/screens';

const EMPTY_TABS = {
  escalated: { title: 'Nothing is with the expert', message: '“Ask expert” on an alert moves it here.' },
  dismissed: {
    title: 'Nothing has been dismissed',
    message: 'Dismissed alerts are kept here, and can be brought back.',
  },
};

export default function WatchScreen({ route: { params } }: ScreenProps<'Watch'>): ReactNode {
  const [status, setStatus] = useState<AlertStatus>('new');
  const isOwner = useUser().role === 'applicant';
  const detail = useWatchDetail(params.watchId);
  const watch = hasUsableData(detail) ? detail.data : undefined;
  const alerts = useAlerts(params.watchId, status);
  const coverage = useCoverage().data;
  const readAll = useReadAllAlerts();
  const tabs = ALERT_STATUSES.map((value) => ({
    value,
    label: ALERT_STATUS_LABELS[value],
    count: watch?.counts[value],
  }));
  const noneNew = {
    title: 'No new alerts',
    message: watch?.active ? HOW_WATCHED[watch.kind] : 'Nothing is being checked now.',
  };
  return (
    <ListScreen
      title="Watch"
      subtitle={watch?.subject}
      actions={
        isOwner &&
        Boolean(watch?.counts.unread) && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            variant="header"
            onPress={() => readAll.mutate({ params })}
          />
        )
      }
      overlap={watch && <WatchSummary watch={watch} />}
      tabs={watch && <CountedTabs label="Alerts" options={tabs} value={status} onChange={setStatus} />}
      query={alerts}
      onRefresh={() => Promise.all([detail.refetch(), alerts.refetch()])}
      header={
        watch?.active === false ? (
          <Notice
            tone="amber"
            title="This watch has ended"
            message="Its alerts stay here, but no new ones come until it is renewed."
          />
        ) : (
          watch?.kind === 'trademark' &&
          status === 'new' &&
          watch.counts.new === 0 && <CoverageNotice coverage={coverage} />
        )
      }
      empty={{ icon: 'eye-outline', ...(status === 'new' ? noneNew : EMPTY_TABS[status]) }}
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
