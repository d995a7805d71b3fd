import { matterLink } from '@mohar/domain/matters/status';
import { chooseExpert } from '../experts/find-experts';
import { assignMatter } from '../matters/assign-matter';
import { attachDocument } from '../matters/attach-document';
import type { Matter } from '../matters/find-matter';
import { openMatter } from '../matters/open-matter';
import type { Fulfilment, OrderRow } from '../orders/grant';
import type { Work } from '../platform/work';

/** Opens the matter that a paid order buys. The registration's own expert gets it when they can take it. */
export async function openWorkOn(
  work: Work,
  registration: Matter,
  order: OrderRow,
  { kind, documentId }: { kind: 'renewal' | 'maintenance'; documentId?: string | null },
): Promise<Fulfilment> {
  const { id: parentId, right, niceClass, expertId } = registration;
  const matter = await openMatter(work, order, { right, kind, niceClass, parentId });
  if (documentId) await attachDocument(work, matter, documentId, { inFiling: true });
  const expert = expertId ? await chooseExpert(work, 'renewal', matter.threadId, expertId) : undefined;
  if (expert?.id === expertId) await assignMatter(work, matter.id, expert.id, null);
  return { link: matterLink(matter.id), matterId: matter.id };
}
