import { formatInstant } from '@mohar/domain/india/dates';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { AppText, Button, confirm, Notice, QueryState, Sheet, Stack, toast } from '@/components/common';
import { CopyRow } from '@/components/paperwork/CopyRow';
import { useCalendarFeed, useCreateFeed, useRevokeFeed } from '@/hooks/useDocket';

async function subscribe(url: string): Promise<void> {
  await openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
    toast.info('No calendar app took the link', 'Copy it, and add it to your calendar “From URL”.'),
  );
}

function confirmEnding(confirmLabel: string): Promise<boolean> {
  const message = 'Calendars that use your present link will stop updating.';
  return confirm({ title: `${confirmLabel}?`, message, confirmLabel, destructive: true });
}

export function CalendarSheet({ onClose }: { onClose: () => void }): ReactNode {
  const feed = useCalendarFeed();
  const create = useCreateFeed();
  const revoke = useRevokeFeed();
  const url = create.data?.url;

  async function replace(): Promise<void> {
    if (await confirmEnding('Replace the link')) await create.mutateAsync();
  }

  async function turnOff(): Promise<void> {
    if (!(await confirmEnding('Turn it off'))) return;
    await revoke.mutateAsync();
    create.reset();
  }

  return (
    <Sheet title="Deadlines in your calendar" onClose={onClose}>
      <AppText color="body">
        Subscribe once, and new or changed dates arrive by themselves. Anyone with the link can read your
        deadlines, so keep it private.
      </AppText>
      <QueryState query={feed}>
        {({ createdAt }) => (
          <Stack>
            {url ? (
              <>
                <CopyRow label="Calendar link" value={url} />
                <Notice
                  tone="amber"
                  message="This link is shown only now. In Google Calendar or Outlook, add a calendar “From URL” and paste it."
                />
                <Button label="Open in calendar app" icon="calendar-outline" onPress={() => subscribe(url)} />
              </>
            ) : createdAt ? (
              <>
                <Notice
                  tone="green"
                  title="Your link is on"
                  message={`Made on ${formatInstant(createdAt)}. If you have lost or shared it, make a new one.`}
                />
                <Button label="Make a new link" variant="outlined" onPress={replace} />
              </>
            ) : (
              <Button label="Make my link" icon="link-outline" onPress={() => create.mutateAsync()} />
            )}
            {url || createdAt ? (
              <Button label="Turn the link off" variant="dangerOutlined" onPress={turnOff} />
            ) : null}
          </Stack>
        )}
      </QueryState>
    </Sheet>
  );
}
