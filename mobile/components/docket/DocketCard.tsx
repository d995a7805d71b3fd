import type { DocketEntry } from '@mohar/domain/docket/contract';
import type { Day } from '@mohar/domain/india/dates';
import { registrationName } from '@mohar/domain/renewals/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Touchable } from '@/components/common';
import { ArrowStop } from '@/components/shell/ScreenKeys';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import { CoverActions } from './CoverActions';
import { DeadlineSummary } from './DeadlineSummary';

export function DocketCard({ entry, today }: { entry: DocketEntry; today: Day }): ReactNode {
  const { matter, renewBy } = entry;
  const isExpert = useUser().role === 'expert';
  return (
    <Card style={styles.card}>
      <ArrowStop>
        <Touchable
          onPress={() => navigate(renewBy && !isExpert ? 'Renew' : 'Matter', { matterId: matter.id })}
        >
          <DeadlineSummary
            deadline={entry}
            lastDay={renewBy}
            today={today}
            subject={[registrationName(matter), isExpert && matter.clientName].filter(Boolean).join(' · ')}
            trailing={<Icon name="chevron-forward" size={18} />}
          />
        </Touchable>
      </ArrowStop>
      {renewBy ? (
        <AppText variant="small" color="body">
          {entry.basis}
        </AppText>
      ) : null}
      {!isExpert && entry.isCovered === false && <CoverActions deadline={entry} matter={matter} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
