import { formatRupees } from '../india/money';
import type { InvoiceKind } from '../invoices/invoice';
import { type Phrase, phrase, say } from '../wording/phrase';
import type { BankAccount, Transfer } from './contract';

type Standing = Pick<Transfer, 'state' | 'utr' | 'amountInr' | 'heldInr'>;

/** Too little has arrived, and the payer can send the rest. */
export function isShort({ state, heldInr }: Standing): boolean {
  return state === 'held' && heldInr > 0;
}

export function nextStepOf(transfer: Standing): Phrase {
  const { state, utr, amountInr, heldInr } = transfer;
  return isShort(transfer)
    ? phrase('transfers.short', { rest: amountInr - heldInr })
    : phrase('transfers.next', { state, utr: utr ?? '' });
}

/** What a payer types into their bank's form. */
export function payeeDetails(bank: BankAccount, code: string): { label: string; value: string }[] {
  const details = { ...bank, code };
  return (['name', 'number', 'ifsc', 'upiId', 'code'] as const).flatMap((field) => {
    const value = details[field];
    return value ? { label: say(`transfers.payee.${field}`), value } : [];
  });
}

/** What ties a paper's total to a bank statement. */
export function tdsFacts(
  kind: InvoiceKind,
  amountInr: number,
  tdsInr?: number,
): { label: string; value: string }[] {
  if (!tdsInr) return [];
  return [
    { label: say('transfers.tds.fact'), value: formatRupees(tdsInr) },
    { label: say('transfers.tds.byBank', { kind }), value: formatRupees(amountInr - tdsInr) },
  ];
}
