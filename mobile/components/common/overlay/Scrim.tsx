import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';

/** Not a Pressable, which would take a dialog's first focus. Keyboards have Escape and a Close button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const press: object =
    Platform.OS === 'web'
      ? { onClick: () => onPress() }
      : { onStartShouldSetResponder: () => true, onResponderRelease: () => onPress() };
  return <View aria-hidden {...press} style={styles.scrim} />;
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
}));
