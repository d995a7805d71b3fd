import type { ReactNode } from 'react';
import { space } from '@/constants/layout';
import { useOnline } from '@/hooks/useOnline';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

export function OfflineBar(): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.bar}>
      <Icon name="cloud-offline" size={16} color={tones.amber.ink} />
      <AppText variant="caption" weight="semibold" tone="amber">
        Offline
      </AppText>
      <AppText variant="caption" color="body">
        Showing what is on this device
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  bar: { paddingVertical: 6, paddingHorizontal: space.md, backgroundColor: tones.amber.tint },
}));
