import { formatInstant } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import type { Payment } from '@mohar/domain/spending/contract';
import { financialYearAt, financialYearLabel } from '@mohar/domain/spending/financial-year';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, SideIcon, SplitRow, Stack } from '@/components/common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

interface Props {
  payment: Payment;
  /** The financial year on screen. */
  year: number;
  onPress: () => void;
}

/** An earlier year's order is listed for its refund. */
export function listedAt({ paidAt, creditNotes }: Payment, year: number): string {
  const issued = [paidAt, ...creditNotes.map(({ issuedAt }) => issuedAt)];
  return issued.find((at) => financialYearAt(at) === year) ?? paidAt;
}

function otherYearOf({ paidAt, creditNotes }: Payment, year: number): string | null {
  const [paidIn, refundedIn] = [
    financialYearAt(paidAt),
    financialYearAt(creditNotes.at(-1)?.issuedAt ?? paidAt),
  ];
  if (paidIn === refundedIn) return null;
  return paidIn === year
    ? say('spending.refundedIn', { year: financialYearLabel(refundedIn) })
    : say('spending.paidIn', { year: financialYearLabel(paidIn) });
}

export function PaymentRow({ payment, year, onPress }: Props): ReactNode {
  const { serviceType, title, packageName, refundedAt, refundedInr, fees } = payment;
  const standing =
    refundedInr > 0 ? say('spending.partRefunded', { amount: refundedInr }) : say('spending.paid');
  const otherYear = otherYearOf(payment, year);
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
            <AppText variant="caption" weight="semibold" tone={refundedInr > 0 ? 'amber' : 'green'}>
              {refundedAt ? say('spending.refunded') : standing}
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
            {formatInstant(listedAt(payment, year), 'D MMM')} · {packageName}
          </AppText>
          {otherYear ? <AppText variant="caption">{otherYear}</AppText> : null}
        </Stack>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
