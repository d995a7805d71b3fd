import { type Client, clientDetails } from '@mohar/domain/clients/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { EmailField, FormSheet, TextField } from '@/components/form';
import { useAddClient, useChangeClient } from '@/hooks/useClients';
import { editedOf } from '@/lib/editedOf';
import { navigate } from '@/lib/navigation/navigate';

/** With no `client`, it adds one. */
export function ClientSheet({ client, onClose }: { client?: Client; onClose: () => void }): ReactNode {
  const [add, change] = [useAddClient(), useChangeClient()];
  const latest = client && { name: client.name, phone: client.phone, email: client.email };
  const [opened] = useState(latest);
  return (
    <FormSheet
      title={say(client ? 'clients.change' : 'clients.add')}
      message={client ? undefined : say('clients.add.message')}
      submitLabel={say('clients.save')}
      schema={clientDetails}
      defaultValues={opened}
      onSubmit={async (body) => {
        if (client)
          await change.mutateAsync({
            params: { clientId: client.id },
            body: { ...body, ...latest, ...editedOf(body, opened) },
          });
        else navigate('Client', { clientId: (await add.mutateAsync({ body })).id });
      }}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" label={say('clients.name')} autoCapitalize="words" />
          <TextField
            form={form}
            name="phone"
            label={say('clients.phone')}
            hint={say('clients.phone.hint')}
            inputMode="tel"
            optional
          />
          <EmailField form={form} name="email" label={say('clients.email')} autoComplete="off" optional />
        </>
      )}
    </FormSheet>
  );
}
