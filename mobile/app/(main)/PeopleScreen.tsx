import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState, QueryState, Screen } from '@/components/common';
import { InviteSheet } from '@/components/people/InviteSheet';
import { MemberCard } from '@/components/people/MemberCard';
import { SentInvitationCard } from '@/components/people/SentInvitationCard';
import { usePeople } from '@/hooks/usePeople';

export default function PeopleScreen(): ReactNode {
  const people = usePeople();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      title={say('people.title')}
      subtitle={say('people.subtitle')}
      narrow
      onRefresh={people.refetch}
      footer={
        <Button label={say('people.invite')} icon="person-add-outline" onPress={() => setIsInviting(true)} />
      }
    >
      <QueryState query={people}>
        {({ members, invitations }) => (
          <>
            {invitations.map((invitation) => (
              <SentInvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {members.map((member) => (
              <MemberCard key={member.id} member={member} />
            ))}
            {members.length + invitations.length === 1 && (
              <EmptyState icon="people-outline" title={say('people.alone')} message={say('people.roles')} />
            )}
          </>
        )}
      </QueryState>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
