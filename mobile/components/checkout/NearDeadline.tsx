import type { Transfer } from '@mohar/domain/transfers/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';

export function NearDeadline({ transfer }: { transfer: Transfer | null }): ReactNode {
  if (!transfer?.nearDueOn) return null;
  const warning = transfer.utr ? 'transfers.near.reported' : 'transfers.near';
  return <Notice tone="amber" message={say(warning, { dueOn: transfer.nearDueOn })} />;
}
