import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState, QueryState, Screen, SectionCard } from '@/components/common';
import { PersonRow } from '@/components/people/PersonRow';
import { CoverSheet } from '@/components/team/CoverSheet';
import { DeskCard } from '@/components/team/DeskCard';
import { useMay } from '@/hooks/useAccess';
import { useTeam } from '@/hooks/useTeam';

export default function TeamScreen(): ReactNode {
  const team = useTeam();
  const mayArrange = useMay('arrangeCover');
  const [isArranging, setIsArranging] = useState(false);
  return (
    <Screen
      title={say('teams.title')}
      subtitle={say('teams.subtitle')}
      narrow
      onRefresh={team.refetch}
      footer={
        mayArrange && (
          <Button
            label={say('teams.cover.arrange')}
            icon="calendar-outline"
            onPress={() => setIsArranging(true)}
          />
        )
      }
    >
      <QueryState query={team}>
        {({ desks, coverToCome }) => (
          <>
            {desks.map((desk) => (
              <DeskCard key={desk.expert.id} desk={desk} />
            ))}
            {desks.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={say('teams.none.title')}
                message={say('teams.none.message')}
              />
            )}
            {coverToCome.length > 0 && (
              <SectionCard title={say('teams.cover.yours')} icon="calendar" tone="orange">
                {coverToCome.map(({ id, expert, startsOn, endsOn }) => (
                  <PersonRow key={id} name={expert.name} detail={say('teams.days', { startsOn, endsOn })} />
                ))}
              </SectionCard>
            )}
          </>
        )}
      </QueryState>
      {isArranging && <CoverSheet onClose={() => setIsArranging(false)} />}
    </Screen>
  );
}
