import { byClass } from '@mohar/domain/brands/group-by-brand';
import { nameAmong } from '@mohar/domain/brands/wording';
import type { MatterSummary } from '@mohar/domain/matters/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, SplitRow, Touchable } from '@/components/common';
import { MatterStatusChip } from '@/components/matters/MatterStatusChip';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { navigate } from '@/lib/navigation/navigate';

/** A line for each matter, with its stage. */
export function MarkRows({ marks }: { marks: readonly MatterSummary[] }): ReactNode {
  return (
    <View>
      {byClass(marks).map((mark) => (
        <View key={mark.id}>
          <Divider />
          <Touchable onPress={() => navigate('Matter', { matterId: mark.id })} style={styles.row}>
            <SplitRow gap="sm" minWidth={120} end={<MatterStatusChip matter={mark} />}>
              <AppText variant="label" color="body" grow>
                {nameAmong(mark, marks)}
              </AppText>
            </SplitRow>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: space.xs },
});
