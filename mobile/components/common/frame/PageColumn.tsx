import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useResponsive } from '@/hooks/useResponsive';

/** The page's gutters and greatest width. */
export function PageColumn({ narrow, style, ...rest }: ViewProps & { narrow?: boolean }): ReactNode {
  const { gutter } = useResponsive();
  return (
    <View {...rest} style={[styles.column, narrow && styles.narrow, { paddingHorizontal: gutter }, style]} />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 1240, alignSelf: 'center' },
  narrow: { maxWidth: 808 },
});
