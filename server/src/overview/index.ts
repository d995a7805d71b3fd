import { overviewApi } from '@mohar/domain/overview/contract';
import { orderPaid, orderRefunded } from '../orders/hooks';
import type { FeatureHost } from '../platform/feature-host';
import { markStale } from '../platform/realtime';
import { readHome } from './read-home';
import { readMatterDetail } from './read-matter-detail';

export function registerOverview({ routes, hooks }: FeatureHost): void {
  routes.handle(overviewApi.home, ({ work, actor }) => readHome(work, actor.id));
  routes.handle(overviewApi.matter, ({ work, actor, params }) =>
    readMatterDetail(work, actor.id, params.matterId),
  );

  // Both screens show orders, including those that move no matter.
  for (const hook of [orderPaid, orderRefunded]) {
    hooks.on(hook, (work, { userId }) => markStale(work, [userId], 'overview', 'matters'));
  }
}
