import type { Session } from '@mohar/domain/accounts/fields';
import type { ReactNode } from 'react';
import { EntryLayout } from '@/components/auth/EntryLayout';
import { Button } from '@/components/common';
import { Overlays } from '@/components/shell/Overlays';
import { useSignOut } from '@/hooks/useSignOut';
import { absoluteUrl } from '@/lib/api/address';
import { DESK_PATH } from '@/lib/navigation/routes';
import { openLink } from '@/lib/openLink';
import { DatabaseGate } from '../providers/DatabaseGate';
import { say } from '@mohar/domain/wording/phrase';

/** Phones carry none of the operations desk. The web twin loads it. */
export function AdminScreen(_props: { session: Session }): ReactNode {
  const signOut = useSignOut();
  const address = absoluteUrl(DESK_PATH);
  return (
    <DatabaseGate>
      <Overlays>
        <EntryLayout title={say('shell.desk.title')} subtitle={say('shell.desk.where', { address })}>
          <Button label={say('shell.desk.open')} icon="open-outline" onPress={() => openLink(address)} />
          <Button label={say('devices.signOut')} variant="dangerOutlined" onPress={() => void signOut()} />
        </EntryLayout>
      </Overlays>
    </DatabaseGate>
  );
}
