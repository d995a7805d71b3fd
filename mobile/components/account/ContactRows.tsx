import { formatMobileNumber } from '@mohar/domain/india/phone';
import { type ContactKind } from '@mohar/domain/profile/contacts';
import { type ReactNode, useState } from 'react';
import { Button, ListRow, RowGroup } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { ContactSheet } from './ContactSheet';
import { say } from '@mohar/domain/wording/phrase';

export function ContactRows(): ReactNode {
  const user = useUser();
  const [changing, setChanging] = useState<ContactKind | null>(null);

  function buttonFor(kind: ContactKind): ReactNode {
    return (
      <Button
        label={say(user[kind] ? 'common.change' : 'profile.contact.add')}
        aria-label={say(user[kind] ? `profile.${kind}.change` : 'profile.email.add')}
        variant="text"
        compact
        onPress={() => setChanging(kind)}
      />
    );
  }

  return (
    <>
      <RowGroup title={say('profile.contacts')}>
        <ListRow
          icon="call"
          tone="green"
          title={say('profile.phone')}
          hint={formatMobileNumber(user.phone)}
          trailing={buttonFor('phone')}
        />
        <ListRow
          icon="mail"
          tone="orange"
          title={say('profile.email')}
          hint={user.email ?? say('profile.email.hint')}
          trailing={buttonFor('email')}
        />
      </RowGroup>
      {changing && <ContactSheet kind={changing} onClose={() => setChanging(null)} />}
    </>
  );
}
