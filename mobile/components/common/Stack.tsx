import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

interface RowProps extends StackProps {
  wrap?: boolean;
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap = 'md', grow, align, style, ...rest }: StackProps): ReactNode {
  return <View {...rest} style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} />;
}

export function Row({ align = 'center', wrap, justify, style, ...rest }: RowProps): ReactNode {
  return (
    <Stack
      {...rest}
      align={align}
      style={[styles.row, wrap && styles.wrap, { justifyContent: justify }, style]}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
