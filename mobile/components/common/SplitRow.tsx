import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { Row } from './Stack';

interface Props extends Pick<ComponentProps<typeof Row>, 'gap' | 'align' | 'grow' | 'style' | 'children'> {
  /** A chip, figure or button. It drops to a line of its own rather than squeeze the words. */
  end: ReactNode;
  /** What the words need at the usual text size. */
  minWidth?: number;
}

export function SplitRow({ end, minWidth = 110, align, style, children, ...rest }: Props): ReactNode {
  const { fontScale } = useResponsive();
  return (
    <Row {...rest} wrap align={align} style={[styles.row, style]}>
      <Row align={align} style={[styles.words, { flexBasis: minWidth * fontScale }]}>
        {children}
      </Row>
      {end ? <View style={styles.end}>{end}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%' },
});
