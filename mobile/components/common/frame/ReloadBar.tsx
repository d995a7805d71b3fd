import { say } from '@mohar/domain/wording/phrase';
import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { appAge } from '@/lib/api/appAge';
import { useStore } from '@/lib/store';
import { ActionBar } from './ActionBar';

/** Only in browsers, since a phone's store may not have the new release yet. */
export function ReloadBar(): ReactNode {
  if (useStore(appAge) !== 'differs' || Platform.OS !== 'web') return null;
  return (
    <ActionBar
      message={say('upgrade.newVersion')}
      action={{ label: say('upgrade.reload'), onPress: () => reloadAppAsync() }}
    />
  );
}
