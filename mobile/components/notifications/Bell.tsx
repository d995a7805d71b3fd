import type { ReactNode } from 'react';
import { useUnreadNotifications } from '@/hooks/useNotifications';
import { navigate } from '@/lib/navigation/navigate';
import { IconButton } from '../common/IconButton';

export function Bell({ variant }: { variant?: 'header' }): ReactNode {
  const { data } = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      variant={variant}
      badge={data?.total}
      onPress={() => navigate('Notifications')}
    />
  );
}
