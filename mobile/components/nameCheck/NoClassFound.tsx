import type { ReactNode } from 'react';
import { EmptyState, LoadingState } from '@/components/common';
import { say } from '@mohar/domain/wording/phrase';

export function NoClassFound({ isLooking }: { isLooking: boolean }): ReactNode {
  if (isLooking) return <LoadingState label={say('classes.looking')} />;
  return <EmptyState icon="search-outline" title={say('classes.none')} message={say('classes.noneHint')} />;
}
