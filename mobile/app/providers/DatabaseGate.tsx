import { reloadAppAsync } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { EntryLayout } from '@/components/auth/EntryLayout';
import { Button } from '@/components/common/Button';
import { Splash } from '@/components/shell/Splash';
import { restoreSession } from '@/lib/api/session';
import { databaseIdle } from '@/lib/offline/database';
import { beginOpening, finishOpening, retryOpening } from '@/lib/offline/reopen';
import { claimDatabase } from '@/lib/offline/tabLock';
import { InShownLanguage } from '@/components/shell/InShownLanguage';
import { say } from '@mohar/domain/wording/phrase';

type Outcome = 'opening' | 'open' | 'elsewhere' | 'failed';

async function openDatabase(takeOver: boolean): Promise<Outcome> {
  try {
    if (!(await claimDatabase(takeOver))) return 'elsewhere';
    // The other tab may have signed out, or in as someone else.
    if (takeOver) await restoreSession();
    await beginOpening();
    await databaseIdle();
    await finishOpening();
    return 'open';
  } catch {
    return retryOpening() ? 'opening' : 'failed';
  }
}

/** Holds the app back until the device's database is open. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const [outcome, setOutcome] = useState<Outcome>('opening');
  useEffect(() => void openDatabase(false).then(setOutcome), []);

  if (outcome === 'open') return children;
  return (
    <InShownLanguage>
      <NotOpen outcome={outcome} onTakeOver={() => openDatabase(true).then(setOutcome)} />
    </InShownLanguage>
  );
}

function NotOpen({
  outcome,
  onTakeOver,
}: {
  outcome: Exclude<Outcome, 'open'>;
  onTakeOver: () => unknown;
}): ReactNode {
  switch (outcome) {
    case 'opening':
      return <Splash />;
    case 'elsewhere':
      return (
        <EntryLayout title={say('offline.otherTab.title')} subtitle={say('offline.otherTab.why')}>
          <Button label={say('offline.otherTab.useHere')} onPress={onTakeOver} />
        </EntryLayout>
      );
    case 'failed':
      return (
        <EntryLayout title={say('offline.noStorage.title')} subtitle={say('offline.noStorage.why')}>
          <Button label={say('common.tryAgain')} onPress={() => reloadAppAsync()} />
        </EntryLayout>
      );
  }
}
