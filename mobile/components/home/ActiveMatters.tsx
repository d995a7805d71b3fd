import { groupByBrand } from '@mohar/domain/brands/group-by-brand';
import type { HomeOverview } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { GroupCard } from '@/components/brands/GroupCard';
import { SectionHeading, Stack } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { LeadingMatter } from './LeadingMatter';

const CARDS_SHOWN = 2;

export function ActiveMatters({ home: { matters, counts } }: { home: HomeOverview }): ReactNode {
  const groups = groupByBrand(matters).slice(0, CARDS_SHOWN);
  if (groups.length === 0) return null;
  const viewAll = {
    label: say('home.active.allOf', { count: counts.active }),
    onPress: () => navigate('Matters', { status: 'active' }),
  };
  return (
    <Stack>
      <SectionHeading
        title={say('home.active')}
        action={counts.active > groups.flat().length ? viewAll : undefined}
      />
      {groups.map((group, index) => (
        <GroupCard key={group[0].id} group={group} Alone={index === 0 ? LeadingMatter : undefined} />
      ))}
    </Stack>
  );
}
