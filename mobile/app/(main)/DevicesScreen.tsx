import type { ReactNode } from 'react';
import { DeviceCard } from '@/components/account/DeviceCard';
import { confirm, ListScreen, Notice } from '@/components/common';
import { useDevices, useSignOutOthers } from '@/hooks/useProfile';

export default function DevicesScreen(): ReactNode {
  const devices = useDevices();
  const signOutOthers = useSignOutOthers();

  async function askToSignOutOthers(): Promise<void> {
    const agreed = await confirm({
      title: 'Sign out all other devices?',
      message: 'Only this device will stay signed in.',
      confirmLabel: 'Sign them out',
      destructive: true,
    });
    if (agreed) signOutOthers.mutate();
  }

  return (
    <ListScreen
      title="Devices"
      subtitle="Where you are signed in"
      narrow
      columns={1}
      query={devices}
      header={
        devices.items.length > 1 && (
          <Notice
            icon="shield-checkmark"
            message="Sign out any device that you have lost or do not recognise."
            action={{
              label: 'Sign out all others',
              loading: signOutOthers.isPending,
              onPress: () => void askToSignOutOthers(),
            }}
          />
        )
      }
      renderItem={(device) => <DeviceCard device={device} />}
      empty={{
        icon: 'phone-portrait-outline',
        title: 'No devices',
        message: 'Each device that you sign in on appears here.',
      }}
    />
  );
}
