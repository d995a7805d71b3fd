import { say } from '@mohar/domain/wording/phrase';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { EntryLayout } from '@/components/auth/EntryLayout';
import { Button } from '@/components/common/Button';
import { appAge } from '@/lib/api/appAge';
import { restartFromServer } from '@/lib/offline/releases';
import { useStore } from '@/lib/store';
import { InShownLanguage } from '@/components/shell/InShownLanguage';

function storeAddress(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  return Platform.OS === 'ios'
    ? (ios?.appStoreUrl ?? 'itms-apps://apps.apple.com')
    : `https://play.google.com/store/apps/details?id=${android?.package}`;
}

/** Takes the app's place once the server has turned it away. What is on the device is left as it is. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  if (useStore(appAge) !== 'too_old') return children;
  return (
    <InShownLanguage>
      <UpdateNeeded />
    </InShownLanguage>
  );
}

function UpdateNeeded(): ReactNode {
  return Platform.OS === 'web' ? (
    <EntryLayout title={say('upgrade.reloadTitle')} subtitle={say('upgrade.reloadWhy')}>
      <Button label={say('upgrade.reload')} onPress={restartFromServer} />
    </EntryLayout>
  ) : (
    <EntryLayout title={say('upgrade.updateTitle')} subtitle={say('upgrade.updateWhy')}>
      <Button
        label={say('upgrade.openStore', { platform: Platform.OS })}
        onPress={() => Linking.openURL(storeAddress())}
      />
    </EntryLayout>
  );
}
