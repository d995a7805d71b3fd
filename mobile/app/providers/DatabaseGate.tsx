import { reloadAppAsync } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { EntryLayout } from '@/components/auth/EntryLayout';
import { Button } from '@/components/common/Button';
import { Splash } from '@/components/shell/Splash';
import { restoreSession } from '@/lib/api/session';
import { databaseIdle } from '@/lib/offline/database';
import { beginOpening, finishOpening, retryOpening } from '@/lib/offline/reopen';
import { claimDatabase } from '@/lib/offline/tabLock';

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

  switch (outcome) {
    case 'opening':
      return <Splash />;
    case 'open':
      return children;
    case 'elsewhere':
      return (
        <EntryLayout
          title="Open in another tab"
          subtitle="Mohar works in one tab at a time, so that your drafts stay whole."
        >
          <Button label="Use here" onPress={() => openDatabase(true).then(setOutcome)} />
        </EntryLayout>
      );
    case 'failed':
      return (
        <EntryLayout
          title="Storage is not available"
          subtitle="Mohar keeps your drafts on this device. Free some space or leave private browsing, then try again."
        >
          <Button label="Try again" onPress={() => reloadAppAsync()} />
        </EntryLayout>
      );
  }
}
