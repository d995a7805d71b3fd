import { formatRupees } from '@mohar/domain/india/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useResponsive } from '@/hooks/useResponsive';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';
import { Divider, Row, Stack } from './Stack';

export interface Fact {
  label: string;
  value: string | number | null | undefined | false;
  /** Takes a whole line. */
  wide?: boolean;
}

const NARROWEST_FACT = 110;

export function Facts({ facts }: { facts: readonly Fact[] }): ReactNode {
  const { fontScale } = useResponsive();
  const half = [styles.fact, { minWidth: NARROWEST_FACT * fontScale }];
  return (
    <Row wrap align="flex-start">
      {facts
        .filter(({ value }) => value || value === 0)
        .map(({ label, value, wide }) => (
          <View key={label} style={wide ? styles.wideFact : half}>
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
  const isCramped = useIsCramped();
  return (
    <Stack gap={isCramped ? 'lg' : 'sm'}>
      {rows.map(({ label, paise }) => (
        <SplitRow
          key={label}
          align="flex-start"
          end={<AppText weight="medium">{formatRupees(paise)}</AppText>}
        >
          <AppText color="body" grow>
            {label}
          </AppText>
        </SplitRow>
      ))}
      {total && (
        <>
          <Divider />
          <SplitRow
            end={
              <AppText variant="heading" weight="bold" color="link">
                {formatRupees(total.paise)}
              </AppText>
            }
          >
            <AppText variant="subheading" grow>
              {total.label}
            </AppText>
          </SplitRow>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: '40%' }, wideFact: { width: '100%' } });
