import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { toast } from '@/lib/toast';
import { useIsInFront } from '@/hooks/useIsInFront';
import { useMarkNotificationRead } from '@/hooks/useNotifications';
import { useOnline } from '@/hooks/useOnline';
import { PushReachableContext } from '@/hooks/usePushReachable';
import { currentSession } from '@/lib/api/session';
import { pathBeingRead } from '@/lib/chat/pathBeingRead';
import type { PushGateway, PushMessage } from '@/lib/pushGateway';
import { notificationsService } from '@/services/notificationsApi';

async function registerDevice(gateway: PushGateway | undefined, token: string | null): Promise<boolean> {
  if (!gateway || !token) {
    // Permission may have been withdrawn, and the server must know to send reminders by SMS.
    await notificationsService.unregisterDevice();
    return false;
  }
  await gateway.register(token);
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return (await notificationsService.registerDevice({ body: { platform, token } })).pushAvailable;
}

/** Keeps the server told of this device's token, which can change or be withdrawn while the app is away. */
function useRegistration(gateway: PushGateway | undefined): boolean | undefined {
  const [registered, setRegistered] = useState<{ token: string | null; reachable: boolean }>();
  const lastCheck = useRef<Promise<unknown>>(null);
  const isOnline = useOnline();
  const isInFront = useIsInFront();

  const check = useEffectEvent(async (mayAsk: boolean) => {
    const token = (await gateway?.requestToken({ mayAsk })) ?? null;
    if (token !== registered?.token)
      setRegistered({ token, reachable: await registerDevice(gateway, token) });
  });

  useEffect(() => {
    if (!isOnline || !isInFront) return;
    // Only the first check asks, since Android's question itself takes the app out of the front.
    const earlier = lastCheck.current;
    // A failed check is repeated when the connection or the user returns.
    lastCheck.current = Promise.allSettled([earlier ? earlier.then(() => check(false)) : check(true)]);
  }, [isOnline, isInFront]);

  return registered?.reachable;
}

export function PushProvider({
  gateway,
  children,
}: {
  gateway?: PushGateway;
  children: ReactNode;
}): ReactNode {
  const reachable = useRegistration(gateway);
  const markRead = useMarkNotificationRead();
  const follow = useOpenNotification();

  const receive = useEffectEvent(({ notificationId, title, body, link, opened }: PushMessage) => {
    const open = (): void => {
      markRead(notificationId);
      void follow({ id: notificationId, link });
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
