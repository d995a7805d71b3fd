import type { ReactNode } from 'react';
import { AppText, Row, Stack } from '@/components/common';

export function Bullets({ points }: { points: string[] }): ReactNode {
  return (
    <Stack gap="sm" role="list">
      {points.map((point) => (
        <Row key={point} gap="sm" align="flex-start" role="listitem">
          <AppText color="accent" aria-hidden>
            •
          </AppText>
          <AppText color="body" grow selectable>
            {point}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}
