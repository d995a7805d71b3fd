import type { Session } from '@mohar/domain/accounts/fields';
import type { ReactNode } from 'react';
import { PurchaseSync } from '@/components/checkout/PurchaseSync';
import { ChatSync } from '@/components/chat/ChatSync';
import { PhotoRecovery } from '@/components/files/PhotoRecovery';
import { NewsSync } from '@/components/news/NewsSync';
import { OfflineCopies } from '@/components/offline/OfflineCopies';
import { Overlays } from '@/components/shell/Overlays';
import { AlertSync } from '@/components/watch/AlertSync';
import type { PushGateway } from '@/lib/pushGateway';
import { AdminScreen } from './(main)/AdminScreen';
import { DeletionPendingScreen } from './(main)/DeletionPendingScreen';
import { MainNavigator } from './navigators/MainNavigator';
import { NavigationRoot } from './navigators/NavigationRoot';
import { AccountDataProvider } from './providers/AccountDataProvider';
import { DatabaseGate } from './providers/DatabaseGate';
import { PaperTheme } from './providers/PaperTheme';
import { PushProvider } from './providers/PushProvider';

export default function SignedInApp({
  session,
  pushGateway,
}: {
  session: Session;
  pushGateway?: PushGateway;
}): ReactNode {
  const { role, deletionRequestedAt } = session.user;
  return (
    <PaperTheme>
      <DatabaseGate>
        {role === 'admin' ? (
          <Overlays>
            <AdminScreen />
          </Overlays>
        ) : (
          <AccountDataProvider session={session}>
            {deletionRequestedAt ? (
              <Overlays>
                <DeletionPendingScreen requestedAt={deletionRequestedAt} />
              </Overlays>
            ) : (
              <NavigationRoot role={role}>
                <PushProvider gateway={pushGateway}>
                  <Overlays>
                    <MainNavigator role={role} />
                    {role === 'applicant' && <PurchaseSync />}
                    <ChatSync />
                    <AlertSync />
                    <NewsSync />
                    <OfflineCopies />
                    <PhotoRecovery />
                  </Overlays>
                </PushProvider>
              </NavigationRoot>
            )}
          </AccountDataProvider>
        )}
      </DatabaseGate>
    </PaperTheme>
  );
}
