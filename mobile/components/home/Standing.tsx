import type { HomeOverview } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Row, SideIcon, Stack } from '@/components/common';
import { useUser } from '@/hooks/useSession';

export function Standing({ counts: { active } }: Pick<HomeOverview, 'counts'>): ReactNode {
  const { businessName } = useUser();
  return (
    <Row>
      <SideIcon icon="briefcase-outline" tone="violet" size={44} />
      <Stack gap="xxs" grow>
        <AppText variant="heading" weight="bold" color="link">
          {businessName ?? say('home.portfolio')}
        </AppText>
        <AppText variant="small" color="body">
          {active > 0 ? say('home.underWay', { count: active }) : say('home.noneUnderWay')}
        </AppText>
      </Stack>
    </Row>
  );
}
