import { spendingApi } from '@mohar/domain/spending/contract';
import { yearPackName } from '@mohar/domain/spending/financial-year';
import { create as contentDisposition } from 'content-disposition';
import { chosenLanguage } from '../accounts/users';
import { streamZip } from '../files/stream-zip';
import type { FeatureHost } from '../platform/feature-host';
import { listPayments } from './list-payments';
import { packYear } from './pack-year';
import { sumSpending } from './sum-spending';

export function registerSpending({ routes, links }: FeatureHost): void {
  routes.handle(spendingApi.list, async ({ work, actor, query }) => {
    const summary = await sumSpending(work, actor.accountId, query.year);
    return { summary, ...(await listPayments(work, actor.accountId, summary.year, query)) };
  });
  routes.handle(spendingApi.packLink, async ({ work, actor, body }) =>
    links.make(spendingApi.pack, { params: { userId: actor.accountId, year: body.year } }, work),
  );
  routes.handle(spendingApi.pack, async ({ work, params, reply }) => {
    reply.header('content-disposition', contentDisposition(yearPackName(params.year)));
    return streamZip(packYear(work, params.userId, params.year), await chosenLanguage(work, params.userId));
  });
}
