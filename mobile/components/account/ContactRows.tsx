import { formatMobileNumber } from '@mohar/domain/india/phone';
import { CONTACT_NAMES, type ContactKind } from '@mohar/domain/profile/contacts';
import { type ReactNode, useState } from 'react';
import { Button, ListRow, RowGroup } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { ContactSheet } from './ContactSheet';

export function ContactRows(): ReactNode {
  const user = useUser();
  const [changing, setChanging] = useState<ContactKind | null>(null);

  function buttonFor(kind: ContactKind): ReactNode {
    const label = user[kind] ? 'Change' : 'Add';
    return (
      <Button
        label={label}
        aria-label={`${label} ${CONTACT_NAMES[kind]}`}
        variant="text"
        compact
        onPress={() => setChanging(kind)}
      />
    );
  }

  return (
    <>
      <RowGroup title="How we reach you">
        <ListRow
          icon="call"
          tone="green"
          title="Mobile number"
          hint={formatMobileNumber(user.phone)}
          trailing={buttonFor('phone')}
        />
        <ListRow
          icon="mail"
          tone="orange"
          title="E-mail address"
          hint={user.email ?? 'For invoices and reminders'}
          trailing={buttonFor('email')}
        />
      </RowGroup>
      {changing && <ContactSheet kind={changing} onClose={() => setChanging(null)} />}
    </>
  );
}
