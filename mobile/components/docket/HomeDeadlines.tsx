import type { HomeOverview } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { SectionHeading, Stack } from '@/components/common';
import { useDocketDay } from '@/hooks/useDocketDay';
import { navigate } from '@/lib/navigation/navigate';
import { DocketCard } from './DocketCard';

export function HomeDeadlines({ home: { docket } }: { home: HomeOverview }): ReactNode {
  const today = useDocketDay(docket.today);
  if (docket.nearest.length === 0) return null;
  return (
    <Stack>
      <SectionHeading
        title="Coming up"
        action={{ label: 'All deadlines', onPress: () => navigate('Deadlines') }}
      />
      {docket.nearest.map((entry) => (
        <DocketCard key={entry.id} entry={entry} today={today} />
      ))}
    </Stack>
  );
}
