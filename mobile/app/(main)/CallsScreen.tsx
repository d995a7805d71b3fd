import type { Period } from '@mohar/domain/consultations/contract';
import { describeCallDay } from '@mohar/domain/consultations/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { BookingBanner } from '@/components/calls/CallAllowance';
import { CallCard } from '@/components/calls/CallCard';
import { CountedTabs, IconButton, ListScreen } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { useConsultations } from '@/hooks/useConsultations';
import { useServerNow } from '@/hooks/useServerNow';
import { navigate } from '@/lib/navigation/navigate';

const PERIODS = ['upcoming', 'past'] as const;

export default function CallsScreen(): ReactNode {
  const isExpert = useIsStaff();
  const [period, setPeriod] = useState<Period>('upcoming');
  const calls = useConsultations(period);
  const now = useServerNow();
  const tabs = PERIODS.map((value) => ({ value, label: say(`calls.list.${value}`) }));
  const setHours = { label: say('calls.list.setHours'), onPress: () => navigate('Availability') };
  const nonePast = { title: say('calls.list.nonePast'), message: say('calls.list.nonePast.message') };
  const noneAhead = {
    title: say('calls.list.noneAhead'),
    message: say(isExpert ? 'calls.list.noneAhead.expert' : 'calls.list.noneAhead.client'),
    action: isExpert ? setHours : undefined,
  };

  return (
    <ListScreen
      title={say('screens.Calls')}
      subtitle={isExpert ? say('calls.list.subtitle.expert') : say('calls.list.subtitle.client')}
      actions={isExpert && <IconButton icon="time-outline" variant="header" {...setHours} />}
      tabs={<CountedTabs label={say('screens.Calls')} options={tabs} value={period} onChange={setPeriod} />}
      header={!isExpert && <BookingBanner />}
      narrow
      columns={1}
      query={calls}
      groupOf={({ startsAt }) => describeCallDay(dayInIndia(startsAt), now)}
      renderItem={(call) => <CallCard call={call} now={now} />}
      empty={{ icon: 'videocam-outline', ...(period === 'past' ? nonePast : noneAhead) }}
    />
  );
}
