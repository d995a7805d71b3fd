import type { ReactNode } from 'react';
import { EmptyState, LoadingState } from '@/components/common';

export function NoClassFound({ isLooking }: { isLooking: boolean }): ReactNode {
  if (isLooking) return <LoadingState label="Finding your class…" />;
  return (
    <EmptyState
      icon="search-outline"
      title="No class matches"
      message="Try a broader word, such as food or clothing, or a number from 1 to 45."
    />
  );
}
