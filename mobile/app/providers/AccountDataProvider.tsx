import type { Session } from '@mohar/domain/accounts/fields';
import { connectionEvents } from '@mohar/domain/contract/socket';
import { notificationEvents } from '@mohar/domain/notifications/contract';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AfterFirstPaint } from '@/components/shell/AfterFirstPaint';
import { Splash } from '@/components/shell/Splash';
import { useApiQuery } from '@/hooks/useApi';
import { useSocketEvent } from '@/hooks/useSocket';
import { createQueryClient, refreshResources, retryFailedQueries } from '@/lib/api/queries';
import { updateSessionUser } from '@/lib/api/session';
import { stayConnected } from '@/lib/api/stayConnected';
import { keepCacheInLanguage } from '@/lib/language/cachedReplies';
import { deviceCacheFor } from '@/lib/offline/queryCache';
import { accountsService } from '@/services/accountsApi';

interface Props {
  session: Session;
  children: ReactNode;
}

/** One account's server data: restored from the device, then kept live by the socket. */
export function AccountDataProvider({ session, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [deviceCache] = useState(() => deviceCacheFor(session.user));
  useEffect(() => deviceCache.open(), [deviceCache]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={deviceCache.options}
      onSuccess={() => queryClient.invalidateQueries()}
    >
      <OnceRestored>
        {children}
        {/* The socket waits as its listeners do, so that they miss nothing. */}
        <AfterFirstPaint>
          <LiveData token={session.token} />
        </AfterFirstPaint>
      </OnceRestored>
    </PersistQueryClientProvider>
  );
}

function OnceRestored({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  useEffect(() => keepCacheInLanguage(queryClient), [queryClient]);
  return useIsRestoring() ? <Splash /> : children;
}

function LiveData({ token }: { token: string }): null {
  const queryClient = useQueryClient();
  const { data: user } = useApiQuery(accountsService.me, undefined, { persist: false });

  // Some networks block sockets, so recovery cannot wait for `ready`.
  useEffect(() => stayConnected(token, () => retryFailedQueries(queryClient)), [token, queryClient]);
  useEffect(() => {
    if (user) void updateSessionUser(user);
  }, [user]);

  useSocketEvent(connectionEvents.ready, () => refreshResources(queryClient));
  useSocketEvent(connectionEvents.stale, ({ resources }) => refreshResources(queryClient, resources));
  useSocketEvent(notificationEvents.created, () => refreshResources(queryClient, ['notifications']));

  return null;
}
