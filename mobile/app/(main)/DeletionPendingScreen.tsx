import { formatInstant } from '@mohar/domain/india/dates';
import { purgeTimeOf } from '@mohar/domain/privacy/deletion';
import type { ReactNode } from 'react';
import { EntryLayout } from '@/components/auth/EntryLayout';
import { Button } from '@/components/common';
import { useCancelDeletion } from '@/hooks/usePrivacy';
import { useSignOut } from '@/hooks/useSignOut';
import { downloadMyData } from '@/lib/privacy/downloadMyData';
import { say } from '@mohar/domain/wording/phrase';

/** Takes the place of the whole app for someone who signs in after asking to be deleted. */
export function DeletionPendingScreen({ requestedAt }: { requestedAt: string }): ReactNode {
  const cancel = useCancelDeletion();
  const signOut = useSignOut();
  return (
    <EntryLayout
      title={say('myData.pending.title')}
      subtitle={say('myData.pending.subtitle', {
        day: formatInstant(purgeTimeOf(requestedAt), 'D MMMM YYYY'),
      })}
    >
      <Button label={say('myData.pending.keep')} onPress={() => cancel.mutateAsync()} />
      <Button
        label={say('myData.download')}
        variant="outlined"
        icon="download-outline"
        onPress={downloadMyData}
      />
      <Button label={say('myData.pending.signOut')} variant="dangerOutlined" onPress={() => void signOut()} />
    </EntryLayout>
  );
}
