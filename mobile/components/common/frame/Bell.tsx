import type { ReactNode } from 'react';
import { useUnreadNotifications } from '@/hooks/useNotifications';
import { navigate } from '@/lib/navigation/navigate';
import { IconButton } from '../IconButton';
import { say } from '@mohar/domain/wording/phrase';

export function Bell({ variant }: { variant?: 'header' }): ReactNode {
  const { data } = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={say('screens.Notifications')}
      variant={variant}
      badge={data?.total}
      onPress={() => navigate('Notifications')}
    />
  );
}
