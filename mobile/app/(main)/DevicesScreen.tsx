import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { DeviceCard } from '@/components/account/DeviceCard';
import { confirm, ListScreen, Notice } from '@/components/common';
import { useDevices, useSignOutOthers } from '@/hooks/useProfile';

export default function DevicesScreen(): ReactNode {
  const devices = useDevices();
  const signOutOthers = useSignOutOthers();

  async function askToSignOutOthers(): Promise<void> {
    const agreed = await confirm({
      title: say('devices.others.title'),
      message: say('account.signOutOthers'),
      confirmLabel: say('devices.others.confirm'),
      destructive: true,
    });
    if (agreed) signOutOthers.mutate();
  }

  return (
    <ListScreen
      title={say('screens.Devices')}
      subtitle={say('menu.hint.Devices')}
      narrow
      columns={1}
      query={devices}
      header={
        devices.items.length > 1 && (
          <Notice
            icon="shield-checkmark"
            message={say('devices.advice')}
            action={{
              label: say('devices.others.label'),
              loading: signOutOthers.isPending,
              onPress: () => void askToSignOutOthers(),
            }}
          />
        )
      }
      renderItem={(device) => <DeviceCard device={device} />}
      empty={{
        icon: 'phone-portrait-outline',
        title: say('devices.none.title'),
        message: say('devices.none.message'),
      }}
    />
  );
}
