import { sql } from 'kysely';
import { inTransaction, type Work } from '../platform/work';
import { addRegisterEntries } from '../register/add-register-entries';
import { queueMatching } from '../watch/match-entries';
import { findLogo, logosFor } from './find-logos';

/** Each expert reviews a logo for their own clients, so it stays in the others' piles. */
export async function reviewLogos(
  work: Work,
  expertId: string,
  { entryIds, isReviewed }: { entryIds: string[]; isReviewed: boolean },
): Promise<void> {
  const { db, now } = work;
  if (!isReviewed) {
    await db
      .deleteFrom('logoReviews')
      .where('expertId', '=', expertId)
      .where('entryId', 'in', entryIds)
      .execute();
    return;
  }
  const reviews = logosFor(work, expertId)
    .select(['id', sql.val(expertId).as('expertId'), sql.val(now).as('reviewedAt')])
    .where('id', 'in', entryIds);
  await db
    .insertInto('logoReviews')
    .columns(['entryId', 'expertId', 'reviewedAt'])
    .expression(reviews)
    .onConflict((known) => known.doNothing())
    .execute();
}

export function typeLogoWords(work: Work, expertId: string, entryId: string, words: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const logo = await findLogo(work, expertId, entryId);
    await addRegisterEntries(work.db, logo.importId, [{ ...logo, mark: words, readFromPicture: false }]);
    await reviewLogos(work, expertId, { entryIds: [entryId], isReviewed: true });
    await queueMatching(work, { entryIds: [entryId] });
  });
}
