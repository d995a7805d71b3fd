import type { Operator } from '@mohar/domain/privacy/contract';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, toast } from '@/components/common';
import { say } from '@mohar/domain/wording/phrase';

function reach(scheme: 'mailto' | 'tel', address: string): void {
  openURL(`${scheme}:${address.replaceAll(' ', '')}`).catch(() =>
    toast.info(say('help.contact.noApp'), say('help.contact.reachUs', { address })),
  );
}

export function SupportContacts({
  operator,
  title = say('help.contact.title'),
}: {
  operator: Operator;
  title?: string;
}): ReactNode {
  const { name, email, phone } = operator.grievance;
  return (
    <RowGroup title={title}>
      <ListRow
        icon="mail"
        tone="orange"
        title={say('help.contact.write', { name })}
        hint={email}
        onPress={() => reach('mailto', email)}
      />
      {phone ? (
        <ListRow
          icon="call"
          tone="green"
          title={say('help.contact.call')}
          hint={phone}
          onPress={() => reach('tel', phone)}
        />
      ) : null}
      <ListRow icon="business" tone="navy" title={operator.name} hint={operator.address} />
    </RowGroup>
  );
}
