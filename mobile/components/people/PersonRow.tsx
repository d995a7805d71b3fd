import type { ReactNode } from 'react';
import { AppText, Avatar, SplitRow, Stack } from '@/components/common';

export function PersonRow({
  name,
  detail,
  end,
}: {
  name: string;
  detail: string;
  end?: ReactNode;
}): ReactNode {
  return (
    <SplitRow minWidth={170} end={end}>
      <Avatar name={name} size={44} />
      <Stack gap="xxs" grow>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </Stack>
    </SplitRow>
  );
}
