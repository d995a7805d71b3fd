import { phrase, type Words } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { containing } from '../platform/database';
import { announce, type Hook } from '../platform/hooks';
import type { Work } from '../platform/work';

/** One place that holds a document, such as a matter or a chat. */
export interface DocumentUse {
  title: Words;
  /** Its app path. */
  link: string;
  /** The expert who may read the document because of it. */
  expertId: string | null;
  /** Set while it forbids deleting the document. Shown to the owner. */
  keptBecause: Words | null;
}

/** Each feature that holds documents adds its own to `uses`. */
export const documentUsesWanted: Hook<{ documentId: string; uses: DocumentUse[] }> = {
  name: 'document.uses-wanted',
};

async function findUnpaidOrders({ db }: Work, userId: string, documentId: string): Promise<DocumentUse[]> {
  const orders = await db
    .selectFrom('orders')
    .select(['title', 'draftId'])
    .where((where) => where.and({ userId, status: 'pending' }))
    .where(sql`intake::text`, 'like', containing(documentId))
    .execute();
  return orders.map(({ title, draftId }) => ({
    title,
    link: `/checkout/${draftId}`,
    expertId: null,
    keptBecause: phrase('vault.keptForOrder', { title }),
  }));
}

export async function findUses(work: Work, document: { id: string; userId: string }): Promise<DocumentUse[]> {
  const uses = await findUnpaidOrders(work, document.userId, document.id);
  await announce(work, documentUsesWanted, { documentId: document.id, uses });
  return uses;
}

export function reasonToKeep(uses: DocumentUse[]): Words | null {
  return uses.find(({ keptBecause }) => keptBecause)?.keptBecause ?? null;
}
