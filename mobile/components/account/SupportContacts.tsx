import type { Operator } from '@mohar/domain/privacy/contract';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, toast } from '@/components/common';

function reach(scheme: 'mailto' | 'tel', address: string): void {
  openURL(`${scheme}:${address.replaceAll(' ', '')}`).catch(() =>
    toast.info('No app here can do that', `Reach us at ${address}.`),
  );
}

export function SupportContacts({ operator }: { operator: Operator }): ReactNode {
  const { name, email, phone } = operator.grievance;
  return (
    <RowGroup title="Complaints and grievances">
      <ListRow
        icon="mail"
        tone="orange"
        title={`Write to ${name}`}
        hint={email}
        onPress={() => reach('mailto', email)}
      />
      {phone ? (
        <ListRow icon="call" tone="green" title="Call" hint={phone} onPress={() => reach('tel', phone)} />
      ) : null}
      <ListRow icon="business" tone="navy" title={operator.name} hint={operator.address} />
    </RowGroup>
  );
}
