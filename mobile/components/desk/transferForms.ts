import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { TransferForStaff } from '@mohar/domain/transfers/contract';
import { isRefusal } from '@/lib/api/errors';
import { call, confirm, formatRupees, transfersApi } from './kit';
import { askFor, openForm } from './RecordForm';
import { changeIfSure } from './requests';

type Found = InputOf<typeof transfersApi.confirm>['body'];

const FIGURES = { receivedInr: 'Amount received', tdsInr: 'Tax deducted at source' };
const FROM_STATEMENT = {
  ...FIGURES,
  utr: { label: 'UTR', hint: 'The bank’s number for this transfer, as your statement shows it.' },
};
const IS_HELD = 'The money is under Held charges';

/** Where the figures do not make up the price, asks before holding the money or returning what is over. */
async function record({ orderId }: TransferForStaff, found: Found): Promise<string> {
  async function send(choice?: Partial<Found>): Promise<string> {
    const { state } = await call(transfersApi.confirm, {
      params: { orderId },
      body: { ...found, ...choice },
    });
    if (state !== 'confirmed') return choice?.hold ? IS_HELD : `This order can no longer be paid. ${IS_HELD}`;
    return choice?.excessInr ? 'The order is paid. The extra is under Refunds' : 'The order is paid';
  }
  try {
    return await send();
  } catch (error) {
    if (!isRefusal(error) || typeof error.body.details?.dueInr !== 'number') throw error;
    const excessInr = found.receivedInr + (found.tdsInr ?? 0) - error.body.details.dueInr;
    const [title, next, confirmLabel, choice] =
      excessInr > 0
        ? [
            `This is ${formatRupees(excessInr)} too much`,
            'You can accept it, and return the extra from your bank.',
            'Accept it',
            { excessInr },
          ]
        : [
            'This is not enough',
            'You can hold the money, and the client will be asked for the rest.',
            'Hold the money',
            { hold: true },
          ];
    const question = {
      title,
      message: `${error.message}. ${next}`,
      confirmLabel,
      cancelLabel: 'Check again',
    };
    if (!(await confirm(question))) throw error;
    return send(choice);
  }
}

export function confirmTransfer(transfer: TransferForStaff): void {
  const { payer, code, amountInr, heldInr, utr, tdsInr } = transfer;
  const earlier = heldInr > 0 ? `, and you already hold ${formatRupees(heldInr)}` : '';
  openForm(transfersApi.confirm.body, (found) => record(transfer, found), {
    title: `Confirm ${payer}’s transfer`,
    message: `Find ${code} on your bank statement, and copy from there. The price is ${formatRupees(amountInr)}${earlier}.`,
    fields: FROM_STATEMENT,
    values: { utr, tdsInr: tdsInr || null },
    submitLabel: 'Confirm',
    done: String,
  });
}

export function enterSecondPayment({ orderId, payer }: TransferForStaff): void {
  askFor(transfersApi.confirm, {
    params: { orderId },
    title: `A second payment from ${payer}`,
    message: 'This order has been paid for, so the money will be held.',
    fields: FROM_STATEMENT,
    values: { hold: true },
    submitLabel: 'Hold the money',
    done: IS_HELD,
  });
}

export function correctFigures(transfer: TransferForStaff): void {
  const { payer, utr, tdsInr } = transfer;
  openForm(transfersApi.confirm.body, (found) => record(transfer, found), {
    title: `Correct ${payer}’s transfer`,
    message: `Enter what really arrived under the UTR ${utr}.`,
    fields: FIGURES,
    values: { utr, tdsInr: tdsInr || null },
    done: String,
  });
}

export function correctUtr({ state }: TransferForStaff, mistypedUtr: string): void {
  askFor(transfersApi.correctUtr, {
    title: 'Correct the UTR',
    message:
      state === 'confirmed'
        ? 'It changes everywhere except on the invoice, which has been issued.'
        : undefined,
    fields: { utr: FROM_STATEMENT.utr },
    values: { mistypedUtr, utr: mistypedUtr },
    done: 'The UTR is corrected',
  });
}

export function denyTransfer({ orderId, payer, utr }: TransferForStaff): Promise<void> {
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
