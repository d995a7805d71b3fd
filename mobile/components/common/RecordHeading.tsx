import type { ComponentProps, ReactNode } from 'react';
import { AppText } from './AppText';
import { SideIcon } from './IconSquare';
import { SplitRow } from './SplitRow';
import { Row, Stack } from './Stack';
import { StatusChip } from './StatusChip';

interface Props {
  look: ComponentProps<typeof SideIcon>;
  title: string;
  status: ComponentProps<typeof StatusChip>;
  caption: string;
}

export function RecordHeading({ look, title, status, caption }: Props): ReactNode {
  return (
    <Row align="flex-start">
      <SideIcon {...look} size={44} />
      <Stack gap="xxs" grow>
        <SplitRow align="flex-start" gap="sm" end={<StatusChip {...status} />}>
          <AppText variant="subheading" numberOfLines={3} grow>
            {title}
          </AppText>
        </SplitRow>
        <AppText variant="caption">{caption}</AppText>
      </Stack>
    </Row>
  );
}
