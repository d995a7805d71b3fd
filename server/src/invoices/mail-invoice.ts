import { formatRupees } from '@mohar/domain/india/money';
import { INVOICE_LABELS } from '@mohar/domain/invoices/invoice';
import { readPreferences } from '../notifications/preferences';
import type { Job } from '../platform/jobs';
import type { Work } from '../platform/work';
import type { Mail } from '../ports/mail';
import { type InvoiceKey, readInvoice } from './find-invoices';
import { renderInvoice } from './render-invoice';

export const mailInvoiceJob: Job<InvoiceKey> = { name: 'invoices.mail' };

export async function mailInvoice(work: Work, mail: Mail, { orderId, kind }: InvoiceKey): Promise<void> {
  const invoice = await readInvoice(work, { orderId, kind });
  const { userId, serial, particulars } = invoice;
  const buyer = await work.db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
  if (!buyer?.email) return;
  const { topics } = await readPreferences(work, userId);
  if (!topics.some((choice) => choice.topic === 'payments' && choice.mail)) return;

  const { name, content } = await renderInvoice(invoice);
  const opening = kind === 'invoice' ? 'Thank you. We have received' : 'We are refunding';
  const purchase = `${formatRupees(particulars.fees.amountInr)} for ${particulars.packageName}: ${particulars.subject}`;
  await mail.send({
    to: buyer.email,
    subject: `${INVOICE_LABELS[kind]} ${serial} from Mohar`,
    text: `${opening} ${purchase}.\n\nYour ${INVOICE_LABELS[kind].toLowerCase()} is attached. It is also in the app, under Spending.`,
    attachments: [{ filename: name, contentType: 'application/pdf', content }],
  });
}
