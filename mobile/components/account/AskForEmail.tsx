import { CONTACT_USES } from '@mohar/domain/profile/contacts';
import { type ReactNode, useState } from 'react';
import { Notice } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { ContactSheet } from './ContactSheet';

export function AskForEmail({ hasPaid }: { hasPaid: boolean }): ReactNode {
  const { email } = useUser();
  const [adding, setAdding] = useState(false);
  if (email || !hasPaid) return null;
  return (
    <>
      <Notice
        tone="orange"
        icon="mail-outline"
        title="Add your e-mail address"
        message={CONTACT_USES.email}
        action={{ label: 'Add e-mail address', onPress: () => setAdding(true) }}
      />
      {adding && <ContactSheet kind="email" onClose={() => setAdding(false)} />}
    </>
  );
}
