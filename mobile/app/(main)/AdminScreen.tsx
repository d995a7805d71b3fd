import type { ReactNode } from 'react';
import { EntryLayout } from '@/components/auth/EntryLayout';
import { Button } from '@/components/common';
import { useSignOut } from '@/hooks/useSignOut';
import { openLink } from '@/lib/openLink';

export function AdminScreen(): ReactNode {
  const signOut = useSignOut();
  return (
    <EntryLayout
      title="Operations"
      subtitle="Packages, experts, assignments and news are managed on the server's API page."
    >
      <Button label="Open the API page" icon="open-outline" onPress={() => openLink('/api/docs')} />
      <Button label="Sign out" variant="dangerOutlined" onPress={() => void signOut()} />
    </EntryLayout>
  );
}
