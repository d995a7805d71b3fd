import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { HelpBanner, ListRow, RowGroup } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';
import { COPY_LOOK } from './looks';

interface Props {
  from: { matterId: string } | { watchId: string } | { alertId: string };
  /** It is the screen's main offer. */
  leads?: boolean;
}

export function ReportCopyOffer({ from, leads }: Props): ReactNode {
  const onPress = (): void => navigate('ReportCopy', from);
  if (!useMay('instruct')) return null;
  return leads ? (
    <HelpBanner
      icon={COPY_LOOK.icon}
      title={say('copies.report.alert')}
      message={say('copies.report.alertHint')}
      action={{ label: say('copies.report.this'), onPress }}
    />
  ) : (
    <RowGroup>
      <ListRow
        {...COPY_LOOK}
        title={say('copies.report')}
        hint={say('copies.report.hint')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
