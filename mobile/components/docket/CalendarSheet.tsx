import { say } from '@mohar/domain/wording/phrase';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { AppText, Button, confirm, Notice, QueryState, Sheet, Stack, toast } from '@/components/common';
import { CopyRow } from '@/components/paperwork/CopyRow';
import { useCalendarFeed, useCreateFeed, useRevokeFeed } from '@/hooks/useDocket';

async function subscribe(url: string): Promise<void> {
  await openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
    toast.info(say('docket.feed.noApp'), say('docket.feed.noApp.hint')),
  );
}

function confirmEnding(how: 'replace' | 'turnOff'): Promise<boolean> {
  const message = say('docket.feed.ending');
  return confirm({
    title: say(`docket.feed.${how}.title`),
    message,
    confirmLabel: say(`docket.feed.${how}`),
    destructive: true,
  });
}

export function CalendarSheet({ onClose }: { onClose: () => void }): ReactNode {
  const feed = useCalendarFeed();
  const create = useCreateFeed();
  const revoke = useRevokeFeed();
  const url = create.data?.url;

  async function replace(): Promise<void> {
    if (await confirmEnding('replace')) await create.mutateAsync();
  }

  async function turnOff(): Promise<void> {
    if (!(await confirmEnding('turnOff'))) return;
    await revoke.mutateAsync();
    create.reset();
  }

  return (
    <Sheet title={say('docket.feed.title')} onClose={onClose}>
      <AppText color="body">{say('docket.feed.message')}</AppText>
      <QueryState query={feed}>
        {({ createdAt }) => (
          <Stack>
            {url ? (
              <>
                <CopyRow label={say('docket.feed.link')} value={url} />
                <Notice tone="amber" message={say('docket.feed.shownOnce')} />
                <Button
                  label={say('docket.feed.open')}
                  icon="calendar-outline"
                  onPress={() => subscribe(url)}
                />
              </>
            ) : createdAt ? (
              <>
                <Notice
                  tone="green"
                  title={say('docket.feed.on')}
                  message={say('docket.feed.madeOn', { at: createdAt })}
                />
                <Button label={say('docket.feed.makeNew')} variant="outlined" onPress={replace} />
              </>
            ) : (
              <Button
                label={say('docket.feed.make')}
                icon="link-outline"
                onPress={() => create.mutateAsync()}
              />
            )}
            {url || createdAt ? (
              <Button label={say('docket.feed.stop')} variant="dangerOutlined" onPress={turnOff} />
            ) : null}
          </Stack>
        )}
      </QueryState>
    </Sheet>
  );
}
