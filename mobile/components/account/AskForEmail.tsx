import { type ReactNode, useState } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { ContactSheet } from './ContactSheet';
import { say } from '@mohar/domain/wording/phrase';

export function AskForEmail(): ReactNode {
  const { email } = useUser();
  const [adding, setAdding] = useState(false);
  if (email) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="mail-outline"
          tone="orange"
          title={say('profile.email.add.title')}
          hint={say('profile.email.hint')}
          onPress={() => setAdding(true)}
        />
      </RowGroup>
      {adding && <ContactSheet kind="email" onClose={() => setAdding(false)} />}
    </>
  );
}
