import { nameClasses } from '@mohar/domain/classes/nice-classes';
import type { Logo } from '@mohar/domain/journal/logos-contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Stack } from '@/components/common';
import { space } from '@/constants/layout';
import { LogoPicture } from './LogoPicture';

interface Props {
  logos: Logo[];
  across: number;
  onOpen: (logo: Logo) => void;
}

export function LogoRow({ logos, across, onOpen }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {logos.map((logo) => (
        <View key={logo.id} style={[styles.cell, { width: `${100 / across}%` }]}>
          <Card onPress={() => onOpen(logo)} style={styles.tile}>
            <LogoPicture logo={logo} height={120} />
            <Stack gap="xxs">
              <AppText variant="label" color="text" numberOfLines={2}>
                {logo.mark || logo.proprietor}
              </AppText>
              <AppText variant="caption" numberOfLines={2}>
                {nameClasses(logo.classes)} · {logo.applicationNo}
              </AppText>
            </Stack>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2 },
  tile: { flexGrow: 1, padding: space.md },
});
