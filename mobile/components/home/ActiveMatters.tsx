import { groupByBrand } from '@mohar/domain/brands/group-by-brand';
import type { HomeOverview } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { GroupCard } from '@/components/brands/GroupCard';
import { EmptyState, Grid, SectionHeading, Stack } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { LeadingMatter } from './LeadingMatter';

export function ActiveMatters({ home: { matters } }: { home: HomeOverview }): ReactNode {
  const [leading, ...others] = groupByBrand(matters);
  return (
    <Stack>
      <SectionHeading
        title={say('home.active')}
        action={{ label: say('home.active.all'), onPress: () => navigate('Matters') }}
      />
      {leading ? (
        <GroupCard group={leading} Alone={LeadingMatter} />
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title={say('home.active.none')}
          message={say('home.active.none.hint')}
        />
      )}
      {others.length > 0 && (
        <Grid minWidth={360} maxColumns={2}>
          {others.map((group) => (
            <GroupCard key={group[0].id} group={group} />
          ))}
        </Grid>
      )}
    </Stack>
  );
}
