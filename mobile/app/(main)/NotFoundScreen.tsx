import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/common';
import { openPath } from '@/lib/navigation/navigate';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        message="The link may be mistyped, or meant for another account."
        action={{ label: 'Go to the start', onPress: () => openPath('/') }}
      />
    </Screen>
  );
}
