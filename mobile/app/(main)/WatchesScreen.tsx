import { type ReactNode, useState } from 'react';
import {
  type EmptyStateProps,
  HelpBanner,
  IconButton,
  ListScreen,
  Pills,
  SearchBar,
} from '@/components/common';
import { CoverageNotice } from '@/components/register/CoverageNotice';
import { RenewWatchButton } from '@/components/watch/WatchButtons';
import { WatchCard } from '@/components/watch/WatchCard';
import { useCoverage } from '@/hooks/useCoverage';
import { useUnspentTerms, useWatches } from '@/hooks/useWatches';
import { navigate } from '@/lib/navigation/navigate';
import type { ScreenProps } from '@/lib/navigation/screens';

const MOST_WITHOUT_SEARCH = 4;

const SHOWN = [
  { value: undefined, label: 'All' },
  { value: 'unread' as const, label: 'With unread alerts' },
];

export default function WatchesScreen({ route, navigation }: ScreenProps<'Watches'>): ReactNode {
  const show = SHOWN.find(({ value }) => value === route.params?.show)?.value;
  const [search, setSearch] = useState<string | null>(null);
  const watches = useWatches(search ?? '', show && true);
  const coverage = useCoverage().data;
  const unspent = useUnspentTerms().data?.terms ?? 0;
  const add = { label: 'Add a watch', onPress: () => navigate('AddWatch') };
  const isSearchable = search !== null || watches.items.length > MOST_WITHOUT_SEARCH;
  const hasMarks = watches.items.some(({ kind }) => kind === 'trademark');
  const isFilterable = show !== undefined || isSearchable || watches.items.length > 1;

  function whenEmpty(): EmptyStateProps {
    if (search) return { icon: 'search-outline', title: 'No watch matches', message: 'Try fewer letters.' };
    if (show)
      return {
        icon: 'checkmark-done',
        title: 'You have read every alert',
        message: 'Each watch keeps its alerts, with the last day to oppose.',
        action: { label: 'Show all watches', onPress: () => navigation.setParams({ show: undefined }) },
      };
    return {
      icon: 'eye-outline',
      title: 'Nothing is watched yet',
      message:
        'Once a mark like yours is advertised, you have four months to oppose it. A watch tells you in time.',
      action: { ...add, label: 'Watch a mark or work' },
    };
  }

  return (
    <ListScreen
      title="Watch"
      subtitle="Alerts about lookalikes"
      actions={<IconButton {...add} icon="add" variant="header" />}
      query={watches}
      header={
        (unspent > 0 || isFilterable || hasMarks) && (
          <>
            {unspent > 0 && (
              <HelpBanner
                icon="eye-outline"
                title={
                  unspent === 1 ? 'You have a paid watch to use' : `You have ${unspent} paid watches to use`
                }
                message="A watch starts once you tell us what to look for."
                action={{ ...add, label: 'Name the mark or work' }}
              />
            )}
            {isSearchable && <SearchBar label="Search watches" value={search ?? ''} onSearch={setSearch} />}
            {isFilterable && (
              <Pills
                label="Show"
                options={SHOWN}
                value={show}
                onChange={(chosen) => navigation.setParams({ show: chosen })}
              />
            )}
            {hasMarks && !show && <CoverageNotice coverage={coverage} />}
          </>
        )
      }
      empty={whenEmpty()}
      renderItem={(watch) => (
        <WatchCard watch={watch} action={<RenewWatchButton watch={watch} onlyWhenDue />} />
      )}
    />
  );
}
