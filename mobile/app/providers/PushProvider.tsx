import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { toast } from '@/components/common/toast';
import { useMarkNotificationRead } from '@/hooks/useNotifications';
import { useOnline } from '@/hooks/useOnline';
import { PushReachableContext } from '@/hooks/usePushReachable';
import { currentSession } from '@/lib/api/session';
import { pathBeingRead } from '@/lib/chat/pathBeingRead';
import { openPath } from '@/lib/navigation/navigate';
import type { PushGateway, PushMessage } from '@/lib/pushGateway';
import { notificationsService } from '@/services/notificationsApi';

async function registerDevice(gateway: PushGateway | undefined): Promise<boolean> {
  const token = await gateway?.requestToken();
  if (!gateway || !token) {
    // Permission may have been withdrawn, and the server must know to send reminders by SMS.
    await notificationsService.unregisterDevice();
    return false;
  }
  await gateway.register(token);
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return (await notificationsService.registerDevice({ body: { platform, token } })).pushAvailable;
}

export function PushProvider({
  gateway,
  children,
}: {
  gateway?: PushGateway;
  children: ReactNode;
}): ReactNode {
  const [reachable, setReachable] = useState<boolean>();
  const isOnline = useOnline();
  const markRead = useMarkNotificationRead();

  useEffect(() => {
    // A failed attempt is repeated when the connection returns.
    if (isOnline && reachable === undefined) registerDevice(gateway).then(setReachable, () => undefined);
  }, [gateway, isOnline, reachable]);

  const receive = useEffectEvent(({ notificationId, title, body, link, opened }: PushMessage) => {
    const open = (): void => {
      markRead(notificationId);
      openPath(link);
    };
    if (opened) open();
    else if (link !== pathBeingRead.get()) toast.notification(title, body, open);
  });

  useEffect(() => {
    const stopListening = gateway?.onReceive((message) => receive(message));
    return () => {
      stopListening?.();
      // Android also unmounts the app when it is closed, and pushes must go on then.
      if (!currentSession.get()) void gateway?.unregister();
    };
  }, [gateway]);

  return <PushReachableContext value={reachable}>{children}</PushReachableContext>;
}
