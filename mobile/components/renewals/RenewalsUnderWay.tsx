import type { MatterDetail } from '@mohar/domain/overview/contract';
import { counted } from '@mohar/domain/wording/counted';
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
      title={`${count > 1 ? counted(count, 'renewal') : 'Renewal'} paid for and under way`}
      message="The dates here move on once the office has entered it on the register."
      action={
        canOpen ? { label: 'Track it', onPress: () => navigate('Matter', { matterId: first.id }) } : undefined
      }
    />
  );
}
