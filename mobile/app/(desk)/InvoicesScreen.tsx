import { pathOf } from '@mohar/domain/contract/endpoint';
import { addDays, addMonths, dayInIndia } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { DeskPage } from '@/components/desk/DeskPage';
import { formatRupees, invoiceFile, invoicesApi, openFile, shareFile } from '@/components/desk/kit';
import { openForm } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { dayAndTime, inWords } from '@/components/desk/words';

function exportPeriod(): void {
  const thisMonth = `${dayInIndia(new Date()).slice(0, 8)}01`;
  openForm(
    invoicesApi.export.query,
    (query) =>
      shareFile({
        name: `invoices-${query.from}-to-${query.to}.csv`,
        mime: 'text/csv',
        getLink: async () => ({ url: pathOf(invoicesApi.export, { query }) }),
      }),
    {
      title: 'Export for the accountant',
      message: 'A spreadsheet of the invoices and credit notes issued in a period of up to a year.',
      fields: { from: 'First day', to: 'Last day' },
      values: { from: addMonths(thisMonth, -1), to: addDays(thisMonth, -1) },
      submitLabel: 'Download',
      done: 'The spreadsheet is in your downloads',
    },
  );
}

export function InvoicesScreen(): ReactNode {
  return (
    <DeskPage
      subtitle="Invoices and credit notes, newest first"
      action={{ label: 'Export a period', icon: 'download-outline', onPress: exportPeriod }}
    >
      <Records
        from={invoicesApi.list}
        searchBy="Client or serial number"
        columns={{
          Serial: ({ serial, kind }) => [serial, inWords(kind)],
          'Made out to': ({ buyer, subject }) => [buyer, subject],
          Issued: ({ issuedAt }) => dayAndTime(issuedAt),
          Amount: ({ kind, amountInr, tdsInr }) =>
            kind === 'invoice'
              ? [formatRupees(amountInr), tdsInr > 0 && `${formatRupees(tdsInr)} TDS`]
              : formatRupees(-amountInr),
        }}
        actions={({ orderId, kind, serial, part }) => [
          { label: 'Open', onPress: () => openFile(invoiceFile(orderId, kind, serial, part)) },
        ]}
        empty={['No invoices yet', 'Each paid order gets one.']}
      />
    </DeskPage>
  );
}
