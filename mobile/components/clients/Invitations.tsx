import type { Client } from '@mohar/domain/clients/contract';
import { Refusal } from '@mohar/domain/contract/refusal';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, confirm, Row, toast } from '@/components/common';
import { useInviteAllClients, useInviteClient } from '@/hooks/useClients';
import { replace } from '@/lib/navigation/navigate';
import { ClientSheet } from './ClientSheet';

export function InviteAllButton({ count }: { count: number }): ReactNode {
  const inviteAll = useInviteAllClients();
  const label = say('clients.inviteAll', { count });

  async function askToInvite(): Promise<void> {
    const question = {
      title: label,
      message: say('clients.inviteAll.message'),
      confirmLabel: say('clients.invite.confirm'),
    };
    if (await confirm({ ...question, icon: 'people-outline' }))
      toast.success(say('clients.inviteAll.done', await inviteAll.mutateAsync()));
  }

  return <Button label={label} icon="paper-plane-outline" onPress={askToInvite} />;
}

/** For a client who has not joined. */
export function ClientInvitation({ client }: { client: Client }): ReactNode {
  const invite = useInviteClient();
  const [isEditing, setIsEditing] = useState(false);
  const { id: clientId, name, standing } = client;
  const phone = client.phone && formatMobileNumber(client.phone);

  async function send(isSameClient: boolean): Promise<void> {
    try {
      const invited = await invite.mutateAsync({ params: { clientId }, body: { isSameClient } });
      toast.success(say('clients.invited'));
      if (invited.id !== clientId) replace('Client', { clientId: invited.id });
    } catch (error) {
      if (!(error instanceof Refusal) || error.body.code !== 'other_name') throw error;
      const question = {
        title: say('clients.otherName.title'),
        message: error.message,
        confirmLabel: say('portfolio.ask.same'),
      };
      if (await confirm({ ...question, icon: 'people-outline', destructive: true })) await send(true);
    }
  }

  async function askToInvite(number: string): Promise<void> {
    const question = {
      title: say('clients.invite.title', { name }),
      message: say('clients.invite.message', { phone: number }),
    };
    if (await confirm({ ...question, confirmLabel: say('clients.invite.confirm'), icon: 'people-outline' }))
      await send(false);
  }

  return (
    <>
      <AppText variant="small" color="body">
        {phone ? say('clients.explain', { standing }) : say('clients.needsNumber')}
      </AppText>
      <Row gap="sm" wrap>
        {phone && (
          <Button
            label={say('clients.invite', { standing })}
            variant={standing === 'invited' ? 'outlined' : 'accent'}
            compact
            onPress={() => askToInvite(phone)}
          />
        )}
        <Button label={say('clients.change')} variant="outlined" compact onPress={() => setIsEditing(true)} />
      </Row>
      {isEditing && <ClientSheet client={client} onClose={() => setIsEditing(false)} />}
    </>
  );
}
