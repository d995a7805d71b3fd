import { formatInstant } from '@mohar/domain/india/dates';
import { feeRows } from '@mohar/domain/invoices/gst';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { Button, PriceRows, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { openFile } from '@/lib/files/linkedFiles';
import { invoiceFile } from '@/lib/payment/invoiceFile';

export function MatterOrders({ matter }: { matter: MatterDetail }): ReactNode {
  const isOwner = useUser().role === 'applicant';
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
      {isOwner && (
        <Button
          label="Open invoice"
          aria-label={`Open invoice ${order.invoiceSerial}`}
          icon="document-text-outline"
          variant="outlined"
          onPress={() => openFile(invoiceFile(order.id, 'invoice', order.invoiceSerial))}
        />
      )}
    </SectionCard>
  ));
}
