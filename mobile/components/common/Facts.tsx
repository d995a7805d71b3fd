import { formatRupees } from '@mohar/domain/india/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Divider, Row, Stack } from './Stack';

export interface Fact {
  label: string;
  value: string | number | null | undefined | false;
  /** Takes a whole line. */
  wide?: boolean;
}

export function Facts({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Row wrap align="flex-start">
      {facts
        .filter(({ value }) => value || value === 0)
        .map(({ label, value, wide }) => (
          <View key={label} style={wide ? styles.wideFact : styles.fact}>
            <AppText variant="caption">{label}</AppText>
            <AppText weight="medium" selectable>
              {value}
            </AppText>
          </View>
        ))}
    </Row>
  );
}

export interface Price {
  label: string;
  paise: number;
}

export function PriceRows({ rows, total }: { rows: readonly Price[]; total?: Price }): ReactNode {
  return (
    <Stack gap="sm">
      {rows.map(({ label, paise }) => (
        <Row key={label} align="flex-start">
          <AppText color="body" grow>
            {label}
          </AppText>
          <AppText weight="medium">{formatRupees(paise)}</AppText>
        </Row>
      ))}
      {total && (
        <>
          <Divider />
          <Row>
            <AppText variant="subheading" grow>
              {total.label}
            </AppText>
            <AppText variant="heading" weight="bold" color="link">
              {formatRupees(total.paise)}
            </AppText>
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: '40%' }, wideFact: { width: '100%' } });
