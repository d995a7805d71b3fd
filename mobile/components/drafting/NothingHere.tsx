import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/common';
import { returnTo } from '@/lib/navigation/navigate';

export function NothingHere({
  matterId,
  because,
}: {
  matterId: string;
  because: 'closed' | 'gone' | 'filed';
}): ReactNode {
  return (
    <EmptyState
      icon="reader-outline"
      title={say(`drafting.${because}.title`)}
      message={say(`drafting.${because}.message`)}
      action={{ label: say('drafting.openMatter'), onPress: () => returnTo('Matter', { matterId }) }}
    />
  );
}
