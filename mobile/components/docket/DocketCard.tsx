import type { DocketEntry } from '@mohar/domain/docket/contract';
import { isPastHearing } from '@mohar/domain/docket/wording';
import type { Day } from '@mohar/domain/india/dates';
import { registrationName } from '@mohar/domain/renewals/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Touchable } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { ArrowStop } from '../common/frame/ScreenKeys';
import { useResponsive } from '@/hooks/useResponsive';
import { navigate } from '@/lib/navigation/navigate';
import { CoverActions } from './CoverActions';
import { DeadlineSummary } from './DeadlineSummary';
import { DocketLine } from './DocketLine';

interface Props {
  entry: DocketEntry;
  today: Day;
  /** Keeps the phone's shape at a desk. */
  asCard?: boolean;
}

export function DocketCard({ entry, today, asCard }: Props): ReactNode {
  const { matter, renewBy } = entry;
  const isExpert = useIsStaff();
  const isLine = useResponsive().isDesktop && !asCard;
  const subject = [registrationName(matter), isExpert && matter.clientName].filter(Boolean).join(' · ');
  return (
    <Card style={[styles.card, isLine && styles.line]}>
      <ArrowStop>
        <Touchable
          onPress={() => navigate(renewBy && !isExpert ? 'Renew' : 'Matter', { matterId: matter.id })}
        >
          {isLine ? (
            <DocketLine entry={entry} subject={subject} today={today} />
          ) : (
            <DeadlineSummary
              deadline={entry}
              lastDay={renewBy}
              today={today}
              subject={subject}
              trailing={<Icon name="chevron-forward" size={18} />}
            />
          )}
        </Touchable>
      </ArrowStop>
      {renewBy ? (
        <AppText variant="small" color="body">
          {entry.basis}
        </AppText>
      ) : null}
      {!isExpert && entry.isCovered === false && !isPastHearing(entry, today) && (
        <CoverActions deadline={entry} matter={matter} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, line: { paddingVertical: 10 } });
