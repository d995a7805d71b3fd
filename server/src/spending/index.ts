import { spendingApi } from '@mohar/domain/spending/contract';
import type { FeatureHost } from '../platform/feature-host';
import { listPayments } from './list-payments';
import { sumSpending } from './sum-spending';

export function registerSpending({ routes }: FeatureHost): void {
  routes.handle(spendingApi.list, async ({ work, actor, query }) => {
    const summary = await sumSpending(work, actor.id, query.year);
    return { summary, ...(await listPayments(work, actor.id, summary.year, query)) };
  });
}
