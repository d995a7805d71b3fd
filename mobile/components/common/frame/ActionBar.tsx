import type { ReactNode } from 'react';
import { space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import type { Action } from '@/lib/controls';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Stack';

/** A line across the top of every screen, with one thing to do about it. */
export function ActionBar({ message, action }: { message: string; action: Action }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.bar}>
      <AppText variant="caption" color="body" style={styles.words}>
        {message}
      </AppText>
      <Button {...action} variant="text" compact />
    </Row>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  bar: { paddingHorizontal: space.md, backgroundColor: tones.blue.tint },
  words: { flexShrink: 1 },
}));
