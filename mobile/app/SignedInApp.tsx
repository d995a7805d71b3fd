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
import { InShownLanguage } from '@/components/shell/InShownLanguage';
import { Overlays } from '@/components/shell/Overlays';
import { AlertSync } from '@/components/watch/AlertSync';
import { useIsPainted } from '@/hooks/useIsPainted';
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
          <OpenAccount role={role} pushGateway={pushGateway} />
        )}
      </AccountDataProvider>
    </DatabaseGate>
  );
}

function OpenAccount({ role, pushGateway }: { role: Role; pushGateway?: PushGateway }): ReactNode {
  // Kept above NavigationRoot, which mounts its children afresh at a change of language.
  const isPainted = useIsPainted();
  return (
    <NavigationRoot role={role}>
      <PushProvider gateway={pushGateway}>
        <Overlays>
          <MainNavigator role={role} />
          {isPainted && <WorkOutOfSight role={role} />}
          <NewTermsPrompt />
        </Overlays>
      </PushProvider>
    </NavigationRoot>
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
