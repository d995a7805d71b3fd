import type { DocketFilters } from '@mohar/domain/docket/filters';
import { periodHeading } from '@mohar/domain/docket/wording';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { IconButton, ListRow, ListScreen } from '@/components/common';
import { CalendarSheet } from '@/components/docket/CalendarSheet';
import { DocketCard } from '@/components/docket/DocketCard';
import { DocketFilterBar, DocketPeriods } from '@/components/team/DocketFilterBar';
import { useIsStaff } from '@/hooks/useAccess';
import { useDocket } from '@/hooks/useDocket';
import { useDocketDay } from '@/hooks/useDocketDay';

export default function DeadlinesScreen(): ReactNode {
  const isStaff = useIsStaff();
  const [filters, setFilters] = useState<DocketFilters>({});
  const docket = useDocket(filters);
  const today = useDocketDay(docket.data?.today);
  const [subscribing, setSubscribing] = useState(false);
  return (
    <>
      <ListScreen
        title={say('screens.Deadlines')}
        subtitle={say('docket.subtitle')}
        columns={1}
        tabs={isStaff && <DocketPeriods filters={filters} onChange={setFilters} />}
        overlap={
          !isStaff && (
            <ListRow
              icon="calendar-outline"
              tone="blue"
              title={say('docket.feed.prompt')}
              hint={say('docket.feed.prompt.hint')}
              onPress={() => setSubscribing(true)}
            />
          )
        }
        header={
          isStaff && (
            <DocketFilterBar filters={filters} onChange={setFilters}>
              <IconButton
                icon="calendar-outline"
                label={say('docket.feed.prompt')}
                variant="outlined"
                onPress={() => setSubscribing(true)}
              />
            </DocketFilterBar>
          )
        }
        query={docket}
        groupOf={(entry) => periodHeading(entry, today)}
        empty={
          Object.values(filters).some(Boolean)
            ? {
                icon: 'options-outline',
                title: say('teams.docket.noMatch'),
                action: { label: say('teams.docket.clear'), onPress: () => setFilters({}) },
              }
            : {
                icon: 'calendar-clear-outline',
                title: say('docket.none'),
                message: say('docket.none.hint'),
              }
        }
        renderItem={(entry) => <DocketCard entry={entry} today={today} />}
      />
      {subscribing && <CalendarSheet onClose={() => setSubscribing(false)} />}
    </>
  );
}
