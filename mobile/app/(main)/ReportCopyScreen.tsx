import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { QueryState, Screen } from '@/components/common';
import { ReportCopyForm } from '@/components/copies/ReportCopyForm';
import { useAlert } from '@/hooks/useAlerts';
import { useMatter } from '@/hooks/useMatters';
import { useWatchDetail } from '@/hooks/useWatches';
import type { ScreenProps } from '@/lib/navigation/screens';

function FromAlert({ alertId }: { alertId: string }): ReactNode {
  return (
    <QueryState query={useAlert(alertId)}>
      {({ watch, foundAt }) => (
        <ReportCopyForm original={{ alertId, right: watch.kind, subject: watch.subject }} seenAt={foundAt} />
      )}
    </QueryState>
  );
}

function FromWatch({ watchId }: { watchId: string }): ReactNode {
  return (
    <QueryState query={useWatchDetail(watchId)}>
      {({ kind, subject }) => <ReportCopyForm original={{ watchId, right: kind, subject }} />}
    </QueryState>
  );
}

function FromMatter({ matterId }: { matterId: string }): ReactNode {
  return (
    <QueryState query={useMatter(matterId)}>
      {({ right, title }) => <ReportCopyForm original={{ matterId, right, subject: title }} />}
    </QueryState>
  );
}

export default function ReportCopyScreen({ route }: ScreenProps<'ReportCopy'>): ReactNode {
  const { alertId, watchId, matterId } = route.params ?? {};

  function chooseForm(): ReactNode {
    if (alertId) return <FromAlert key={alertId} alertId={alertId} />;
    if (watchId) return <FromWatch key={watchId} watchId={watchId} />;
    return matterId ? <FromMatter key={matterId} matterId={matterId} /> : <ReportCopyForm />;
  }

  return (
    <Screen title={say('copies.report')} subtitle={say('copies.report.subtitle')} narrow>
      {chooseForm()}
    </Screen>
  );
}
