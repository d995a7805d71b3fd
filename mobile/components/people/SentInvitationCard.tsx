import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { SentInvitation } from '@mohar/domain/people/contract';
import { say } from '@mohar/domain/wording/phrase';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Button, Card, Notice, Row, StatusChip, toast } from '@/components/common';
import { useWithdrawInvitation } from '@/hooks/usePeople';
import { PersonRow } from './PersonRow';

export function SentInvitationCard({ invitation }: { invitation: SentInvitation }): ReactNode {
  const { id, name, role, code, invitedBy, expiresAt } = invitation;
  const phone = formatMobileNumber(invitation.phone);
  const withdraw = useWithdrawInvitation();

  async function copy(): Promise<void> {
    await setStringAsync(say('people.sent.text', { invitedBy, phone, code, expiresAt }));
    toast.success(say('people.sent.copied', { name }));
  }

  return (
    <Card aria-label={name}>
      <PersonRow
        name={name}
        detail={phone}
        end={<StatusChip label={say('people.sent.status')} tone="amber" />}
      />
      <Notice
        icon="key"
        title={say('people.sent.code', { code })}
        message={say('people.sent.next', { invitedBy, role, expiresAt })}
      />
      <Row gap="sm" wrap justify="flex-end">
        <Button
          label={say('people.sent.withdraw')}
          variant="text"
          compact
          onPress={() => withdraw.mutateAsync({ params: { invitationId: id } })}
        />
        <Button
          label={say('people.sent.copy')}
          icon="copy-outline"
          variant="outlined"
          compact
          onPress={copy}
        />
      </Row>
    </Card>
  );
}
