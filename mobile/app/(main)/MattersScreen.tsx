import {
  isUnderWay,
  MATTER_STATUSES,
  MATTER_TYPES,
  type MatterStatus,
  type MatterType,
} from '@mohar/domain/matters/status';
import { trackName } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { GroupCard } from '@/components/brands/GroupCard';
import {
  Button,
  CountedTabs,
  type EmptyStateProps,
  ListScreen,
  Pills,
  Row,
  SearchBar,
} from '@/components/common';
import { ReportButton } from '@/components/portfolio/ReportButton';
import { useMatterCounts, useMattersByBrand } from '@/hooks/useMatters';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

type StatusFilter = MatterStatus | 'active' | undefined;

const STATUS_FILTERS = [undefined, 'active', ...MATTER_STATUSES] as const;

function hasStatus(group: { status: MatterStatus; isContinued: boolean }, wanted: StatusFilter): boolean {
  return wanted === 'active' ? isUnderWay(group) : !wanted || group.status === wanted;
}

export default function MattersScreen({
  route: { params: filters },
  navigation,
}: ScreenProps<'Matters'>): ReactNode {
  const user = useUser();
  const { isDesktop } = useResponsive();
  const search = filters?.search || undefined;
  const type = MATTER_TYPES.find((known) => known === filters?.type);
  const status = STATUS_FILTERS.find((known) => known === filters?.status);
  const matters = useMattersByBrand({ search, type, status });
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
    label: value ? say(`track.status.${value}`) : say('common.all'),
    count: countOf(type, value),
  })).filter(({ value, count }) => count || [undefined, 'active', status].includes(value));
  const types = [
    { value: undefined, label: say('matters.allTypes') },
    ...MATTER_TYPES.filter((value) => value === type || countOf(value, undefined)).map((value) => ({
      value,
      label: trackName(value),
      count: countOf(value, status),
    })),
  ];
  const noMatters: EmptyStateProps = {
    icon: 'briefcase-outline',
    title: say('matters.none'),
    message: say('matters.none.hint'),
    action: { label: say('matters.none.start'), onPress: () => navigate('Home') },
  };
  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    title: say('matters.noMatch'),
    message: say('matters.noMatch.hint'),
    action: {
      label: say('matters.clearFilters'),
      onPress: () => navigation.setParams({ search: undefined, type: undefined, status: undefined }),
    },
  };

  const otherJobs = (
    <Row gap="xs" justify="space-between" wrap>
      <Button
        label={say('tracking.add', { status: 'filed' })}
        icon="add"
        variant="text"
        compact
        onPress={() => navigate('TrackApplication')}
      />
      {hasChoices && <ReportButton clientId={user.access?.accountId ?? user.id} variant="text" />}
    </Row>
  );

  return (
    <ListScreen
      title={say('screens.Matters')}
      subtitle={say('matters.subtitle')}
      query={matters}
      keyOf={([{ id }]) => id}
      tabs={
        hasChoices && (
          <CountedTabs
            label={say('matters.status')}
            options={statuses}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        )
      }
      header={
        <>
          {hasChoices && (
            <SearchBar
              label={say('matters.search')}
              value={search}
              onSearch={(text) => navigation.setParams({ search: text || undefined })}
            >
              {isDesktop && otherJobs}
            </SearchBar>
          )}
          {(type || types.length > 2) && (
            <Pills
              label={say('matters.field.right')}
              options={types}
              value={type}
              onChange={(value) => navigation.setParams({ type: value })}
            />
          )}
          {!(isDesktop && hasChoices) && otherJobs}
        </>
      }
      empty={isFiltered ? noMatch : noMatters}
      renderItem={(group) => <GroupCard group={group} />}
    />
  );
}
