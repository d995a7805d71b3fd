import { periodHeading } from '@mohar/domain/docket/wording';
import { type ReactNode, useState } from 'react';
import { ListRow, ListScreen } from '@/components/common';
import { CalendarSheet } from '@/components/docket/CalendarSheet';
import { DocketCard } from '@/components/docket/DocketCard';
import { useDocket } from '@/hooks/useDocket';
import { useDocketDay } from '@/hooks/useDocketDay';

export default function DeadlinesScreen(): ReactNode {
  const docket = useDocket();
  const today = useDocketDay(docket.data?.today);
  const [subscribing, setSubscribing] = useState(false);
  return (
    <>
      <ListScreen
        title="Deadlines"
        subtitle="Every date that matters, nearest first"
        narrow
        columns={1}
        overlap={
          <ListRow
            icon="calendar-outline"
            tone="blue"
            title="See these in your calendar"
            hint="A private link that keeps itself up to date"
            onPress={() => setSubscribing(true)}
          />
        }
        query={docket}
        groupOf={({ dueOn }) => periodHeading(dueOn, today)}
        empty={{
          icon: 'calendar-clear-outline',
          title: 'No deadline is running',
          message: 'When a notice or a registration starts one, it shows here and we remind you as it nears.',
        }}
        renderItem={(entry) => <DocketCard entry={entry} today={today} />}
      />
      {subscribing && <CalendarSheet onClose={() => setSubscribing(false)} />}
    </>
  );
}
