import { formatInstant } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import type { Payment } from '@mohar/domain/spending/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconSquare, Stack } from '@/components/common';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

export function PaymentRow({ payment, onPress }: { payment: Payment; onPress: () => void }): ReactNode {
  const { serviceType, title, packageName, paidAt, refundedAt, fees } = payment;
  return (
    <Card onPress={onPress} style={styles.row}>
      <IconSquare {...SERVICE_LOOKS[serviceType]} size={44} round />
      <Stack gap="xxs" grow>
        <AppText variant="strong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {formatInstant(paidAt, 'D MMM')} · {packageName}
        </AppText>
      </Stack>
      <Stack gap="xxs" align="flex-end">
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
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
