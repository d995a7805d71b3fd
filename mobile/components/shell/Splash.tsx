import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { Seal } from '../icons/Seal';
import { say } from '@mohar/domain/wording/phrase';

export function Splash(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={say('shell.opening')} style={styles.page}>
      <Seal size={154} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: dark ? colors.page : colors.card,
  },
}));
