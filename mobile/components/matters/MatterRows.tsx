import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Icon, ListRow, SideIcon, Touchable } from '@/components/common';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';

/** A row that one feature adds to a card that several share. */
export function MatterRow(row: ComponentProps<typeof ListRow>): ReactNode {
  return (
    <>
      <Divider />
      <ListRow {...row} />
    </>
  );
}

interface Props {
  fold: { icon: IconName; tone: Tone; title: string };
  /** Rows above the fold. */
  children?: ReactNode;
  foldedRows?: ReactNode;
  foldedCards?: ReactNode;
}

/** A card of rows, whose last one unfolds what is seldom needed. */
export function MatterRows({ fold, children, foldedRows, foldedCards }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Card flush>
        <View style={styles.rows}>
          {children}
          <Divider />
          <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.fold}>
            <SideIcon icon={fold.icon} tone={fold.tone} size={TOUCH_TARGET} round />
            <AppText variant="strong" grow>
              {fold.title}
            </AppText>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
          </Touchable>
          {isOpen && foldedRows}
        </View>
      </Card>
      {isOpen && foldedCards}
    </>
  );
}

const styles = StyleSheet.create({
  // No row knows whether it is the first, so each draws a line above itself and the card clips the topmost.
  rows: { marginTop: -1, paddingHorizontal: space.lg },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
});
