import { may } from '@mohar/domain/access/permissions';
import { invoicesApi } from '@mohar/domain/invoices/contract';
import { create as contentDisposition } from 'content-disposition';
import { orderCredited, orderPaid } from '../orders/hooks';
import type { FeatureHost } from '../platform/feature-host';
import { exportInvoices } from './export-invoices';
import { readInvoice } from './find-invoices';
import { issueCreditNote, issueInvoice } from './issue-invoice';
import { listInvoices } from './list-invoices';
import { mailInvoice, mailInvoiceJob } from './mail-invoice';
import { renderAccountsCopy, renderInvoice } from './render-invoice';

export function registerInvoices({ routes, hooks, jobs, links, ports, settings }: FeatureHost): void {
  hooks.on(orderPaid, (work, order) => issueInvoice(work, settings.seller, order));
  hooks.on(orderCredited, (work, { order, share }) => issueCreditNote(work, order, share));
  jobs.handle(mailInvoiceJob, (work, key) => mailInvoice(work, ports.mail, key));

  routes.handle(invoicesApi.link, async ({ work, actor, params: paper, query }) => {
    const params = { ...paper, part: query.part ?? 1 };
    await readInvoice(work, may(actor, 'keepBooks') ? params : { ...params, userId: actor.accountId });
    const isAccounts = may(actor, 'keepBooks') && !may(actor, 'operate');
    return links.make(isAccounts ? invoicesApi.accountsCopy : invoicesApi.file, { params }, work);
  });
  for (const [endpoint, render] of [
    [invoicesApi.file, renderInvoice],
    [invoicesApi.accountsCopy, renderAccountsCopy],
  ] as const)
    routes.handle(endpoint, async ({ work, params, reply }) => {
      const { name, content } = await render(await readInvoice(work, params));
      reply.header('content-disposition', contentDisposition(name, { type: 'inline' }));
      return content;
    });
  routes.handle(invoicesApi.list, ({ work, actor, query }) => listInvoices(work, actor, query));
  routes.handle(invoicesApi.export, async ({ work, query, reply }) => {
    const csv = await exportInvoices(work, query);
    reply.header('content-disposition', contentDisposition(`invoices-${query.from}-to-${query.to}.csv`));
    return csv;
  });
}
