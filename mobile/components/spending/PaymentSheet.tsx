import { formatInstant } from '@mohar/domain/india/dates';
import { feeRows } from '@mohar/domain/invoices/gst';
import { INVOICE_LABELS, type InvoiceKind } from '@mohar/domain/invoices/invoice';
import type { Payment } from '@mohar/domain/spending/contract';
import type { ReactNode } from 'react';
import { AppText, Button, Divider, Facts, Grid, PriceRows, Sheet, Stack } from '@/components/common';
import { openFile, SHARE_ICON, SHARE_LABEL, shareFile } from '@/lib/files/linkedFiles';
import { openPath } from '@/lib/navigation/navigate';
import { invoiceFile } from '@/lib/payment/invoiceFile';

export function PaymentSheet({ payment, onClose }: { payment: Payment; onClose: () => void }): ReactNode {
  const {
    id,
    title,
    packageName,
    fees,
    paidAt,
    refundedAt,
    pspReference,
    link,
    invoiceSerial,
    creditNoteSerial,
  } = payment;
  const open = (path: string): void => {
    onClose();
    openPath(path);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={link && <Button label="See what this paid for" variant="text" onPress={() => open(link)} />}
    >
      <Facts
        facts={[
          { label: 'Package', value: packageName },
          { label: 'Paid on', value: formatInstant(paidAt) },
          { label: 'Payment reference', value: pspReference, wide: true },
          { label: 'Refunded on', value: refundedAt && formatInstant(refundedAt) },
        ]}
      />
      <Divider />
      <PriceRows
        rows={feeRows(fees)}
        total={{ label: refundedAt ? 'Refunded' : 'Total', paise: fees.amountInr }}
      />
      <TaxPaper orderId={id} kind="invoice" serial={invoiceSerial} />
      {creditNoteSerial && <TaxPaper orderId={id} kind="credit_note" serial={creditNoteSerial} />}
    </Sheet>
  );
}

function TaxPaper({
  orderId,
  kind,
  serial,
}: {
  orderId: string;
  kind: InvoiceKind;
  serial: string;
}): ReactNode {
  const file = invoiceFile(orderId, kind, serial);
  const noun = INVOICE_LABELS[kind].toLowerCase();
  return (
    <Stack gap="sm">
      <AppText variant="overline">
        {INVOICE_LABELS[kind]} {serial}
      </AppText>
      <Grid gap="sm" minWidth={130}>
        <Button
          label="Open"
          aria-label={`Open ${noun}`}
          icon="document-text-outline"
          variant="outlined"
          onPress={() => openFile(file)}
        />
        <Button
          label={SHARE_LABEL}
          aria-label={`${SHARE_LABEL} ${noun}`}
          icon={SHARE_ICON}
          onPress={() => shareFile(file)}
        />
      </Grid>
    </Stack>
  );
}
