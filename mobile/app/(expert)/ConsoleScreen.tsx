import { BANDS, VIEW_NAMES, VIEWS } from '@mohar/domain/console/views';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { CountedTabs, type EmptyStateProps, IconButton, ListScreen, SearchBar } from '@/components/common';
import { QueueCard } from '@/components/console/QueueCard';
import { ArrowStop } from '@/components/common/frame/ScreenKeys';
import { useExportView, useQueue, useViewCounts } from '@/hooks/useConsole';
import { useDocketDay } from '@/hooks/useDocketDay';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function ConsoleScreen({ route, navigation }: ScreenProps<'Console'>): ReactNode {
  const search = route.params?.search || undefined;
  const view = VIEW_NAMES.find((name) => name === route.params?.view) ?? 'queue';
  const queue = useQueue(view, search);
  const counts = useViewCounts(search);
  const today = useDocketDay(queue.data?.today);
  const exportView = useExportView();

  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No matter matches',
    message: 'Try part of the mark, the client’s name or the number.',
    action:
      view === 'queue'
        ? { label: 'Clear the search', onPress: () => navigation.setParams({ search: undefined }) }
        : { label: 'Search all matters', onPress: () => navigation.setParams({ view: undefined }) },
  };

  return (
    <ListScreen
      title="Console"
      subtitle="Your matters, by what is due"
      query={queue}
      onRefresh={() => Promise.all([queue.refetch(), counts.refetch()])}
      columns={1}
      tabs={
        <CountedTabs
          label="View"
          options={VIEW_NAMES.map((value) => ({
            value,
            label: VIEWS[value].label,
            count: counts.data?.[value],
          })).filter(({ value, count }) => count !== 0 || value === view || value === 'queue')}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      }
      header={
        <SearchBar
          label="Mark, client or number"
          value={search}
          onSearch={(text) => navigation.setParams({ search: text || undefined })}
        >
          <IconButton
            icon="download-outline"
            label={say('story.export', { isSearch: String(Boolean(search)) })}
            variant="outlined"
            disabled={exportView.isPending || queue.items.length === 0}
            onPress={() => exportView.mutate({ view, search })}
          />
        </SearchBar>
      }
      groupOf={view === 'queue' ? ({ band }) => BANDS[band] : undefined}
      empty={
        search ? noMatch : { icon: 'file-tray-outline', title: VIEWS[view].empty, message: VIEWS[view].hint }
      }
      renderItem={(matter) => (
        <ArrowStop>
          <QueueCard matter={matter} today={today} />
        </ArrowStop>
      )}
    />
  );
}
