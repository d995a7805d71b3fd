import type { TransferForStaff } from '@mohar/domain/transfers/contract';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import { type Action, call, formatRupees, StatusChip, transfersApi } from '@/components/desk/kit';
import { askFor } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { changeIfSure } from '@/components/desk/requests';
import { dayAndTime } from '@/components/desk/words';

const STATES = {
  reported: { label: 'To confirm', tone: 'amber' },
  awaited: { label: 'Awaited', tone: 'grey' },
  not_found: { label: 'Not found', tone: 'red' },
  confirmed: { label: 'Confirmed', tone: 'green' },
  held: { label: 'Held', tone: 'violet' },
} as const;

const FIGURES = {
  receivedInr: 'Amount received',
  tdsInr: { label: 'Tax deducted at source', hint: 'Up to 20% of the price.' },
};
const IS_HELD = 'The money could not pay for the order. It is under Held charges';

const outcomeOf = ({ state }: TransferForStaff): string =>
  state === 'confirmed' ? 'The order is paid' : IS_HELD;

function confirmTransfer({ orderId, payer, code, amountInr, heldInr, utr, tdsInr }: TransferForStaff): void {
  const earlier =
    heldInr > 0
      ? `, or to ${formatRupees(amountInr - heldInr)} with the ${formatRupees(heldInr)} that you hold from this client`
      : '';
  askFor(transfersApi.confirm, {
    params: { orderId },
    title: `Confirm ${payer}’s transfer`,
    message: `Find ${code} on your bank statement, and copy from there. What you received and the tax deducted must add up to ${formatRupees(amountInr)}${earlier}.`,
    fields: { ...FIGURES, utr: 'UTR', hold: 'Hold the money if it cannot pay for the order' },
    values: { utr, tdsInr: tdsInr || null },
    submitLabel: 'Confirm',
    done: outcomeOf,
  });
}

function recordAnother(transfer: TransferForStaff): void {
  if (transfer.state === 'held') return confirmTransfer({ ...transfer, utr: null, tdsInr: 0 });
  askFor(transfersApi.confirm, {
    params: { orderId: transfer.orderId },
    title: `Another transfer from ${transfer.payer}`,
    message: 'This order has been paid for, so the money will be held.',
    fields: { ...FIGURES, utr: 'UTR' },
    values: { hold: true },
    submitLabel: 'Confirm',
    done: IS_HELD,
  });
}

function correct({ orderId, payer, utr, tdsInr }: TransferForStaff): void {
  askFor(transfersApi.confirm, {
    params: { orderId },
    title: `Correct ${payer}’s transfer`,
    message: `These replace the figures held under the UTR ${utr}, and pay for the order if they make up its price.`,
    fields: FIGURES,
    values: { utr, tdsInr: tdsInr || null, hold: true },
    done: outcomeOf,
  });
}

function deny({ orderId, payer, utr }: TransferForStaff): Promise<void> {
  return changeIfSure(
    {
      title: 'Has nothing arrived?',
      message: `${payer} will be asked to check the UTR ${utr}.`,
      confirmLabel: 'Tell the client',
    },
    () => call(transfersApi.deny, { params: { orderId }, body: { utr: utr ?? '' } }),
    'The client has been told',
  );
}

function actionsOn(transfer: TransferForStaff): (Action | false)[] {
  const { state } = transfer;
  return [
    state === 'confirmed' || state === 'held'
      ? { label: 'Paid again', onPress: () => recordAnother(transfer) }
      : { label: 'Confirm', onPress: () => confirmTransfer(transfer) },
    state === 'reported' && { label: 'Nothing has arrived', onPress: () => deny(transfer) },
    state === 'held' && { label: 'Correct the amount or TDS', onPress: () => correct(transfer) },
  ];
}

export function TransfersScreen(): ReactNode {
  return (
    <DeskPage subtitle="An order is paid only once you find its money in the bank">
      {(Object.keys(STATES) as (keyof typeof STATES)[]).map((state) => (
        <Tab
          key={state}
          name={state}
          label={STATES[state].label}
          counts={state === 'reported' ? 'transfers' : undefined}
        >
          <Records
            from={transfersApi.list}
            query={{ state }}
            searchBy="Payer, reference or UTR"
            columns={{
              Payer: ({ payer, code }) => [payer, code],
              Ordered: ({ createdAt }) => dayAndTime(createdAt),
              UTR: ({ utr }) => utr ?? 'Not given',
              Amount: ({ amountInr, tdsInr, heldInr }) =>
                heldInr > 0
                  ? [formatRupees(amountInr - heldInr), `due after ${formatRupees(heldInr)} held`]
                  : [formatRupees(amountInr - tdsInr), tdsInr > 0 && `after ${formatRupees(tdsInr)} TDS`],
              State: (transfer) => <StatusChip {...STATES[transfer.state]} />,
            }}
            actions={actionsOn}
            empty={[
              'No transfers here',
              'For money that nobody has reported, search for the reference on your statement.',
            ]}
          />
        </Tab>
      ))}
    </DeskPage>
  );
}
