import type { ReactNode } from 'react';
import { AppText, Row } from '@/components/common';

export function Reasons({ reasons }: { reasons: readonly string[] }): ReactNode {
  return [...new Set(reasons)].map((reason) => (
    <Row key={reason} gap="sm" align="flex-start">
      <AppText aria-hidden variant="small" color="body">
        •
      </AppText>
      <AppText variant="small" color="body" grow>
        {reason}
      </AppText>
    </Row>
  ));
}
