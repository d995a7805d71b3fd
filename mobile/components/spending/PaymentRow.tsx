import { formatInstant } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import type { Payment } from '@mohar/domain/spending/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, SideIcon, SplitRow, Stack } from '@/components/common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

export function PaymentRow({ payment, onPress }: { payment: Payment; onPress: () => void }): ReactNode {
  const { serviceType, title, packageName, paidAt, refundedAt, fees } = payment;
  const isCramped = useIsCramped();
  return (
    <Card onPress={onPress} style={styles.card}>
      <SplitRow
        minWidth={130}
        end={
          <Stack gap="xxs" align={isCramped ? 'flex-start' : 'flex-end'}>
            <AppText
              variant="strong"
              color={refundedAt ? 'muted' : 'text'}
              style={refundedAt !== null && styles.struck}
            >
              {formatRupees(fees.amountInr)}
            </AppText>
            <AppText variant="caption" weight="semibold" tone={refundedAt ? 'amber' : 'green'}>
              {refundedAt ? 'Refunded' : 'Paid'}
            </AppText>
          </Stack>
        }
      >
        <SideIcon {...SERVICE_LOOKS[serviceType]} size={44} round />
        <Stack gap="xxs" grow>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {formatInstant(paidAt, 'D MMM')} · {packageName}
          </AppText>
        </Stack>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
