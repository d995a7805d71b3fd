import { formatDay } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListScreen } from '@/components/common';
import { HearingCard } from '@/components/docket/HearingCard';
import { useHearings } from '@/hooks/useDocket';
import { useDocketDay } from '@/hooks/useDocketDay';

export default function HearingsScreen(): ReactNode {
  const hearings = useHearings();
  const today = useDocketDay(hearings.data?.today);
  return (
    <ListScreen
      title={say('story.hearings.title')}
      subtitle={say('story.hearings.subtitle')}
      query={hearings}
      groupOf={({ dueOn }) => {
        const day = formatDay(dueOn, 'dddd D MMMM YYYY');
        return dueOn === today ? say('story.hearings.today', { day }) : day;
      }}
      empty={{
        icon: 'people-outline',
        title: say('story.hearings.empty'),
        message: say('story.hearings.emptyHint'),
      }}
      renderItem={(hearing) => <HearingCard hearing={hearing} today={today} />}
    />
  );
}
