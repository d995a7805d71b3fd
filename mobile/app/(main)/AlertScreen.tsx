import { isStaff, worksAt } from '@mohar/domain/access/permissions';
import type { ReactNode } from 'react';
import { Columns, hasUsableData, QueryState, Screen } from '@/components/common';
import { ReportCopyOffer } from '@/components/copies/ReportCopyOffer';
import { MatterCard } from '@/components/matters/MatterCard';
import { AlertActions } from '@/components/watch/AlertActions';
import { AlertCorrection, AlertFacts, AlertReasons } from '@/components/watch/AlertFindings';
import { LoggedAlertControls } from '@/components/watch/LoggedAlertControls';
import { MarksSideBySide } from '@/components/watch/MarksSideBySide';
import { OppositionOffer } from '@/components/watch/OppositionOffer';
import { useAlert } from '@/hooks/useAlerts';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { useUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/navigation/screens';
import { say } from '@mohar/domain/wording/phrase';

export default function AlertScreen({ route: { params } }: ScreenProps<'Alert'>): ReactNode {
  const user = useUser();
  const query = useAlert(params.alertId);
  const data = hasUsableData(query) ? query.data : undefined;
  const isInThread = !isStaff(user) || worksAt(user, data?.watch.expertId);
  useMarkSeen(`/alerts/${params.alertId}`, data !== undefined);
  return (
    <Screen
      title={say('screens.Alert')}
      subtitle={data?.watch.subject}
      overlap={data && <MarksSideBySide alert={data} />}
      footer={data && isInThread && !data.isWithdrawn && <AlertActions alert={data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(alert) => (
          <Columns
            main={
              <>
                <AlertCorrection alert={alert} />
                {alert.oppositions.map((matter) => (
                  <MatterCard key={matter.id} matter={matter} />
                ))}
                <AlertReasons alert={alert} />
                <OppositionOffer alert={alert} />
                {!alert.opposeBy && <ReportCopyOffer alert={alert} />}
              </>
            }
            side={
              <>
                <AlertFacts alert={alert} />
                {alert.opposeBy && <ReportCopyOffer alert={alert} />}
                <LoggedAlertControls alert={alert} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
