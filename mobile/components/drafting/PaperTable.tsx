import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/common';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';

const LETTER_WIDTH = 9;
const MOST_LETTERS = 15;
const PADDING = 6;

/** Wide enough for its words, with spare room going to the columns that say most. */
function sizeOf(column: string[], fontScale: number): ViewStyle {
  const longest = (texts: string[]): number => texts.reduce((most, { length }) => Math.max(most, length), 1);
  const letters = Math.min(longest(column.flatMap((cell) => cell.split(/\s/))) + 1, MOST_LETTERS);
  return { width: letters * LETTER_WIDTH * fontScale + 2 * PADDING, flexGrow: longest(column) };
}

/** Scrolls sideways when its columns do not fit. */
export function PaperTable({ rows }: { rows: string[][] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useResponsive();
  const columnAt = (at: number): string[] => rows.map((cells) => cells[at] ?? '');
  const sizes = rows[0]?.map((_, at) => sizeOf(columnAt(at), fontScale));
  return (
    <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.content}>
      <View role="table" style={styles.table}>
        {rows.map((cells, row) => (
          <View key={row} role="row" style={styles.row}>
            {cells.map((cell, at) => (
              <View key={at} role="cell" style={[styles.cell, sizes?.[at]]}>
                <AppText variant="small" color="body" selectable>
                  {cell}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  table: { flexGrow: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.divider },
  row: { flexDirection: 'row' },
  cell: { padding: PADDING, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
}));
