import { may } from '@mohar/domain/access/permissions';
import type { Session } from '@mohar/domain/accounts/fields';
import type { Role } from '@mohar/domain/accounts/roles';
import type { ReactNode } from 'react';
import { NewTermsPrompt } from '@/components/account/NewTerms';
import { PurchaseSync } from '@/components/checkout/PurchaseSync';
import { ChatSync } from '@/components/chat/ChatSync';
import { PhotoRecovery } from '@/components/files/PhotoRecovery';
import { ResumeFiling } from '@/components/nameCheck/ResumeFiling';
import { NewsSync } from '@/components/news/NewsSync';
import { OfflineCopies } from '@/components/offline/OfflineCopies';
import { AfterFirstPaint } from '@/components/shell/AfterFirstPaint';
import { InShownLanguage } from '@/components/shell/InShownLanguage';
import { Overlays } from '@/components/shell/Overlays';
import { AlertSync } from '@/components/watch/AlertSync';
import type { PushGateway } from '@/lib/pushGateway';
import { AdminScreen } from './(main)/AdminScreen';
import { DeletionPendingScreen } from './(main)/DeletionPendingScreen';
import { MainNavigator } from './navigators/MainNavigator';
import { NavigationRoot } from './navigators/NavigationRoot';
import { AccountDataProvider } from './providers/AccountDataProvider';
import { DatabaseGate } from './providers/DatabaseGate';
import { PushProvider } from './providers/PushProvider';

export default function SignedInApp({
  session,
  pushGateway,
}: {
  session: Session;
  pushGateway?: PushGateway;
}): ReactNode {
  const { role, deletionRequestedAt } = session.user;
  if (!may({ role }, 'openApp')) return <AdminScreen session={session} />;
  return (
    <DatabaseGate>
      <AccountDataProvider session={session}>
        {deletionRequestedAt ? (
          <Overlays>
            <InShownLanguage>
              <DeletionPendingScreen requestedAt={deletionRequestedAt} />
            </InShownLanguage>
          </Overlays>
        ) : (
          <NavigationRoot role={role}>
            <PushProvider gateway={pushGateway}>
              <Overlays>
                <MainNavigator role={role} />
                <AfterFirstPaint>
                  <WorkOutOfSight role={role} />
                </AfterFirstPaint>
                <NewTermsPrompt />
              </Overlays>
            </PushProvider>
          </NavigationRoot>
        )}
      </AccountDataProvider>
    </DatabaseGate>
  );
}

function WorkOutOfSight({ role }: { role: Role }): ReactNode {
  return (
    <>
      {may({ role }, 'buy') && <PurchaseSync />}
      {may({ role }, 'followWork') && (
        <>
          <ChatSync />
          <AlertSync />
          <NewsSync />
          <OfflineCopies />
          <PhotoRecovery />
        </>
      )}
      <ResumeFiling />
    </>
  );
}
