import { Children, isValidElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';

interface Props {
  minWidth?: number;
  maxColumns?: number;
  gap?: keyof typeof space | number;
  children: ReactNode;
}

/** As many equal columns as fit, evened out so that six tiles make 3 + 3 rather than 5 + 1. */
export function Grid({ minWidth = 150, maxColumns = 12, gap = 'md', children }: Props): ReactNode {
  const { width, gutter, fontScale } = useResponsive();
  const [measured, setMeasured] = useState(width - 2 * gutter);
  const between = typeof gap === 'number' ? gap : space[gap];
  const cells = Children.toArray(children).filter(isValidElement);
  const fitting = Math.max(
    1,
    Math.min(maxColumns, Math.floor((measured + between) / (minWidth * Math.max(1, fontScale) + between))),
  );
  const columns = Math.ceil(cells.length / Math.ceil(cells.length / fitting));
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width - between)}
      style={[styles.grid, { marginHorizontal: -between / 2, rowGap: between }]}
    >
      {cells.map((cell) => (
        // Rounded down, since thirds that add up to a hair over the row would wrap.
        <View
          key={cell.key}
          style={{ width: `${Math.floor(10_000 / columns) / 100}%`, paddingHorizontal: between / 2 }}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
