import type { Device } from '@mohar/domain/profile/contract';
import type { ReactNode } from 'react';
import { AppText, Button, Card, confirm, SideIcon, SplitRow, Stack, StatusChip } from '@/components/common';
import { useSignOutDevice } from '@/hooks/useProfile';
import { say } from '@mohar/domain/wording/phrase';

const COMPUTER = / on (Windows|Mac|Linux)$/;

/** A browser's name is stored in English, as "Chrome on Android". */
function shownName({ name }: Device): string {
  const [, browser, system] = /^(\w+) on (\w+)$/.exec(name ?? '') ?? [];
  return browser && system ? say('devices.browser', { browser, system }) : (name ?? say('devices.unnamed'));
}

export function DeviceCard({ device }: { device: Device }): ReactNode {
  const signOut = useSignOutDevice();
  const name = shownName(device);

  async function askToSignOut(): Promise<void> {
    const agreed = await confirm({
      title: say('devices.one.title', { name }),
      message: say('devices.one.message'),
      confirmLabel: say('devices.signOut'),
      icon: 'log-out-outline',
      destructive: true,
    });
    if (agreed) signOut.mutate({ params: { sessionId: device.id } });
  }

  return (
    <Card>
      <SplitRow
        minWidth={150}
        end={
          device.isCurrent ? (
            <StatusChip label={say('devices.current')} tone="green" />
          ) : (
            <Button
              label={say('devices.signOut')}
              aria-label={say('devices.one.label', { name })}
              variant="outlined"
              compact
              loading={signOut.isPending}
              onPress={() => void askToSignOut()}
            />
          )
        }
      >
        <SideIcon
          icon={COMPUTER.test(device.name ?? '') ? 'laptop-outline' : 'phone-portrait-outline'}
          tone={device.isCurrent ? 'green' : 'navy'}
        />
        <Stack gap="xxs" grow>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption">{say('devices.signedIn', { at: device.signedInAt })}</AppText>
          {!device.isCurrent && (
            <AppText variant="caption">{say('devices.lastUsed', { at: device.lastSeenAt })}</AppText>
          )}
        </Stack>
      </SplitRow>
    </Card>
  );
}
