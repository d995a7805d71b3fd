import type { HeldPayment } from '@mohar/domain/orders/books-contract';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import { formatRupees, booksApi } from '@/components/desk/kit';
import { pickFrom } from '@/components/desk/Picker';
import { askFor, type Field } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { dayAndTime } from '@/components/desk/words';

const TABS = { held: 'To settle', kept: 'Set aside', applied: 'Paid an order', refunded: 'Refunded' };

const OUTCOMES: Record<string, string> = {
  applied: 'The order is paid',
  refunded: 'Follow the money under Refunds',
};

const SETTLEMENTS: Record<string, string> = {
  applied: 'Pay an order',
  refunded: 'Refund it',
  kept: 'Set it aside',
};

function pickOrder(payableInr: number): Field {
  return pickFrom('Order', {
    from: booksApi.listAll,
    query: { payableInr },
    optionOf: ({ id, title, clientName, createdAt }) => ({
      value: id,
      label: `${clientName}: ${title}`,
      hint: `Placed on ${dayAndTime(createdAt).join(', ')}`,
    }),
    none: `No unpaid order costs ${formatRupees(payableInr)}. If a transfer is short, leave it here and confirm the rest under Transfers. If its order has closed, ask the client to tap Pay again, and then close the payment page.`,
  });
}

function payWithAll({ reference, clientName, heldInr }: HeldPayment): void {
  askFor(booksApi.settleHeld, {
    title: `Pay an order with ${formatRupees(heldInr)}`,
    message: `This uses every transfer that is held from ${clientName}.`,
    fields: { orderId: pickOrder(heldInr) },
    values: { reference, hold: 'applied' },
    submitLabel: 'Settle',
    done: 'The order is paid',
  });
}

function settle({ reference, clientName, amountInr, tdsInr }: HeldPayment): void {
  askFor(booksApi.settleHeld, {
    title: `Settle ${formatRupees(amountInr)}`,
    message: clientName
      ? `${clientName} sent this as ${reference}.`
      : `Your provider or bank can tell you who paid ${reference}.`,
    fields: {
      hold: {
        label: 'What to do',
        hint: 'Set aside what is accounted for elsewhere. That issues no invoice, and can be changed later.',
        among: () => Object.keys(SETTLEMENTS),
        wordOption: (option) => SETTLEMENTS[option] ?? option,
      },
      orderId: { ...pickOrder(amountInr + tdsInr), when: ({ hold }) => hold === 'applied' },
    },
    values: { reference },
    submitLabel: 'Settle',
    done: ({ hold }) => OUTCOMES[hold] ?? 'The money is set aside',
  });
}

export function HeldChargesScreen(): ReactNode {
  return (
    <DeskPage subtitle="Money that arrived and could not pay for an order">
      {(Object.keys(TABS) as HeldPayment['hold'][]).map((hold) => (
        <Tab key={hold} name={hold} label={TABS[hold]} counts={hold === 'held' ? hold : undefined}>
          <Records
            from={booksApi.listHeld}
            query={{ hold }}
            columns={{
              From: ({ clientName, reference }) => [clientName ?? 'Unknown payer', reference],
              Received: ({ receivedAt }) => dayAndTime(receivedAt),
              Amount: ({ amountInr, tdsInr }) => [
                formatRupees(amountInr),
                tdsInr > 0 && `after ${formatRupees(tdsInr)} TDS`,
              ],
            }}
            actions={
              ['held', 'kept'].includes(hold)
                ? (charge) => [
                    { label: 'Settle', onPress: () => settle(charge) },
                    hold === 'held' &&
                      charge.heldInr > charge.amountInr + charge.tdsInr && {
                        label: 'Combine with their other transfers',
                        onPress: () => payWithAll(charge),
                      },
                  ]
                : undefined
            }
            empty={[
              'No charges here',
              'A charge is held when its amount is wrong, or its order is closed or unknown.',
            ]}
          />
        </Tab>
      ))}
    </DeskPage>
  );
}
