import { notFound } from '@mohar/domain/contract/refusal';
import { changeMatter } from '../matters/change-matter';
import { lockMatterFor } from '../matters/find-matter';
import { inTransaction, type Work } from '../platform/work';

export function regroupMark(
  work: Work,
  personId: string,
  matterId: string,
  brandName: string | null = null,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const { brandKey } = await lockMatterFor(work, personId, matterId);
    if (!brandKey) throw notFound('brand');
    await changeMatter(work, matterId, { brandName });
  });
}
