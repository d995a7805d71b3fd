import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import type { Device } from '@mohar/domain/profile/contract';
import type { ReactNode } from 'react';
import { AppText, Button, Card, confirm, SideIcon, SplitRow, Stack, StatusChip } from '@/components/common';
import { useSignOutDevice } from '@/hooks/useProfile';

const COMPUTER = / on (Windows|Mac|Linux)$/;

export function DeviceCard({ device }: { device: Device }): ReactNode {
  const signOut = useSignOutDevice();
  const name = device.name ?? 'Unnamed device';

  async function askToSignOut(): Promise<void> {
    const agreed = await confirm({
      title: `Sign out ${name}?`,
      message: 'It will stop getting notifications, and need a code or your password to get back in.',
      confirmLabel: 'Sign out',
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
            <StatusChip label="This device" tone="green" />
          ) : (
            <Button
              label="Sign out"
              aria-label={`Sign out ${name}`}
              variant="outlined"
              compact
              loading={signOut.isPending}
              onPress={() => void askToSignOut()}
            />
          )
        }
      >
        <SideIcon
          icon={COMPUTER.test(name) ? 'laptop-outline' : 'phone-portrait-outline'}
          tone={device.isCurrent ? 'green' : 'navy'}
        />
        <Stack gap="xxs" grow>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption">Signed in {formatDay(dayInIndia(device.signedInAt))}</AppText>
          {!device.isCurrent && (
            <AppText variant="caption">Last used {formatDay(dayInIndia(device.lastSeenAt))}</AppText>
          )}
        </Stack>
      </SplitRow>
    </Card>
  );
}
