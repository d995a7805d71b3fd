import type { MatterState } from '@mohar/domain/matters/status';
import { statusName } from '@mohar/domain/matters/wording';
import type { ReactNode } from 'react';
import { StatusChip } from '@/components/common';
import { STATUS_TONES } from '@/lib/matters/looks';

export function MatterStatusChip({ matter }: { matter: MatterState }): ReactNode {
  return <StatusChip label={statusName(matter)} tone={STATUS_TONES[matter.status]} />;
}
