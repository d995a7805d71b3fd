import type { ReactNode } from 'react';
import { HelpBanner } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';

export function HomeNameCheck(): ReactNode {
  return (
    <HelpBanner
      icon="search"
      title="Have a name in mind?"
      message="See its class and its risks before you pay. It is free."
      action={{ label: 'Check a name', onPress: () => navigate('NameCheck') }}
    />
  );
}
