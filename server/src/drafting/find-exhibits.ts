import { PROOF_OF_USE } from '@mohar/domain/drafting/evidence';
import { financialYearLabel } from '@mohar/domain/spending/financial-year';
import type { Work } from '../platform/work';

export interface Proof {
  year: number;
  title: string;
  /** Empty while the request is open. */
  documentIds: string[];
}

/** The years that have been asked for, oldest first. */
export async function findProofs({ db }: Work, matterId: string): Promise<Proof[]> {
  const requests = await db
    .selectFrom('documentRequests')
    .select(['paper', 'status', 'documentId', 'furtherPageIds'])
    .where('matterId', '=', matterId)
    .where('paper', '^@', PROOF_OF_USE)
    .where('status', '<>', 'cancelled')
    .orderBy('paper')
    .execute();
  return requests
    .filter(({ status, documentId }) => status === 'open' || documentId)
    .map(({ paper, status, documentId, furtherPageIds }) => {
      const year = Number(paper?.slice(PROOF_OF_USE.length));
      return {
        year,
        title: `Proof of use in ${financialYearLabel(year)}`,
        documentIds: status === 'fulfilled' && documentId ? [documentId, ...furtherPageIds] : [],
      };
    });
}

export async function findExhibits(work: Work, matterId: string): Promise<Proof[]> {
  return (await findProofs(work, matterId)).filter(({ documentIds }) => documentIds.length > 0);
}
