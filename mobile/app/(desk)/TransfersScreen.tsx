import type { TransferForStaff } from '@mohar/domain/transfers/contract';
import type { ReactNode } from 'react';
import { DeskPage, Tab, useDeskParams } from '@/components/desk/DeskPage';
import { type Action, formatRupees, StatusChip, transfersApi } from '@/components/desk/kit';
import { Records } from '@/components/desk/Records';
import {
  confirmTransfer,
  correctFigures,
  correctUtr,
  denyTransfer,
  enterSecondPayment,
} from '@/components/desk/transferForms';
import { dayAndTime } from '@/components/desk/words';

const STATES = {
  reported: { label: 'To confirm', tone: 'amber', none: 'No transfer is waiting for you' },
  awaited: { label: 'Not reported', tone: 'grey', none: 'Nobody is about to pay by transfer' },
  not_found: { label: 'Not found', tone: 'red', none: 'No transfer is missing' },
  held: { label: 'Held', tone: 'violet', none: 'No transfer is held' },
  confirmed: { label: 'Confirmed', tone: 'green', none: 'No transfer has been confirmed yet' },
} as const;

function actionsOn(transfer: TransferForStaff): Action[] {
  const { state, utrs, heldInr } = transfer;
  const corrections = utrs.map((utr) => ({
    label: utrs.length > 1 ? `Correct the UTR ${utr}` : 'Correct the UTR',
    onPress: () => correctUtr(transfer, utr),
  }));
  if (state === 'confirmed')
    return [...corrections, { label: 'Enter a second payment', onPress: () => enterSecondPayment(transfer) }];
  if (state === 'held')
    return [
      {
        label: heldInr > 0 ? 'Enter the rest' : 'Enter another',
        onPress: () => confirmTransfer({ ...transfer, utr: null, tdsInr: 0 }),
      },
      { label: 'Correct the amount or tax', onPress: () => correctFigures(transfer) },
      ...corrections,
    ];
  return [
    { label: 'Confirm', onPress: () => confirmTransfer(transfer) },
    ...(state === 'reported'
      ? [{ label: 'Nothing has arrived', onPress: () => denyTransfer(transfer) }]
      : []),
    ...corrections,
  ];
}

function amountOf({ state, amountInr, tdsInr, heldInr }: TransferForStaff): [string, string | false] {
  if (heldInr > 0)
    return [formatRupees(amountInr - heldInr), `still due, with ${formatRupees(heldInr)} held`];
  if (state === 'held') return [formatRupees(amountInr), 'is the order’s price'];
  return [formatRupees(amountInr - tdsInr), tdsInr > 0 && `after ${formatRupees(tdsInr)} TDS`];
}

export function TransfersScreen(): ReactNode {
  const { search } = useDeskParams();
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
              UTR: ({ utr, utrs }) => [...new Set([...utrs, utr])].filter(Boolean).join('\n') || 'Not given',
              Amount: amountOf,
              // A search looks under every tab.
              ...(search && {
                State: ({ state }: TransferForStaff) => (
                  <StatusChip label={STATES[state].label} tone={STATES[state].tone} />
                ),
              }),
            }}
            actions={actionsOn}
            isSettled={(transfer) => transfer.state === 'confirmed'}
            empty={[
              STATES[state].none,
              'To find money that nobody has reported, paste its line from your bank statement above.',
            ]}
          />
        </Tab>
      ))}
    </DeskPage>
  );
}
