import { feeRows } from '@mohar/domain/invoices/gst';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, PriceRows, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { openFile } from '@/lib/files/linkedFiles';
import { invoiceFile } from '@/lib/payment/invoiceFile';

function OrderAmounts({
  order: { fees, isRefunded, creditNotes },
}: {
  order: MatterDetail['orders'][number];
}): ReactNode {
  if (isRefunded || creditNotes.length === 0)
    return (
      <PriceRows
        rows={feeRows(fees)}
        total={{
          label: isRefunded ? say('matters.order.refunded') : say('matters.order.total'),
          paise: fees.amountInr,
        }}
      />
    );
  const refunded = creditNotes.reduce((sum, { amountInr }) => sum + amountInr, 0);
  return (
    <PriceRows
      rows={[...feeRows(fees), { label: say('spending.refundedSoFar'), paise: -refunded }]}
      total={{ label: say('refunds.netTotal'), paise: fees.amountInr - refunded }}
    />
  );
}

export function MatterOrders({ matter }: { matter: MatterDetail }): ReactNode {
  const isOwner = useMay('readInvoices');
  return matter.orders.map((order) => (
    <SectionCard
      key={order.id}
      title={order.packageName}
      hint={say('matters.order.paidOn', { day: order.paidAt })}
      icon="receipt-outline"
      tone="green"
    >
      <OrderAmounts order={order} />
      {isOwner && (
        <Button
          label={say('matters.order.invoice')}
          aria-label={say('matters.order.invoiceNamed', { serial: order.invoiceSerial })}
          icon="document-text-outline"
          variant="outlined"
          onPress={() => openFile(invoiceFile(order.id, 'invoice', order.invoiceSerial))}
        />
      )}
      {isOwner &&
        order.creditNotes.map(({ serial, part }) => (
          <Button
            key={part}
            label={say('refunds.openCreditNote', { serial })}
            variant="text"
            onPress={() => openFile(invoiceFile(order.id, 'credit_note', serial, part))}
          />
        ))}
    </SectionCard>
  ));
}
