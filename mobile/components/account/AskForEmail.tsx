import { type ReactNode, useState } from 'react';
import { Notice } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { ContactSheet } from './ContactSheet';
import { say } from '@mohar/domain/wording/phrase';

export function AskForEmail({ hasPaid }: { hasPaid: boolean }): ReactNode {
  const { email } = useUser();
  const [adding, setAdding] = useState(false);
  if (email || !hasPaid) return null;
  return (
    <>
      <Notice
        tone="orange"
        icon="mail-outline"
        title={say('profile.email.add.title')}
        message={say('profile.email.use')}
        action={{ label: say('profile.email.add'), onPress: () => setAdding(true) }}
      />
      {adding && <ContactSheet kind="email" onClose={() => setAdding(false)} />}
    </>
  );
}
