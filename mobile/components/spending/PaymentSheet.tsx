import { formatInstant } from '@mohar/domain/india/dates';
import { formatRupees } from '@mohar/domain/india/money';
import { feeRows } from '@mohar/domain/invoices/gst';
import { type InvoiceKind } from '@mohar/domain/invoices/invoice';
import type { Payment } from '@mohar/domain/spending/contract';
import { tdsFacts } from '@mohar/domain/transfers/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Divider, Facts, Grid, PriceRows, Sheet, Stack } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { openFile, SHARE_ICON, shareFile, shareLabel } from '@/lib/files/linkedFiles';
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
    creditNotes,
    refundedInr,
  } = payment;
  const mayFollow = useMay('followWork');
  const open = (path: string): void => {
    onClose();
    openPath(path);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        link &&
        mayFollow && <Button label={say('spending.follow')} variant="text" onPress={() => open(link)} />
      }
    >
      <Facts
        facts={[
          { label: say('spending.package'), value: packageName },
          { label: say('spending.paidOn'), value: formatInstant(paidAt) },
          { label: say('spending.reference'), value: pspReference, wide: true },
          ...tdsFacts('invoice', fees.amountInr, payment.tdsInr),
          { label: say('spending.refundedOn'), value: refundedAt && formatInstant(refundedAt) },
          {
            label: say('spending.refundedSoFar'),
            value: refundedInr > 0 && !refundedAt ? formatRupees(refundedInr) : null,
          },
        ]}
      />
      <Divider />
      <PriceRows
        rows={feeRows(fees)}
        total={{
          label: refundedAt ? say('spending.refunded') : say('checkout.fees.total'),
          paise: fees.amountInr,
        }}
      />
      <TaxPaper orderId={id} kind="invoice" serial={invoiceSerial} />
      {creditNotes.map(({ serial, part }) => (
        <TaxPaper key={part} orderId={id} kind="credit_note" serial={serial} part={part} />
      ))}
    </Sheet>
  );
}

function TaxPaper({
  orderId,
  kind,
  serial,
  part,
}: {
  orderId: string;
  kind: InvoiceKind;
  serial: string;
  part?: number;
}): ReactNode {
  const file = invoiceFile(orderId, kind, serial, part);
  const noun = say('spending.paper.noun', { kind });
  return (
    <Stack gap="sm">
      <AppText variant="overline">{say('spending.paper', { kind, serial })}</AppText>
      <Grid gap="sm" minWidth={130}>
        <Button
          label={say('spending.open')}
          aria-label={say('spending.paper.open', { kind })}
          icon="document-text-outline"
          variant="outlined"
          onPress={() => openFile(file)}
        />
        <Button
          label={shareLabel()}
          aria-label={shareLabel(noun)}
          icon={SHARE_ICON}
          onPress={() => shareFile(file)}
        />
      </Grid>
    </Stack>
  );
}
