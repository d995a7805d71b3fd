import { formatInstant } from '@mohar/domain/india/dates';
import { feeRows } from '@mohar/domain/invoices/gst';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { PriceRows, SectionCard } from '@/components/common';

export function MatterOrders({ matter }: { matter: MatterDetail }): ReactNode {
  return matter.orders.map((order) => (
    <SectionCard
      key={order.id}
      title={order.packageName}
      hint={`Paid on ${formatInstant(order.paidAt, 'D MMM YYYY')}`}
      icon="receipt-outline"
      tone="green"
    >
      <PriceRows
        rows={feeRows(order.fees)}
        total={{ label: order.isRefunded ? 'Refunded' : 'Total paid', paise: order.fees.amountInr }}
      />
    </SectionCard>
  ));
}
