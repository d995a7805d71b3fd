import type { Refund } from '@mohar/domain/orders/books-contract';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import { call, formatRupees, booksApi, StatusChip } from '@/components/desk/kit';
import { askFor } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { change } from '@/components/desk/requests';
import { dayAndTime } from '@/components/desk/words';

const STATES = {
  owed: { label: 'Sending', tone: 'blue' },
  pending: { label: 'With the provider', tone: 'blue' },
  by_hand: { label: 'Pay from your bank', tone: 'amber' },
  failed: { label: 'Failed', tone: 'red' },
  done: { label: 'Refunded', tone: 'green' },
  replaced: { label: 'Replaced', tone: 'grey' },
} as const;

function recordPayment({ id, clientName, amountInr }: Refund): void {
  askFor(booksApi.settleRefund, {
    title: 'Mark this refund as paid',
    message: `First send ${formatRupees(amountInr)} to ${clientName ?? 'the payer'} from your bank.`,
    fields: { bankReference: { label: 'Bank’s reference', required: true } },
    values: { refund: id },
    submitLabel: 'Record',
    done: 'The refund is recorded',
  });
}

function sendAgain({ id }: Refund): Promise<void> {
  return change(call(booksApi.settleRefund, { body: { refund: id } }), 'The refund will be sent again');
}

function Refunds({ owed }: { owed?: boolean }): ReactNode {
  return (
    <Records
      from={booksApi.listRefunds}
      query={{ owed }}
      columns={{
        To: ({ clientName, reference }) => [clientName ?? 'Unknown payer', reference],
        Why: ({ explanation, note }) => [explanation, note],
        ...(!owed && { Returned: ({ refundedAt }: Refund) => refundedAt && dayAndTime(refundedAt) }),
        Amount: ({ amountInr }) => formatRupees(amountInr),
        State: ({ state }) => <StatusChip {...STATES[state]} />,
      }}
      actions={(refund) => [
        refund.state === 'failed' && { label: 'Send again', onPress: () => sendAgain(refund) },
        ['failed', 'by_hand'].includes(refund.state) && {
          label: 'Mark paid',
          onPress: () => recordPayment(refund),
        },
      ]}
      empty={[owed ? 'No refund is owed' : 'No refunds yet', 'To refund an order, find it under Orders.']}
    />
  );
}

export function RefundsScreen(): ReactNode {
  return (
    <DeskPage subtitle="Money on its way back to clients">
      <Tab name="owed" label="Owed" counts="refunds">
        <Refunds owed />
      </Tab>
      <Tab name="all" label="All refunds">
        <Refunds />
      </Tab>
    </DeskPage>
  );
}
