import { inLanguage } from '@mohar/domain/wording/current-language';
import { say } from '@mohar/domain/wording/phrase';
import { readPreferences } from '../notifications/preferences';
import { totalOf } from '../orders/basket';
import { packageOf, subjectOf } from '../orders/order-views';
import type { Job } from '../platform/jobs';
import type { Work } from '../platform/work';
import type { Mail } from '../ports/mail';
import { type InvoiceKey, readInvoice, selectInvoices } from './find-invoices';
import { renderInvoice } from './render-invoice';

export const mailInvoiceJob: Job<InvoiceKey> = { name: 'invoices.mail', channel: 'mail' };

export async function mailInvoice(work: Work, mail: Mail, key: InvoiceKey): Promise<void> {
  const invoice = await readInvoice(work, key);
  const { orderId, kind, userId, serial } = invoice;
  const buyer = await work.db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!buyer?.email) return;
  const { topics } = await readPreferences(work, userId);
  if (!topics.some((choice) => choice.topic === 'payments' && choice.mail)) return;

  const basket = work.db.selectFrom('orders').select('id').where('basketId', '=', orderId);
  const papers =
    kind === 'invoice'
      ? await selectInvoices(work)
          .where('kind', '=', kind)
          .where('orderId', 'in', basket)
          .orderBy('number')
          .execute()
      : [invoice];
  const attachments = [];
  for (const paper of papers) {
    const { name, content } = await renderInvoice(paper);
    attachments.push({ filename: name, contentType: 'application/pdf', content });
  }
  const order = await work.db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  const [packageName, subject] = [packageOf(order), subjectOf(order)];
  const [amount, count] = [totalOf(papers.map((paper) => paper.particulars.fees)), papers.length];
  const letter = inLanguage(buyer.language, () => ({
    subject: count > 1 ? say('mails.invoices.subject', { count }) : say(`mails.${kind}.subject`, { serial }),
    text:
      count > 1
        ? say('mails.invoices.text', {
            amount,
            count,
            serials: papers.map((paper) => paper.serial).join(', '),
          })
        : say(`mails.${kind}.text`, { amount, packageName, subject }),
  }));
  await mail.send({ to: buyer.email, ...letter, attachments });
}
