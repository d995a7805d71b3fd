import { type Invitation, membershipsApi } from '@mohar/domain/people/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Row, SectionCard } from '@/components/common';
import { CodeField, FormSheet } from '@/components/form';
import { useAcceptInvitation, useDeclineInvitation } from '@/hooks/usePeople';

export function InvitationCard({
  invitation: { id, invitedBy: name, role },
}: {
  invitation: Invitation;
}): ReactNode {
  const [isJoining, setIsJoining] = useState(false);
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const params = { invitationId: id };
  return (
    <SectionCard title={say('people.invitation.title', { name })} icon="mail-open" tone="orange" stripe>
      <AppText color="body">{say(`people.invitation.${role}`)}</AppText>
      <Row gap="sm" wrap justify="flex-end">
        <Button
          label={say('people.invitation.decline')}
          variant="text"
          compact
          onPress={() => decline.mutateAsync({ params })}
        />
        <Button label={say('people.invitation.accept')} compact onPress={() => setIsJoining(true)} />
      </Row>
      {isJoining && (
        <FormSheet
          title={say('people.invitation.accept')}
          message={say('people.invitation.askCode', { name })}
          submitLabel={say('people.invitation.join')}
          schema={membershipsApi.accept.body}
          onSubmit={(body) => accept.mutateAsync({ params, body })}
          onClose={() => setIsJoining(false)}
        >
          {(form) => (
            <CodeField
              form={form}
              name="code"
              label={say('people.invitation.code')}
              autoFocus
              onSubmitEditing={form.submit}
            />
          )}
        </FormSheet>
      )}
    </SectionCard>
  );
}
