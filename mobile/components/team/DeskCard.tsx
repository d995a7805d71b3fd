import type { Desk, DeskCover } from '@mohar/domain/teams/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, confirm, Divider, SectionCard } from '@/components/common';
import { PersonRow } from '@/components/people/PersonRow';
import { useUser } from '@/hooks/useSession';
import { useEndCover } from '@/hooks/useTeam';

export function DeskCard({ desk: { expert, paralegals, covers } }: { desk: Desk }): ReactNode {
  const isOwn = useUser().id === expert.id;
  const end = useEndCover();

  async function askToEnd({ id, person: { name } }: DeskCover): Promise<void> {
    const question = {
      title: say('teams.cover.end.title', { name }),
      message: say('teams.cover.end.message'),
    };
    if (await confirm({ ...question, confirmLabel: say('teams.cover.end'), destructive: true }))
      end.mutate({ params: { coverId: id } });
  }

  return (
    <SectionCard
      title={isOwn ? say('teams.desk.own') : say('teams.desk.of', { name: expert.name })}
      hint={say('teams.desk.hint')}
      icon="people"
      tone="blue"
    >
      <PersonRow name={expert.name} detail={say('people.role.expert')} />
      {paralegals.map(({ id, name }) => (
        <PersonRow key={id} name={name} detail={say('people.role.paralegal')} />
      ))}
      {covers.length > 0 && <Divider />}
      {covers.map((cover) => (
        <PersonRow
          key={cover.id}
          name={cover.person.name}
          detail={say(cover.hasBegun ? 'teams.cover.running' : 'teams.cover.toCome', {
            startsOn: cover.startsOn,
            endsOn: cover.endsOn,
          })}
          end={
            isOwn && (
              <Button
                label={say('teams.cover.end')}
                aria-label={say('teams.cover.end.named', { name: cover.person.name })}
                variant="outlined"
                compact
                onPress={() => void askToEnd(cover)}
              />
            )
          }
        />
      ))}
      {isOwn && paralegals.length === 0 && (
        <AppText variant="caption">{say('teams.desk.noParalegal')}</AppText>
      )}
    </SectionCard>
  );
}
