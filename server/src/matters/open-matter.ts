import { awaitsFiling, matterLink, serviceOf } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { findUserBy } from '../accounts/users';
import type { OrderRow } from '../orders/grant';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { openThread } from '../threads/threads';
import { findLead } from './bought-together';
import { type Matter, statusIs } from './find-matter';
import { moveMatter } from './move-matter';
import { titleSounds } from '@mohar/domain/similarity/title-sounds';

type Opening = Pick<Matter, 'right' | 'kind'> &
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
      type: serviceOf(opening),
      id,
      userId,
      title,
      titleSounds: titleSounds(title),
      threadId: thread.id,
      orderId: order.id,
      intake: toJson(order.intake),
      status: 'draft',
      createdAt: work.now,
      updatedAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const buyer = await findUserBy(work, 'id', order.placedBy ?? userId);
  const changes = { leadId: await findLead(work, draft, order.basketId) };
  return moveMatter(work, draft, { to: 'submitted', by: 'payment', actorId: buyer?.id ?? null, changes });
}

/** For a grant's `revoke`: closes the order's matter, unless it has been filed. */
export async function abandonRefundedMatter(work: Work, order: OrderRow): Promise<void> {
  const unfiled = await work.db
    .selectFrom('matters')
    .selectAll()
    .where('orderId', '=', order.id)
    .where(statusIs(awaitsFiling))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!unfiled) return;
  await moveMatter(work, unfiled, {
    to: 'abandoned',
    by: 'refund',
    actorId: null,
    note: phrase('matters.refunded'),
  });
}
