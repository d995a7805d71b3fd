import { invoicesApi } from '@mohar/domain/invoices/contract';
import { create as contentDisposition } from 'content-disposition';
import { orderPaid, orderRefunded } from '../orders/hooks';
import type { FeatureHost } from '../platform/feature-host';
import { exportInvoices } from './export-invoices';
import { readInvoice } from './find-invoices';
import { issueCreditNote, issueInvoice } from './issue-invoice';
import { mailInvoice, mailInvoiceJob } from './mail-invoice';
import { renderInvoice } from './render-invoice';

export function registerInvoices({ routes, hooks, jobs, links, ports, settings }: FeatureHost): void {
  hooks.on(orderPaid, (work, order) => issueInvoice(work, settings.seller, order));
  hooks.on(orderRefunded, issueCreditNote);
  jobs.handle(mailInvoiceJob, (work, key) => mailInvoice(work, ports.mail, key));

  routes.handle(invoicesApi.link, async ({ work, actor, params }) => {
    await readInvoice(work, actor.role === 'admin' ? params : { ...params, userId: actor.id });
    return links.make(invoicesApi.file, { params }, work.now);
  });
  routes.handle(invoicesApi.file, async ({ work, params, reply }) => {
    const { name, content } = await renderInvoice(await readInvoice(work, params));
    reply.header('content-disposition', contentDisposition(name, { type: 'inline' }));
    return content;
  });
  routes.handle(invoicesApi.export, async ({ work, query, reply }) => {
    const csv = await exportInvoices(work, query);
    reply.header('content-disposition', contentDisposition(`invoices-${query.from}-to-${query.to}.csv`));
    return csv;
  });
}
