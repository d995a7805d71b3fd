import { formatInstant } from '@mohar/domain/india/dates';
import { purgeTimeOf } from '@mohar/domain/privacy/deletion';
import type { ReactNode } from 'react';
import { EntryLayout } from '@/components/auth/EntryLayout';
import { Button } from '@/components/common';
import { useCancelDeletion } from '@/hooks/usePrivacy';
import { useSignOut } from '@/hooks/useSignOut';
import { downloadMyData } from '@/lib/privacy/downloadMyData';

/** Takes the place of the whole app for someone who signs in after asking to be deleted. */
export function DeletionPendingScreen({ requestedAt }: { requestedAt: string }): ReactNode {
  const cancel = useCancelDeletion();
  const signOut = useSignOut();
  return (
    <EntryLayout
      title="Keep your account?"
      subtitle={`As you asked, it will be erased on ${formatInstant(purgeTimeOf(requestedAt), 'D MMMM YYYY')}. Until then your matters and documents are still here.`}
    >
      <Button label="Keep my account" onPress={() => cancel.mutateAsync()} />
      <Button label="Download my data" variant="outlined" icon="download-outline" onPress={downloadMyData} />
      <Button
        label="Sign out and let it be deleted"
        variant="dangerOutlined"
        onPress={() => void signOut()}
      />
    </EntryLayout>
  );
}
