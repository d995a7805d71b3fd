import type { Period } from '@mohar/domain/consultations/contract';
import { describeCallDay } from '@mohar/domain/consultations/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { type ReactNode, useState } from 'react';
import { BookingBanner } from '@/components/calls/CallAllowance';
import { CallCard } from '@/components/calls/CallCard';
import { CountedTabs, IconButton, ListScreen } from '@/components/common';
import { useConsultations } from '@/hooks/useConsultations';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const SET_HOURS = { label: 'Set your hours', onPress: () => navigate('Availability') };

const EMPTY = {
  past: { title: 'No past calls', message: 'Calls that are done, missed or cancelled appear here.' },
  client: { title: 'No calls booked', message: 'Book a time, and join from here when it comes.' },
  expert: {
    title: 'No calls booked',
    message: 'Clients can book any free half hour within your hours.',
    action: SET_HOURS,
  },
};

export default function CallsScreen(): ReactNode {
  const isExpert = useUser().role === 'expert';
  const [period, setPeriod] = useState<Period>('upcoming');
  const calls = useConsultations(period);
  const now = useServerNow();
  const noneAhead = isExpert ? EMPTY.expert : EMPTY.client;

  return (
    <ListScreen
      title="Calls"
      subtitle={isExpert ? 'Your calendar, in Indian time' : 'Video consultations, in Indian time'}
      actions={isExpert && <IconButton icon="time-outline" variant="header" {...SET_HOURS} />}
      tabs={<CountedTabs label="Calls" options={TABS} value={period} onChange={setPeriod} />}
      header={!isExpert && <BookingBanner />}
      narrow
      columns={1}
      query={calls}
      groupOf={({ startsAt }) => describeCallDay(dayInIndia(startsAt), now)}
      renderItem={(call) => <CallCard call={call} now={now} />}
      empty={{ icon: 'videocam-outline', ...(period === 'past' ? EMPTY.past : noneAhead) }}
    />
  );
}
