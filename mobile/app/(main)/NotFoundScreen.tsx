import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/common';
import { openPath } from '@/lib/navigation/navigate';
import { say } from '@mohar/domain/wording/phrase';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title={say('screens.NotFound')}>
      <EmptyState
        icon="compass-outline"
        title={say('shell.notFound.title')}
        message={say('shell.notFound.message')}
        action={{ label: say('shell.notFound.start'), onPress: () => openPath('/') }}
      />
    </Screen>
  );
}
