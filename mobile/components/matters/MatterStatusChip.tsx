import { type StagedMatter, stageName, stageOf } from '@mohar/domain/matters/stage';
import type { ReactNode } from 'react';
import { StatusChip } from '@/components/common';
import { STAGE_LOOKS } from '@/lib/matters/looks';

/** The status, or the stage where the recorded steps have gone beyond it. */
export function MatterStatusChip({ matter }: { matter: StagedMatter }): ReactNode {
  return <StatusChip label={stageName(matter)} tone={STAGE_LOOKS[stageOf(matter)].tone} />;
}
