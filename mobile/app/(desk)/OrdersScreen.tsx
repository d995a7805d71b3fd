import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import {
  type Action,
  Button,
  Facts,
  formatRupees,
  invoiceFile,
  invoicesApi,
  ListRow,
  openFile,
  booksApi,
  QueryState,
  Sheet,
  StatusChip,
  toast,
} from '@/components/desk/kit';
import { askFor } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { type RowOf, useReply } from '@/components/desk/requests';
import { closeSheet, openSheet } from '@/components/desk/sheets';
import { dayAndTime, inWords } from '@/components/desk/words';

type Order = RowOf<typeof booksApi.listAll>;

const STATUSES = {
  paid: { label: 'Paid', tone: 'green' },
  pending: { label: 'Not paid yet', tone: 'amber' },
  failed: { label: 'Closed unpaid', tone: 'grey' },
  refunded: { label: 'Refunded', tone: 'violet' },
} as const;
const REASON = { label: 'Reason', hint: 'The client sees this on the credit note.' };
const ISSUED = 'The credit note is issued. Follow the money under Refunds';

function refundPart({ id, title, amountInr, govFeeInr, refundedInr }: Order): void {
  askFor(booksApi.refund, {
    params: { orderId: id },
    title: `Refund part of ${title}`,
    message: `The work goes on, unless you refund all of the ${formatRupees(amountInr - refundedInr)} that is left.`,
    fields: {
      amountInr: { label: 'Amount', required: true },
      govFeeInr: {
        label: 'Government fee within that',
        hint: 'Left blank, your own fee is refunded first.',
        when: () => govFeeInr > 0,
      },
      reason: REASON,
    },
    values: { refundedInr },
    submitLabel: 'Refund',
    done: ISSUED,
  });
}

function refundAll({ id, title, clientName, amountInr, refundedInr }: Order): void {
  askFor(booksApi.refund, {
    params: { orderId: id },
    title: `Refund ${title} in full`,
    message: `This ends what ${clientName} bought, except a matter already filed. Its add-ons are orders of their own.`,
    fields: { reason: REASON },
    submitLabel: `Refund ${formatRupees(amountInr - refundedInr)}`,
    destructive: true,
    done: ISSUED,
  });
}

function refundsOf(order: Order): Action[] {
  if (order.status !== 'paid') return [];
  return [
    { label: 'Refund part', onPress: () => refundPart(order) },
    { label: 'Refund in full', onPress: () => refundAll(order) },
  ];
}

function OrderSheet({ order }: { order: Order }): ReactNode {
  const papers = useReply(invoicesApi.list, { query: { orderId: order.id, limit: 100 } });
  return (
    <Sheet title={order.title} onClose={closeSheet}>
      <Facts
        facts={[
          { label: 'Client', value: order.clientName },
          { label: 'Payment reference', value: order.paidBy },
          { label: 'Price', value: formatRupees(order.amountInr) },
          {
            label: 'Government fee within it',
            value: order.govFeeInr ? formatRupees(order.govFeeInr) : null,
          },
          { label: 'Reason for the latest refund', value: order.refundReason, wide: true },
        ]}
      />
      <QueryState query={papers}>
        {({ items }) =>
          items.map(({ serial, kind, part, amountInr }) => (
            <ListRow
              key={serial}
              icon="receipt-outline"
              title={`${inWords(kind)} ${serial}`}
              hint={formatRupees(amountInr)}
              onPress={() => openFile(invoiceFile(order.id, kind, serial, part)).catch(toast.error)}
            />
          ))
        }
      </QueryState>
      {refundsOf(order).map((action) => (
        <Button key={action.label} {...action} variant="outlined" />
      ))}
    </Sheet>
  );
}

export function OrdersScreen(): ReactNode {
  return (
    <DeskPage subtitle="Open an order to see its invoice or refund it">
      {([undefined, 'paid', 'refunded'] as const).map((status) => (
        <Tab key={status ?? 'all'} name={status ?? 'all'} label={inWords(status ?? 'all')}>
          <Records
            from={booksApi.listAll}
            query={{ status }}
            searchBy="Client, payment reference or UTR"
            columns={{
              Order: ({ title, packageName }) => [title, packageName !== title && packageName],
              Client: ({ clientName }) => clientName,
              Placed: ({ createdAt }) => dayAndTime(createdAt),
              Amount: ({ amountInr, refundedInr }) => [
                formatRupees(amountInr),
                refundedInr > 0 && `${formatRupees(refundedInr)} refunded`,
              ],
              // An order that only ran out of time still takes its transfer.
              Status: ({ status, setback }) => (
                <StatusChip {...STATUSES[setback === 'timed_out' ? 'pending' : status]} />
              ),
            }}
            actions={(order) => [
              order.paidAt !== null && {
                label: 'Open',
                onPress: () => openSheet(<OrderSheet order={order} />),
              },
            ]}
            empty={['No orders here', 'An order appears as soon as a client starts to pay.']}
          />
        </Tab>
      ))}
    </DeskPage>
  );
}
