import type { ComponentProps, ReactNode } from 'react';
import { AppText } from './AppText';
import { IconSquare } from './IconSquare';
import { Row, Stack } from './Stack';
import { StatusChip } from './StatusChip';

interface Props {
  look: ComponentProps<typeof IconSquare>;
  title: string;
  status: ComponentProps<typeof StatusChip>;
  caption: string;
}

export function RecordHeading({ look, title, status, caption }: Props): ReactNode {
  return (
    <Row align="flex-start">
      <IconSquare {...look} size={44} />
      <Stack gap="xxs" grow>
        <Row align="flex-start" gap="sm">
          <AppText variant="subheading" numberOfLines={3} grow>
            {title}
          </AppText>
          <StatusChip {...status} />
        </Row>
        <AppText variant="caption">{caption}</AppText>
      </Stack>
    </Row>
  );
}
