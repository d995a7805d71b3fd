import { matterLink } from '@mohar/domain/matters/status';
import type { OrderRow } from '../orders/grant';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { openThread } from '../threads/threads';
import type { Matter } from './find-matter';
import { moveMatter } from './move-matter';

type Opening = Pick<Matter, 'type' | 'kind'> &
  Partial<Pick<Matter, 'niceClass' | 'parentId' | 'isProvisional'>>;

/** For a grant's `fulfil`: a submitted matter with the order's title and intake, and its thread. */
export async function openMatter(work: Work, order: OrderRow, opening: Opening): Promise<Matter> {
  const id = crypto.randomUUID();
  const { userId, title } = order;
  const thread = await openThread(work, {
    kind: 'matter',
    clientId: userId,
    expertId: null,
    title,
    link: matterLink(id),
  });
  const draft = await work.db
    .insertInto('matters')
    .values({
      ...opening,
      id,
      userId,
      title,
      threadId: thread.id,
      orderId: order.id,
      intake: toJson(order.intake),
      status: 'draft',
      createdAt: work.now,
      updatedAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return moveMatter(work, draft, { to: 'submitted', by: 'payment', actorId: userId });
}

/** For a grant's `revoke`: closes the order's matter, unless it has been filed. */
export async function abandonRefundedMatter(work: Work, order: OrderRow): Promise<void> {
  const unfiled = await work.db
    .selectFrom('matters')
    .selectAll()
    .where('orderId', '=', order.id)
    .where('status', '<', 'filed')
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!unfiled) return;
  await moveMatter(work, unfiled, {
    to: 'abandoned',
    by: 'refund',
    actorId: null,
    note: 'The order was refunded',
  });
}
