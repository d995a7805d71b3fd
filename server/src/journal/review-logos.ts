import { sql } from 'kysely';
import { actsFor } from '../platform/access/members';
import { inTransaction, type Work } from '../platform/work';
import { addRegisterEntries } from '../register/add-register-entries';
import { queueMatching } from '../watch/match-entries';
import { rescoreEntry } from '../watch/rescore-alerts';
import { findLogo, logosFor } from './find-logos';

/** A person reviews a logo for the clients of the desks where they work, so it stays in the others' piles. */
export async function reviewLogos(
  work: Work,
  expertId: string,
  { entryIds, isReviewed }: { entryIds: string[]; isReviewed: boolean },
): Promise<void> {
  const { db, now } = work;
  if (!isReviewed) {
    await db
      .deleteFrom('logoReviews')
      .where(actsFor(expertId, 'firm', 'expertId'))
      .where('entryId', 'in', entryIds)
      .execute();
    return;
  }
  const reviews = logosFor(work, expertId)
    .innerJoin('experts', (desk) => desk.on(actsFor(expertId, 'firm', 'experts.userId')))
    .select(['id', 'experts.userId', sql.val(now).as('reviewedAt')])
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
    await rescoreEntry(work, entryId);
    await queueMatching(work, { entryIds: [entryId] });
  });
}
