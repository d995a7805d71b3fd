import type { HomeOverview } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { EmptyState, Grid, SectionHeading, Stack } from '@/components/common';
import { MatterCard } from '@/components/matters/MatterCard';
import { navigate } from '@/lib/navigation/navigate';
import { LeadingMatter } from './LeadingMatter';

export function ActiveMatters({ home: { matters } }: { home: HomeOverview }): ReactNode {
  const [leading, ...others] = matters;
  return (
    <Stack>
      <SectionHeading
        title="Active matters"
        action={{ label: 'View all', onPress: () => navigate('Matters') }}
      />
      {leading ? (
        <LeadingMatter matter={leading} />
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing in progress"
          message="Your registrations and closed matters are under Matters."
        />
      )}
      {others.length > 0 && (
        <Grid minWidth={360} maxColumns={2}>
          {others.map((matter) => (
            <MatterCard key={matter.id} matter={matter} />
          ))}
        </Grid>
      )}
    </Stack>
  );
}
