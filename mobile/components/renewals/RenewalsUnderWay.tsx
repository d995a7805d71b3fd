import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';

export function RenewalsUnderWay({ matter: { renewals, related } }: { matter: MatterDetail }): ReactNode {
  const [first] = renewals.underWay;
  if (!first) return null;
  const count = renewals.underWay.length;
  const canOpen = related.some(({ id }) => id === first.id);
  return (
    <Notice
      tone="violet"
      icon="hourglass-outline"
      title={say('renewals.underWay', { count })}
      message={say('renewals.underWay.hint')}
      action={
        canOpen
          ? {
              label: say('renewals.underWay.track'),
              onPress: () => navigate('Matter', { matterId: first.id }),
            }
          : undefined
      }
    />
  );
}
