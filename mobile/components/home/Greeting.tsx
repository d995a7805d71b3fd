import type { HomeOverview } from '@mohar/domain/overview/contract';
import { describeStanding, greetingAt } from '@mohar/domain/overview/greeting';
import type { ReactNode } from 'react';
import { AppText, Avatar, Row, Stack } from '@/components/common';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';

const LONGEST_LARGE_NAME = 16;

export function Greeting({ home }: { home: HomeOverview | undefined }): ReactNode {
  const { name } = useUser();
  const now = useNow();
  return (
    <Row>
      <Stack gap="xxs" grow>
        <AppText variant="small" color="muted">
          {greetingAt(now)},
        </AppText>
        <AppText variant={name.length > LONGEST_LARGE_NAME ? 'heading' : 'title'} weight="bold" color="link">
          {name}
        </AppText>
        {home && (
          <AppText variant="small" color={home.needs.count > 0 ? 'accent' : 'body'}>
            {describeStanding(home)}
          </AppText>
        )}
      </Stack>
      <Avatar name={name} size={52} />
    </Row>
  );
}
