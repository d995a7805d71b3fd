import type { ReactNode } from 'react';
import { HelpBanner } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { say } from '@mohar/domain/wording/phrase';

export function HomeNameCheck(): ReactNode {
  return (
    <HelpBanner
      icon="search"
      title={say('names.home.title')}
      message={say('names.home.message')}
      action={{ label: say('screens.NameCheck'), onPress: () => navigate('NameCheck') }}
    />
  );
}
