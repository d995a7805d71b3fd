import type { ReactNode } from 'react';
import { space } from '@/constants/layout';
import { useOnline } from '@/hooks/useOnline';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { say } from '@mohar/domain/wording/phrase';

export function OfflineBar(): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.bar}>
      <Icon name="cloud-offline" size={16} color={tones.amber.ink} />
      <AppText variant="caption" weight="semibold" tone="amber">
        {say('offline.bar')}
      </AppText>
      <AppText variant="caption" color="body">
        {say('offline.bar.showing')}
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  bar: { paddingVertical: 6, paddingHorizontal: space.md, backgroundColor: tones.amber.tint },
}));
