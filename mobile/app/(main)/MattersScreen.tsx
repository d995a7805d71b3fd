import {
  isUnderWay,
  MATTER_STATUSES,
  MATTER_TYPES,
  type MatterStatus,
  type MatterType,
} from '@mohar/domain/matters/status';
import { STATUS_NAMES, TRACK_NAMES } from '@mohar/domain/matters/wording';
import type { ReactNode } from 'react';
import { CountedTabs, type EmptyStateProps, ListScreen, Pills, SearchBar } from '@/components/common';
import { MatterCard } from '@/components/matters/MatterCard';
import { useMatterCounts, useMatters } from '@/hooks/useMatters';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

type StatusFilter = MatterStatus | 'active' | undefined;

const STATUS_FILTERS = [undefined, 'active', ...MATTER_STATUSES] as const;
const STATUS_LABELS = { ...STATUS_NAMES, active: 'Active' };

const NO_MATTERS: EmptyStateProps = {
  icon: 'briefcase-outline',
  title: 'No matters yet',
  message: 'Each trademark, copyright or patent that you file is tracked here, step by step.',
  action: { label: 'Choose a service', onPress: () => navigate('Home') },
};

function hasStatus(group: { status: MatterStatus; isContinued: boolean }, wanted: StatusFilter): boolean {
  return wanted === 'active' ? isUnderWay(group) : !wanted || group.status === wanted;
}

export default function MattersScreen({
  route: { params: filters },
  navigation,
}: ScreenProps<'Matters'>): ReactNode {
  const search = filters?.search || undefined;
  const type = MATTER_TYPES.find((known) => known === filters?.type);
  const status = STATUS_FILTERS.find((known) => known === filters?.status);
  const matters = useMatters({ search, type, status });
  const counts = useMatterCounts(search).data?.counts;
  const isFiltered = Boolean(search || type || status);
  const hasChoices = isFiltered || counts?.length !== 0;

  function countOf(ofType: MatterType | undefined, ofStatus: StatusFilter): number | undefined {
    return counts
      ?.filter((group) => (!ofType || group.type === ofType) && hasStatus(group, ofStatus))
      .reduce((total, { count }) => total + count, 0);
  }

  const statuses = STATUS_FILTERS.map((value) => ({
    value,
    label: value ? STATUS_LABELS[value] : 'All',
    count: countOf(type, value),
  })).filter(({ value, count }) => count || [undefined, 'active', status].includes(value));
  const types = [
    { value: undefined, label: 'All types' },
    ...MATTER_TYPES.map((value) => ({ value, label: TRACK_NAMES[value], count: countOf(value, status) })),
  ];
  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No matter matches',
    message: 'Try part of the title or number, or clear the filters.',
    action: {
      label: 'Clear filters',
      onPress: () => navigation.setParams({ search: undefined, type: undefined, status: undefined }),
    },
  };

  return (
    <ListScreen
      title="Matters"
      subtitle="Your filings and registrations"
      query={matters}
      tabs={
        hasChoices && (
          <CountedTabs
            label="Status"
            options={statuses}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        )
      }
      header={
        hasChoices && (
          <>
            <SearchBar
              label="Search by title or number"
              value={search}
              onSearch={(text) => navigation.setParams({ search: text || undefined })}
            />
            <Pills
              label="Type"
              options={types}
              value={type}
              onChange={(value) => navigation.setParams({ type: value })}
            />
          </>
        )
      }
      empty={isFiltered ? noMatch : NO_MATTERS}
      renderItem={(matter) => <MatterCard matter={matter} />}
    />
  );
}
